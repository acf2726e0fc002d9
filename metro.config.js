const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// For the browser: expo-sqlite's WebAssembly build and the Hangul font.
config.resolver.assetExts.push('wasm', 'woff2');
// The default on two cores is one.
config.maxWorkers = Math.max(2, config.maxWorkers);
// A module is evaluated when one of its exports is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
