import type {
  SaleOffer,
  SaleOfferForm,
  SellRequest,
  SellStatus,
} from '@car-marketplace/contract/selling/records';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { keptOffline } from '../services/offlineCache';
import { sellDesk, selling } from '../services/selling';
import { allOwnerKeys, ownerKeys } from './ownerKeys';
import { allItems, byCursor } from './paging';
import { useWrite, type WriteOptions } from './write';

const refreshes = allOwnerKeys;

export function useSellRequests() {
  return useQuery({ ...keptOffline, queryKey: ownerKeys.sellRequests, queryFn: selling.list });
}

export function useSellRequest(id: string) {
  return useQuery({
    ...keptOffline,
    queryKey: [...ownerKeys.sellRequests, id],
    queryFn: () => selling.read(id),
  });
}

export function useValueCar(options: WriteOptions<SellRequest>) {
  return useWrite(selling.value, { refreshes, ...options });
}

export function useAnswerOffer(offer: SaleOffer, answer: 'accept' | 'decline') {
  return useWrite(() => selling.answer(offer, answer), { refreshes });
}

export function useWithdrawSale(id: string) {
  return useWrite(() => selling.withdraw(id), { refreshes });
}

export function useSellQueue(status: SellStatus) {
  return useInfiniteQuery({
    queryKey: [...ownerKeys.sellRequests, 'queue', status],
    queryFn: ({ pageParam }) => sellDesk.queue(status, pageParam),
    ...byCursor,
    select: allItems,
  });
}

export function useDeskSellRequest(id: string) {
  return useQuery({
    queryKey: [...ownerKeys.sellRequests, 'desk', id],
    queryFn: () => sellDesk.read(id),
  });
}

export function useSellDeskStep(id: string, step: 'inspect' | 'close') {
  return useWrite(() => sellDesk[step](id), { refreshes });
}

export function useMakeOffer(id: string, options: WriteOptions) {
  return useWrite((offer: SaleOfferForm) => sellDesk.offer(id, offer), { refreshes, ...options });
}
