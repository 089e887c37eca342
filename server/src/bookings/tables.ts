import { BOOKING_KINDS, BOOKING_STATUSES } from '@car-marketplace/contract/bookings/records';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { dealerships } from '../dealerships/tables';
import { idColumn, instantColumn } from '../platform/database/columns';

/** An exclusion constraint, declared in `migrations/0001_constraints.sql`. */
export const ONE_BOOKING_A_SLOT = 'bookings_one_a_slot';

export const serviceJobs = pgTable('service_jobs', {
  id: idColumn(),
  name: text().notNull().unique(),
  englishName: text(),
  fromPriceRub: integer().notNull(),
  durationMin: integer().notNull(),
  position: integer().notNull(),
  /** A job that has left the price list keeps its row, for its bookings. */
  offered: boolean().notNull(),
});

export const bookings = pgTable(
  'bookings',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: BOOKING_KINDS }).notNull(),
    dealershipId: uuid()
      .notNull()
      .references(() => dealerships.id),
    /** A catalog car or an owned one. A past booking outlives an owned car. */
    carRef: uuid().notNull(),
    carTitle: text().notNull(),
    serviceJobId: uuid().references(() => serviceJobs.id),
    slotStart: instantColumn().notNull(),
    slotEnd: instantColumn().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
  },
  table => [
    index().on(table.userId),
    index().on(table.carRef),
    index().on(table.dealershipId, table.slotStart),
    index().on(table.status, table.slotEnd),
  ],
);
