import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { version } from "@/package.json";
import { runExpo } from "@/scripts/expo";

/** What `expo prebuild` generates for this server address, in a folder of its own. */
async function prebuild(SERVER_URL) {
	const cwd = fs.mkdtempSync(path.join(tmpdir(), "prebuild-"));
	const text = (name) => fs.readFileSync(path.join(cwd, name), "utf8");
	try {
		for (const name of ["app.config.ts", "package.json", "plugins", "assets"])
			fs.cpSync(name, path.join(cwd, name), { recursive: true });
		fs.symlinkSync(path.resolve("node_modules"), path.join(cwd, "node_modules"), "junction");
		runExpo(["prebuild", "--no-install"], {
			cwd,
			env: { SERVER_URL, CI: "1", NODE_ENV: "production" },
			stdio: "pipe",
		});
		const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
			path.join(cwd, "android/app/src/main/AndroidManifest.xml"),
		);
		const permissions = (isRemoved) =>
			manifest["uses-permission"]
				.filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
				.map(({ $ }) => $["android:name"].split(".").pop())
				.sort();
		return {
			granted: permissions(false),
			removed: permissions(true),
			application: manifest.application[0].$,
			services: manifest.application[0].service?.map(({ $ }) => $),
			activity: manifest.application[0].activity[0].$,
			gradle: text("android/gradle.properties"),
			info: plist.parse(text("ios/StoreInventory/Info.plist")),
			appDelegate: text("ios/StoreInventory/AppDelegate.swift"),
			xcodeProject: text("ios/StoreInventory.xcodeproj/project.pbxproj"),
		};
	} finally {
		fs.rmSync(cwd, { recursive: true });
	}
}

describe("for an HTTPS server", () => {
	let native;
	beforeAll(async () => (native = await prebuild("https://scan.example.com/api")), 120_000);

	test("the camera is asked for, and no microphone", () => {
		expect(native.granted).toEqual(["CAMERA", "INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
		expect(native.removed).toEqual(expect.arrayContaining(["RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"]));
		expect(
			Object.keys(native.info)
				.filter((key) => /UsageDescription|BackgroundModes/.test(key))
				.sort(),
		).toEqual(["NSCameraUsageDescription", "NSLocalNetworkUsageDescription"]);
	});

	test("Android has no backup, room for sessions, no minification and no restart for a scanner", () => {
		expect(native.application["android:allowBackup"]).toBe("false");
		expect(native.gradle).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
		expect(native.gradle).toMatch(/^android.enableMinifyInReleaseBuilds=false$/m);
		expect(native.activity["android:configChanges"].split("|")).toEqual(
			expect.arrayContaining(["keyboard", "keyboardHidden", "navigation"]),
		);
	});

	test("Android opens no keyboard on return to the app, and still makes room for one", () => {
		expect(native.activity["android:windowSoftInputMode"]).toBe("adjustResize|stateAlwaysHidden");
	});

	test("Android's decoder has no backend for its usage reports", () => {
		expect(native.services).toEqual([
			{
				"android:name":
					"com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
				"tools:node": "remove",
			},
		]);
	});

	test("iOS keeps the catalogue out of backups, from before the app starts", () => {
		expect(native.appDelegate).toMatch(
			/didFinishLaunching[^}]*"private\/catalogue"[^}]*isExcludedFromBackup = true[^}]*startReactNative/,
		);
	});

	test("iOS shares its files and carries the package's version", () => {
		expect(native.info).toMatchObject({
			UIFileSharingEnabled: true,
			LSSupportsOpeningDocumentsInPlace: true,
			CFBundleShortVersionString: version,
		});
	});

	test("tablets and landscape are allowed", () => {
		expect(native.activity["android:screenOrientation"]).toBe("unspecified");
		expect(native.info.UISupportedInterfaceOrientations).toContain(
			"UIInterfaceOrientationLandscapeLeft",
		);
		expect(native.xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
	});

	test("plain HTTP is off, except to Metro on the local network", () => {
		expect(native.application["android:usesCleartextTraffic"]).toBe("false");
		expect(native.info.NSAppTransportSecurity).toEqual({
			NSAllowsArbitraryLoads: false,
			NSAllowsLocalNetworking: true,
		});
	});
});

test("plain HTTP is on for a server that uses it", async () => {
	const { application, info } = await prebuild("http://stock.example:8080/api");
	expect(application["android:usesCleartextTraffic"]).toBe("true");
	expect(info.NSAppTransportSecurity).toMatchObject({
		NSAllowsArbitraryLoads: false,
		NSExceptionDomains: { "stock.example": { NSExceptionAllowsInsecureHTTPLoads: true } },
	});
});

test("a build without a server address is refused", async () => {
	await expect(prebuild("")).rejects.toThrow("Set SERVER_URL to the server's address");
});
