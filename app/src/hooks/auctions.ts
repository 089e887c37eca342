import type { AuctionLot, BidderLot } from '@car-marketplace/contract/auctions/records';
import { lotStatusAt } from '@car-marketplace/contract/auctions/rules';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { auctionDesk, auctions } from '../services/auctions';
import { keptOffline } from '../services/offlineCache';
import { serverNow } from '../services/serverClock';
import { latestOf, lotFormOf, type LotPlan } from '../utils/lots';
import { carKeys } from './catalog';
import { useCatchUp, useSocketEvent } from './socket';
import { useNow } from './time';
import { useWrite, type WriteOptions } from './write';

const LIST_REFRESH_MS = 10_000;

export const lotKeys = {
  all: ['lots'],
  list: ['lots', 'list'],
  desk: ['lots', 'desk'],
  one: (id: string) => ['lots', 'one', id],
} as const;

/** A list is fetched whenever it comes into view, and again while it stays there. */
function useWhileInView() {
  return { enabled: useIsFocused(), refetchInterval: LIST_REFRESH_MS };
}

export function useLots() {
  const inView = useWhileInView();
  return useQuery({ ...keptOffline, ...inView, queryKey: lotKeys.list, queryFn: auctions.list });
}

function useLotNews(id: string): (news: AuctionLot) => void {
  const queryClient = useQueryClient();
  return news =>
    queryClient.setQueryData<BidderLot>(lotKeys.one(id), lot => lot && { ...lot, ...news });
}

/** A lot, kept current by the socket while its screen is in view. */
export function useLot(id: string) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const hear = useLotNews(id);
  const lot = useQuery({
    ...keptOffline,
    queryKey: lotKeys.one(id),
    queryFn: () => auctions.read(id),
    structuralSharing: (known, heard) =>
      latestOf(known as BidderLot | undefined, heard as BidderLot),
  });

  // Only once it is loaded: news that came before would have nothing to update.
  const watchedId = isFocused ? lot.data?.id : undefined;
  useEffect(() => (watchedId ? auctions.watch(watchedId) : undefined), [watchedId]);
  useCatchUp(lotKeys.one(id));
  useSocketEvent('lot.update', ({ lot: news }) => {
    if (news.id !== watchedId) return;
    const hasClosed = news.outcome !== lot.data?.outcome;
    if (hasClosed) void queryClient.invalidateQueries({ queryKey: carKeys.all });
    hear(news);
  });
  return lot;
}

/** Where a lot stands by the server's clock, and how long until that changes. */
export function useLotClock(lot: AuctionLot) {
  const now = useNow();
  const status = lotStatusAt(lot, now);
  return { status, msLeft: Date.parse(status === 'upcoming' ? lot.startsAt : lot.endsAt) - now };
}

export function useBid(id: string, options: WriteOptions) {
  const hear = useLotNews(id);
  const bid = async (amountRub: number) => hear(await auctions.bid(id, amountRub));
  return useWrite(bid, { refreshes: [lotKeys.one(id)], ...options });
}

export function useDeskLots() {
  return useQuery({ ...useWhileInView(), queryKey: lotKeys.desk, queryFn: auctionDesk.list });
}

const refreshes = [lotKeys.all, carKeys.all];

export function useOpenLot(carId: string, options: WriteOptions) {
  const open = (plan: LotPlan) => auctionDesk.open(lotFormOf(carId, plan, serverNow()));
  return useWrite(open, { refreshes, ...options });
}

export function useSettleLot(id: string, action: 'collect' | 'cancel', options: WriteOptions) {
  return useWrite(() => auctionDesk[action](id), { refreshes, ...options });
}
