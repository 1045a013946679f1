// A worklet carries its own source for a phone's UI thread, which a browser has no use for.
// Reanimated's own code is written to run in a browser without the plugin at all.
const LIGHT_WORKLETS = {
  exclude: (file) => /node_modules.react-native-reanimated/.test(file),
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) => ({
  presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
  overrides: api.caller((caller) => caller?.platform === 'web') ? [LIGHT_WORKLETS] : [],
  // Jest runs CommonJS, which has no import().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
