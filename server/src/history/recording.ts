import {
  type FindingOf,
  futureDateFields,
  type HistoryCheck,
  MAX_WORK_LENGTH,
} from '@car-marketplace/contract/history/checks';
import { isOwnSource, WORKSHOP_SOURCE } from '@car-marketplace/contract/history/values';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, isNull } from 'drizzle-orm';

import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { found, invalidField, Refusal } from '../platform/refusal';
import { contentHash } from './canonical';
import { digestOf } from './digest';
import { historyChanged } from './events';
import { establishFacts } from './facts';
import { loadChecks, lockHistory } from './reading';
import { historyChecks, historyDigests } from './tables';

const MAX_CHECKS_A_VIN = 5000;
const CLOCK_SKEW_MS = 5 * millisecondsInMinute;

/** A check dated ahead would stay fresh too long and outrank every real one until then. */
export function refuseFutureDates(check: HistoryCheck, now: Date): void {
  const isAhead = Date.parse(check.checkedAt) > now.getTime() + CLOCK_SKEW_MS;
  const [field] = isAhead ? ['checkedAt'] : futureDateFields(check, now);
  if (field) throw invalidField(field, 'future_date', `${field} is in the future`);
}

/** The columns that a check itself decides. */
export function checkColumns({ source, checkedAt: given, ...answers }: HistoryCheck) {
  const checkedAt = new Date(given);
  return { source, checkedAt, answers, contentHash: contentHash([source, checkedAt, answers]) };
}

async function rewriteDigest(platform: Platform, tx: Transaction, vin: string): Promise<void> {
  const checks = await loadChecks(tx, vin);
  if (checks.length > MAX_CHECKS_A_VIN) {
    throw new Refusal('history_full', `A VIN holds at most ${MAX_CHECKS_A_VIN} checks`);
  }
  const digest = digestOf(establishFacts(checks));
  await tx
    .insert(historyDigests)
    .values({ vin, ...digest })
    .onConflictDoUpdate({ target: historyDigests.vin, set: digest });
  await platform.events.publish(tx, historyChanged, { vins: [vin] });
}

/** Stores the checks that are not stored yet, and returns how many those were. */
export async function recordChecks(
  platform: Platform,
  tx: Transaction,
  { vin, checks, enteredBy }: { vin: string; checks: HistoryCheck[]; enteredBy: string | null },
): Promise<number> {
  await lockHistory(tx, vin);
  const entry = { vin, enteredBy, enteredAt: platform.clock.now() };
  const added = await tx
    .insert(historyChecks)
    .values(checks.map(check => ({ ...entry, ...checkColumns(check) })))
    .onConflictDoNothing()
    .returning({ id: historyChecks.id });
  if (added.length > 0) await rewriteDigest(platform, tx, vin);
  return added.length;
}

/** Adds work that our own workshop has finished. `vin` is normalised; `enteredBy` is a user's id. */
export async function addServiceRecord(
  platform: Platform,
  tx: Transaction,
  record: FindingOf<'service'> & { vin: string; enteredBy: string | null },
): Promise<void> {
  const { vin, enteredBy, date, mileageKm, work } = record;
  const check = {
    source: WORKSHOP_SOURCE,
    checkedAt: platform.clock.now().toISOString(),
    service: [{ date, mileageKm, work: work.slice(0, MAX_WORK_LENGTH) }],
  };
  await recordChecks(platform, tx, { vin, checks: [check], enteredBy });
}

/** Only another answer from that source can take back what an outside source said. */
export function retractCheck(
  platform: Platform,
  { vin, id, staffId }: { vin: string; id: string; staffId: string },
): Promise<void> {
  return platform.transaction(async tx => {
    await lockHistory(tx, vin);
    const isThisCheck = and(eq(historyChecks.id, id), eq(historyChecks.vin, vin));
    const [row] = await tx.select().from(historyChecks).where(isThisCheck);
    if (!isOwnSource(found(row, 'check').source)) {
      throw new Refusal('check_not_retractable', 'Only our own records can be retracted');
    }
    await tx
      .update(historyChecks)
      .set({ retractedAt: platform.clock.now(), retractedBy: staffId })
      .where(and(isThisCheck, isNull(historyChecks.retractedAt)));
    await rewriteDigest(platform, tx, vin);
  });
}
