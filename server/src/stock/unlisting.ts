import type { ImportReport } from '@car-marketplace/contract/stock/records';
import { and, eq, isNull } from 'drizzle-orm';

import { carsChanged } from '../catalog/events';
import { cars } from '../catalog/tables';
import { isAnyOf } from '../platform/database/queries';
import type { Queryable } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import type { StockFile } from './reading';

function onSaleIn(dealershipId: string, feed: string) {
  return and(
    eq(cars.dealershipId, dealershipId),
    eq(cars.feed, feed),
    eq(cars.listed, true),
    eq(cars.status, 'available'),
    isNull(cars.holdKind),
  );
}

interface Departures extends Pick<ImportReport, 'warnings'> {
  carIds: string[];
}

/** The feed's cars that the file no longer has. Losing over half is more likely a faulty export. */
export async function findDepartures(
  db: Queryable,
  dealershipId: string,
  feed: string,
  file: StockFile,
): Promise<Departures> {
  const onSale = await db
    .select({ id: cars.id, vin: cars.vin, importKey: cars.importKey })
    .from(cars)
    .where(onSaleIn(dealershipId, feed));
  const isInFile = (key: string | null) =>
    key && (file.cars.has(key) || file.rejectedVins.has(key));
  const missing = onSale.filter(({ vin, importKey }) => !isInFile(vin) && !isInFile(importKey));
  if (missing.length <= onSale.length / 2)
    return { carIds: missing.map(({ id }) => id), warnings: [] };
  const share = `${missing.length} of the feed's ${onSale.length} cars`;
  return {
    carIds: [],
    warnings: [`${share} are missing. That is over half, so none was unlisted.`],
  };
}

/** Resolves to how many were unlisted: a car may have been reserved since it was found missing. */
export function unlist(platform: Platform, dealershipId: string, feed: string, ids: string[]) {
  return platform.transaction(async tx => {
    const unlisted = await tx
      .update(cars)
      .set({ listed: false })
      .where(and(onSaleIn(dealershipId, feed), isAnyOf(cars.id, ids)))
      .returning({ id: cars.id });
    await platform.events.publish(tx, carsChanged, { carIds: unlisted.map(({ id }) => id) });
    return unlisted.length;
  });
}
