import { stockEndpoints } from '@car-marketplace/contract/stock/endpoints';
import { LRUCache } from 'lru-cache';

import type { Catalog } from '../catalog/catalog';
import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { importProgressed, importStock } from './importing';

const IMPORTS_REMEMBERED = 100;

export function stockRoutes(router: Router, platform: Platform, catalog: Catalog): void {
  // Progress travels as an event, because any node may be asked for it.
  const shares = new LRUCache<string, number>({ max: IMPORTS_REMEMBERED });
  platform.events.after(
    importProgressed,
    ({ importId, share }) => void shares.set(importId, share),
  );

  router.handle(stockEndpoints.import, ({ file, query }) =>
    importStock(platform, catalog.speller(), file, query),
  );
  router.handle(stockEndpoints.progress, ({ params }) => ({ share: shares.get(params.id) ?? 0 }));
}
