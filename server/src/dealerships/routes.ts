import { dealershipEndpoints } from '@car-marketplace/contract/dealerships/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { listDealerships } from './directory';

export function dealershipRoutes(router: Router, { db }: Platform): void {
  router.handle(dealershipEndpoints.list, async () => ({ items: await listDealerships(db) }));
}
