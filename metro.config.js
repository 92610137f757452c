const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The spelling dictionary is a binary asset.
config.resolver.assetExts.push('bin');

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
