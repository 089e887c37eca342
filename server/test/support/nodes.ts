import { afterAll, beforeAll } from 'vitest';

import { openPostgres } from '../../src/platform/database/postgres';
import { createClient } from './client';
import { startServer } from './server';

/** Two servers on one PostgreSQL, for the tests of a file. They are there from `beforeAll` on. */
export function useTwoNodes() {
  const [first, second] = [{}, {}] as Awaited<ReturnType<typeof startServer>>[];
  beforeAll(async () => {
    Object.assign(first, await startServer());
    const { keys, log } = first.platform;
    const database = await openPostgres(first.database.url, log);
    Object.assign(second, await startServer({ keys, database }));
  });
  afterAll(async () => {
    await second.close();
    await first.close();
  });
  return [first, second];
}

/** The same signed-in user, talking to another node. */
export function onNode(node, { user, accessToken }) {
  return createClient(node.url, { user, accessToken });
}
