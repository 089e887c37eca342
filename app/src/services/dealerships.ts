import { dealershipEndpoints } from '@car-marketplace/contract/dealerships/endpoints';

import { call } from './call';

export const dealerships = {
  list: async () => (await call(dealershipEndpoints.list)).items,
};
