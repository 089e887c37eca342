import {
  sellDeskEndpoints as desk,
  sellingEndpoints as seller,
} from '@car-marketplace/contract/selling/endpoints';

import type { SpellCar } from '../garage/ownedCars';
import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { answerOffer, makeOffer } from './offers';
import { listOwnSellRequests, readQueue, readSellRequest } from './reading';
import { closeRequest, markInspected, withdrawRequest } from './steps';
import { valueCar } from './valuation';

export function sellingRoutes(router: Router, platform: Platform, spell: SpellCar): void {
  const { db, clock } = platform;

  router.handle(seller.value, ({ caller, body }) =>
    platform.transaction(tx =>
      valueCar(tx, clock.now(), caller.userId, { ...body, ...spell(body) }),
    ),
  );
  router.handle(seller.list, async ({ caller }) => ({
    items: await listOwnSellRequests(db, clock.now(), caller.userId),
  }));
  router.handle(seller.read, ({ caller: { userId }, params }) =>
    readSellRequest(db, clock.now(), { ...params, userId }),
  );
  router.handle(seller.accept, ({ caller: { userId }, params }) =>
    answerOffer(platform, { ...params, userId }, 'accepted'),
  );
  router.handle(seller.decline, ({ caller: { userId }, params }) =>
    answerOffer(platform, { ...params, userId }, 'declined'),
  );
  router.handle(seller.withdraw, ({ caller: { userId }, params }) =>
    withdrawRequest(platform, { ...params, userId }),
  );

  router.handle(desk.queue, ({ query }) => readQueue(db, clock.now(), query));
  router.handle(desk.read, ({ params }) => readSellRequest(db, clock.now(), params));
  router.handle(desk.inspect, ({ caller, params }) =>
    markInspected(platform, params.id, caller.userId),
  );
  router.handle(desk.offer, ({ params, body }) => makeOffer(platform, params.id, body));
  router.handle(desk.close, ({ params }) => closeRequest(platform, params.id));
}
