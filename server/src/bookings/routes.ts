import {
  bookingDeskEndpoints as desk,
  bookingEndpoints as client,
} from '@car-marketplace/contract/bookings/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { book } from './booking';
import { freeSlots } from './calendar';
import { listDay, listOwnBookings, listUnconfirmed } from './reading';
import { listServiceJobs, replaceServiceJobs } from './serviceJobs';
import { answerBooking, cancelOwnBooking, finishBooking } from './steps';

export function bookingRoutes(router: Router, platform: Platform): void {
  const { db, clock } = platform;

  router.handle(client.jobs, async () => ({ items: await listServiceJobs(db) }));
  router.handle(client.replaceJobs, async ({ body }) => ({
    items: await platform.transaction(tx => replaceServiceJobs(tx, body.items)),
  }));
  router.handle(client.slots, async ({ params, query }) => {
    const slots = await freeSlots(db, clock.now(), params.id, query);
    return { items: slots.map(({ start }) => ({ slotStart: start.toISOString() })) };
  });
  router.handle(client.book, ({ caller, body }) =>
    platform.transaction(tx => book(tx, clock.now(), caller.userId, body)),
  );
  router.handle(client.list, async ({ caller }) => ({
    items: await listOwnBookings(db, clock.now(), caller.userId),
  }));
  router.handle(client.cancel, ({ caller: { userId }, params }) =>
    platform.transaction(tx => cancelOwnBooking(tx, clock.now(), { ...params, userId })),
  );

  router.handle(desk.day, async ({ query }) => ({ items: await listDay(db, clock.now(), query) }));
  router.handle(desk.unconfirmed, async ({ query }) => ({
    items: await listUnconfirmed(db, clock.now(), query.dealershipId),
  }));
  router.handle(desk.confirm, ({ params }) => answerBooking(platform, params.id, 'confirmed'));
  router.handle(desk.cancel, ({ params }) => answerBooking(platform, params.id, 'cancelled'));
  router.handle(desk.finish, ({ caller, params, body }) =>
    platform.transaction(tx =>
      finishBooking(platform, tx, { ...body, ...params, staffId: caller.userId }),
    ),
  );
}
