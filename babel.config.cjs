// Reanimated's own code is written to run in a browser and in Jest without the plugin.
const worklets = (options) => ({
  exclude: (file) => /node_modules.react-native-reanimated/.test(file),
  plugins: [['react-native-worklets/plugin', options]],
});

// The router requires these whole libraries. As in React Native's own index, each part then runs
// when it is first used.
const LAZY_INDEXES = {
  test: (file) => /react-native-(web.dist|screens.lib.module).index\.js$/.test(file),
  plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
};

// A worklet carries its own source for a phone's UI thread, of no use in a browser.
const FOR_WEB = [worklets({ omitNativeOnlyData: true }), LAZY_INDEXES];

// The worklets plugin writes into any options that it is given, which would defeat Jest's cache.
// Jest runs CommonJS, which has no import().
const FOR_JEST = [worklets(), { plugins: ['@babel/plugin-transform-dynamic-import'] }];

module.exports = (api) => {
  const isTest = api.env('test');
  const isPhone = !isTest && api.caller((caller) => caller?.platform !== 'web');
  const presets = [['babel-preset-expo', { worklets: isPhone, reanimated: isPhone }]];
  return isPhone ? { presets } : { presets, overrides: isTest ? FOR_JEST : FOR_WEB };
};
