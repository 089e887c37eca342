import path from 'node:path';

import { defineConfig, type Plugin } from 'vite';

import { cachedBabel } from './tooling/cachedBabel.mts';

const here = (relative: string) => path.resolve(import.meta.dirname, relative);

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

/** These files hold only types, but Expo imports them as if they were code. */
const skipExpoDeclarations: Plugin = {
  name: 'skip-expo-declarations',
  load: { filter: { id: /expo-modules-core\/src\/ts-declarations\// }, handler: () => 'export {}' },
};

export default defineConfig({
  root: here('web'),
  base: '/app/',
  plugins: [skipExpoDeclarations, cachedBabel(here('.cache/babel'))],
  define: { __DEV__: 'false', global: 'globalThis', 'process.env.EXPO_OS': '"web"' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
  },
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      // One file, so that a screen first opened offline still opens. Each still runs at first sight.
      output: { codeSplitting: false },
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
