// Expo loads config plugins as plain JavaScript.
const {
	AndroidConfig,
	withAndroidManifest,
	withGradleProperties,
	withInfoPlist,
} = require("expo/config-plugins");

/** Android's default of 6 MB is less than a few large sessions. */
const STORAGE_MB = "256";

/** @param {string} serverUrl @returns {URL} */
function parseServer(serverUrl) {
	if (/^https?:\/\//i.test(serverUrl) && URL.canParse(serverUrl)) return new URL(serverUrl);
	throw new Error(
		`Set SERVER_URL to the server's address, such as https://scan.example.com/api (it is "${serverUrl}")`,
	);
}

/** @type {import("expo/config-plugins").ConfigPlugin<{ serverUrl: string }>} */
module.exports = (config, { serverUrl }) => {
	config = withGradleProperties(config, (mod) => {
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			mod.modResults,
			"AsyncStorage_db_size_in_MB",
			STORAGE_MB,
		);
		return mod;
	});
	config = withAndroidManifest(config, (mod) => {
		parseServer(serverUrl);
		// Without "navigation", Android restarts the app when a Bluetooth scanner connects.
		const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
		const changes = [...(activity["android:configChanges"] ?? "").split("|"), "navigation"];
		activity["android:configChanges"] = [...new Set(changes)].join("|");
		// The scanner's input always has the focus, and Android would open the keyboard for it on return.
		activity["android:windowSoftInputMode"] = "adjustResize|stateAlwaysHidden";
		return mod;
	});
	return withInfoPlist(config, (mod) => {
		const { protocol, hostname } = parseServer(serverUrl);
		const exception = { [hostname]: { NSExceptionAllowsInsecureHTTPLoads: true } };
		mod.modResults.NSAppTransportSecurity = {
			NSAllowsArbitraryLoads: false,
			// A debug build has this same file, and loads its code from Metro over plain HTTP.
			NSAllowsLocalNetworking: true,
			...(protocol === "http:" && { NSExceptionDomains: exception }),
		};
		mod.modResults.NSLocalNetworkUsageDescription =
			"The app reaches your company's server on this network.";
		return mod;
	});
};
