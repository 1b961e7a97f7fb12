import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', '**/testing/**', 'e2e/**', 'bench/**'];

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const barrels = {
  regex: '^(lucide-react-native|date-fns|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import the one icon, function or font by its own path: the barrel doubles the bundle.',
};
const upward = (folders) => ({
  regex: `^(@/|(\\.\\./)+)(${folders.join('|')})(/|$)`,
  message: 'Imports point from routes to features, then to components and lib, then to the shared package.',
});
const otherApp = {
  regex: '^@pilfer/(api|mobile)|/(api|mobile)/src/',
  message: 'Apps share code through packages/shared.',
};

export default ts.config(
  { ignores: ['**/dist/', '**/.expo/', '.data/', '.cache/', 'apps/mobile/{ios,android}/', 'test-results/'] },
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 400],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  { files: ['apps/mobile/**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-require-imports': 'off', '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  forbid(['packages/shared/**'], barrels, otherApp, {
    regex: '^(node:|react|expo|@react|fs$|path$)',
    message: 'The shared rules use no React, no Node and no I/O.',
  }),
  {
    files: ['packages/shared/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take a seeded source as an argument.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Node 20 lacks it.' },
        { property: 'toSorted', message: 'Not every Hermes has it: sort a copy.' },
      ],
    },
  },
  forbid(['apps/api/**'], otherApp),
  forbid(['apps/mobile/app/**'], barrels, otherApp, upward(['lib', 'store'])),
  forbid(['apps/mobile/src/{features,store}/**'], barrels, otherApp, upward(['app'])),
  forbid(['apps/mobile/src/{components,theme}/**'], barrels, otherApp, upward(['app', 'features', 'store'])),
  forbid(['apps/mobile/src/lib/**'], barrels, otherApp, upward(['app', 'features', 'store', 'components'])),
);
