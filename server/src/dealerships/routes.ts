import { dealershipEndpoints } from '@car-marketplace/contract/dealerships/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { listDealerships, saveDealership } from './directory';

export function dealershipRoutes(router: Router, platform: Platform): void {
  const { db } = platform;
  router.handle(dealershipEndpoints.list, async () => ({ items: await listDealerships(db) }));
  router.handle(dealershipEndpoints.load, async ({ body }) => {
    await platform.transaction(async tx => {
      for (const details of body.items) await saveDealership(tx, details);
    });
    return { items: await listDealerships(db) };
  });
}
