import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);

const COMPILER = 'babel-plugin-react-compiler';
const WORKLETS = 'react-native-worklets/plugin';
const OPTIONS: Record<string, object> = {
  // A browser has no second thread to send a worklet's source to.
  [WORKLETS]: { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
};
const VERSIONS = [COMPILER, 'react-native-worklets']
  .map(name => (require(`${name}/package.json`) as { version: string }).version)
  .join();

const ANIMATING_LIBRARY =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|reanimated-carousel|worklets|gesture-handler))\//;
const HAS_WORKLETS =
  /['"]worklet['"]|\b(useAnimated[A-Z]\w+|useDerivedValue|withTiming|withSpring)\(|Gesture\.\w+\(/;
const HAS_HOOKS = /\buse[A-Z]\w*\(/;

function pluginsFor(file: string, code: string): string[] {
  const ours = !file.includes('node_modules');
  return [
    ...(ours && (file.endsWith('.tsx') || HAS_HOOKS.test(code)) ? [COMPILER] : []),
    // Without this plugin, animations freeze and nothing reports it.
    ...((ours || ANIMATING_LIBRARY.test(file)) && HAS_WORKLETS.test(code) ? [WORKLETS] : []),
  ];
}

async function compile(file: string, code: string, plugins: string[]): Promise<string> {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename: file,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: file.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: plugins.map(name => [require.resolve(name), OPTIONS[name]]),
  });
  return result?.code ?? code;
}

/** Runs the React Compiler and the worklets plugin, only on files that need them and have changed. */
export function cachedBabel(cacheDir: string): Plugin {
  return {
    name: 'cached-babel',
    enforce: 'pre',
    buildStart: async () => void (await mkdir(cacheDir, { recursive: true })),
    transform: {
      filter: {
        id: [/\/app\/src\/.*\.tsx?$/, new RegExp(`${ANIMATING_LIBRARY.source}.*\\.[jt]sx?$`)],
      },
      async handler(code, file) {
        const plugins = pluginsFor(file, code);
        if (plugins.length === 0) return null;
        const key = createHash('sha256')
          .update(JSON.stringify([VERSIONS, OPTIONS, plugins, code]))
          .digest('hex');
        const cached = path.join(cacheDir, key);
        const compiled = await readFile(cached, 'utf8').catch(async () => {
          const fresh = await compile(file, code, plugins);
          // Renamed into place, so that a build that was stopped leaves no half of a file.
          const partial = `${cached}.${crypto.randomUUID()}`;
          await writeFile(partial, fresh);
          await rename(partial, cached);
          return fresh;
        });
        return { code: compiled, map: null };
      },
    },
  };
}
