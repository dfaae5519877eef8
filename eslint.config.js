import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**'];
const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const server = ['@csc/backend*', '@csc/stand-in', '**/backend/**'];
const OUTBOX_WRITE = /(update|into|delete from) outbox/i;
const lacking = (object, ...names) =>
  names.map((property) => ({ object, property, message: 'Hermes lacks it.' }));
// The app's compiler refuses all that is newer than ES2022, too.
const notOnHermes = [
  ...lacking(undefined, 'toSorted', 'groupBy'),
  ...lacking(
    'Intl',
    'Segmenter',
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
  ),
  { property: 'getTimezoneOffset', message: 'Hermes keeps its first zone. Use the clock’s.' },
  {
    object: 'Date',
    property: 'parse',
    message: 'Hermes takes month 13. Use isTime and instantOf.',
  },
];

/** Each may import only those before it. */
const layers = [
  ['constants', 'i18n'],
  ['data', 'components'],
  ['shared'],
  ['features'],
  ['texts.ts'],
  ['app'],
].map((names) => names.map((name) => `frontend/${name}`));
const jobs = readdirSync(`${import.meta.dirname}/frontend/features`);
const zones = [
  ...layers.flatMap((beside, index) =>
    beside.map((target) => ({
      target,
      from: [...layers.slice(index).flat(), 'frontend/test'].filter((other) => other !== target),
      message: 'A layer imports only those below it.',
    })),
  ),
  ...jobs.map((job) => ({
    target: `frontend/features/${job}`,
    from: 'frontend/features',
    except: [job],
    message: 'What two jobs need belongs in shared/.',
  })),
  { target: 'backend/src/services', from: ['backend/src/routes', 'backend/src/http'] },
];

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
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }, ...notOnHermes],
    },
  },
  {
    files: ['backend/src/**'],
    rules: forbid('The server does not import the app.', '@csc/frontend*', '**/frontend/**'),
  },
  {
    files: ['monitor/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...forbid('The pages do not import the server.', ...server),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...forbid('The app does not import the server.', ...server),
      'no-restricted-properties': ['error', ...notOnHermes],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/src/**/*.ts', 'frontend/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: `${import.meta.dirname}/frontend` }),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: [...tests, 'frontend/data/{outbox/transitions,database/migrations}.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(Literal[value=${OUTBOX_WRITE}], TemplateElement[value.raw=${OUTBOX_WRITE}])`,
          message: 'Only outbox/transitions.ts writes to the outbox.',
        },
      ],
    },
  },
  {
    files: ['frontend/{app,features,shared,components}/**'],
    ignores: tests,
    rules: { 'no-restricted-globals': ['error', { name: 'fetch', message: 'Go through data/.' }] },
  },
);
