// Stores a database of this version, with one of every kind of record: `npm run db:fixture`.
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { version } from '../../../package.json';
import { MIGRATIONS_FOLDER } from '../../src/platform/assets';
import { openEmbedded } from '../../src/platform/database/embedded';
import { newKeySet } from '../../src/platform/keyFile';
import { Keyring } from '../../src/platform/keyring';
import { addressOf, sampleFor } from '../routes/samples';
import { ok } from '../support/client';
import { dumpTables } from '../support/dump';
import { makeEverything } from '../support/everything';
import { startServer } from '../support/server';
import { writeFixture } from './fixture';

const literal = text => `'${text.replaceAll("'", "''")}'`;

/** SQL that makes the database again: today's schema, Drizzle's record of it, and the rows. */
async function asSql(db) {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
  const sequences = await db.execute(
    sql`select sequencename, last_value from pg_sequences where schemaname = 'public' and last_value > 0`,
  );
  return [
    ...migrations.flatMap(migration => migration.sql),
    'create schema drizzle',
    'create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)',
    ...migrations.map(
      ({ hash, folderMillis }) =>
        `insert into drizzle.__drizzle_migrations (hash, created_at) values ('${hash}', ${folderMillis})`,
    ),
    // In one statement, because foreign keys are checked at its end.
    `with ${Object.entries(await dumpTables(db))
      .map(
        ([table, rows]) =>
          `${table}_rows as (insert into ${table} overriding system value
           select * from json_populate_recordset(null::${table}, ${literal(JSON.stringify(rows))}))`,
      )
      .join(',\n')} select 1`,
    ...sequences.rows.map(row => `select setval('${row.sequencename}', ${row.last_value})`),
  ].join(';\n');
}

/** What the server says today about each record, which later versions must still say. */
async function readingsOf(server, { client, staff, records }) {
  const isOfRecords = ({ access, path }) =>
    access !== 'guest' || /^\/(cars|dealerships$|faq|places|programmes|service-jobs)/.test(path);
  const readings = {};
  for (const endpoint of server.router.endpoints) {
    if (endpoint.method !== 'GET' || endpoint.download || !isOfRecords(endpoint)) continue;
    const address = addressOf(endpoint, sampleFor(endpoint, records, server));
    readings[address] = await ok((address.startsWith('/staff/') ? staff : client).get(address));
  }
  return readings;
}

const throwawayKeys = [newKeySet()];
const server = await startServer({
  cars: 20,
  database: await openEmbedded({}),
  keys: new Keyring(throwawayKeys),
});
const { client, staff, records } = await makeEverything(server);
await server.advance(0);

await writeFixture(version, {
  warning: 'Test data. These keys are public: never use them for anything else.',
  throwawayKeys,
  refreshTokens: { client: client.refreshToken, staff: staff.refreshToken },
  records,
  readings: await readingsOf(server, { client, staff, records }),
  writtenAt: server.platform.clock.now().getTime(),
  sql: await asSql(server.platform.db),
});
await server.close();
