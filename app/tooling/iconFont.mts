import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

import glyphs from '../src/components/ui/glyphs.json' with { type: 'json' };

const WHOLE_FONT = createRequire(import.meta.url).resolve(
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
);

/** Gives style sheets `icon-font.woff2`: the icons in use, out of a font of 1.3 MB. */
export function iconFont(cacheDir: string): Plugin {
  const subset = path.join(cacheDir, 'icon-font.woff2');
  return {
    name: 'icon-font',
    config: () => ({ resolve: { alias: [{ find: /^icon-font\.woff2/, replacement: subset }] } }),
    async buildStart() {
      const used = String.fromCodePoint(...Object.values(glyphs));
      const font = await subsetFont(await readFile(WHOLE_FONT), used, { targetFormat: 'woff2' });
      await mkdir(cacheDir, { recursive: true });
      await writeFile(subset, font);
    },
  };
}
