import { lockAccountRow } from '../auth/accountLock';
import { accountErased } from '../auth/events';
import type { Catalog } from '../catalog/catalog';
import { carsPublished } from '../catalog/events';
import type { Platform } from '../platform/platform';
import { sendAlerts } from './alerts';
import { forgetSeenArrivals, logArrival } from './arrivals';
import { isOwnedBy } from './saving';
import { savedSearches } from './tables';

export function searchUpkeep(platform: Platform, catalog: Catalog): void {
  const { db, clock, events, sweeps } = platform;
  events.during(carsPublished, (tx, { carIds }) => logArrival(tx, carIds, clock.now()));
  sweeps.every('send search alerts', 1, () => sendAlerts(platform, catalog));
  sweeps.every('forget seen arrivals', 3600, () => forgetSeenArrivals(db, clock.now()));

  events.during(accountErased, async (tx, { userId }) => {
    await lockAccountRow(tx, userId);
    await tx.delete(savedSearches).where(isOwnedBy(userId));
  });
}
