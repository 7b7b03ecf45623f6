const PUBLISHED_AS_MODULES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  '@reduxjs',
  'pako',
  'p-limit',
  'yocto-queue',
  'fast-check',
  'pure-rand',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeDoubles.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/eachTest.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!${PUBLISHED_AS_MODULES.join('|')})`],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
