import type { SavedSearch } from '@car-marketplace/contract/searches/records';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { keptOffline } from '../services/offlineCache';
import { savedSearches } from '../services/searches';
import { useWrite, type WriteOptions } from './write';

const SEARCHES_KEY = ['saved-searches'];
const refreshes = [SEARCHES_KEY];

export function useSavedSearches() {
  return useQuery({ ...keptOffline, queryKey: SEARCHES_KEY, queryFn: savedSearches.list });
}

export function useSaveSearch(options: WriteOptions) {
  return useWrite(savedSearches.save, { refreshes, ...options });
}

export function useSwitchAlerts(id: string) {
  const queryClient = useQueryClient();
  return useWrite((alertsOn: boolean) => savedSearches.switchAlerts(id, alertsOn), {
    onSuccess: saved =>
      queryClient.setQueryData<SavedSearch[]>(SEARCHES_KEY, searches =>
        searches?.map(search => (search.id === id ? saved : search)),
      ),
    refreshes,
  });
}

export function useRemoveSearch(id: string, options: WriteOptions) {
  return useWrite(() => savedSearches.remove(id), { refreshes, ...options });
}
