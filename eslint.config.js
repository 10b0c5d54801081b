import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'e2e/**', 'testing/**'];

function forbidImports(files, group, message) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const SERVER_SIDE = ['@echoes/engine', '**/engine/src/**', '**/server/src/**', 'node:*'];
const TOKENISED = '/^(padding|margin|gap|rowGap|columnGap|fontSize|lineHeight|border.*Radius)/';

export default defineConfig(
  {
    ignores: [
      'dist/',
      'mobile/.expo/',
      'mobile/android/',
      'mobile/ios/',
      'test-results/',
      'playwright-report/',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['{core,engine,server}/src/**/*.ts', '{scripts,bench}/**/*.ts', 'mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'bench/kernel/**'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Imports point one way: mobile → core, and server → engine → core.
  forbidImports(['core/src/**'], SERVER_SIDE, 'core runs on phones and depends on no other workspace.'),
  forbidImports(['engine/src/**'], ['**/server/**', '**/mobile/**'], 'engine depends on core alone.'),
  forbidImports(
    ['server/src/**'],
    ['**/mobile/**', '**/engine/src/**'],
    'server uses @echoes/engine and core.',
  ),
  forbidImports(['mobile/**'], SERVER_SIDE, 'The app depends on core alone.'),
  forbidImports(
    ['mobile/{components,src}/**/*.tsx'],
    [...SERVER_SIDE, 'axios', '@/services/api/client'],
    'Screens reach the server through hooks/queries.',
  ),
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/{app,components,src}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the palette.',
        },
        {
          selector: `Property[key.name=${TOKENISED}] > Literal[raw=/^[1-9]/]`,
          message: 'Take spacing, radius and type from constants/tokens.',
        },
      ],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  // Metro, Babel and jest load their configs and mocks through CommonJS.
  {
    files: ['mobile/**/*.js', 'mobile/__tests__/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
