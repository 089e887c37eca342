import { z } from 'zod';

import { carYear, id, mileageKm, optionalText, text } from '../values';
import { vin } from '../vin';

export const MAX_OWNED_CARS = 200;

/** A form sends an empty field as empty text. */
const optionalVin = z.preprocess(
  (typed: string | null | undefined) =>
    typeof typed === 'string' && typed.trim() === '' ? null : typed,
  vin.nullish(),
);

export const ownedCarForm = z.object({
  make: text(100),
  model: text(100),
  year: carYear,
  mileageKm,
  vin: optionalVin.optional(),
  plate: optionalText(20).nullish(),
});
export type OwnedCarForm = z.output<typeof ownedCarForm>;

export const ownedCar = z.object({
  id,
  userId: id,
  make: z.string(),
  model: z.string(),
  year: z.int(),
  mileageKm: z.int(),
  vin: z.string().nullable(),
  plate: z.string().nullable(),
});
export type OwnedCar = z.infer<typeof ownedCar>;

export function carWithYear(car: Pick<OwnedCar, 'make' | 'model' | 'year'>): string {
  return `${car.make} ${car.model}, ${car.year}`;
}
