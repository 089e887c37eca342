import { carFilters, type CarFilters } from '@car-marketplace/contract/catalog/records';
import { CAR_SORTS, type CarSort } from '@car-marketplace/contract/catalog/values';

export interface CarSearch {
  filters: CarFilters;
  sort: CarSort;
}

/** Filters and sort side by side, as in a link, where every value is text. */
export type CarSearchParams = Partial<Record<keyof CarFilters | 'sort', string | number | boolean>>;

/** Leaves out what narrows nothing, so that equal searches look equal. */
export function activeFilters(filters: CarFilters): CarFilters {
  return Object.fromEntries(
    Object.entries<unknown>(filters).filter(([, value]) => Boolean(value) || value === 0),
  );
}

/** A link with a filter that makes no sense opens the whole catalog. */
export function searchFromParams(params: CarSearchParams = {}): CarSearch {
  return {
    filters: activeFilters(carFilters.safeParse(params).data ?? {}),
    sort: CAR_SORTS.find(sort => sort === params.sort) ?? 'newest',
  };
}

export function searchToParams({ filters, sort }: CarSearch): CarSearchParams {
  return { ...activeFilters(filters), ...(sort !== 'newest' && { sort }) };
}
