import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Transaction } from '../platform/database/types';
import { cars, type CarRow } from './tables';

const FIELDS = Object.keys(getTableColumns(cars)) as (keyof CarRow)[];
const COLUMNS = FIELDS.map(field => [field, toSnakeCase(field)] as const);

const REPLACE_ALL = sql.raw(
  COLUMNS.filter(([field]) => field !== 'id')
    .map(([, column]) => `"${column}" = excluded."${column}"`)
    .join(', '),
);

/**
 * Stores whole rows, new or already locked. They travel as one JSON value, which is several times
 * quicker than a parameter for every field.
 */
export async function saveCars(tx: Transaction, rows: readonly CarRow[]): Promise<void> {
  const json = JSON.stringify(
    rows.map(row => Object.fromEntries(COLUMNS.map(([field, column]) => [column, row[field]]))),
  );
  await tx.execute(sql`
    insert into ${cars} select * from json_populate_recordset(null::${cars}, ${json}::text::json)
    on conflict (id) do update set ${REPLACE_ALL}`);
}
