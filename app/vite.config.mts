import path from 'node:path';

import { defineConfig, type Plugin } from 'vite';

import { cachedBabel } from './tooling/cachedBabel.mts';
import { chunks } from './tooling/chunks.mts';
import { iconFont } from './tooling/iconFont.mts';

const here = (relative: string) => path.resolve(import.meta.dirname, relative);

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

/** These files hold only types, but Expo imports them as if they were code. */
const skipExpoDeclarations: Plugin = {
  name: 'skip-expo-declarations',
  load: { filter: { id: /expo-modules-core\/src\/ts-declarations\// }, handler: () => 'export {}' },
};

/** This file installs the global that Expo's modules read, though it is declared free of effects. */
const keepExpoGlobal: Plugin = {
  name: 'keep-expo-global',
  transform: {
    filter: { id: /expo-modules-core\/src\/index\.ts$/ },
    handler: () => ({ moduleSideEffects: true }),
  },
};

export default defineConfig({
  root: here('web'),
  base: '/app/',
  plugins: [
    skipExpoDeclarations,
    keepExpoGlobal,
    cachedBabel(here('.cache/babel')),
    iconFont(here('.cache')),
    chunks,
  ],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    // Drops Expo's branch for servers, whose `eval` would keep every name near it from being shortened.
    'typeof window': '"object"',
    'process.env.EXPO_OS': '"web"',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
  },
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      checks: { bundlerTimings: false },
      // React Native libraries ship JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      onLog(level, log, report) {
        const aboutLibrary = log.id?.includes('node_modules') ?? false;
        if (!aboutLibrary) report(level, log);
      },
    },
  },
});
