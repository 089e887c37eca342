import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import pg from 'pg';
import { inject } from 'vitest';

import { openEmbedded } from '../../src/platform/database/embedded';
import { openPostgres } from '../../src/platform/database/postgres';

const serverUrl = process.env.TEST_DATABASE_URL;

/** PGlite runs one transaction at a time, so only PostgreSQL can show a missing lock. */
const onPostgres = Boolean(serverUrl);

async function administer(statement, url = serverUrl) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/** An empty database on the test PostgreSQL. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

async function snapshotAfter(sql) {
  const client = await PGlite.create({ extensions: { btree_gist } });
  await client.exec(sql);
  const snapshot = await client.dumpDataDir('none');
  await client.close();
  return snapshot;
}

/** A migrated database: an empty one, or the one that `storedSql` makes. */
export async function openTestDatabase(log, storedSql?) {
  if (!onPostgres) {
    const snapshot = storedSql
      ? await snapshotAfter(storedSql)
      : new Blob([await readFile(inject('snapshotPath'))]);
    return openEmbedded({ snapshot });
  }
  const { url, drop } = await createPostgresDatabase();
  if (storedSql) await administer(storedSql, url);
  const database = await openPostgres(url, log);
  return { ...database, url, close: () => database.close().then(drop) };
}
