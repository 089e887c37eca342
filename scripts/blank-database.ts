// Keeps a migrated, empty database for the app's test servers, which start from a copy of it.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { MIGRATIONS_FOLDER } from '../server/src/platform/assets';

const DATA_DIR = 'app/.cache/blank-data';

const migrations = readdirSync(MIGRATIONS_FOLDER).filter(name => name.endsWith('.sql'));
const version = createHash('sha256').update(readFileSync('package-lock.json'));
for (const name of migrations) version.update(readFileSync(join(MIGRATIONS_FOLDER, name)));
const stamp = join(DATA_DIR, version.digest('hex'));

if (!existsSync(stamp)) {
  const { openEmbedded } = await import('../server/src/platform/database/embedded');
  rmSync(DATA_DIR, { recursive: true, force: true });
  await (await openEmbedded({ folder: join(DATA_DIR, 'database') })).close();
  writeFileSync(stamp, '');
}
