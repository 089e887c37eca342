import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import type { ImportReport } from '@car-marketplace/contract/stock/records';
import { or } from 'drizzle-orm';

import { saveCars } from '../catalog/bulk';
import { carsChanged, carsPublished } from '../catalog/events';
import { isFree } from '../catalog/holds';
import type { Speller } from '../catalog/speller';
import { cars, ONE_CAR_A_VIN, type CarRow } from '../catalog/tables';
import { readDealership } from '../dealerships/directory';
import { inBatches, isAnyOf, lockName, violatesConstraint } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import { defineEvent } from '../platform/events';
import type { Platform } from '../platform/platform';
import { firstRow, mergedRow, type Destination } from './merging';
import { readStockFile } from './reading';
import type { StockCar } from './stockCar';
import { findDepartures, unlist } from './unlisting';

/** A transaction for each batch, so that a buyer never waits long for a car's lock. */
const BATCH = 250;

export const importProgressed = defineEvent<{ importId: string; share: number }>(
  'stock.progressed',
);

interface ImportOptions {
  dealershipId: string;
  feed?: string;
  dryRun?: boolean;
  importId?: string;
}

type Batch = [key: string, car: StockCar][];

interface Change {
  before: CarRow | undefined;
  after: CarRow;
}

/** If it is interrupted, the cars stored so far stay, and importing the file again finishes it. */
export async function importStock(
  platform: Platform,
  speller: Speller,
  bytes: Buffer,
  { dealershipId, feed, dryRun, importId }: ImportOptions,
): Promise<ImportReport> {
  const dealership = await readDealership(platform.db, dealershipId);
  const reading = { dealershipId: dealership.id, speller, now: platform.clock.now() };
  const file = await readStockFile(bytes, reading);
  const departures = feed ? await findDepartures(platform.db, dealershipId, feed, file) : undefined;

  const counts = { created: 0, updated: 0, unchanged: 0 };
  let done = 0;
  for (const batch of inBatches([...file.cars], BATCH)) {
    const share = (done += batch.length) / file.cars.size;
    const changes = await retryingTakenVin(platform, async tx => {
      const planned = await plan(tx, batch, { dealership, feed, now: platform.clock.now() });
      if (!dryRun) await store(platform, tx, planned);
      if (importId) await platform.events.publish(tx, importProgressed, { importId, share });
      return planned;
    });
    for (const change of changes) counts[outcomeOf(change)]++;
    await letOthersRun();
  }

  const { carIds = [], warnings = [] } = departures ?? {};
  const mustUnlist = feed && !dryRun && carIds.length > 0;
  const unlisted = mustUnlist ? await unlist(platform, dealershipId, feed, carIds) : carIds.length;
  return { ...counts, unlisted, rejected: file.rejected, warnings };
}

async function plan(tx: Transaction, batch: Batch, destination: Destination): Promise<Change[]> {
  // Two imports of one new car would otherwise both find it missing.
  await lockName(tx, 'stock import');
  const keys = batch.map(([key]) => key);
  const rows = await tx
    .select()
    .from(cars)
    .where(or(isAnyOf(cars.vin, keys), isAnyOf(cars.importKey, keys)))
    .orderBy(cars.id)
    .for('no key update');
  const known = new Map(
    rows.flatMap(row => [row.vin, row.importKey].map(key => [key, row] as const)),
  );
  return batch.map(([key, car]) => {
    const before = known.get(key);
    const after = before ? mergedRow(before, car, destination) : firstRow(key, car, destination);
    return { before, after };
  });
}

async function store(platform: Platform, tx: Transaction, planned: Change[]): Promise<void> {
  const changes = planned.filter(({ before, after }) => !isDeepStrictEqual(before, after));
  if (changes.length === 0) return;
  // A car that staff have since given a VIN may be met twice: by that, and by its import key.
  const rows = [...new Map(changes.map(({ after }) => [after.id, after])).values()];
  await saveCars(tx, rows);
  await platform.events.publish(tx, carsChanged, { carIds: rows.map(({ id }) => id) });

  const carIds = changes
    .filter(({ before, after }) => isFree(after) && !before?.listed)
    .map(({ after }) => after.id);
  if (carIds.length > 0) await platform.events.publish(tx, carsPublished, { carIds });
}

/** Joining a feed changes nothing that a buyer sees. */
function outcomeOf({ before, after }: Change) {
  if (!before) return 'created';
  return isDeepStrictEqual({ ...before, feed: after.feed }, after) ? 'unchanged' : 'updated';
}

/** Staff may publish one of a batch's new cars while it runs. A second try finds that car. */
function retryingTakenVin<T>(
  platform: Platform,
  work: (tx: Transaction) => Promise<T>,
): Promise<T> {
  return platform.transaction(work).catch((error: unknown) => {
    if (!violatesConstraint(error, ONE_CAR_A_VIN)) throw error;
    return platform.transaction(work);
  });
}
