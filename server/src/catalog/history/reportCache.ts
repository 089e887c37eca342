import type { HistoryReport } from '@car-marketplace/contract/history/records';
import { LRUCache } from 'lru-cache';

import { readReport } from '../../history/reading';
import { reportHoldsUntil } from '../../history/report';
import { type JsonBytes, jsonBytes } from '../../platform/http/replies';
import type { Platform } from '../../platform/platform';
import type { Listing } from '../listing';

const MAX_CACHED_BYTES = 12 * 1024 * 1024;

/**
 * Serialised reports, each kept until time would change it. A change to a car or its checks replaces
 * its listing, and so needs no notice here.
 */
export function cacheReports({ db, clock }: Platform): (listing: Listing) => Promise<JsonBytes> {
  const reports = new LRUCache<Listing, { json: JsonBytes; holdsUntil: number }>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: ({ json }) => json.length,
  });

  return async listing => {
    const now = clock.now();
    const cached = reports.get(listing);
    if (cached && now.getTime() <= cached.holdsUntil) return cached.json;

    const { car } = listing;
    const report: HistoryReport = { carId: car.id, ...(await readReport(db, car, now)) };
    const json = jsonBytes(report);
    reports.set(listing, { json, holdsUntil: reportHoldsUntil(report) });
    return json;
  };
}
