import { pictureEndpoints } from '@car-marketplace/contract/pictures/endpoints';

import type { Router } from '../platform/http/router';
import { createGallery } from './gallery';

export function pictureRoutes(router: Router): void {
  const picture = createGallery();

  router.handle(pictureEndpoints.read, async ({ params, query }) => ({
    bytes: await picture({ ...params, ...query }),
    cacheControl: 'public, max-age=31536000, immutable',
  }));
}
