const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web app serves its own barcode decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
