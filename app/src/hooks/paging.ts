import type { InfiniteData } from '@tanstack/react-query';

/** Spread into an infinite query whose pages follow a cursor. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string | null }) => page.nextCursor,
};

/** Its `select`, which reads the pages as one list. */
export function allItems<Item>({ pages }: InfiniteData<{ items: Item[] }>): Item[] {
  return pages.flatMap(page => page.items);
}
