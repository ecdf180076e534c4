import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import ts from 'typescript-eslint';

const tests = ['**/*.{test,spec}.{ts,tsx}', '**/test/**', 'playwright.config.ts'];

// Node and Chromium have these, so no test would notice that a phone does not.
const missingFromHermes = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'toSorted' },
].map((entry) => ({ ...entry, message: 'Hermes does not have it.' }));

// The rules that need type information are in .oxlintrc.json: Oxlint runs them about ten times faster.
export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '**/.cache', 'test-results', 'playwright-report'] },
  {
    files: ['{apps,dev}/mobile/**'],
    extends: [expo],
    // The type checker and dependency-cruiser already resolve every import, far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{js,cjs,ts,tsx}'], extends: [ts.configs.recommended] },
  {
    files: ['**/*.cjs', '{apps,dev}/mobile/*.js', ...tests],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.{js,cjs,ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  {
    files: ['packages/**/*.ts', '{apps,dev}/mobile/**/*.{ts,tsx}'],
    ignores: tests,
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes] },
  },
  {
    files: ['packages/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Math'][property.name='random']",
          message: 'Take a seed as an argument.',
        },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time as an argument.',
        },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'Take the time as an argument.' },
      ],
    },
  },
);
