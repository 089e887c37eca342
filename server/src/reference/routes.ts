import { referenceEndpoints } from '@car-marketplace/contract/reference/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { addReferenceData, type Reference } from './reference';

export function referenceRoutes(router: Router, platform: Platform, reference: Reference): void {
  router.handle(referenceEndpoints.makes, () => ({ items: reference.directory.makeNames() }));
  router.handle(referenceEndpoints.models, ({ query }) => ({
    items: reference.directory.modelNames(query.make),
  }));
  router.handle(referenceEndpoints.trims, ({ query }) => ({
    items: reference.directory.trims(query.make, query.model),
  }));
  router.handle(referenceEndpoints.cities, ({ query }) => ({
    items: reference.directory.searchCities(query.q).slice(0, query.limit),
  }));
  router.handle(referenceEndpoints.add, ({ body }) => addReferenceData(platform, body));
}
