import {
  placeEndpoints,
  towDeskEndpoints as desk,
  towEndpoints as client,
} from '@car-marketplace/contract/road/endpoints';
import { TOW_STATUSES } from '@car-marketplace/contract/road/steps';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { readPlacesFile } from './geoJson';
import { nearestRestaurants, storePlaces } from './restaurants';
import {
  cancelOwnTow,
  listOwnTows,
  listTowQueue,
  moveTowAsStaff,
  readOwnTow,
  requestTow,
} from './tows';

export function towRoutes(router: Router, platform: Platform): void {
  const { db, clock } = platform;

  router.handle(client.request, ({ caller: { userId }, body }) =>
    platform.transaction(tx => requestTow(tx, clock.now(), { ...body, userId })),
  );
  router.handle(client.list, async ({ caller }) => ({
    items: await listOwnTows(db, caller.userId),
  }));
  router.handle(client.read, ({ caller: { userId }, params }) =>
    readOwnTow(db, { ...params, userId }),
  );
  router.handle(client.cancel, ({ caller: { userId }, params }) =>
    platform.transaction(tx => cancelOwnTow(tx, clock.now(), { ...params, userId })),
  );

  router.handle(desk.queue, async () => ({ items: await listTowQueue(db, clock.now()) }));
  for (const status of TOW_STATUSES.filter(known => known !== 'new')) {
    router.handle(desk.moves[status], ({ params }) => moveTowAsStaff(platform, params.id, status));
  }
}

export function placeRoutes(router: Router, platform: Platform): void {
  router.handle(placeEndpoints.restaurants, async ({ query }) => ({
    items: await nearestRestaurants(platform.db, query),
  }));
  router.handle(placeEndpoints.import, async ({ file, query }) => {
    const { places, rejected } = await readPlacesFile(file, query.attribution);
    return { ...(await platform.transaction(tx => storePlaces(tx, places))), rejected };
  });
}
