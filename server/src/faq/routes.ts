import { faqEndpoints as faq } from '@car-marketplace/contract/faq/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { listFaq, replaceFaq } from './items';

export function faqRoutes(router: Router, platform: Platform): void {
  router.handle(faq.list, async () => ({ items: await listFaq(platform.db) }));
  router.handle(faq.replace, async ({ body }) => ({
    items: await platform.transaction(tx => replaceFaq(tx, body.items)),
  }));
}
