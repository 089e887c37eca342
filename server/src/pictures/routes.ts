import { pictureEndpoints } from '@car-marketplace/contract/pictures/endpoints';

import type { Router } from '../platform/http/router';
import { gallery } from './gallery';

export function pictureRoutes(router: Router): void {
  router.handle(pictureEndpoints.read, async ({ params, query }) => ({
    bytes: await gallery({ ...params, ...query }),
    cacheControl: 'public, max-age=31536000, immutable',
  }));
}
