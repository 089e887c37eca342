import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { MIGRATIONS_FOLDER } from '../assets';
import type { Logger } from '../log';
import { SetupError } from '../setupError';
import { createRelay } from './relay';
import type { Database } from './types';

/** One lock covers it, because nodes that start together would all create the same tables. */
async function migrateAlone(connection: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(connection);
  await client.connect().catch((error: unknown) => {
    throw new SetupError(`Cannot connect to DATABASE_URL: ${String(error)}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await client.end();
  }
}

/** A PostgreSQL server, migrated. */
export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const connection = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  await migrateAlone(connection);

  const pool = new pg.Pool({ ...connection, max: 20 });
  // Without listeners, a connection that breaks between two queries would end the process.
  pool.on('error', err => log.warn({ err }, 'An idle database connection broke'));
  pool.on('connect', client => client.on('error', () => undefined));

  const relay = createRelay(connection, log);
  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    relay,
    async close() {
      await relay.close();
      await pool.end();
    },
  };
}
