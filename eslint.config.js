const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const PRODUCTION_PATHS = ['./src', './App.js', './index.js'];
const UI_LAYERS = ['./src/screens', './src/components', './src/hooks', './src/navigation'];

const IMPORT_ZONES = [
  { target: PRODUCTION_PATHS, from: ['./dev', './test', './content/readings', './content/guide'] },
  { target: './src/game', from: './src', except: ['./game'] },
  { target: './src/services', from: [...UI_LAYERS, './src/redux'] },
  { target: ['./src/redux', './src/utils', './src/i18n'], from: UI_LAYERS },
  { target: ['./src/components', './src/hooks'], from: './src/screens' },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['server/', 'artifacts/', '**/dist/', '**/.expo/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/game/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react*', 'expo*', '@reduxjs/*'] },
      ],
    },
  },
  {
    files: ['__tests__/**', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'benchmarks/**', 'e2e/**', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
