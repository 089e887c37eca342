import type { Booking, BookingForm } from '@car-marketplace/contract/bookings/records';
import { dayIn, MAX_FUTURE_BOOKINGS } from '@car-marketplace/contract/bookings/rules';
import { carWithYear } from '@car-marketplace/contract/garage/records';
import { isEqual } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';

import { readDealership } from '../dealerships/directory';
import { lockGarage, readOwnedCar } from '../garage/ownedCars';
import { lockName, onlyRow, violatesConstraint } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import { Refusal } from '../platform/refusal';
import { offeredSlots, visitMinutes } from './calendar';
import { isActive, readBooking } from './reading';
import { bookings, ONE_BOOKING_A_SLOT } from './tables';
import { lockCarToView } from './viewings';

async function slotOf(tx: Transaction, now: Date, form: BookingForm) {
  const dealership = await readDealership(tx, form.dealershipId);
  const minutes = await visitMinutes(tx, form);
  const start = new Date(form.slotStart);
  if (start <= now) throw new Refusal('slot_passed', 'Only a future slot can be booked');
  const visit = { kind: form.kind, date: dayIn(dealership.timeZone, start), minutes };
  const slot = offeredSlots(dealership, visit, now).find(offered => isEqual(offered.start, start));
  if (!slot) throw new Refusal('slot_not_offered', 'The dealership offers no such slot');
  return { slotStart: slot.start, slotEnd: slot.end };
}

async function requireRoomForOneMore(tx: Transaction, now: Date, userId: string): Promise<void> {
  const isUpcoming = and(isActive(now), gt(bookings.slotStart, now));
  const held = await tx.$count(bookings, and(eq(bookings.userId, userId), isUpcoming));
  if (held < MAX_FUTURE_BOOKINGS) return;
  throw new Refusal(
    'too_many_bookings',
    `At most ${MAX_FUTURE_BOOKINGS} bookings may be upcoming`,
    {
      details: { limit: MAX_FUTURE_BOOKINGS },
    },
  );
}

export async function book(
  tx: Transaction,
  now: Date,
  userId: string,
  form: BookingForm,
): Promise<Booking> {
  await lockGarage(tx, userId);
  const car =
    form.kind === 'viewing'
      ? await lockCarToView(tx, form)
      : await readOwnedCar(tx, userId, form.carRef);
  const slot = await slotOf(tx, now, form);
  await requireRoomForOneMore(tx, now, userId);

  // The constraint keeps the slot. The lock only queues rivals, who could otherwise deadlock on it.
  await lockName(tx, `calendar:${form.dealershipId.toLowerCase()}:${form.kind}`);
  const rows = await tx
    .insert(bookings)
    .values({ ...form, ...slot, userId, carTitle: carWithYear(car), status: 'requested' })
    .returning({ id: bookings.id })
    .catch((error: unknown) => {
      if (!violatesConstraint(error, ONE_BOOKING_A_SLOT)) throw error;
      throw new Refusal('slot_taken', 'That slot is taken');
    });
  return readBooking(tx, onlyRow(rows).id);
}
