const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite in the browser is a WebAssembly file.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so launch pays only for the board.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Compressing takes a quarter of a cold web build, for a few percent. A phone's bundle skips it anyway.
config.transformer.minifierConfig.compress = false;

module.exports = config;
