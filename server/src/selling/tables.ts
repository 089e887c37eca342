import { type Answers, SALE_KINDS } from '@car-marketplace/contract/selling/records';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { ownedCars } from '../garage/tables';
import { idColumn, instantColumn } from '../platform/database/columns';

export const sellRequests = pgTable(
  'sell_requests',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    ownedCarId: uuid().references(() => ownedCars.id, { onDelete: 'set null' }),
    answers: jsonb().$type<Answers>().notNull(),
    condition: integer().notNull(),
    estimateMinRub: integer(),
    estimateMaxRub: integer(),
    salesCount: integer().notNull(),
    /** `diagnostic_booked` and `offered` end by the clock, so they are judged on reading. */
    stage: text({ enum: ['estimated', 'inspected', 'accepted', 'declined', 'closed'] }).notNull(),
    createdAt: instantColumn().notNull(),
  },
  request => [
    index().on(request.userId),
    index().on(request.ownedCarId),
    index().on(request.stage, request.createdAt),
    uniqueIndex('sell_requests_one_a_car')
      .on(request.ownedCarId)
      .where(sql`${request.stage} <> 'closed'`),
  ],
);

export type Stage = (typeof sellRequests.$inferSelect)['stage'];

export const saleOffers = pgTable(
  'sale_offers',
  {
    id: idColumn(),
    sellRequestId: uuid()
      .notNull()
      .references(() => sellRequests.id, { onDelete: 'cascade' }),
    kind: text({ enum: SALE_KINDS }).notNull(),
    amountRub: integer().notNull(),
    validUntil: instantColumn().notNull(),
    /** Null while the offer is open, and once it has lapsed. */
    answer: text({ enum: ['accepted', 'declined'] }),
  },
  offer => [
    index().on(offer.sellRequestId),
    uniqueIndex('sale_offers_one_accepted')
      .on(offer.sellRequestId)
      .where(sql`${offer.answer} = 'accepted'`),
  ],
);
