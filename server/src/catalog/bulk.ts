import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { insertRows } from '../platform/database/bulk';
import type { Transaction } from '../platform/database/types';
import { cars, type CarRow } from './tables';

const REPLACE_ALL = sql.raw(
  Object.keys(getTableColumns(cars))
    .filter(field => field !== 'id')
    .map(toSnakeCase)
    .map(column => `"${column}" = excluded."${column}"`)
    .join(', '),
);

/** Stores whole rows, new or already locked. */
export async function saveCars(tx: Transaction, rows: readonly CarRow[]): Promise<void> {
  await tx.execute(sql`${insertRows(cars, rows)} on conflict (id) do update set ${REPLACE_ALL}`);
}
