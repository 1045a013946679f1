module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    plugins: [
      // A worklet carries its own source for a phone's UI thread, which a browser has no use for.
      isWeb && [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
      ],
      // Jest runs CommonJS, which has no import().
      api.env('test') && '@babel/plugin-transform-dynamic-import',
    ].filter(Boolean),
  };
};
