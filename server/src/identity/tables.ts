import { IDENTITY_FAILURES } from '@car-marketplace/contract/identity/records';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytesColumn, instantColumn } from '../platform/database/columns';

/** A visit to the portal, from its URL until its proof is used or lapses. */
export const identitySignIns = pgTable(
  'identity_sign_ins',
  {
    state: uuid().primaryKey(),
    userId: uuid().notNull(),
    sessionId: uuid().notNull(),
    subjectId: text().notNull(),
    redirectUri: text().notNull(),
    /** Set by the first callback, which spends the state. */
    proofHash: text().unique(),
    /** Null until that callback has finished its exchange. */
    outcome: text({ enum: ['verified', ...IDENTITY_FAILURES] }),
    sealedPerson: bytesColumn(),
    expiresAt: instantColumn().notNull(),
  },
  table => [index().on(table.userId)],
);
