import type { VinReport } from '@car-marketplace/contract/history/records';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { prepared } from '../platform/database/prepared';
import { lockName } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import { buildReport, type Listing } from './report';
import type { EnteredCheck } from './sections';
import { historyChecks } from './tables';

/** Every write to a VIN's history holds this lock. Take it after the car's row, never before. */
export function lockHistory(tx: Transaction, vin: string): Promise<void> {
  return lockName(tx, `history ${vin}`);
}

const checksOfVin = prepared('checks_of_vin', db => {
  const { vin, source, checkedAt, enteredAt, answers, retractedAt } = historyChecks;
  return db
    .select({ source, checkedAt, enteredAt, answers })
    .from(historyChecks)
    .where(and(eq(vin, sql.placeholder('vin')), isNull(retractedAt)));
});

export async function loadChecks(db: Queryable, vin: string): Promise<EnteredCheck[]> {
  const rows = await checksOfVin(db).execute({ vin });
  return rows.map(row => ({
    source: row.source,
    checkedAt: row.checkedAt.toISOString(),
    enteredAt: row.enteredAt.toISOString(),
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
