import { builtinModules } from 'node:module';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP = 'apps/customer/src';
const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**'];
const TEST_SUPPORT = ['**/testing/**', 'apps/customer/test/**'];

const ICON_BARREL = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: "The barrel bundles every icon. Import one: 'lucide-react-native/icons/truck'.",
};

const OUTSIDE_WORLD = {
  group: [
    'axios',
    '@react-native-async-storage/*',
    'expo-secure-store',
    'react-native-maps',
    'leaflet',
    'expo-location',
    'expo-media-library',
    'expo-notifications',
    '@sentry/*',
  ],
  message: 'Only src/services talks to the network, storage, maps, the device and Sentry.',
};

const MODAL = {
  regex: '^react-native$',
  importNames: ['Modal'],
  message: 'Two at once can freeze iOS. Use Sheet, Dialog or Cover.',
};

const NODE = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'This code also runs on phones and in browsers, where Node is absent.',
};

const REACT = {
  regex: '^(react|expo)($|[-/])',
  message: 'React and Expo belong to the app.',
};

const forbidImports = (files, patterns, ignores = []) => ({
  files: [files],
  ignores: [...TESTS, ...TEST_SUPPORT, ...ignores],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const APP_IMPORTS = [ICON_BARREL, MODAL, NODE];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    'apps/customer/{ios,android}/',
    'data/',
    'test-results/',
    'playwright-report/',
  ]),

  js.configs.recommended,
  {
    files: ['apps/customer/**/*.{js,ts,tsx}'],
    extends: [expo],
    // TypeScript makes these checks, and far faster.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  tseslint.configs.strict,
  {
    plugins: importPlugin.flatConfigs.recommended.plugins,
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/extensions': ['.ts', '.tsx', '.mjs'],
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-duplicates': 'error',
      'import/no-relative-packages': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },

  {
    name: 'source',
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', '{bench,bin,scripts}/**/*.ts'],
    ignores: [...TESTS, ...TEST_SUPPORT],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      // React Native ignores what a handler returns, so an async `onPress` is fine.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    name: 'tests',
    files: [...TESTS, ...TEST_SUPPORT],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      // Jest's mock factories are hoisted above imports, so they have to `require`.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    name: 'benchmarks, which measure internals',
    files: ['bench/**'],
    rules: { 'import/no-relative-packages': 'off' },
  },
  {
    name: 'CommonJS',
    files: ['apps/customer/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  forbidImports('packages/core/**', [NODE, REACT]),
  forbidImports('{packages/geo,apps/server}/**', [REACT]),
  forbidImports(`${APP}/services/**`, APP_IMPORTS),
  forbidImports(`${APP}/**`, [...APP_IMPORTS, OUTSIDE_WORLD], [`${APP}/services/**`]),
);
