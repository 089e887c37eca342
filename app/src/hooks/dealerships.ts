import { queryOptions, useQuery } from '@tanstack/react-query';

import { dealerships } from '../services/dealerships';
import { keptOffline } from '../services/offlineCache';

const FRESH_MS = 10 * 60_000;

const everyDealership = queryOptions({
  ...keptOffline,
  queryKey: ['dealerships'],
  queryFn: dealerships.list,
  staleTime: FRESH_MS,
});

export function useDealerships() {
  return useQuery(everyDealership);
}

/** Its data is null for a dealership that is not in the list. */
export function useDealership(id: string | undefined) {
  return useQuery({ ...everyDealership, select: all => all.find(one => one.id === id) ?? null });
}
