import { and, eq } from 'drizzle-orm';

import { accountErased } from '../auth/events';
import { carsChanged } from '../catalog/events';
import { ownedCarRemoved } from '../garage/events';
import { lockGarage } from '../garage/ownedCars';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { isActive } from './reading';
import { bookings } from './tables';
import { type BuyerLookups, cancelVainViewings } from './viewings';

export function bookingUpkeep(platform: Platform, buyers: BuyerLookups): void {
  const { events, clock } = platform;
  events.during(carsChanged, (tx, { carIds }) => cancelVainViewings(platform, tx, carIds, buyers));

  events.during(ownedCarRemoved, async (tx, { ownedCarId }) => {
    const isActiveForCar = and(eq(bookings.carRef, ownedCarId), isActive(clock.now()));
    if ((await tx.$count(bookings, isActiveForCar)) > 0) {
      throw new Refusal('car_has_booking', 'The car has an active booking');
    }
  });

  events.during(accountErased, async (tx, { userId }) => {
    await lockGarage(tx, userId);
    await tx.delete(bookings).where(eq(bookings.userId, userId));
  });
}
