import type { Tow, TowForm } from '@car-marketplace/contract/road/records';
import { isOpen, type TowMove } from '@car-marketplace/contract/road/steps';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { keptOffline } from '../services/offlineCache';
import { towDesk, tows } from '../services/road';
import { useWrite, type WriteOptions } from './write';

export const towKeys = {
  all: ['tows'],
  own: ['tows', 'own'],
  one: (id: string) => ['tows', 'one', id],
  queue: ['tows', 'queue'],
} as const;

/** A push refreshes a tow at once. This covers a user who has switched those off. */
const REFRESH_MS = 15_000;
const refreshes = [towKeys.all];

export function useOwnTows() {
  return useQuery({ ...keptOffline, queryKey: towKeys.own, queryFn: tows.list });
}

export function useTow(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...keptOffline,
    queryKey: towKeys.one(id),
    queryFn: () => tows.read(id),
    initialData: () => queryClient.getQueryData<Tow[]>(towKeys.own)?.find(tow => tow.id === id),
    refetchInterval: ({ state }) => (state.data && !isOpen(state.data.status) ? false : REFRESH_MS),
  });
}

export function useRequestTow(options: WriteOptions<Tow>) {
  const queryClient = useQueryClient();
  async function request(form: TowForm) {
    const tow = await tows.request(form);
    queryClient.setQueryData(towKeys.one(tow.id), tow);
    return tow;
  }
  return useWrite(request, { refreshes, ...options });
}

export function useCancelTow(id: string) {
  return useWrite(() => tows.cancel(id), { refreshes });
}

export function useTowQueue() {
  return useQuery({ queryKey: towKeys.queue, queryFn: towDesk.queue, refetchInterval: REFRESH_MS });
}

export function useMoveTow(id: string) {
  return useWrite((status: TowMove) => towDesk.move(id, status), { refreshes });
}
