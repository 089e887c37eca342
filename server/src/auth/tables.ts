import { isNotNull } from 'drizzle-orm';
import { ROLES } from '@car-marketplace/contract/auth/records';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, instantColumn } from '../platform/database/columns';

/** A deleted account keeps its row, emptied, so that signed contracts still have an owner. */
export const users = pgTable(
  'users',
  {
    id: idColumn(),
    phone: text().unique(),
    name: text(),
    city: text(),
    role: text({ enum: ROLES }).notNull().default('client'),
    govVerified: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
    /** Set from the account's deletion until its second erasure. */
    eraseAgainAt: instantColumn(),
  },
  table => [index().on(table.eraseAgainAt).where(isNotNull(table.eraseAgainAt))],
);

export const signInCodes = pgTable('sign_in_codes', {
  phone: text().primaryKey(),
  codeHash: text().notNull(),
  wrongGuesses: integer().notNull(),
  expiresAt: instantColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instantColumn().notNull(),
  },
  table => [index().on(table.userId)],
);

/** Spent tokens stay for the session's life, because seeing one again reveals a theft. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    spentAt: instantColumn(),
  },
  table => [index().on(table.sessionId)],
);
