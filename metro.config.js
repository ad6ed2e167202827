const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The web build carries its own barcode decoder, which would otherwise come from a CDN.
config.resolver.assetExts.push("wasm");
// Metro would leave one of two cores idle.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(2, availableParallelism()));

module.exports = config;
