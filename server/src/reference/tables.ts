import type { ReferenceData } from '@car-marketplace/contract/reference/records';
import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core';

/** What operators have loaded on top of the built-in tables, in order. */
export const referenceAdditions = pgTable('reference_additions', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  data: jsonb().$type<ReferenceData>().notNull(),
});
