import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const IDENTIFIER = "com.example.storeinventory";
const serverUrl = process.env.SERVER_URL?.trim() ?? "";

const config: ExpoConfig = {
	name: "Store Inventory",
	slug: "store-inventory-scanning",
	scheme: "storeinventory",
	version,
	orientation: "default",
	icon: "./assets/images/icon.png",
	backgroundColor: "#000000",
	ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
	android: {
		package: IDENTIFIER,
		// The sign-in tokens are in AsyncStorage.
		allowBackup: false,
		adaptiveIcon: { foregroundImage: "./assets/images/icon.png", backgroundColor: "#000000" },
		blockedPermissions: [
			"RECORD_AUDIO",
			"SYSTEM_ALERT_WINDOW",
			"READ_EXTERNAL_STORAGE",
			"WRITE_EXTERNAL_STORAGE",
		].map((name) => `android.permission.${name}`),
	},
	web: { output: "single", favicon: "./assets/images/icon.png" },
	plugins: [
		["expo-router", { sitemap: false }],
		[
			"expo-camera",
			{
				cameraPermission: "The camera reads barcodes.",
				microphonePermission: false,
				recordAudioAndroid: false,
			},
		],
		[
			"expo-audio",
			{ microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
		],
		["expo-file-system", { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
		// Minification breaks barcode scanning before expo-camera 58.0.13.
		[
			"expo-build-properties",
			{
				android: {
					enableMinifyInReleaseBuilds: false,
					usesCleartextTraffic: /^http:/i.test(serverUrl),
				},
			},
		],
		["./plugins/withHandheldSetup.js", { serverUrl }],
		"./plugins/withPrivateCatalogue.js",
		"./plugins/withoutUsageReports.js",
	],
	experiments: { typedRoutes: true },
	extra: { serverUrl },
};

export default config;
