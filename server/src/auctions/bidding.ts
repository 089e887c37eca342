import type { AuctionLot } from '@car-marketplace/contract/auctions/records';
import { endAfterBid, lotStatusAt, minimumBidRub } from '@car-marketplace/contract/auctions/rules';
import { and, eq, lte } from 'drizzle-orm';

import { lockAccount } from '../auth/accountLock';
import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { changeLot, lockLot } from './lots';
import { bids, HOLDS_ITS_CAR, lots, type LotRow } from './tables';

interface Bid {
  lotId: string;
  userId: string;
  amountRub: number;
}

/** The lots that a user leads, or has won and not yet collected. */
export function isLedBy(userId: string) {
  return and(HOLDS_ITS_CAR, eq(lots.leaderId, userId));
}

function requireLive(lot: LotRow, now: Date): void {
  const status = lotStatusAt(lot, now);
  if (status === 'upcoming') throw new Refusal('lot_not_started', 'The lot has not started');
  if (status === 'ended') throw new Refusal('lot_ended', 'The lot has ended');
}

export async function placeBid(platform: Platform, tx: Transaction, bid: Bid): Promise<AuctionLot> {
  const { lotId, userId, amountRub } = bid;
  await lockAccount(tx, userId);
  // Counted before the lot is locked, since every other bidder waits for that lock.
  const wins = await tx.$count(lots, and(isLedBy(userId), lte(lots.endsAt, platform.clock.now())));

  const lot = await lockLot(tx, lotId);
  const now = platform.clock.now();
  requireLive(lot, now);
  if (wins > 0) throw new Refusal('win_uncollected', 'Collect the car that you won first');
  const minimumRub = minimumBidRub(lot);
  if (amountRub < minimumRub) {
    throw new Refusal('bid_too_low', `The bid must be at least ${minimumRub}`, {
      details: { minimumRub },
    });
  }

  await tx.insert(bids).values({ ...bid, createdAt: now });
  return changeLot(platform, tx, lot, {
    currentRub: amountRub,
    leaderId: userId,
    bidCount: lot.bidCount + 1,
    endsAt: endAfterBid(lot.endsAt, now),
  });
}
