import { z } from 'zod';

import { HISTORY_VERDICTS, LEGAL_RISK_TYPES } from '../history/verdicts';
import { carYear, flag, id, instant, mileageKm, numeric, optionalText, rub, text } from '../values';
import { vin } from '../vin';
import { BODIES, CAR_STATUSES, COLOURS, DRIVES, FUELS, TRANSMISSIONS } from './values';

export const MAX_CAR_PHOTOS = 40;

/** Why a car cannot be financed. */
const LOAN_BLOCKS = [...LEGAL_RISK_TYPES, 'reserved', 'sold', 'auction', 'not_offered'] as const;
export type LoanBlock = (typeof LOAN_BLOCKS)[number];

export const car = z.object({
  id,
  make: z.string(),
  model: z.string(),
  trim: z.string(),
  year: z.int(),
  mileageKm: z.int(),
  priceRub: z.int(),
  body: z.enum(BODIES),
  fuel: z.enum(FUELS),
  transmission: z.enum(TRANSMISSIONS),
  drive: z.enum(DRIVES).nullable(),
  colour: z.enum(COLOURS).nullable(),
  city: z.string(),
  dealershipId: id,
  /** Addresses that the app may show. One on our own server starts with `/` and takes `?size=thumb`. */
  photos: z.array(z.string()),
  /** A drawing to show when there is no photo. */
  placeholder: z.string(),
  vin: z.string().nullable(),
  loanAvailable: z.boolean(),
  status: z.enum(CAR_STATUSES),
  publishedAt: instant,
  historyVerdict: z.enum(HISTORY_VERDICTS),
  loanBlock: z.enum(LOAN_BLOCKS).nullable(),
  /** At 20% down for 60 months in the cheapest programme; null if the car cannot be financed. */
  fromMonthlyRub: z.int().nullable(),
  /** Its upcoming or live auction lot. */
  lotId: id.nullable(),
});
export type Car = z.infer<typeof car>;

/** What may keep a car from everyone else: an open lot, an auction win or a signed loan. */
export const HOLD_KINDS = ['lot', 'win', 'loan'] as const;
export type HoldKind = (typeof HOLD_KINDS)[number];

export const staffCar = car.extend({
  /** An unlisted car is seen by staff only. */
  listed: z.boolean(),
  /** While a car is held, its status, VIN, price and listing cannot be changed. */
  hold: z.enum(HOLD_KINDS).nullable(),
  /** Photos on hosts that the app may not load. An edit keeps them. */
  hiddenPhotoCount: z.int(),
});
export type StaffCar = z.infer<typeof staffCar>;

export const carFilters = z
  .object({
    q: optionalText(200),
    make: optionalText(100),
    model: optionalText(100),
    yearMin: numeric(z.int()),
    yearMax: numeric(z.int()),
    priceMin: numeric(z.int().min(0)),
    priceMax: numeric(z.int().min(0)),
    mileageMax: numeric(z.int().min(0)),
    body: z.enum(BODIES),
    fuel: z.enum(FUELS),
    transmission: z.enum(TRANSMISSIONS),
    drive: z.enum(DRIVES),
    city: optionalText(100),
    loanAvailable: flag,
    monthlyMax: numeric(z.int().min(0)),
    noAccidents: flag,
  })
  .partial();
export type CarFilters = z.output<typeof carFilters>;

export const staffCarFilters = carFilters.extend({
  listed: flag.optional(),
  status: z.enum(CAR_STATUSES).optional(),
  dealershipId: id.optional(),
});
export type StaffCarFilters = z.output<typeof staffCarFilters>;

/** What the filters can be set to: the makes, models and cities in stock, sorted by name. */
export const carFacets = z.object({
  makes: z.array(z.object({ name: z.string(), models: z.array(z.string()) })),
  cities: z.array(z.string()),
});
export type CarFacets = z.infer<typeof carFacets>;

export const carForm = z.object({
  make: text(100),
  model: text(100),
  trim: optionalText(200).optional(),
  year: carYear,
  mileageKm,
  priceRub: rub.min(1),
  body: z.enum(BODIES),
  fuel: z.enum(FUELS),
  transmission: z.enum(TRANSMISSIONS),
  drive: z.enum(DRIVES).nullish(),
  colour: z.enum(COLOURS).nullish(),
  city: text(100).optional(),
  dealershipId: id,
  photos: z.array(text(1000)).max(MAX_CAR_PHOTOS).optional(),
  vin: vin.nullish(),
  loanAvailable: z.boolean().optional(),
  status: z.enum(CAR_STATUSES).optional(),
  listed: z.boolean().optional(),
});
export type CarForm = z.output<typeof carForm>;
