import type { OwnedCarForm } from '@car-marketplace/contract/garage/records';
import { useQuery } from '@tanstack/react-query';

import { garage } from '../services/garage';
import { keptOffline } from '../services/offlineCache';
import { allOwnerKeys, ownerKeys } from './ownerKeys';
import { useWrite, type WriteOptions } from './write';

/** Newest first. */
export function useOwnedCars() {
  return useQuery({ ...keptOffline, queryKey: ownerKeys.garage, queryFn: garage.list });
}

/** Without an id, it adds a car. */
export function useSaveOwnedCar(id: string | undefined, options: WriteOptions) {
  const save = (car: OwnedCarForm) => (id ? garage.edit(id, car) : garage.add(car));
  return useWrite(save, { refreshes: [ownerKeys.garage], ...options });
}

export function useRemoveOwnedCar(id: string, options: WriteOptions) {
  return useWrite(() => garage.remove(id), { refreshes: allOwnerKeys, ...options });
}
