import { EMPLOYMENTS } from '@car-marketplace/contract/loans/limits';
import { boolean, integer, numeric, pgTable, text } from 'drizzle-orm/pg-core';

const percentColumn = () => numeric({ precision: 6, scale: 3, mode: 'number' });

/** A null limit is no limit. Offers copy their figures, so an edit never reaches one. */
export const programmes = pgTable('lender_programmes', {
  slug: text().primaryKey(),
  bank: text().notNull(),
  bankDetails: text(),
  ratePct: percentColumn().notNull(),
  requiredCostPct: percentColumn().notNull(),
  minDownPaymentPct: percentColumn(),
  minTermMonths: integer(),
  maxTermMonths: integer(),
  minAmountRub: integer(),
  maxAmountRub: integer(),
  maxCarAgeYears: integer(),
  minAge: integer(),
  maxAge: integer(),
  employments: text({ enum: EMPLOYMENTS }).array(),
  maxDebtBurdenPct: percentColumn(),
  active: boolean().notNull(),
});
