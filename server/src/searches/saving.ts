import {
  MAX_SEARCHES_PER_USER,
  type SavedSearch,
  type SearchForm,
} from '@car-marketplace/contract/searches/records';
import { and, desc, eq, sql } from 'drizzle-orm';

import { lockAccount } from '../auth/accountLock';
import { onlyRow } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import { found, Refusal } from '../platform/refusal';
import { LATEST_ARRIVAL } from './arrivals';
import { savedSearches, type SearchRow } from './tables';

interface SearchAddress {
  id: string;
  userId: string;
}

export const isOwnedBy = (userId: string) => eq(savedSearches.userId, userId);
const isAt = ({ id, userId }: SearchAddress) => and(eq(savedSearches.id, id), isOwnedBy(userId));

function toSearch({ seenArrival, createdAt, lastNotifiedAt, ...search }: SearchRow): SavedSearch {
  return { ...search, lastNotifiedAt: lastNotifiedAt?.toISOString() ?? null };
}

/** Cars that came while its alerts were off are no news to a search. */
function switchedTo(alertsOn: boolean) {
  const { alertsOn: wasOn, seenArrival: seen } = savedSearches;
  return { alertsOn, seenArrival: sql`case when ${wasOn} then ${seen} else ${LATEST_ARRIVAL} end` };
}

export async function listSearches(db: Queryable, userId: string): Promise<SavedSearch[]> {
  const rows = await db
    .select()
    .from(savedSearches)
    .where(isOwnedBy(userId))
    .orderBy(desc(savedSearches.createdAt), savedSearches.id);
  return rows.map(toSearch);
}

export async function saveSearch(
  tx: Transaction,
  now: Date,
  userId: string,
  form: SearchForm,
): Promise<SavedSearch> {
  await lockAccount(tx, userId);
  const [same] = await tx
    .update(savedSearches)
    .set({ sort: form.sort, ...switchedTo(form.alertsOn) })
    .where(and(isOwnedBy(userId), eq(savedSearches.filters, form.filters)))
    .returning();
  if (same) return toSearch(same);

  if ((await tx.$count(savedSearches, isOwnedBy(userId))) >= MAX_SEARCHES_PER_USER) {
    throw new Refusal('too_many_searches', `At most ${MAX_SEARCHES_PER_USER} searches are kept`, {
      details: { limit: MAX_SEARCHES_PER_USER },
    });
  }
  const saved = await tx
    .insert(savedSearches)
    .values({ ...form, userId, seenArrival: LATEST_ARRIVAL, createdAt: now })
    .returning();
  return toSearch(onlyRow(saved));
}

export async function switchAlerts(
  db: Queryable,
  address: SearchAddress,
  alertsOn: boolean,
): Promise<SavedSearch> {
  const [row] = await db
    .update(savedSearches)
    .set(switchedTo(alertsOn))
    .where(isAt(address))
    .returning();
  return toSearch(found(row, 'search'));
}

export async function removeSearch(db: Queryable, address: SearchAddress): Promise<void> {
  const [row] = await db.delete(savedSearches).where(isAt(address)).returning();
  found(row, 'search');
}
