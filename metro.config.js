const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// For the browser: expo-sqlite's WebAssembly build and the Hangul font.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
