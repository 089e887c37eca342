import type { SlotQuery } from '@car-marketplace/contract/bookings/records';
import { bookableDays } from '@car-marketplace/contract/bookings/rules';
import type { Dealership } from '@car-marketplace/contract/dealerships/records';
import { tz } from '@date-fns/tz';
import { addMinutes, areIntervalsOverlapping, parseISO, setHours } from 'date-fns';
import { and, eq, gte, lt, ne } from 'drizzle-orm';

import { readDealership } from '../dealerships/directory';
import type { Queryable } from '../platform/database/types';
import { invalidField } from '../platform/refusal';
import { readServiceJob } from './serviceJobs';
import { bookings } from './tables';

/** A viewing, a diagnostic, or a service whose job is to be agreed on the spot. */
const PLAIN_VISIT_MINUTES = 60;

interface Slot {
  start: Date;
  end: Date;
}

/** Hour 24 is the next midnight. */
function atHour(timeZone: string, day: string, hour: number): Date {
  // A plain Date, because a zoned one writes its offset into JSON.
  return new Date(setHours(parseISO(day, { in: tz(timeZone) }), hour));
}

/** Matches the bookings on one of a dealership's own days. */
export function isOnDay({ id, timeZone }: Dealership, day: string) {
  return and(
    eq(bookings.dealershipId, id),
    gte(bookings.slotStart, atHour(timeZone, day, 0)),
    lt(bookings.slotStart, atHour(timeZone, day, 24)),
  );
}

export async function visitMinutes(
  db: Queryable,
  { kind, serviceJobId }: { kind: SlotQuery['kind']; serviceJobId?: string | null },
): Promise<number> {
  if (!serviceJobId) return PLAIN_VISIT_MINUTES;
  if (kind !== 'service') throw invalidField('serviceJobId', 'invalid', 'Only a service has a job');
  return (await readServiceJob(db, serviceJobId)).durationMin;
}

/** A day's slots, free or not. A visit starts on the hour and ends by closing time. */
export function offeredSlots(
  { timeZone, opensHour, closesHour, services }: Dealership,
  { kind, date, minutes }: Omit<SlotQuery, 'serviceJobId'> & { minutes: number },
  now: Date,
): Slot[] {
  if (!services.includes(kind) || date > bookableDays(timeZone, now).max) return [];
  const closing = atHour(timeZone, date, closesHour);
  return Array.from({ length: closesHour - opensHour }, (_, hours) => {
    const start = atHour(timeZone, date, opensHour + hours);
    return { start, end: addMinutes(start, minutes) };
  }).filter(({ start, end }) => start > now && end <= closing);
}

export async function freeSlots(
  db: Queryable,
  now: Date,
  dealershipId: string,
  query: SlotQuery,
): Promise<Slot[]> {
  const dealership = await readDealership(db, dealershipId);
  const minutes = await visitMinutes(db, query);
  const taken = await db
    .select({ start: bookings.slotStart, end: bookings.slotEnd })
    .from(bookings)
    .where(
      and(
        isOnDay(dealership, query.date),
        eq(bookings.kind, query.kind),
        ne(bookings.status, 'cancelled'),
      ),
    );
  return offeredSlots(dealership, { ...query, minutes }, now).filter(
    slot => !taken.some(visit => areIntervalsOverlapping(slot, visit)),
  );
}
