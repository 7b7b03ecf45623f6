module.exports = (api) => {
  // Each worklet's source text is for a phone's UI thread, which a browser does not have.
  const omitNativeOnlyData = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { reanimated: false }]],
    plugins: [
      ['react-native-worklets/plugin', { omitNativeOnlyData }],
      // Jest has no `import()` of its own.
      ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
    ],
  };
};
