const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const nativeWindOptions = require('../nativewind.json');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'node_modules', 'server/dev'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);

module.exports = withNativeWind(config, nativeWindOptions);
