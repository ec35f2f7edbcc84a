const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');
const release = require('../metro.config.js');

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];
config.resolver.assetExts = release.resolver.assetExts;
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

module.exports = config;
