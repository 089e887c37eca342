import { garageEndpoints } from '@car-marketplace/contract/garage/endpoints';
import type { OwnedCarForm } from '@car-marketplace/contract/garage/records';

import { call } from './call';

export const garage = {
  list: async () => (await call(garageEndpoints.list)).items,
  add: (body: OwnedCarForm) => call(garageEndpoints.add, { body }),
  edit: (id: string, body: OwnedCarForm) => call(garageEndpoints.edit, { params: { id }, body }),
  remove: (id: string) => call(garageEndpoints.remove, { params: { id } }),
};
