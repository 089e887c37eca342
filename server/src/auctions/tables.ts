import { LOT_OUTCOMES } from '@car-marketplace/contract/auctions/records';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { cars } from '../catalog/tables';
import { idColumn, instantColumn } from '../platform/database/columns';

/** Open, or won and not yet collected. Written out, so that queries can use the partial indexes. */
export const HOLDS_ITS_CAR = sql`(outcome is null or outcome = 'won')`;

export const lots = pgTable(
  'lots',
  {
    id: idColumn(),
    carId: uuid()
      .notNull()
      .references(() => cars.id),
    startRub: integer().notNull(),
    stepRub: integer().notNull(),
    currentRub: integer().notNull(),
    bidCount: integer().notNull().default(0),
    /** The highest bidder, who is the winner once the lot has ended. */
    leaderId: uuid().references(() => users.id),
    startsAt: instantColumn().notNull(),
    endsAt: instantColumn().notNull(),
    outcome: text({ enum: LOT_OUTCOMES }),
    version: integer().notNull().default(0),
  },
  lot => [
    uniqueIndex('lots_one_a_car').on(lot.carId).where(HOLDS_ITS_CAR),
    index().on(lot.leaderId).where(HOLDS_ITS_CAR),
    index().on(lot.endsAt).where(HOLDS_ITS_CAR),
  ],
);

export const bids = pgTable(
  'bids',
  {
    id: idColumn(),
    lotId: uuid()
      .notNull()
      .references(() => lots.id),
    /** Null once the account is deleted. */
    userId: uuid().references(() => users.id),
    amountRub: integer().notNull(),
    createdAt: instantColumn().notNull(),
  },
  bid => [
    unique('bids_one_an_amount').on(bid.lotId, bid.amountRub),
    index().on(bid.userId, bid.lotId),
  ],
);

export type LotRow = typeof lots.$inferSelect;
