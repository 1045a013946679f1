// A worklet carries its own source for a phone's UI thread, of no use in a browser or in Jest.
// Reanimated's own code is written to run there without the plugin at all.
const LIGHT_WORKLETS = {
  exclude: (file) => /node_modules.react-native-reanimated/.test(file),
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) => {
  const isTest = api.env('test');
  const isPhone = !isTest && api.caller((caller) => caller?.platform !== 'web');
  return {
    presets: [['babel-preset-expo', { worklets: isPhone, reanimated: isPhone }]],
    overrides: isPhone ? [] : [LIGHT_WORKLETS],
    // Jest runs CommonJS, which has no import().
    plugins: isTest ? ['@babel/plugin-transform-dynamic-import'] : [],
  };
};
