import {
  type BidderLot,
  type LotForm,
  lotPrices,
} from '@car-marketplace/contract/auctions/records';
import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';

export function isLeading({ myBidRub, currentRub }: BidderLot): boolean {
  return myBidRub === currentRub;
}

/** Replies and socket events overtake each other, and only replies know the user's own bid. */
export function latestOf(known: BidderLot | undefined, heard: BidderLot): BidderLot {
  if (!known) return heard;
  const myBidRub = Math.max(known.myBidRub ?? 0, heard.myBidRub ?? 0) || null;
  return { ...(known.version > heard.version ? known : heard), myBidRub };
}

/** A lot as staff plan it, with its times counted from the moment that they open it. */
export const lotPlan = lotPrices.extend({ startsInMinutes: z.int(), lastsMinutes: z.int() });
export type LotPlan = z.infer<typeof lotPlan>;

export function lotFormOf(carId: string, plan: LotPlan, now: number): LotForm {
  const { startsInMinutes, lastsMinutes, ...prices } = plan;
  const start = addMinutes(now, startsInMinutes);
  return {
    ...prices,
    carId,
    startsAt: startsInMinutes > 0 ? start.toISOString() : undefined,
    endsAt: addMinutes(start, lastsMinutes).toISOString(),
  };
}
