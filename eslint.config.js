import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import globals from 'globals';

const APP_LAYERS = ['screens', 'components', 'context', 'store', 'util'];
const TESTS = ['**/*.test.js', '**/testing/**'];

const zone = (target, from) => ({ target: `./${target}`, from: `./${from}` });
const downwardOnly = APP_LAYERS.flatMap((layer, depth) =>
  APP_LAYERS.slice(0, depth).map((above) => zone(`app/${layer}`, `app/${above}`)),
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
            ...downwardOnly,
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
  { files: ['app/**'], languageOptions: { globals: globals.jest } },
]);
