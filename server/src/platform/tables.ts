import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { Mode } from './config';
import { bytesColumn, idColumn, instantColumn } from './database/columns';

/** One row, about the database itself. */
export const installation = pgTable('installation', {
  isOnlyRow: boolean().primaryKey().default(true),
  mode: text().$type<Mode>().notNull(),
  /** Every key that may have sealed something here. */
  keyIds: text().array().notNull(),
});

export const allowanceUses = pgTable(
  'allowance_uses',
  {
    id: idColumn(),
    bucket: text().notNull(),
    freedAt: instantColumn().notNull(),
  },
  table => [index().on(table.bucket, table.freedAt)],
);

export const idempotentWrites = pgTable(
  'idempotent_writes',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    sealedReply: bytesColumn(),
    createdAt: instantColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.key] })],
);
