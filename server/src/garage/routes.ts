import { garageEndpoints as garage } from '@car-marketplace/contract/garage/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import {
  addOwnedCar,
  editOwnedCar,
  listOwnedCars,
  removeOwnedCar,
  type SpellCar,
} from './ownedCars';

export function garageRoutes(router: Router, platform: Platform, spell: SpellCar): void {
  const { db, clock } = platform;
  router.handle(garage.list, async ({ caller }) => ({
    items: await listOwnedCars(db, caller.userId),
  }));
  router.handle(garage.add, ({ caller: { userId }, body }) =>
    platform.transaction(tx =>
      addOwnedCar(tx, { ...body, ...spell(body), userId, createdAt: clock.now() }),
    ),
  );
  router.handle(garage.edit, ({ caller: { userId }, params, body }) =>
    platform.transaction(tx => editOwnedCar(tx, spell, { ...body, ...params, userId })),
  );
  router.handle(garage.remove, ({ caller, params }) =>
    removeOwnedCar(platform, caller.userId, params.id),
  );
}
