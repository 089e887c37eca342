import { catalogEndpoints } from '@car-marketplace/contract/catalog/endpoints';
import type { RequestOf } from '@car-marketplace/contract/endpoint';

import { call } from './call';

type Search = RequestOf<typeof catalogEndpoints.search>['query'];

export const catalog = {
  search: (query: Search, signal: AbortSignal) => call(catalogEndpoints.search, { query, signal }),
  facets: () => call(catalogEndpoints.facets),
  read: (id: string) => call(catalogEndpoints.read, { params: { id } }),
};
