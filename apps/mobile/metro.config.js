const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pack', 'tflite');
// The address is written into the code, so another build's cache would carry that build's server.
config.cacheVersion = `server=${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}`;

module.exports = config;
