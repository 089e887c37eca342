import {
  type Booking,
  type BookingStatus,
  type ServiceReadings,
  serviceReadings,
  type StaffBooking,
} from '@car-marketplace/contract/bookings/records';
import {
  CANCELLATION_NOTICE_HOURS,
  dayIn,
  isOpen,
  isTooLateToCancel,
} from '@car-marketplace/contract/bookings/rules';
import { min } from 'date-fns';
import { eq } from 'drizzle-orm';

import { lockGarage } from '../garage/ownedCars';
import { addServiceRecord } from '../history/recording';
import { notify, type OutgoingPush } from '../notifications/notify';
import type { Transaction } from '../platform/database/types';
import { validated } from '../platform/http/validation';
import type { Platform } from '../platform/platform';
import { found, Refusal } from '../platform/refusal';
import { diagnosticDone } from './events';
import { readBooking } from './reading';
import { bookings } from './tables';

/** What a history record says of a service that was booked without a job. */
const UNNAMED_WORK = 'Обслуживание в автоцентре';

/** Ends or confirms an open booking. Repeating a step changes nothing and does not run `onMove`. */
async function move(
  tx: Transaction,
  id: string,
  status: BookingStatus,
  onMove: (booking: StaffBooking) => Promise<void> | void,
): Promise<StaffBooking> {
  await lockGarage(tx, (await readBooking(tx, id)).userId);
  // A change to its car may cancel a viewing, and holds no garage's lock.
  await tx.select().from(bookings).where(eq(bookings.id, id)).for('no key update');
  const booking = await readBooking(tx, id);
  if (booking.status === status) return booking;
  if (!isOpen(booking.status)) {
    throw new Refusal('booking_closed', `The booking is already ${booking.status}`);
  }
  await onMove(booking);
  await tx.update(bookings).set({ status }).where(eq(bookings.id, id));
  return { ...booking, status };
}

export async function cancelOwnBooking(
  tx: Transaction,
  now: Date,
  { userId, id }: { userId: string; id: string },
): Promise<Booking> {
  const booking = await readBooking(tx, id);
  const { slotStart, dealership } = found(booking.userId === userId ? booking : null, 'booking');
  return move(tx, id, 'cancelled', () => {
    if (!isTooLateToCancel(new Date(slotStart), now)) return;
    throw new Refusal(
      'too_late_to_cancel',
      `A booking can be cancelled until ${CANCELLATION_NOTICE_HOURS} hours before its slot`,
      { details: { hours: CANCELLATION_NOTICE_HOURS, phone: dealership.phone } },
    );
  });
}

type Answer = 'confirmed' | 'cancelled';

export function answerPush(
  { id, userId, slotStart, dealership }: Booking,
  status: Answer,
): OutgoingPush {
  const { timeZone } = dealership;
  return { userId, content: { topic: 'bookings', bookingId: id, status, slotStart, timeZone } };
}

export function answerBooking(
  platform: Platform,
  id: string,
  status: Answer,
): Promise<StaffBooking> {
  return platform.transaction(tx =>
    move(tx, id, status, booking => notify(platform, tx, [answerPush(booking, status)])),
  );
}

export function finishBooking(
  platform: Platform,
  tx: Transaction,
  { id, staffId, ...readings }: { id: string; staffId: string } & Partial<ServiceReadings>,
): Promise<StaffBooking> {
  return move(tx, id, 'done', async ({ kind, carRef, slotStart, dealership, serviceJob }) => {
    if (kind === 'diagnostic') {
      await platform.events.publish(tx, diagnosticDone, { ownedCarId: carRef });
    }
    if (kind === 'service') {
      await addServiceRecord(platform, tx, {
        ...validated(serviceReadings, readings),
        // A client may come before the slot, and a record cannot be dated ahead.
        date: dayIn(dealership.timeZone, min([slotStart, platform.clock.now()])),
        work: serviceJob?.name ?? UNNAMED_WORK,
        enteredBy: staffId,
      });
    }
  });
}
