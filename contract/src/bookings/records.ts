import { z } from 'zod';

import { DEALERSHIP_SERVICES, dealership } from '../dealerships/records';
import { id, instant, isoDate, mileageKm, rub, text } from '../values';
import { vin } from '../vin';

export const BOOKING_KINDS = DEALERSHIP_SERVICES;

export const BOOKING_STATUSES = ['requested', 'confirmed', 'done', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

const MAX_JOB_MINUTES = 12 * 60;
const MAX_SERVICE_JOBS = 300;

const serviceJobDetails = z.object({
  /** In Russian, as a car's history records it. */
  name: text(200),
  englishName: text(200).nullish(),
  fromPriceRub: rub,
  /** A job is booked within one working day. */
  durationMin: z.int().min(1).max(MAX_JOB_MINUTES),
});

/** The whole price list, in the order in which the app shows it. */
export const serviceJobList = z.object({
  items: z
    .array(serviceJobDetails)
    .min(1)
    .max(MAX_SERVICE_JOBS)
    .refine(jobs => new Set(jobs.map(job => job.name)).size === jobs.length, 'invalid'),
});
export type ServiceJobDetails = z.output<typeof serviceJobDetails>;

export const serviceJob = serviceJobDetails.extend({ id });
export type ServiceJob = z.infer<typeof serviceJob>;

export const slotQuery = z.object({
  date: isoDate,
  kind: z.enum(BOOKING_KINDS),
  serviceJobId: id.optional(),
});
export type SlotQuery = z.output<typeof slotQuery>;

export const bookingForm = z.object({
  kind: z.enum(BOOKING_KINDS),
  dealershipId: id,
  /** A catalog car for a viewing; otherwise one of the user's own. */
  carRef: id,
  slotStart: instant,
  serviceJobId: id.nullish(),
});
export type BookingForm = z.output<typeof bookingForm>;

export const booking = z.object({
  id,
  userId: id,
  kind: z.enum(BOOKING_KINDS),
  dealershipId: id,
  dealership: dealership.pick({
    name: true,
    city: true,
    address: true,
    phone: true,
    timeZone: true,
  }),
  carRef: id,
  carTitle: z.string(),
  serviceJobId: id.nullable(),
  serviceJob: serviceJob.nullable(),
  slotStart: instant,
  slotEnd: instant,
  status: z.enum(BOOKING_STATUSES),
});
export type Booking = z.infer<typeof booking>;

/** How staff reach a client. The phone is null once the account is deleted. */
export const clientContact = z.object({
  phone: z.string().nullable(),
  name: z.string().nullable(),
});
export type ClientContact = z.infer<typeof clientContact>;

export const staffBooking = booking.extend({
  client: clientContact,
  /** As the client entered them. Null for a viewing, and for a car that was deleted. */
  ownedCar: z
    .object({ vin: z.string().nullable(), mileageKm: z.int(), plate: z.string().nullable() })
    .nullable(),
});
export type StaffBooking = z.infer<typeof staffBooking>;

export const staffBookingQuery = z.object({ dealershipId: id, date: isoDate }).partial();
export type StaffBookingQuery = z.output<typeof staffBookingQuery>;

/** What staff read off the car before a service enters its history. */
export const serviceReadings = z.object({ vin, mileageKm });
export type ServiceReadings = z.output<typeof serviceReadings>;
