import type {
  Booking,
  StaffBooking,
  StaffBookingQuery,
} from '@car-marketplace/contract/bookings/records';
import { dayIn, OPEN_STATUSES } from '@car-marketplace/contract/bookings/rules';
import { and, desc, eq, gt, inArray, or, type SQL, sql } from 'drizzle-orm';

import { users } from '../auth/tables';
import { listDealerships, readDealership } from '../dealerships/directory';
import { dealerships } from '../dealerships/tables';
import { ownedCars } from '../garage/tables';
import type { Queryable } from '../platform/database/types';
import { found } from '../platform/refusal';
import { isOnDay } from './calendar';
import { bookings, serviceJobs } from './tables';

const LIST_LIMIT = 100;

/** Open and not yet over. A visit that staff never closed stops counting when its slot ends. */
export function isActive(now: Date): SQL {
  return sql`(${inArray(bookings.status, OPEN_STATUSES)} and ${gt(bookings.slotEnd, now)})`;
}

function selectBookings(db: Queryable, where: SQL | undefined) {
  return db
    .select({
      booking: bookings,
      dealership: dealerships,
      serviceJob: serviceJobs,
      client: { phone: users.phone, name: users.name },
      ownedCar: ownedCars,
    })
    .from(bookings)
    .innerJoin(dealerships, eq(dealerships.id, bookings.dealershipId))
    .innerJoin(users, eq(users.id, bookings.userId))
    .leftJoin(serviceJobs, eq(serviceJobs.id, bookings.serviceJobId))
    .leftJoin(ownedCars, eq(ownedCars.id, bookings.carRef))
    .where(where);
}

type Selected = Awaited<ReturnType<typeof selectBookings>>[number];

function toBooking({ booking, ...related }: Selected): StaffBooking {
  const { slotStart, slotEnd } = booking;
  return {
    ...booking,
    ...related,
    slotStart: slotStart.toISOString(),
    slotEnd: slotEnd.toISOString(),
  };
}

export async function findBookings(db: Queryable, where: SQL | undefined): Promise<StaffBooking[]> {
  return (await selectBookings(db, where).orderBy(bookings.slotStart, bookings.id)).map(toBooking);
}

export async function readBooking(db: Queryable, id: string): Promise<StaffBooking> {
  const [booking] = await findBookings(db, eq(bookings.id, id));
  return found(booking, 'booking');
}

export async function listOwnBookings(
  db: Queryable,
  now: Date,
  userId: string,
): Promise<Booking[]> {
  const rows = await selectBookings(db, eq(bookings.userId, userId))
    .orderBy(
      sql`case when ${isActive(now)} then ${bookings.slotStart} end nulls last`,
      desc(bookings.slotStart),
    )
    .limit(LIST_LIMIT);
  return rows.map(toBooking);
}

export async function listDay(
  db: Queryable,
  now: Date,
  { dealershipId, date }: StaffBookingQuery,
): Promise<StaffBooking[]> {
  const sites = dealershipId ? [await readDealership(db, dealershipId)] : await listDealerships(db);
  return findBookings(
    db,
    or(...sites.map(site => isOnDay(site, date ?? dayIn(site.timeZone, now)))),
  );
}

export async function listUnconfirmed(
  db: Queryable,
  now: Date,
  dealershipId: string | undefined,
): Promise<StaffBooking[]> {
  const isThere = dealershipId ? eq(bookings.dealershipId, dealershipId) : undefined;
  const isWaiting = and(isActive(now), eq(bookings.status, 'requested'));
  const rows = await selectBookings(db, and(isWaiting, isThere))
    .orderBy(bookings.slotStart, bookings.id)
    .limit(LIST_LIMIT);
  return rows.map(toBooking);
}
