const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/**'];

const DEV_IMPORTS = {
  regex: '(^|/|@)dev/',
  message: 'src/ must work with dev/ deleted.',
};
const PLATFORM_IMPORTS = {
  regex: '(^|/)platform/',
  message: 'Only entry points import src/platform/.',
};
const FEATURE_INTERNAL_IMPORTS = {
  regex: '^@/features/[^/]+/(?!domain/)',
  message: "Import another feature's index or its domain/.",
};
const FEATURE_IMPORTS = {
  regex: '(^|/)features/',
  message: 'src/core/ imports no feature.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|axios|zustand|@tanstack/)|(^|/)(data|presentation)/',
  message: 'Domain code imports no framework and no other layer.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const FEATURE_RULES = [DEV_IMPORTS, PLATFORM_IMPORTS, FEATURE_INTERNAL_IMPORTS];

module.exports = defineConfig([
  globalIgnores(['**/.expo/', 'dist/', 'server/', '**/*.gen.ts']),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
      ],
    },
  },
  restrictImports(['src/**'], [DEV_IMPORTS]),
  restrictImports(['src/app/**'], [DEV_IMPORTS, PLATFORM_IMPORTS]),
  restrictImports(
    ['src/core/**'],
    [DEV_IMPORTS, PLATFORM_IMPORTS, FEATURE_IMPORTS]
  ),
  restrictImports(['src/features/**'], FEATURE_RULES),
  restrictImports(
    ['src/features/*/domain/**'],
    [...FEATURE_RULES, FRAMEWORK_IMPORTS]
  ),
]);
