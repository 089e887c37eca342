import { and, eq, inArray } from 'drizzle-orm';

import { accountErased } from '../auth/events';
import { diagnosticDone } from '../bookings/events';
import { ownedCarRemoved } from '../garage/events';
import { lockGarage } from '../garage/ownedCars';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { sellRequests, type Stage } from './tables';

function isOfCar(ownedCarId: string, ...stages: Stage[]) {
  return and(eq(sellRequests.ownedCarId, ownedCarId), inArray(sellRequests.stage, stages));
}

export function sellingUpkeep({ events }: Platform): void {
  events.during(diagnosticDone, async (tx, { ownedCarId }) => {
    await tx
      .update(sellRequests)
      .set({ stage: 'inspected' })
      .where(isOfCar(ownedCarId, 'estimated'));
  });

  events.during(ownedCarRemoved, async (tx, { ownedCarId }) => {
    const isActive = isOfCar(ownedCarId, 'estimated', 'inspected', 'accepted');
    if ((await tx.$count(sellRequests, isActive)) > 0) {
      throw new Refusal('car_has_sell_request', 'The car has an active sell request');
    }
    await tx.update(sellRequests).set({ stage: 'closed' }).where(isOfCar(ownedCarId, 'declined'));
  });

  events.during(accountErased, async (tx, { userId }) => {
    await lockGarage(tx, userId);
    await tx.delete(sellRequests).where(eq(sellRequests.userId, userId));
  });
}
