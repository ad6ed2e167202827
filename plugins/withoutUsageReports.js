const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const BACKENDS = "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/**
 * Android's decoder, ML Kit, reports its use to Google through the datatransport library. That finds
 * its backends in this service's entry, and without one drops each report before it is stored.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
	withAndroidManifest(config, (mod) => {
		AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
		application.service = [
			...(application.service ?? []).filter(({ $ }) => $["android:name"] !== BACKENDS),
			{ $: { "android:name": BACKENDS, "tools:node": "remove" } },
		];
		return mod;
	});
