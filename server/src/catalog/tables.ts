import { HOLD_KINDS } from '@car-marketplace/contract/catalog/records';
import {
  BODIES,
  CAR_STATUSES,
  COLOURS,
  DRIVES,
  FUELS,
  TRANSMISSIONS,
} from '@car-marketplace/contract/catalog/values';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { dealerships } from '../dealerships/tables';
import { idColumn, instantColumn } from '../platform/database/columns';

export const ONE_CAR_A_VIN = 'cars_vin_unique';

export const cars = pgTable(
  'cars',
  {
    id: idColumn(),
    make: text().notNull(),
    model: text().notNull(),
    trim: text().notNull(),
    year: integer().notNull(),
    mileageKm: integer().notNull(),
    priceRub: integer().notNull(),
    body: text({ enum: BODIES }).notNull(),
    fuel: text({ enum: FUELS }).notNull(),
    transmission: text({ enum: TRANSMISSIONS }).notNull(),
    drive: text({ enum: DRIVES }),
    colour: text({ enum: COLOURS }),
    city: text().notNull(),
    dealershipId: uuid()
      .notNull()
      .references(() => dealerships.id),
    /** Every address that we were given, also those that the app may not show. */
    photos: text().array().notNull(),
    vin: text().unique(ONE_CAR_A_VIN),
    loanAvailable: boolean().notNull(),
    status: text({ enum: CAR_STATUSES }).notNull(),
    listed: boolean().notNull(),
    publishedAt: instantColumn().notNull(),
    holdKind: text({ enum: HOLD_KINDS }),
    /** The id of the lot or loan application that holds the car. */
    holdId: uuid(),
    /** Its latest sale. A car that comes back keeps it, for valuation: see `returnOf`. */
    soldAt: instantColumn(),
    soldPriceRub: integer(),
    /** The named feed that lists and unlists it. */
    feed: text(),
    /** How an import recognises a car that has no VIN. */
    importKey: text(),
  },
  car => [
    uniqueIndex('cars_import_key')
      .on(car.importKey)
      .where(sql`${car.importKey} is not null`),
    index('cars_sales')
      .on(car.make, car.model, car.year)
      .where(sql`${car.soldAt} is not null`),
    check('cars_hold_has_holder', sql`(${car.holdKind} is null) = (${car.holdId} is null)`),
    check(
      'cars_hold_fits_status',
      sql`${car.holdKind} is null or ${car.status} = case ${car.holdKind} when 'lot' then 'available' else 'reserved' end`,
    ),
  ],
);

export type CarRow = typeof cars.$inferSelect;
