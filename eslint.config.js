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

/** The app's folders, lowest first. Each imports only from those before it. */
const APP_LAYERS = [
  'constants',
  'lib',
  'services',
  'hooks',
  'components',
  'src/features',
  'src/screens',
  'app',
];
/** The app's features, lowest first. Each builds only on those before it. */
const FEATURES = [
  'premium',
  'matches',
  'market',
  'echo',
  'export',
  'record',
  'frame',
  'shapes',
  'workspaces',
  'alerts',
  'settings',
];

/** A later block replaces a rule's options, so each block names all that its folder may not import. */
function appImports(folder, layer, ...more) {
  const rank = APP_LAYERS.indexOf(layer);
  const patterns = [
    { group: SERVER_SIDE, message: 'The app depends on core alone.' },
    {
      regex: `^(@/|(\\.\\./)+)(${APP_LAYERS.slice(rank + 1).join('|')})/`,
      message: `Imports point down: ${APP_LAYERS.toReversed().join(' → ')}.`,
    },
    {
      regex: `(^|/)features/[^/]+/|^(\\.\\./)+(${FEATURES.join('|')})(/|$)`,
      message: 'Import a feature through its index, as @/src/features/NAME.',
    },
    ...more,
  ];
  if (['components', 'src/screens', 'app'].includes(layer))
    patterns.push({
      regex: '^axios$|services/api/(?!failure$)',
      message: 'Screens reach the server through query hooks.',
    });
  return { files: [`mobile/${folder}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function featureImports(feature, rank) {
  return appImports(`src/features/${feature}`, 'src/features', {
    regex: `^@/src/features/(${FEATURES.slice(rank).join('|')})$`,
    message: `A feature builds only on those before it (${FEATURES.join(', ')}). Join others in src/screens.`,
  });
}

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
  APP_LAYERS.map((layer) => appImports(layer, layer)),
  FEATURES.map(featureImports),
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
