const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Japanese is half the size as UTF-8 that it is as \u escapes.
config.transformer.minifierConfig.output.ascii_only = false;
// Left to itself, Metro would use one of two cores.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = config;
