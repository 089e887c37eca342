import type { AuctionLot } from '@car-marketplace/contract/auctions/records';
import { and, eq, isNull, lte } from 'drizzle-orm';

import { holdCar, lockCar, releaseCar, sellCar } from '../catalog/holds';
import type { CarRow } from '../catalog/tables';
import { notify, type OutgoingPush } from '../notifications/notify';
import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { changeLot, lockLot, readLot, toLot } from './lots';
import { bids, lots, type LotRow } from './tables';

interface Locked {
  lot: LotRow;
  car: CarRow;
}

/** The car first, in the order that loans and imports keep too. */
async function lockWithCar(tx: Transaction, lotId: string): Promise<Locked> {
  const car = await lockCar(tx, (await readLot(tx, lotId)).carId);
  return { car, lot: await lockLot(tx, lotId) };
}

async function resultPushes(tx: Transaction, { lot, car }: Locked): Promise<OutgoingPush[]> {
  const bidders = await tx
    .selectDistinct({ userId: bids.userId })
    .from(bids)
    .where(eq(bids.lotId, lot.id));
  const result = { lotId: lot.id, carName: `${car.make} ${car.model}`, amountRub: lot.currentRub };
  return bidders
    .flatMap(({ userId }) => userId ?? [])
    .map(userId => ({
      userId,
      content: { topic: 'auctions', ...result, isWinner: userId === lot.leaderId },
    }));
}

/** Locks a lot, and closes it if its time is up. A late bid or another node may have come first. */
async function lockAndClose(platform: Platform, tx: Transaction, lotId: string): Promise<LotRow> {
  const { lot, car } = await lockWithCar(tx, lotId);
  if (lot.outcome !== null || lot.endsAt > platform.clock.now()) return lot;

  if (lot.leaderId === null) {
    await releaseCar(platform, tx, car.id, lot.id);
  } else {
    await holdCar(platform, tx, car, { kind: 'win', id: lot.id });
    await notify(platform, tx, await resultPushes(tx, { lot, car }));
  }
  await changeLot(platform, tx, lot, { outcome: lot.leaderId === null ? 'unsold' : 'won' });
  return readLot(tx, lotId);
}

export async function closeEndedLots(platform: Platform): Promise<void> {
  const ended = await platform.db
    .select({ id: lots.id })
    .from(lots)
    .where(and(isNull(lots.outcome), lte(lots.endsAt, platform.clock.now())));
  for (const { id } of ended) await platform.transaction(tx => lockAndClose(platform, tx, id));
}

export function collectWin(platform: Platform, lotId: string): Promise<AuctionLot> {
  return platform.transaction(async tx => {
    const lot = await lockAndClose(platform, tx, lotId);
    if (lot.outcome === 'collected') return toLot(lot, platform.clock.now());
    if (lot.outcome !== 'won') throw new Refusal('no_win_to_collect', 'The lot awaits no winner');
    await sellCar(platform, tx, lot.carId, lot.id, lot.currentRub);
    return changeLot(platform, tx, lot, { outcome: 'collected' });
  });
}

/** For a winner who never came, or a lot that was opened by mistake. */
export function cancelLot(platform: Platform, lotId: string): Promise<AuctionLot> {
  return platform.transaction(async tx => {
    const lot = await lockAndClose(platform, tx, lotId);
    if (lot.outcome === 'cancelled') return toLot(lot, platform.clock.now());
    if (lot.outcome === 'collected' || lot.outcome === 'unsold') {
      throw new Refusal('lot_ended', 'The lot has ended');
    }
    if (lot.outcome === null && lot.bidCount > 0) {
      throw new Refusal('lot_has_bids', 'A lot with bids runs to its end');
    }
    await releaseCar(platform, tx, lot.carId, lot.id);
    return changeLot(platform, tx, lot, { outcome: 'cancelled' });
  });
}
