import type { Dealership } from '@car-marketplace/contract/dealerships/records';
import { eq } from 'drizzle-orm';

import { onlyRow } from '../platform/database/queries';
import type { Queryable } from '../platform/database/types';
import { found } from '../platform/refusal';
import { dealerships } from './tables';

export async function listDealerships(db: Queryable): Promise<Dealership[]> {
  const rows = await db.select().from(dealerships);
  return rows.sort(
    (a, b) => a.city.localeCompare(b.city, 'ru') || a.name.localeCompare(b.name, 'ru'),
  );
}

export async function readDealership(db: Queryable, id: string): Promise<Dealership> {
  const [row] = await db.select().from(dealerships).where(eq(dealerships.id, id));
  return found(row, 'dealership');
}

/** Adds a dealership, or updates the one of that name. */
export async function saveDealership(
  db: Queryable,
  details: typeof dealerships.$inferInsert,
): Promise<Dealership> {
  const rows = await db
    .insert(dealerships)
    .values(details)
    .onConflictDoUpdate({ target: dealerships.name, set: details })
    .returning();
  return onlyRow(rows);
}
