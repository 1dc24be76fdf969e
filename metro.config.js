const { getDefaultConfig } = require('expo/metro-config');
const { writePdfViewer } = require('./scripts/pdfViewer');

// Here, so that the development server and every kind of build have the page.
writePdfViewer(__dirname);

const config = getDefaultConfig(__dirname);

// The web app serves its own barcode decoder.
config.resolver.assetExts.push('wasm');

// A module is run when it is first used, so a start pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
