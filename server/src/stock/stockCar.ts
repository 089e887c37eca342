import { carForm, MAX_CAR_PHOTOS } from '@car-marketplace/contract/catalog/records';
import { millisecondsInDay } from 'date-fns/constants';
import type { z } from 'zod';

import { nameKey } from '../reference/words';
import { Cells, Rejection } from './cells';
import type { RawCar } from './fields';
import {
  BODY_WORDS,
  COLOUR_WORDS,
  DRIVE_WORDS,
  FUEL_WORDS,
  meaningOf,
  STATUS_WORDS,
  TRANSMISSION_WORDS,
} from './meanings';
import { readModification } from './modification';

const stockForm = carForm.omit({ dealershipId: true, loanAvailable: true, listed: true });

/** A car as a file describes it. What the file leaves out is undefined. */
export type StockCar = z.output<typeof stockForm> & { soldAt?: Date; feedId?: string };

const ROUBLES = /^(?:ru[rb]|руб|₽|643)/i;
const PHOTO_ADDRESS = /^https?:\/\/[^\s\0]{1,990}$/i;
const NEW_FOR_YEARS = 3;

/** The same rules as the staff form, after the file's words and numbers have been read. */
export function stockCarOf({ values, photos, flaw }: RawCar, now: Date): StockCar {
  if (flaw) throw new Rejection(flaw);
  const cells = new Cells(values);
  if (!ROUBLES.test(cells.text('currency') ?? 'RUB')) {
    throw new Rejection('currency: the price must be in roubles');
  }
  const [model, ...generation] = cells.text('model')?.split(/, ?/) ?? [];
  const modification = cells.text('modification') ?? '';
  const marked = readModification(modification);
  const fuel = cells.choice('fuel', FUEL_WORDS) ?? marked.fuel;
  const soldAt = saleDate(cells, now);
  const trim = [cells.text('trim'), modification, cells.text('generation'), ...generation];

  const parsed = stockForm.safeParse({
    vin: cells.vin(),
    make: cells.text('make'),
    model,
    trim: trim.filter(Boolean).join(', ') || undefined,
    year: cells.year(),
    mileageKm: cells.amount('mileageKm') ?? (isNew(cells, now) ? 0 : undefined),
    priceRub: cells.amount('priceRub'),
    body: cells.choice('body', BODY_WORDS),
    fuel,
    transmission:
      cells.choice('transmission', TRANSMISSION_WORDS) ??
      marked.transmission ??
      (fuel === 'electric' ? 'automatic' : undefined),
    drive: cells.choice('drive', DRIVE_WORDS) ?? marked.drive,
    colour: meaningOf(COLOUR_WORDS, nameKey(cells.text('colour') ?? '')),
    city: cells.text('city'),
    photos: photos.filter(address => PHOTO_ADDRESS.test(address)).slice(0, MAX_CAR_PHOTOS),
    status: cells.choice('status', STATUS_WORDS) ?? (soldAt && 'sold'),
  });
  if (parsed.success) return { ...parsed.data, soldAt, feedId: cells.text('feedId') };
  const problems = parsed.error.issues.map(
    ({ path, message }) => `${path.join('.')}: ${message.replace('_', ' ')}`,
  );
  throw new Rejection(problems.join('; '));
}

/** Feeds of new cars give no mileage. For any other car, none must not be read as zero. */
function isNew(cells: Cells, now: Date): boolean {
  const owners = cells.text('owners');
  if (owners !== undefined) return /^(?:не было|0)/i.test(owners);
  const isFromFeed = cells.text('modification') !== undefined;
  return isFromFeed && (cells.year() ?? 0) >= now.getUTCFullYear() - NEW_FOR_YEARS;
}

function saleDate(cells: Cells, now: Date): Date | undefined {
  const soldAt = cells.date('soldAt');
  // In the east of the country, today begins before it does in UTC.
  if (soldAt && soldAt.getTime() > now.getTime() + millisecondsInDay) {
    throw new Rejection('soldAt: the date is in the future');
  }
  return soldAt;
}
