const { splitCoreImports } = require('./config/coreImports');
const isOwnCode = require('./config/isOwnCode');

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: [
    api.env('test')
      ? // Jest has no `import()` of its own.
        { plugins: ['@babel/plugin-transform-dynamic-import'] }
      : {
          test: isOwnCode,
          plugins: [
            splitCoreImports,
            // A module runs when one of its exports is first used. One imported for its effect alone runs at once.
            ['@babel/plugin-transform-modules-commonjs', { lazy: () => true }],
          ],
        },
  ],
});
