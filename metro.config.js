const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const nativeWindOptions = require('./nativewind.json');

const config = getDefaultConfig(__dirname);
config.resolver.blockList.push(/server[\\/]target[\\/].*/);

module.exports = withNativeWind(config, nativeWindOptions);
