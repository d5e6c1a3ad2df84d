const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescript = require('typescript-eslint');

const hermesRules = require('./lint/hermes-rules');
const importDirectionRules = require('./lint/import-direction-rules');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'dist', '**/.expo', 'dev/public', 'src/database/migrations']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // TypeScript checks these, without parsing every dependency again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Stand-ins implement asynchronous interfaces synchronously.
      '@typescript-eslint/require-await': 'off',
      // Services are objects of closures, so their methods have no `this` to lose.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**/*.ts'],
    ignores: TEST_FILES,
    rules: { ...hermesRules, ...importDirectionRules, 'no-console': 'error' },
  },
  {
    // The training tool is a package of its own, whose dependencies the root install omits.
    files: ['scripts/digit-model/**'],
    extends: [typescript.configs.disableTypeChecked],
    rules: { 'import/no-unresolved': 'off' },
  },
  { files: ['src/platform/platform-logger.ts'], rules: { 'no-console': 'off' } },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
);
