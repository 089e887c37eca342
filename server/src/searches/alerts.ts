import { setImmediate as letOthersRun } from 'node:timers/promises';

import { subHours } from 'date-fns';
import { and, eq, isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';

import type { Catalog } from '../catalog/catalog';
import { notify, type OutgoingPush } from '../notifications/notify';
import { inBatches, isAnyOf } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { arrivalsAfter, LATEST_ARRIVAL, type Arrival } from './arrivals';
import { savedSearches, type SearchRow } from './tables';

/** Small enough that requests are answered between two batches. */
const BATCH = 100;

const isAmong = (ids: string[]) => isAnyOf(savedSearches.id, ids);

/** A search that was pushed within the hour keeps its place in the log, so no match is lost. */
function isDue(now: Date, latestArrival: number | SQL) {
  const { alertsOn, seenArrival, lastNotifiedAt } = savedSearches;
  const isRested = or(isNull(lastNotifiedAt), lte(lastNotifiedAt, subHours(now, 1)));
  return and(eq(alertsOn, true), lt(seenArrival, latestArrival), isRested);
}

/** Words the push about what a search has not yet seen of `log`, if any of it matches. */
function matchingAgainst(catalog: Catalog, log: Arrival[]) {
  // Most searches stand at the same place, and share the work of gathering its cars.
  const matchers = new Map<number, ReturnType<Catalog['matcher']>>();
  const carsAfter = (seen: number) => log.flatMap(each => (each.number > seen ? each.carIds : []));

  return ({ id, userId, filters, seenArrival }: SearchRow): OutgoingPush | undefined => {
    const match = matchers.get(seenArrival) ?? catalog.matcher(carsAfter(seenArrival));
    matchers.set(seenArrival, match);
    const { total, carIds } = match(filters);
    const car = carIds[0] === undefined ? undefined : catalog.card(carIds[0]);
    if (!car) return undefined;
    const carName = `${car.make} ${car.model}`;
    return {
      userId,
      content: { topic: 'searches', searchId: id, carId: car.id, carName, count: total },
    };
  };
}

/** The pushes commit with the searches' new places, so a crash neither loses nor doubles one. */
async function alertBatch(
  platform: Platform,
  tx: Transaction,
  { ids, upTo }: { ids: string[]; upTo: number },
  pushFor: (search: SearchRow) => OutgoingPush | undefined,
): Promise<void> {
  const now = platform.clock.now();
  const searches = await tx
    .select()
    .from(savedSearches)
    .where(and(isAmong(ids), isDue(now, upTo)))
    .for('no key update', { skipLocked: true });
  const alerts = searches.flatMap(search => {
    const push = pushFor(search);
    return push ? [{ id: search.id, push }] : [];
  });
  const wasAlerted = isAmong(alerts.map(({ id }) => id));
  await tx
    .update(savedSearches)
    .set({
      seenArrival: upTo,
      lastNotifiedAt: sql`case when ${wasAlerted} then ${now.toISOString()}::timestamptz else ${savedSearches.lastNotifiedAt} end`,
    })
    .where(isAmong(searches.map(({ id }) => id)));
  await notify(
    platform,
    tx,
    alerts.map(({ push }) => push),
  );
}

export async function sendAlerts(platform: Platform, catalog: Catalog): Promise<void> {
  const { db, clock } = platform;
  const due = await db
    .select({ id: savedSearches.id, seenArrival: savedSearches.seenArrival })
    .from(savedSearches)
    .where(isDue(clock.now(), LATEST_ARRIVAL))
    .orderBy(savedSearches.seenArrival);
  const log = due[0] ? await arrivalsAfter(db, due[0].seenArrival) : [];
  const upTo = log.at(-1)?.number;
  if (upTo === undefined) return;

  // The log can be ahead of this node's catalog, which would then pass the cars over for good.
  const carIds = new Set(log.flatMap(arrival => arrival.carIds));
  await catalog.reload([...carIds].filter(id => catalog.listed(id)?.car.status !== 'available'));

  const pushFor = matchingAgainst(catalog, log);
  for (const batch of inBatches(due, BATCH)) {
    const ids = batch.map(({ id }) => id);
    await platform.transaction(tx => alertBatch(platform, tx, { ids, upTo }, pushFor));
    await letOthersRun();
  }
}
