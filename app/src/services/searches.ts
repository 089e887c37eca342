import { searchEndpoints as endpoints } from '@car-marketplace/contract/searches/endpoints';

import type { CarSearch } from '../utils/carSearch';
import { call } from './call';

export const savedSearches = {
  list: async () => (await call(endpoints.list)).items,
  save: (body: CarSearch) => call(endpoints.save, { body }),
  switchAlerts: (id: string, alertsOn: boolean) =>
    call(endpoints.switchAlerts, { params: { id }, body: { alertsOn } }),
  remove: (id: string) => call(endpoints.remove, { params: { id } }),
};
