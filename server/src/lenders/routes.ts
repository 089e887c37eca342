import { lenderEndpoints } from '@car-marketplace/contract/lenders/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { type ActiveProgrammes, loadProgrammes, saveProgramme } from './programmes';

export function lenderRoutes(router: Router, platform: Platform, active: ActiveProgrammes): void {
  router.handle(lenderEndpoints.active, async () => ({ items: await active() }));
  router.handle(lenderEndpoints.all, async () => ({ items: await loadProgrammes(platform.db) }));
  router.handle(lenderEndpoints.save, ({ params, body }) =>
    saveProgramme(platform, { ...body, slug: params.slug }),
  );
}
