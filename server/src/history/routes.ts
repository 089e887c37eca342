import { historyEndpoints } from '@car-marketplace/contract/history/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { readAvtocodFile } from './avtocod/file';
import { findEntry, readEntry } from './entries';
import { recordChecks, refuseFutureDates, retractCheck } from './recording';

/** The routes that need only a VIN. Those that need a car are the catalog's. */
export function historyRoutes(router: Router, platform: Platform): void {
  const { db, clock } = platform;

  router.handle(historyEndpoints.addCheck, ({ params: { vin }, body, caller }) => {
    refuseFutureDates(body, clock.now());
    return platform.transaction(async tx => {
      await recordChecks(platform, tx, { vin, checks: [body], enteredBy: caller?.userId ?? null });
      return findEntry(tx, vin, body);
    });
  });

  router.handle(historyEndpoints.importAvtocod, async ({ params: { vin }, file, caller }) => {
    const checks = readAvtocodFile(file, vin, clock.now());
    const added = await platform.transaction(tx =>
      recordChecks(platform, tx, { vin, checks, enteredBy: caller?.userId ?? null }),
    );
    return { vin, added, unchanged: checks.length - added };
  });

  router.handle(historyEndpoints.retractCheck, async ({ params, caller }) => {
    await retractCheck(platform, { ...params, staffId: caller.userId });
    return readEntry(db, params.id);
  });
}
