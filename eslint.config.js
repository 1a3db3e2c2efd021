const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

/** Each layer, with the layers that it must not import. */
const forbiddenLayers = {
  app: [],
  features: ['app'],
  components: ['app', 'features'],
  hooks: ['app', 'features'],
  services: ['app', 'features', 'components', 'hooks'],
  constants: ['app', 'features', 'components', 'hooks', 'services'],
  locales: ['app', 'features', 'components', 'hooks', 'services'],
  lib: ['app', 'features', 'components', 'hooks', 'services', 'constants', 'locales'],
};

const zones = Object.entries(forbiddenLayers).map(([layer, layers]) => ({
  target: `./${layer}`,
  from: [...layers, 'dev', 'e2e'].map((name) => `./${name}`),
  message: 'Imports run one way: app, features, components/hooks/services, lib.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'server/', '**/*.gen.ts'] },
  expoConfig,
  {
    rules: {
      // tsc checks what these rules check, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, { target: './index.ts', from: './dev' }] },
      ],
    },
  },
  {
    files: ['lib/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@expo|@react|node:)', message: 'lib/ is plain TypeScript.' },
          ],
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
