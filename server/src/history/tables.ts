import type { CheckAnswers } from '@car-marketplace/contract/history/checks';
import { HISTORY_CONCERNS } from '@car-marketplace/contract/history/values';
import { LEGAL_RISK_TYPES } from '@car-marketplace/contract/history/verdicts';
import { isNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { idColumn, instantColumn } from '../platform/database/columns';

/** Append-only: a check is never edited or deleted, and only our own can be retracted. */
export const historyChecks = pgTable(
  'history_checks',
  {
    id: idColumn(),
    vin: text().notNull(),
    source: text().notNull(),
    checkedAt: instantColumn().notNull(),
    answers: jsonb().$type<CheckAnswers>().notNull(),
    contentHash: text().notNull(),
    enteredAt: instantColumn().notNull(),
    enteredBy: uuid().references(() => users.id),
    retractedAt: instantColumn(),
    retractedBy: uuid().references(() => users.id),
  },
  table => [
    index().on(table.vin),
    uniqueIndex('history_checks_once')
      .on(table.vin, table.contentHash)
      .where(isNull(table.retractedAt)),
  ],
);

/** Derived from a VIN's checks, and rewritten in the same transaction as each. */
export const historyDigests = pgTable('history_digests', {
  vin: text().primaryKey(),
  activeRisks: text({ enum: LEGAL_RISK_TYPES }).array().notNull(),
  accidentsClear: boolean().notNull(),
  concerns: text({ enum: HISTORY_CONCERNS }).array().notNull(),
  highestMileageKm: integer(),
  legalFreshUntil: instantColumn(),
});
