import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { idColumn, instantColumn } from '../platform/database/columns';

export const ownedCars = pgTable(
  'owned_cars',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    make: text().notNull(),
    model: text().notNull(),
    year: integer().notNull(),
    mileageKm: integer().notNull(),
    vin: text(),
    plate: text(),
    createdAt: instantColumn().notNull(),
  },
  table => [index().on(table.userId)],
);
