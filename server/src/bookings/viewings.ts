import type { BookingForm } from '@car-marketplace/contract/bookings/records';
import { OPEN_STATUSES } from '@car-marketplace/contract/bookings/rules';
import type { HoldKind } from '@car-marketplace/contract/catalog/records';
import { and, eq, gt, inArray, ne, not, or, sql } from 'drizzle-orm';

import { lockCar } from '../catalog/holds';
import { type CarRow, cars } from '../catalog/tables';
import { notify } from '../notifications/notify';
import { prepared } from '../platform/database/prepared';
import { isAnyOf } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { found, invalidField, Refusal } from '../platform/refusal';
import { readBooking } from './reading';
import { answerPush } from './steps';
import { bookings } from './tables';

/** For each kind of hold that reserves a car: from the hold's id, the user who is buying it. */
export type BuyerLookups = Partial<
  Record<HoldKind, (tx: Transaction, holdId: string) => Promise<string | null>>
>;

/** Locked, so that a sale either refuses the viewing or finds it to cancel. */
export async function lockCarToView(tx: Transaction, form: BookingForm): Promise<CarRow> {
  const car = await lockCar(tx, form.carRef);
  const { status, dealershipId } = found(car.listed ? car : null, 'car');
  if (status !== 'available') throw new Refusal('car_unavailable', `The car is ${status}`);
  if (dealershipId !== form.dealershipId.toLowerCase()) {
    throw invalidField('dealershipId', 'invalid', 'The car is at another dealership');
  }
  return car;
}

const vainViewings = prepared('lock_vain_viewings', db =>
  db
    .select({ viewing: bookings, car: cars })
    .from(bookings)
    .innerJoin(cars, eq(cars.id, bookings.carRef))
    .where(
      and(
        isAnyOf(bookings.carRef, sql.placeholder('carIds')),
        inArray(bookings.status, OPEN_STATUSES),
        gt(bookings.slotStart, sql.placeholder('now')),
        or(
          not(cars.listed),
          ne(cars.status, 'available'),
          ne(cars.dealershipId, bookings.dealershipId),
        ),
      ),
    )
    .for('no key update', { of: bookings }),
);

/** Cancels the coming viewings that these cars no longer allow. A car's own buyer keeps theirs. */
export async function cancelVainViewings(
  platform: Platform,
  tx: Transaction,
  carIds: string[],
  buyers: BuyerLookups,
): Promise<void> {
  const vain = await vainViewings(tx).execute({ carIds, now: platform.clock.now().toISOString() });
  for (const { viewing, car } of vain) {
    const buyerId = car.holdKind && car.holdId && (await buyers[car.holdKind]?.(tx, car.holdId));
    if (buyerId === viewing.userId && car.dealershipId === viewing.dealershipId) continue;
    await tx.update(bookings).set({ status: 'cancelled' }).where(eq(bookings.id, viewing.id));
    await notify(platform, tx, [answerPush(await readBooking(tx, viewing.id), 'cancelled')]);
  }
}
