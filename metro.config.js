const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The web build carries its own barcode decoder, which would otherwise come from a CDN.
config.resolver.assetExts.push("wasm");

module.exports = config;
