const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Japanese is half the size as UTF-8 that it is as \u escapes.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = config;
