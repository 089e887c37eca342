import { cp, readdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../package.json';

// Each is hundreds of small modules, which Node would load one by one at every start.
const BUNDLED = ['date-fns', 'drizzle-orm'];

const sources = await readdir('server/src', { recursive: true });
const workers = sources.filter(path => path.endsWith('.worker.ts'));

for (const name of await readdir('dist').catch(() => [])) {
  if (name !== 'web') await rm(join('dist', name), { recursive: true });
}

// Everything lands flat in dist/, where the code looks for its workers and assets.
await build({
  entryPoints: ['cli.ts', ...workers].map(path => ({
    in: join('server/src', path),
    out: basename(path, '.ts'),
  })),
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies).filter(name => !BUNDLED.includes(name)),
  logLevel: 'warning',
});
await cp('server/migrations', 'dist/migrations', {
  recursive: true,
  filter: path => !path.endsWith('_snapshot.json'),
});
