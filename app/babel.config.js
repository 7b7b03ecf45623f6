module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no `import()` of its own.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
