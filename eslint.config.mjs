import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/testing/**', 'e2e/**', 'simulation/**'];

// A layer of the app may import only from those after it, the route types aside.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'state', 'services'];
const ROUTE_TYPES = ['./routes.ts', './adminRoutes.ts'];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `app/src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `app/src/${above}`),
  except: ROUTE_TYPES,
}));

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
            ...layerZones,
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
