import { MAX_LISTED_LOTS } from '@car-marketplace/contract/auctions/endpoints';
import type { BidderLot, StaffLot } from '@car-marketplace/contract/auctions/records';
import { and, eq, gt, max, or, type SQL } from 'drizzle-orm';

import { users } from '../auth/tables';
import type { Catalog } from '../catalog/catalog';
import type { Platform } from '../platform/platform';
import { found } from '../platform/refusal';
import { toLot } from './lots';
import { bids, HOLDS_ITS_CAR, lots, type LotRow } from './tables';

/** A car that another node has only just published may be missing here for a moment. */
async function withCars<Row extends { lot: LotRow }>(catalog: Catalog, now: Date, rows: Row[]) {
  await catalog.reload(rows.map(({ lot }) => lot.carId).filter(id => !catalog.card(id)));
  return rows.map(({ lot, ...rest }) => ({
    ...toLot(lot, now),
    ...rest,
    car: found(catalog.card(lot.carId), 'car'),
  }));
}

async function selectForBidder(
  { db, clock }: Platform,
  catalog: Catalog,
  userId: string,
  where: SQL | undefined,
): Promise<BidderLot[]> {
  const rows = await db
    .select({ lot: lots, myBidRub: max(bids.amountRub) })
    .from(lots)
    .leftJoin(bids, and(eq(bids.lotId, lots.id), eq(bids.userId, userId)))
    .where(where)
    .groupBy(lots.id)
    .orderBy(lots.endsAt, lots.id)
    .limit(MAX_LISTED_LOTS);
  return withCars(catalog, clock.now(), rows);
}

export function listLots(platform: Platform, catalog: Catalog, userId: string) {
  const isOpenOrMine = or(gt(lots.endsAt, platform.clock.now()), eq(lots.leaderId, userId));
  return selectForBidder(platform, catalog, userId, and(HOLDS_ITS_CAR, isOpenOrMine));
}

export async function showLot(platform: Platform, catalog: Catalog, userId: string, id: string) {
  const [lot] = await selectForBidder(platform, catalog, userId, eq(lots.id, id));
  return found(lot, 'lot');
}

/** Even staff learn who leads only once the lot is won. */
export async function listDesk({ db, clock }: Platform, catalog: Catalog): Promise<StaffLot[]> {
  const rows = await db
    .select({ lot: lots, winner: { phone: users.phone, name: users.name } })
    .from(lots)
    .leftJoin(users, and(eq(users.id, lots.leaderId), eq(lots.outcome, 'won')))
    .where(HOLDS_ITS_CAR)
    .orderBy(lots.endsAt, lots.id)
    .limit(MAX_LISTED_LOTS);
  return withCars(catalog, clock.now(), rows);
}
