import { sql } from 'drizzle-orm';

/** Every row of every table as JSON, by the table's name. Bytes are written in hex. */
export async function dumpTables(db) {
  const tables = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const dump = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await db.execute(
      sql`select to_jsonb(t) as row from ${sql.identifier(tablename)} t order by 1`,
    );
    dump[tablename] = rows.map(({ row }) => row);
  }
  return dump;
}

/** The tables that hold this text anywhere, as text or as bytes. */
export function tablesHolding(dump, text) {
  const forms = [text, Buffer.from(text).toString('hex')];
  return Object.keys(dump).filter(table =>
    forms.some(form => JSON.stringify(dump[table]).includes(form)),
  );
}
