import { garageEndpoints as garage } from '@car-marketplace/contract/garage/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import type { Reference } from '../reference/reference';
import { addOwnedCar, editOwnedCar, listOwnedCars, removeOwnedCar } from './ownedCars';

export function garageRoutes(router: Router, platform: Platform, reference: Reference): void {
  const { db, clock } = platform;
  router.handle(garage.list, async ({ caller }) => ({
    items: await listOwnedCars(db, caller.userId),
  }));
  router.handle(garage.add, ({ caller: { userId }, body }) =>
    platform.transaction(tx =>
      addOwnedCar(tx, reference.directory, { ...body, userId, createdAt: clock.now() }),
    ),
  );
  router.handle(garage.edit, ({ caller: { userId }, params, body }) =>
    platform.transaction(tx => editOwnedCar(tx, reference.directory, { ...body, ...params, userId })),
  );
  router.handle(garage.remove, ({ caller, params }) =>
    removeOwnedCar(platform, caller.userId, params.id),
  );
}
