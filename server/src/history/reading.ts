import type { HistoryCheck } from '@car-marketplace/contract/history/checks';
import type { VinReport } from '@car-marketplace/contract/history/records';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { lockName } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import type { HistoryDigest } from './digest';
import { buildReport, type Listing } from './report';
import { historyChecks, historyDigests } from './tables';

/** Every write to a VIN's history holds this lock. Take it after the car's row, never before. */
export function lockHistory(tx: Transaction, vin: string): Promise<void> {
  return lockName(tx, `history ${vin}`);
}

export async function loadChecks(db: Queryable, vin: string): Promise<HistoryCheck[]> {
  const { source, checkedAt, answers } = historyChecks;
  const rows = await db
    .select({ source, checkedAt, answers })
    .from(historyChecks)
    .where(and(eq(historyChecks.vin, vin), isNull(historyChecks.retractedAt)));
  return rows.map(row => ({
    source: row.source,
    checkedAt: row.checkedAt.toISOString(),
    ...row.answers,
  }));
}

export async function readReport(db: Queryable, listing: Listing, now: Date): Promise<VinReport> {
  return buildReport(listing.vin ? await loadChecks(db, listing.vin) : [], listing, now);
}

/** The report, which then stays true until the transaction ends: a new finding has to wait. */
export async function lockReport(tx: Transaction, listing: Listing, now: Date): Promise<VinReport> {
  if (listing.vin) await lockHistory(tx, listing.vin);
  return readReport(tx, listing, now);
}

/** The digests of these VINs, or of all. A VIN that has none is `UNCHECKED`. */
export async function loadDigests(
  db: Queryable,
  vins?: readonly string[],
): Promise<Map<string, HistoryDigest>> {
  const rows = await db
    .select()
    .from(historyDigests)
    .where(vins && sql`${historyDigests.vin} = any(${sql.param(vins)})`);
  return new Map(rows.map(({ vin, ...digest }) => [vin, digest]));
}
