import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openEmbedded } from '../../src/platform/database/embedded';

/** Creating a PGlite database takes seconds, so every test file starts from one migrated copy. */
export default async function setup(project) {
  if (process.env.TEST_DATABASE_URL) return;
  const folder = await mkdtemp(join(tmpdir(), 'car-marketplace-'));
  const database = await openEmbedded({});
  const snapshotPath = join(folder, 'migrated.tar');
  await writeFile(snapshotPath, Buffer.from(await (await database.dump()).arrayBuffer()));
  await database.close();
  project.provide('snapshotPath', snapshotPath);
  return () => rm(folder, { recursive: true });
}
