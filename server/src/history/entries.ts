import type { HistoryCheck } from '@car-marketplace/contract/history/checks';
import type { StoredCheck } from '@car-marketplace/contract/history/records';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { onlyRow } from '../platform/database/queries';
import type { Queryable } from '../platform/database/types';
import { checkColumns } from './recording';
import { historyChecks } from './tables';

const author = alias(users, 'author');
const retractor = alias(users, 'retractor');

/** A deleted account has only its id left. */
function nameOf(user: typeof users.$inferSelect | null): string | null {
  return user && (user.name ?? user.phone ?? user.id);
}

/** Checks as staff see them, retracted ones included, in the order of entry. */
async function listEntries(db: Queryable, where: SQL | undefined): Promise<StoredCheck[]> {
  const rows = await db
    .select({ check: historyChecks, author, retractor })
    .from(historyChecks)
    .leftJoin(author, eq(author.id, historyChecks.enteredBy))
    .leftJoin(retractor, eq(retractor.id, historyChecks.retractedBy))
    .where(where)
    .orderBy(historyChecks.enteredAt, historyChecks.checkedAt, historyChecks.id);
  return rows.map(({ check, ...people }) => ({
    id: check.id,
    vin: check.vin,
    source: check.source,
    checkedAt: check.checkedAt.toISOString(),
    ...check.answers,
    enteredAt: check.enteredAt.toISOString(),
    enteredBy: nameOf(people.author),
    retractedAt: check.retractedAt?.toISOString() ?? null,
    retractedBy: nameOf(people.retractor),
  }));
}

export function entriesOfVin(db: Queryable, vin: string): Promise<StoredCheck[]> {
  return listEntries(db, eq(historyChecks.vin, vin));
}

export async function readEntry(db: Queryable, id: string): Promise<StoredCheck> {
  return onlyRow(await listEntries(db, eq(historyChecks.id, id)));
}

/** The entry of a check that has been recorded, now or earlier. */
export async function findEntry(db: Queryable, vin: string, check: HistoryCheck) {
  const isThisCheck = and(
    eq(historyChecks.vin, vin),
    eq(historyChecks.contentHash, checkColumns(check).contentHash),
    isNull(historyChecks.retractedAt),
  );
  return onlyRow(await listEntries(db, isThisCheck));
}
