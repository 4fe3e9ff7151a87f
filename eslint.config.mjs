import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/testing/**', 'e2e/**', 'simulation/**'];

const APP_ORDER = ['navigation', 'screens', 'components', 'hooks', 'theme', 'state', 'services'];
const ROUTE_TYPES = ['navigation/routes.ts', 'navigation/adminRoutes.ts'];

const SERVER_ORDER = [
  ['cli.ts', 'commands', 'demo', 'openapi', 'settings.ts', 'start.ts', 'routes.ts'],
  ['clock', 'alerts', 'reports', 'sync', 'visits', 'entries', 'setup', 'attention', 'auth', 'changes'],
  ['mail', 'http', 'context.ts', 'database', 'ids.ts', 'logger.ts', 'OperatorError.ts'],
].flat();

/** A part of `root` may import only those after it. One that the order leaves out can neither import nor be imported. */
function oneWay(root, order, openToAll = []) {
  return readdirSync(join(import.meta.dirname, root)).map((part) => ({
    target: `${root}/${part}`,
    from: root,
    except: [...(order.includes(part) ? order.slice(order.indexOf(part)) : [part]), ...openToAll],
    message: `Imports in ${root} follow the order in eslint.config.mjs, where each new folder needs a place.`,
  }));
}

// Each of these would go round the guard against second taps, or round the one way that Back works.
const RAW_CONTROLS = [
  {
    group: ['react-native', 'react-native-gesture-handler', '@gorhom/bottom-sheet'],
    importNamePattern: '^(Pressable|Touchable.*|.*Button)$',
    message: 'Use Tappable, or a control made of it.',
  },
  { group: ['react-native'], importNames: ['Modal'], message: 'Use Dialog.' },
  { group: ['react-native'], importNames: ['BackHandler'], message: 'Use useBackStep.' },
];

// Hermes has only these parts of Intl. `app/tsconfig.json` keeps out the rest of what it lacks.
const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...oneWay('app/src', APP_ORDER, ROUTE_TYPES),
            ...oneWay('server', SERVER_ORDER),
            { target: 'domain', from: ['app', 'server'] },
            { target: 'app', from: 'server' },
            { target: 'server', from: 'app' },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: RAW_CONTROLS }] },
  },
  {
    files: ['{app,domain}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', { object: 'Intl', allowProperties: HERMES_INTL }] },
  },
  { files: ['**/*.js', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['app/**/*.test.tsx', 'app/**/testing/**'], languageOptions: { globals: globals.jest } },
);
