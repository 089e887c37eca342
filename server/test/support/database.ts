import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import pg from 'pg';
import { inject } from 'vitest';

import { openEmbedded } from '../../src/platform/database/embedded';
import { openPostgres } from '../../src/platform/database/postgres';

const serverUrl = process.env.TEST_DATABASE_URL;

/** PGlite runs one transaction at a time, so only PostgreSQL can show a missing lock. */
export const onPostgres = Boolean(serverUrl);

async function administer(statement) {
  const client = new pg.Client(serverUrl);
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

export async function openTestDatabase(log) {
  if (!onPostgres) {
    return openEmbedded({ snapshot: new Blob([await readFile(inject('snapshotPath'))]) });
  }
  const { url, drop } = await createPostgresDatabase();
  const database = await openPostgres(url, log);
  return { ...database, url, close: () => database.close().then(drop) };
}
