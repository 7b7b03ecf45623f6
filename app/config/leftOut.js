// Metro bundles all that an index re-exports, used or not. For each index, these are the imports
// that the app's builds leave empty.
const LEFT_OUT = {
  // Loaded when needed: see that file.
  'core/index': /\/files\.js$/,
  // Zod imports its English messages apart from the other languages.
  'zod/v4/core/index': /locales|compile|serialize|json-schema-generator/,
  'zod/v4/classic/external': /locales|serialize|from-json-schema|deep-partial/,
  'react-i18next/dist/es/index': /Trans(WithoutContext)?\.js$/,
  'react-native-gesture-handler/index':
    /components\/(DrawerLayout|GestureButtons|GestureComponents|Pressable|Swipeable|Text|touchables)$/,
  // The legacy engine, which only `enableLegacyWebImplementation` starts.
  'react-native-gesture-handler/web/Gestures': /web_hammer/,
  'react-native-reanimated/index': /PerformanceMonitor|screenTransition/,
  'react-native-reanimated/layoutReanimation/index': /default(Animations|Transitions)/,
};

const entries = Object.entries(LEFT_OUT);

/** A library's `src/` goes to the phones, and its `lib/module/` to browsers. */
function isLeftOut(name, importer) {
  const path = importer.replaceAll('\\', '/').replace(/\.[jt]s$/, '');
  const module = path.replace(/(react-native-[\w-]+)\/(src|lib\/module)\//, '$1/');
  return entries.some(([index, names]) => module.endsWith(`/${index}`) && names.test(name));
}

module.exports = { isLeftOut };
