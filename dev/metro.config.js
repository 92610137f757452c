const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const repositoryDirectory = path.resolve(__dirname, '..');

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryDirectory];
config.resolver.assetExts.push('bin');

module.exports = withNativeWind(config, {
  input: path.join(repositoryDirectory, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
