// Metro bundles all that an index re-exports, used or not. For each index, these are the imports
// that the app's builds leave empty.
const LEFT_OUT = Object.entries({
  // Loaded when needed: see that file.
  'core/index.js': /\/files\.js$/,
  // Zod imports its English messages apart from the other languages.
  'zod/v4/core/index.js': /locales|compile|serialize|json-schema-generator/,
  'zod/v4/classic/external.js': /locales|serialize|from-json-schema|deep-partial/,
  'react-i18next/dist/es/index.js': /Trans(WithoutContext)?\.js$/,
});

function isLeftOut(name, importer) {
  const path = importer.replaceAll('\\', '/');
  return LEFT_OUT.some(([index, names]) => path.endsWith(`/${index}`) && names.test(name));
}

module.exports = { isLeftOut };
