import type { Car, CarFilters } from '@car-marketplace/contract/catalog/records';
import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { catalog } from '../services/catalog';
import { keptOffline } from '../services/offlineCache';
import { activeFilters, type CarSearch } from '../utils/carSearch';

const FRESH_MS = 60_000;
/** The first page is small to arrive quickly; the rest are large to stay ahead of a fling. */
const LATER_PAGE_SIZE = 50;

export const carKeys = {
  all: ['cars'],
  searches: ['cars', 'search'],
  one: (id: string) => ['cars', 'one', id],
} as const;

interface CarPage<Item> {
  items: Item[];
  total: number;
  nextCursor: string | null;
}

/** Cursor paging, read as one list with a total. */
export function carPaging<Item>() {
  return {
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: CarPage<Item>) => page.nextCursor ?? undefined,
    select: joinPages<Item>,
  };
}

function joinPages<Item>({ pages }: InfiniteData<CarPage<Item>>) {
  return { cars: pages.flatMap(page => page.items), total: pages[0]?.total ?? 0 };
}

export function carSearchQuery({ filters, sort }: CarSearch) {
  return infiniteQueryOptions({
    ...keptOffline,
    ...carPaging<Car>(),
    queryKey: [...carKeys.searches, filters, sort],
    queryFn: ({ pageParam, signal }) =>
      catalog.search(
        { ...filters, sort, cursor: pageParam, limit: pageParam && LATER_PAGE_SIZE },
        signal,
      ),
    staleTime: FRESH_MS,
  });
}

export const useCarSearch = (search: CarSearch) => useInfiniteQuery(carSearchQuery(search));

/** How many cars match; undefined until that is known. */
export function useCarCount(filters: CarFilters): number | undefined {
  const query = activeFilters(filters);
  return useQuery({
    queryKey: [...carKeys.all, 'count', query],
    queryFn: ({ signal }) => catalog.search({ ...query, limit: 1 }, signal),
    placeholderData: previous => previous,
  }).data?.total;
}

export function useCarFacets() {
  return useQuery({
    queryKey: [...carKeys.all, 'facets'],
    queryFn: catalog.facets,
    staleTime: FRESH_MS,
  });
}

function listedCar(client: QueryClient, id: string): Car | undefined {
  const loadedAt = (key: QueryKey) => client.getQueryState(key)?.dataUpdatedAt ?? 0;
  return client
    .getQueriesData<InfiniteData<CarPage<Car>>>({ queryKey: carKeys.searches })
    .sort(([a], [b]) => loadedAt(b) - loadedAt(a))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(car => car.id === id);
}

/** Starts from the card that was tapped, so the screen paints before the server answers. */
export function useCar(id: string) {
  const client = useQueryClient();
  return useQuery({
    queryKey: carKeys.one(id),
    queryFn: () => catalog.read(id),
    initialData: () => listedCar(client, id),
  });
}
