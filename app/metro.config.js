const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build serves its own QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
