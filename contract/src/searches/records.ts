import { z } from 'zod';

import { carFilters } from '../catalog/records';
import { CAR_SORTS } from '../catalog/values';
import { id, instant } from '../values';

export const MAX_SEARCHES_PER_USER = 50;

export const savedSearch = z.object({
  id,
  userId: id,
  /** The query parameters of `GET /cars`. */
  filters: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
  sort: z.enum(CAR_SORTS),
  alertsOn: z.boolean(),
  lastNotifiedAt: instant.nullable(),
});
export type SavedSearch = z.infer<typeof savedSearch>;

export const searchForm = z.object({
  /** Strict, because dropping a misspelt filter would alert to the wrong cars. */
  filters: carFilters.strict(),
  sort: z.enum(CAR_SORTS).default('newest'),
  alertsOn: z.boolean().default(true),
});
export type SearchForm = z.output<typeof searchForm>;
