import { subDays } from 'date-fns';
import { and, eq, gt, lt, notExists, sql } from 'drizzle-orm';

import { lockName } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import { arrivals, savedSearches } from './tables';

export type Arrival = typeof arrivals.$inferSelect;

export const LATEST_ARRIVAL = sql<number>`(select coalesce(max(number), 0) from ${arrivals})`;

export async function logArrival(tx: Transaction, carIds: string[], now: Date): Promise<void> {
  // Without it a lower number could commit later, behind searches that have already moved on.
  await lockName(tx, 'car arrivals');
  await tx.insert(arrivals).values({ carIds, createdAt: now });
}

export function arrivalsAfter(db: Queryable, number: number): Promise<Arrival[]> {
  return db.select().from(arrivals).where(gt(arrivals.number, number)).orderBy(arrivals.number);
}

export async function forgetSeenArrivals(db: Queryable, now: Date): Promise<void> {
  const stillWaiting = db
    .select({ id: savedSearches.id })
    .from(savedSearches)
    .where(and(eq(savedSearches.alertsOn, true), lt(savedSearches.seenArrival, arrivals.number)));
  await db
    .delete(arrivals)
    .where(and(lt(arrivals.createdAt, subDays(now, 1)), notExists(stillWaiting)));
}
