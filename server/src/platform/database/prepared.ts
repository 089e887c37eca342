import { getTableColumns, type SQL, sql, type Table } from 'drizzle-orm';

import type { Queryable } from './types';

/**
 * A statement that Drizzle builds, and PostgreSQL parses, once for each connection. On a busy path
 * that work costs more than running it. Its values are `sql.placeholder`s, and its name is unique.
 */
export function prepared<Statement>(
  name: string,
  build: (db: Queryable) => { prepare(name: string): Statement },
): (db: Queryable) => Statement {
  const bySession = new WeakMap<object, Statement>();
  return db => {
    const { session } = db._;
    const statement = bySession.get(session) ?? build(db).prepare(name);
    bySession.set(session, statement);
    return statement;
  };
}

interface Update {
  execute(values: Record<string, unknown>): Promise<unknown>;
}

/**
 * A prepared update whose columns vary: each set of them gets a statement of its own. It is for
 * changes that our code spells out. A user's form has too many combinations.
 */
export function preparedUpdate<T extends Table>(
  name: string,
  table: T,
  build: (db: Queryable, set: Record<string, SQL>) => { prepare(name: string): Update },
) {
  const columns = Object.entries(getTableColumns<Table>(table));
  const byFields = new Map<string, (db: Queryable) => Update>();

  function statementFor(fields: string[]) {
    let statement = byFields.get(fields.join());
    if (!statement) {
      const set = Object.fromEntries(fields.map(field => [field, sql`${sql.placeholder(field)}`]));
      statement = prepared(`${name}_${byFields.size}`, db => build(db, set));
      byFields.set(fields.join(), statement);
    }
    return statement;
  }

  /** `others` fills the statement's other placeholders, none of which is named after a column. */
  return async (db: Queryable, changes: Partial<T['$inferSelect']>, others: object) => {
    const changed: Record<string, unknown> = {};
    for (const [field, column] of columns) {
      const value = changes[field];
      // Drizzle would encode a placeholder's null too, and so store JSON's `null`.
      if (value !== undefined)
        changed[field] = value === null ? null : column.mapToDriverValue(value);
    }
    await statementFor(Object.keys(changed))(db).execute({ ...changed, ...others });
  };
}
