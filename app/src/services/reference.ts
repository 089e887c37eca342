import { referenceEndpoints } from '@car-marketplace/contract/reference/endpoints';

import { call } from './call';

const MOST_CITIES = 100;

export const reference = {
  makes: async () => (await call(referenceEndpoints.makes)).items,
  models: async (make: string) =>
    (await call(referenceEndpoints.models, { query: { make } })).items,
  trims: async (make: string, model: string) =>
    (await call(referenceEndpoints.trims, { query: { make, model } })).items,
  cities: async (q = '') =>
    (await call(referenceEndpoints.cities, { query: { q, limit: MOST_CITIES } })).items,
};
