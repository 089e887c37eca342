import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { BookingStatus } from './records';

export const MAX_FUTURE_BOOKINGS = 5;
export const CANCELLATION_NOTICE_HOURS = 2;
const BOOKABLE_DAYS_AHEAD = 180;

/** Neither done nor cancelled. */
export const OPEN_STATUSES = ['requested', 'confirmed'] as const;

export function isOpen(status: BookingStatus): boolean {
  return OPEN_STATUSES.some(open => open === status);
}

export function isTooLateToCancel(slotStart: Date, now: Date): boolean {
  return slotStart.getTime() - now.getTime() < CANCELLATION_NOTICE_HOURS * 60 * 60 * 1000;
}

/** The calendar day of a moment in a dealership's time zone, or else the device's. */
export function dayIn(timeZone: string | undefined, moment: Date | number): string {
  // Not @date-fns/tz, which asks Intl for offsets that Hermes cannot give.
  const dayMonthYear = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).format(moment);
  return dayMonthYear.split('/').reverse().join('-');
}

export function dayAfter(day: string): string {
  return formatISO(addDays(parseISO(day), 1), { representation: 'date' });
}

export function bookableDays(timeZone: string, now: Date | number) {
  return { min: dayIn(timeZone, now), max: dayIn(timeZone, addDays(now, BOOKABLE_DAYS_AHEAD)) };
}
