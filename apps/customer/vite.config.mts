// The browser's release build. Metro, which serves development and builds for phones, keeps unused
// exports and puts all that two `import()`ed modules share into the first load.
import path from 'node:path';
import { defineConfig, loadEnv, type Plugin } from 'vite';
import { serviceWorker } from './service-worker/plugin.mts';

const APP = import.meta.dirname;
const ENDINGS = ['.tsx', '.ts', '.mjs', '.js'];
/** Naming one export of these must not bring the others, with their libraries. */
const BARRELS = /customer\/src\/(ui|services\/map)\/index\.ts$/;

const settings = {
  // Named even when absent, so that the code behind it is dropped.
  EXPO_PUBLIC_SENTRY_DSN: '',
  ...loadEnv('production', APP, 'EXPO_PUBLIC_'),
  EXPO_OS: 'web',
};

/** The page is Expo's template too, so it names no script itself. */
const entryScript: Plugin = {
  name: 'entry-script',
  transformIndexHtml: {
    order: 'pre',
    handler: () => [
      { tag: 'script', attrs: { type: 'module', src: '../index.ts' }, injectTo: 'head' },
    ],
  },
};

/** Modules that their libraries import but the app never uses. */
const UNUSED = [
  // These hold only types, imported as if they were values.
  /expo-modules-core\/src\/ts-declarations\//,
  // Lists are FlashList's.
  /react-native-web\/.*\/Animated(Flat|Section)List\.js$/,
];

const leaveOutUnused: Plugin = {
  name: 'leave-out-unused',
  load: { filter: { id: UNUSED }, handler: () => 'export default () => {}' },
};

export default defineConfig({
  root: path.join(APP, 'public'),
  publicDir: '.',
  logLevel: 'warn',
  plugins: [entryScript, leaveOutUnused, serviceWorker()],
  define: {
    __DEV__: false,
    global: 'globalThis',
    // Expo has two that never run, and a direct one would stop the shortening of names.
    eval: 'globalThis.eval',
    ...Object.fromEntries(
      Object.entries(settings).map(([name, value]) => [
        `process.env.${name}`,
        JSON.stringify(value),
      ]),
    ),
  },
  resolve: {
    alias: {
      'react-native': 'react-native-web',
      // Its compiled form is CommonJS, which would keep every part of React Native Web.
      '@shopify/flash-list': '@shopify/flash-list/src/FlashList.ts',
    },
    extensions: [...ENDINGS.map((ending) => `.web${ending}`), ...ENDINGS, '.json'],
  },
  build: {
    outDir: path.join(APP, 'dist'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      // React Native's libraries publish JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false },
      treeshake: { moduleSideEffects: [{ test: BARRELS, sideEffects: false }] },
      output: { codeSplitting: { groups: [{ name: 'first', tags: ['$initial'] }] } },
    },
  },
});
