const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const layerZones = require('./eslint.layers');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx,mts}'];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const productionZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './bench'],
  message: 'The production app contains no stand-in.',
};

const typescriptConfig = expoConfig.find((config) => config.plugins?.['@typescript-eslint']);

module.exports = defineConfig([
  globalIgnores(['build/', 'android/', 'ios/', '**/.cache/', '**/.expo/']),
  expoConfig,
  { ...typescriptConfig, files: ['**/*.mts'] },
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These rules parse every dependency to repeat checks that the compiler makes.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Jest mock factories are hoisted above imports, so they must call require.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.ts', 'src/**', 'schema/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [productionZone, ...layerZones] }],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
        ),
        { object: 'Alert', property: 'alert', message: 'Use ConfirmDialog.' },
      ],
    },
  },
  {
    // Native components are themed, so they may import components/ui, but no feature.
    files: ['src/adapters/native/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [productionZone, { target: './src/adapters', from: './src/features' }] },
      ],
    },
  },
]);
