import type { HistoryCheck } from '@car-marketplace/contract/history/checks';
import type { VinReport } from '@car-marketplace/contract/history/records';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { prepared } from '../platform/database/prepared';
import { isAnyOf, lockName } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import type { HistoryDigest } from './digest';
import { buildReport, type Listing } from './report';
import { historyChecks, historyDigests } from './tables';

/** Every write to a VIN's history holds this lock. Take it after the car's row, never before. */
export function lockHistory(tx: Transaction, vin: string): Promise<void> {
  return lockName(tx, `history ${vin}`);
}

const checksOfVin = prepared('checks_of_vin', db => {
  const { vin, source, checkedAt, answers, retractedAt } = historyChecks;
  return db
    .select({ source, checkedAt, answers })
    .from(historyChecks)
    .where(and(eq(vin, sql.placeholder('vin')), isNull(retractedAt)));
});

const digestsOfVins = prepared('digests_of_vins', db =>
  db
    .select()
    .from(historyDigests)
    .where(isAnyOf(historyDigests.vin, sql.placeholder('vins'))),
);

export async function loadChecks(db: Queryable, vin: string): Promise<HistoryCheck[]> {
  const rows = await checksOfVin(db).execute({ vin });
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

/** The digests of these VINs. A VIN that has none is `UNCHECKED`. */
export async function loadDigests(
  db: Queryable,
  vins: readonly string[],
): Promise<Map<string, HistoryDigest>> {
  const rows = await digestsOfVins(db).execute({ vins });
  return new Map(rows.map(({ vin, ...digest }) => [vin, digest]));
}
