const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const { addPrintEndpoint } = require("./pdf/print-middleware");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");
config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/](\.venv|benchmarks[\\/]node_modules)[\\/]/,
];
config.server.enhanceMiddleware = addPrintEndpoint;

module.exports = withNativeWind(config, { input: "../global.css", inlineRem: 16 });
