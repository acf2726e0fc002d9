const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts = appConfig.resolver.assetExts;
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
