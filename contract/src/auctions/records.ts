import { z } from 'zod';

import { clientContact } from '../bookings/records';
import { car } from '../catalog/records';
import { id, instant, rub } from '../values';

const LOT_STATUSES = ['upcoming', 'live', 'ended'] as const;
export type LotStatus = (typeof LOT_STATUSES)[number];

/** A `won` lot awaits its winner. Staff then make it `collected` or `cancelled`. */
export const LOT_OUTCOMES = ['unsold', 'won', 'collected', 'cancelled'] as const;

/** The same for every watcher: it names no bidder. */
export const auctionLot = z.object({
  id,
  carId: id,
  startRub: z.int(),
  stepRub: z.int(),
  /** The highest bid, or `startRub` before the first. */
  currentRub: z.int(),
  bidCount: z.int(),
  startsAt: instant,
  endsAt: instant,
  status: z.enum(LOT_STATUSES),
  /** Null until the lot is closed, within about a second of its end. */
  outcome: z.enum(LOT_OUTCOMES).nullable(),
  /** Rises with every change. Of two copies, keep the higher. */
  version: z.int(),
});
export type AuctionLot = z.infer<typeof auctionLot>;

/** Bids only rise, so the caller leads exactly when their highest is `currentRub`. */
export const bidderLot = auctionLot.extend({ car, myBidRub: z.int().nullable() });
export type BidderLot = z.infer<typeof bidderLot>;

export const staffLot = auctionLot.extend({ car, winner: clientContact.nullable() });
export type StaffLot = z.infer<typeof staffLot>;

export const bidForm = z.object({ amountRub: rub });

export const lotPrices = z.object({ startRub: rub.min(1), stepRub: rub.min(1) });

export const lotForm = lotPrices.extend({
  carId: id,
  /** At once, if left out. */
  startsAt: instant.optional(),
  endsAt: instant,
});
export type LotForm = z.output<typeof lotForm>;
