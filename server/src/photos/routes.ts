import { photoEndpoints } from '@car-marketplace/contract/photos/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { readPhoto, storePhoto } from './library';

export function photoRoutes(router: Router, platform: Platform): void {
  router.handle(photoEndpoints.upload, ({ caller, file, query }) =>
    storePhoto(platform, caller, file, query.visibility),
  );

  router.handle(photoEndpoints.read, async ({ params, query, request }) => {
    const caller = await router.optionalCaller(request);
    const { bytes, isPublic } = await readPhoto(platform.db, caller, params.id, query.size);
    return { bytes, cacheControl: isPublic ? 'public, max-age=31536000, immutable' : undefined };
  });
}
