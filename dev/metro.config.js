const { getDefaultConfig } = require("expo/metro-config");

const path = require("node:path");

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.assetExts.push("wasm");
// The default is one worker on a machine with two cores.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
