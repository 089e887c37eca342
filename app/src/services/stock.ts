import { catalogEndpoints } from '@car-marketplace/contract/catalog/endpoints';
import type { CarForm } from '@car-marketplace/contract/catalog/records';
import type { RequestOf } from '@car-marketplace/contract/endpoint';

import { call } from './call';

type Search = RequestOf<typeof catalogEndpoints.searchStock>['query'];

export const stock = {
  search: (query: Search, signal: AbortSignal) =>
    call(catalogEndpoints.searchStock, { query, signal }),
  read: (id: string) => call(catalogEndpoints.readStock, { params: { id } }),
  publish: (body: CarForm) => call(catalogEndpoints.publish, { body }),
  edit: (id: string, body: Partial<CarForm>) =>
    call(catalogEndpoints.edit, { params: { id }, body }),
};
