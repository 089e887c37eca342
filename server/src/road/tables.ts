import { RESTAURANT_KINDS } from '@car-marketplace/contract/road/records';
import { TOW_STATUSES } from '@car-marketplace/contract/road/steps';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { ownedCars } from '../garage/tables';
import { idColumn, instantColumn } from '../platform/database/columns';

export const tows = pgTable(
  'tows',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lat: doublePrecision(),
    lng: doublePrecision(),
    address: text(),
    carId: uuid().references(() => ownedCars.id, { onDelete: 'set null' }),
    carTitle: text(),
    plate: text(),
    problem: text().notNull(),
    status: text({ enum: TOW_STATUSES }).notNull(),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  table => [
    index().on(table.userId, table.createdAt),
    index().on(table.carId),
    index().on(table.status, table.updatedAt),
    uniqueIndex('tows_one_awaited_a_user')
      .on(table.userId)
      .where(sql`${table.status} in ('new', 'assigned')`),
  ],
);

export const restaurants = pgTable(
  'restaurants',
  {
    id: idColumn(),
    /** What makes it the same place in the next import. */
    sourceKey: text().notNull().unique(),
    name: text().notNull(),
    englishName: text(),
    kind: text({ enum: RESTAURANT_KINDS }).notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text(),
    nearestParkingM: integer(),
    attribution: text(),
  },
  table => [index().on(table.lat)],
);

export type Place = Omit<typeof restaurants.$inferSelect, 'id'>;
