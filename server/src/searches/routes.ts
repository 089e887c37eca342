import { searchEndpoints as endpoints } from '@car-marketplace/contract/searches/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { listSearches, removeSearch, saveSearch, switchAlerts } from './saving';

export function searchRoutes(router: Router, platform: Platform): void {
  const { db, clock } = platform;
  router.handle(endpoints.list, async ({ caller }) => ({
    items: await listSearches(db, caller.userId),
  }));
  router.handle(endpoints.save, ({ caller, body }) =>
    platform.transaction(tx => saveSearch(tx, clock.now(), caller.userId, body)),
  );
  router.handle(endpoints.switchAlerts, ({ caller: { userId }, params, body }) =>
    switchAlerts(db, { ...params, userId }, body.alertsOn),
  );
  router.handle(endpoints.remove, ({ caller: { userId }, params }) =>
    removeSearch(db, { ...params, userId }),
  );
}
