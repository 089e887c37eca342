import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * A statement that inserts whole rows. They travel as one JSON value, which is several times
 * quicker than a parameter for every field.
 */
export function insertRows<T extends PgTable>(table: T, rows: readonly T['$inferSelect'][]): SQL {
  const columns = Object.keys(getTableColumns(table)).map(
    field => [field, toSnakeCase(field)] as const,
  );
  const json = JSON.stringify(
    rows.map(row => Object.fromEntries(columns.map(([field, column]) => [column, row[field]]))),
  );
  return sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${json}::text::json)`;
}
