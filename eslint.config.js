import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import globals from 'globals';

const APP_LAYERS = ['screens', 'components', 'context', 'store', 'util'];
// A folder of components imports only those after it.
const COMPONENT_FOLDERS = [
  'shell',
  'draft',
  'share',
  'photo',
  'settings',
  'timetables',
  'editor',
  'today',
  'reminders',
  'family',
  'widgets',
  'week',
  'files',
  'common',
  'ui',
];
const TESTS = ['**/*.test.js', '**/*.hermes.js', '**/testing/**'];
const TYPED_ARRAYS = Object.keys(globals.builtin).filter((name) => /\d.*Array$/.test(name));

const zone = (target, from) => ({ target: `./${target}`, from: `./${from}` });
const downwardOnly = (parent, folders) =>
  folders.flatMap((folder, depth) =>
    folders.slice(0, depth).map((above) => zone(`${parent}/${folder}`, `${parent}/${above}`)),
  );

export default defineConfig([
  globalIgnores(['dist', 'test-results', 'app/.expo', 'app/android', 'app/ios']),
  expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // These parse every dependency, which is slow, and misread package export maps.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            zone('core', 'app'),
            zone('core', 'server'),
            zone('app', 'server'),
            zone('server', 'app'),
            ...downwardOnly('app', APP_LAYERS),
            ...downwardOnly('app/components', COMPONENT_FOLDERS),
          ],
        },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: ['app/**', 'core/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...TYPED_ARRAYS.map((object) => ({
          object,
          property: 'from',
          message:
            'On Hermes it is empty for a Set, a Map or an iterator. Use the constructor on an array.',
        })),
      ],
    },
  },
  { files: ['app/**'], languageOptions: { globals: globals.jest } },
]);
