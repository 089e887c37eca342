import type { HistoryReport } from '@car-marketplace/contract/history/records';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { historyChanged } from '../../history/events';
import { readReport } from '../../history/reading';
import { reportHoldsUntil } from '../../history/report';
import { prepared } from '../../platform/database/prepared';
import type { Platform } from '../../platform/platform';
import { found } from '../../platform/refusal';
import { carsChanged } from '../events';
import { cars } from '../tables';

const MAX_CACHED_BYTES = 16 * 1024 * 1024;

const listedCar = prepared('listed_car', db => {
  const { id, vin, make, model, year, mileageKm } = cars;
  return db
    .select({ id, vin, make, model, year, mileageKm })
    .from(cars)
    .where(and(eq(id, sql.placeholder('carId')), eq(cars.listed, true)));
});

export async function readCarHistory({ db, clock }: Platform, carId: string) {
  const [row] = await listedCar(db).execute({ carId });
  const car = found(row, 'car');
  const report: HistoryReport = { carId: car.id, ...(await readReport(db, car, clock.now())) };
  return { car, report };
}

interface CachedReport {
  json: Buffer;
  vin: string | null;
  holdsUntil: number;
}

/** Serialised reports by car. One is dropped when its car or checks change, or time would change it. */
export function cacheReports(platform: Platform): (carId: string) => Promise<Buffer> {
  const carOfVin = new Map<string, string>();
  const reports = new LRUCache<string, CachedReport>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: ({ json }) => json.length,
    onInsert: ({ vin }, carId) => vin && carOfVin.set(vin, carId),
    dispose: ({ vin }, carId) => vin && carOfVin.get(vin) === carId && carOfVin.delete(vin),
  });
  let changes = 0;

  function forget(carIds: Iterable<string>): void {
    changes++;
    for (const carId of carIds) reports.delete(carId);
  }
  const { events, clock } = platform;
  events.after(carsChanged, ({ carIds }) => forget(carIds));
  events.after(historyChanged, ({ vins }) => forget(vins.flatMap(vin => carOfVin.get(vin) ?? [])));
  events.afterGap(() => forget([...reports.keys()]));

  return async carId => {
    const cached = reports.get(carId);
    if (cached && clock.now().getTime() <= cached.holdsUntil) return cached.json;

    const changesBefore = changes;
    const { report } = await readCarHistory(platform, carId);
    const json = Buffer.from(JSON.stringify(report));
    // A change that came while we were reading may be missing from what we read.
    if (changes === changesBefore) {
      reports.set(report.carId, { json, vin: report.vin, holdsUntil: reportHoldsUntil(report) });
    }
    return json;
  };
}
