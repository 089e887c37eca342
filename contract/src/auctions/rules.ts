import type { AuctionLot, LotStatus } from './records';

/** A bid this close to the end moves the end on by as much. */
export const EXTENSION_MS = 60_000;

interface Timing extends Pick<AuctionLot, 'outcome'> {
  startsAt: string | Date;
  endsAt: string | Date;
}

export function lotStatusAt({ startsAt, endsAt, outcome }: Timing, now: number | Date): LotStatus {
  const hasCome = (moment: string | Date) => new Date(moment) <= now;
  if (outcome !== null || hasCome(endsAt)) return 'ended';
  return hasCome(startsAt) ? 'live' : 'upcoming';
}

export function minimumBidRub(lot: Pick<AuctionLot, 'currentRub' | 'stepRub'>): number {
  return lot.currentRub + lot.stepRub;
}

export function endAfterBid(endsAt: Date, bidAt: Date): Date {
  const isLastMinute = endsAt.getTime() - bidAt.getTime() <= EXTENSION_MS;
  return isLastMinute ? new Date(endsAt.getTime() + EXTENSION_MS) : endsAt;
}
