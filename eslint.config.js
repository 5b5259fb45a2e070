const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SHARED_DIRECTORIES = [
  './src/api',
  './src/components',
  './src/lib',
  './src/services',
  './src/theme',
];

module.exports = defineConfig([
  globalIgnores([
    'server',
    'src/api/schema.ts',
    '**/dist',
    '**/.expo',
    '**/.output',
    '**/.wxt',
    'ios',
    'android',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // Without disableScc, the rule also parses the imported packages, which takes minutes.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      // TypeScript checks the members of imports.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Inject a service from the entry point instead.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './src'],
              from: ['./dev', './test', './server', './extension'],
            },
            { target: SHARED_DIRECTORIES, from: './src/features' },
            { target: [...SHARED_DIRECTORIES, './src/features'], from: './src/navigation' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'test/**', 'dev/screenshots/**'],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
