import { z } from 'zod';

import { clientContact } from '../bookings/records';
import { id, instant, latitude, longitude, numeric, optionalText, text } from '../values';
import { TOW_STATUSES } from './steps';

export const MAX_ADDRESS_LENGTH = 300;
export const MAX_PROBLEM_LENGTH = 1000;

/** The place is a point, an address, or both. */
export const towForm = z
  .object({
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    address: optionalText(MAX_ADDRESS_LENGTH).nullish(),
    /** One of the user's own cars. */
    carId: id.nullish(),
    problem: text(MAX_PROBLEM_LENGTH),
  })
  .superRefine(({ lat, lng, address }, context) => {
    const require = (field: string) =>
      context.addIssue({ code: 'custom', path: [field], message: 'required' });
    if (lat == null && lng != null) require('lat');
    if (lat != null && lng == null) require('lng');
    if (lat == null && lng == null && !address) require('address');
  });
export type TowForm = z.output<typeof towForm>;

export const tow = z.object({
  id,
  userId: id,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  address: z.string().nullable(),
  /** Null once the car is deleted. Its title and plate stay. */
  carId: id.nullable(),
  carTitle: z.string().nullable(),
  plate: z.string().nullable(),
  problem: z.string(),
  status: z.enum(TOW_STATUSES),
  createdAt: instant,
  updatedAt: instant,
});
export type Tow = z.infer<typeof tow>;

export const staffTow = tow.extend({ client: clientContact });
export type StaffTow = z.infer<typeof staffTow>;

export const RESTAURANT_KINDS = ['restaurant', 'cafe', 'fast_food'] as const;
export const RESTAURANT_RANGE_KM = 300;
export const RESTAURANTS_LISTED = 20;

export const pointQuery = z.object({ lat: numeric(latitude), lng: numeric(longitude) });

export const restaurant = z.object({
  id,
  name: z.string(),
  englishName: z.string().nullable(),
  kind: z.enum(RESTAURANT_KINDS),
  lat: z.number(),
  lng: z.number(),
  address: z.string().nullable(),
  /** How far the car park is from the door, where the data says. */
  nearestParkingM: z.int().nullable(),
  /** Whose data this is. It must be shown with the place. */
  attribution: z.string().nullable(),
  /** In a straight line from the point asked about. */
  distanceM: z.int(),
});
export type Restaurant = z.infer<typeof restaurant>;

export const MAX_PLACES_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_PLACES_IN_FILE = 50_000;

export const attribution = text(300);

export const placesReport = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** `row` counts the file's features from 1. */
  rejected: z.array(z.object({ row: z.int(), reason: z.string() })),
});
export type PlacesReport = z.infer<typeof placesReport>;
