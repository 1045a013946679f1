const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Japanese is half the size as UTF-8 that it is as \u escapes.
config.transformer.minifierConfig.output.ascii_only = false;
// A module runs when it is first used, so the start does not pay for sheets and forms.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// Left to itself, Metro would use one of two cores.
config.maxWorkers = Math.max(2, config.maxWorkers);
// Build settings are compiled in, so what was compiled with other ones cannot serve.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => /^EXPO_PUBLIC_(HOLIDAY|SENTRY)/.test(name))
  .sort();

module.exports = config;
