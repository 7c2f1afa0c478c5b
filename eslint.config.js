const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const accessibilityPlugin = require('eslint-plugin-react-native-a11y');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

/** For each directory of `src/`, the other directories of `src/` that it may import. */
const ALLOWED_IMPORTS = {
  app: ['screens'],
  screens: ['ui', 'domain', 'demo'],
  ui: ['domain'],
  demo: ['domain', 'database'],
  domain: ['database'],
  database: [],
  github: ['domain'],
  device: ['domain', 'database'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
  { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './tools'] },
  { target: './tools', from: ['./dev', './test', './bench'] },
];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '**/.expo', '.dev-data', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, '*.config.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An async method that implements a port turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    // tsc checks these, and the rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.tsx'],
    plugins: { 'react-native-a11y': accessibilityPlugin },
    rules: {
      ...accessibilityPlugin.configs.basic.rules,
      // Apple's and Google's guidelines ask for a hint only where the label is not enough.
      'react-native-a11y/has-accessibility-hint': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/device/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'document', 'window', 'Buffer', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toBase64', 'fromBase64', 'toHex'].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['src/screens/**', 'src/app/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text'], message: 'Use AppText from src/ui.' },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/database/**', 'src/github/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo', 'expo-*', 'node:*'] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  prettierConfig,
]);
