import type { CarForm, StaffCar, StaffCarFilters } from '@car-marketplace/contract/catalog/records';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { stock } from '../services/stock';
import { changesTo } from '../utils/stockForm';
import { carKeys, carPaging } from './catalog';
import { useWrite, type WriteOptions } from './write';

export function useStock(filters: StaffCarFilters) {
  return useInfiniteQuery({
    ...carPaging<StaffCar>(),
    queryKey: [...carKeys.all, 'stock', filters],
    queryFn: ({ pageParam, signal }) => stock.search({ ...filters, cursor: pageParam }, signal),
  });
}

/** Never from the cache: a form starts from what the server holds now. */
export function useStockCar(id: string) {
  return useQuery({
    queryKey: [...carKeys.all, 'stockCar', id],
    queryFn: () => stock.read(id),
    gcTime: 0,
  });
}

/** Publishes a new car, or saves the changes to the one that the form started from. */
export function useSaveStockCar(car: StaffCar | undefined, options: WriteOptions<StaffCar>) {
  return useWrite(
    (form: CarForm) => (car ? stock.edit(car.id, changesTo(car, form)) : stock.publish(form)),
    { refreshes: [carKeys.all], ...options },
  );
}
