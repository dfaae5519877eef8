import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**'];
const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const server = ['@csc/backend*', '@csc/stand-in', '**/backend/**'];

export default tseslint.config(
  { ignores: ['**/dist', '**/.expo', '**/.data', '**/test-results', '**/expo-env.d.ts'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/src/**/*.ts', 'frontend/**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['frontend/*.js', 'frontend/plugins/*.js', 'frontend/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['domain/src/**'],
    rules: {
      ...forbid('The rules do no I/O and import no other workspace.', '@csc/*', 'node:*', 'react*'),
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
  {
    files: ['backend/src/**'],
    rules: forbid('The server does not import the app.', '@csc/frontend*', '**/frontend/**'),
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...forbid('The app does not import the server.', ...server),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['frontend/{app,features,components}/**'],
    ignores: tests,
    rules: { 'no-restricted-globals': ['error', { name: 'fetch', message: 'Go through data/.' }] },
  },
);
