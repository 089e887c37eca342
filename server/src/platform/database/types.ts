import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows<Row> {
  rows: Row[];
}

/** Both drivers give a raw statement's result as `rows`. */
interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** The database or a transaction: whatever can run a query. */
export type Queryable = PgDatabase<RowsResult>;
export type Transaction = Parameters<Parameters<Queryable['transaction']>[0]>[0];

/** Carries committed events to the other nodes. */
export interface Relay {
  /** Delivered only if `tx` commits. */
  send(tx: Transaction, message: string): Promise<void>;
  /** `onGap` is called once listening has resumed after messages may have been missed. */
  listen(onMessage: (message: string) => void, onGap: () => void): Promise<void>;
}

export interface Database {
  db: Queryable;
  /** Absent where only one process can open the database. */
  relay?: Relay;
  /** Upkeep that a database server would do by itself. */
  maintain?: () => Promise<void>;
  close(): Promise<void>;
}
