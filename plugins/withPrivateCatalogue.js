const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

/** Where the app keeps the catalogue, inside Application Support. */
const CATALOGUE_PATH = "private/catalogue";

// A folder's mark covers what is in it, now and later. It is set at each launch, since it can be lost.
const SWIFT = `    var catalogueFolder = FileManager.default
      .urls(for: .applicationSupportDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("${CATALOGUE_PATH}", isDirectory: true)
    var catalogueValues = URLResourceValues()
    catalogueValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: catalogueFolder, withIntermediateDirectories: true)
    try? catalogueFolder.setResourceValues(catalogueValues)
`;

/**
 * Keeps the catalogue's cost prices out of iOS's backups, which expo-file-system has no call for.
 * Prebuild fails if the template no longer has the anchor.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
	withAppDelegate(config, (mod) => {
		mod.modResults.contents = CodeGenerator.mergeContents({
			src: mod.modResults.contents,
			newSrc: SWIFT,
			tag: "private-catalogue",
			anchor: /let delegate = ReactNativeDelegate\(\)/,
			offset: 0,
			comment: "//",
		}).contents;
		return mod;
	});

module.exports.CATALOGUE_PATH = CATALOGUE_PATH;
