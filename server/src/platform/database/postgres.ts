import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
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

/**
 * Drizzle's own transaction never gives a connection back if `begin` fails, so outages would empty
 * the pool for good. Ours borrows the connection itself.
 */
function drizzleOverPool(pool: pg.Pool): NodePgDatabase {
  const config = { casing: 'snake_case' } as const;
  const ofClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  const db = drizzle(pool, config);
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    try {
      const single = ofClient.get(client) ?? drizzle(client, config);
      ofClient.set(client, single);
      return await single.transaction(work, options);
    } finally {
      client.release();
    }
  };
  return db;
}

/** A PostgreSQL server, migrated. */
export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const connection = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // The system's default would leave a dead event connection unnoticed for two hours.
    keepAliveInitialDelayMillis: 10_000,
  };
  await migrateAlone(connection);

  const pool = new pg.Pool({ ...connection, max: 20 });
  // Without listeners, a connection that breaks between two queries would end the process.
  pool.on('error', err => log.warn({ err }, 'An idle database connection broke'));
  pool.on('connect', client => client.on('error', () => undefined));

  const relay = createRelay(connection, log);
  return {
    db: drizzleOverPool(pool),
    relay,
    async close() {
      await relay.close();
      await pool.end();
    },
  };
}
