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
