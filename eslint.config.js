import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

const TESTS = ['**/tests/**', 'e2e/**'];

const forbidImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'data', '.cache']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'mobile/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
      // Parsing every package to list its exports takes minutes; the type checker covers them.
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@outdoor}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-console': 'error',
      'react/function-component-definition': [
        'error',
        { namedComponents: 'arrow-function', unnamedComponents: 'arrow-function' },
      ],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'react/jsx-props-no-spreading': 'error',
    },
  },
  forbidImports(
    ['contract/src/**'],
    ['node:*', '@outdoor/server/*', '@/*', '**/server/**', '**/mobile/**'],
    'The contract does no I/O and depends on neither side.'
  ),
  forbidImports(['server/src/**'], ['@/*', '**/mobile/**'], 'The server uses only the contract.'),
  forbidImports(
    ['mobile/src/**'],
    ['@outdoor/server/*', '**/server/**'],
    'The app uses only the contract.'
  ),
  {
    files: ['scripts/**', 'bench/**', 'server/src/{cli,demo}/**', 'mobile/src/utils/logger.ts'],
    rules: { 'no-console': 'off' },
  },
]);
