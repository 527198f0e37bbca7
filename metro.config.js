const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.transformer.minifierPath = require.resolve('./scripts/minify-module');

module.exports = config;
