import type { CarFilters } from '@car-marketplace/contract/catalog/records';
import { CAR_SORTS } from '@car-marketplace/contract/catalog/values';
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { idColumn, instantColumn } from '../platform/database/columns';

/** A log of the cars that came on sale, numbered in the order of their commits. */
export const arrivals = pgTable('car_arrivals', {
  number: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  carIds: uuid().array().notNull(),
  createdAt: instantColumn().notNull(),
});

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    filters: jsonb().$type<CarFilters>().notNull(),
    sort: text({ enum: CAR_SORTS }).notNull(),
    alertsOn: boolean().notNull(),
    /** Its place in the log: later arrivals are still to be matched. */
    seenArrival: bigint({ mode: 'number' }).notNull(),
    lastNotifiedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  search => [index().on(search.userId)],
);

export type SearchRow = typeof savedSearches.$inferSelect;
