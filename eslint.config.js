const expoConfig = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const { defineConfig, globalIgnores } = require('eslint/config');

const { importZones } = require('./scripts/lint/importZones');
const {
  colorLiterals,
  unsupportedHermesApis,
  platformSwitches,
  pushTokenImports,
} = require('./scripts/lint/restrictions');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/{acceptance,e2e,support}/**'];

module.exports = defineConfig([
  globalIgnores([
    'server',
    'content',
    'ios',
    'android',
    '**/dist',
    '**/.expo',
    'src/api/schema.ts',
    'src/i18n/locales',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'simple-import-sort/imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: [pushTokenImports] }],
      'no-restricted-syntax': [
        'error',
        ...unsupportedHermesApis,
        ...platformSwitches,
        ...colorLiterals,
      ],
    },
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...unsupportedHermesApis, ...platformSwitches] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', '@react-*/*', 'expo', 'expo-*', '@expo/*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  {
    files: ['src/{components,screens,navigation}/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [lingui.configs['flat/recommended']],
    rules: { 'react/jsx-no-literals': 'error' },
  },
]);
