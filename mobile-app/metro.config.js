const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, '../core')];
config.resolver.assetExts.push('woff2');

module.exports = withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
