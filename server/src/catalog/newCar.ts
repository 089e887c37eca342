import { randomUUID } from 'node:crypto';

import type { CarForm } from '@car-marketplace/contract/catalog/records';

import { saleOf } from './sales';
import type { CarRow } from './tables';

/** A car's first row, with a default for whatever the form leaves out. */
export function newCar(form: CarForm & { city: string }, now: Date): CarRow {
  return {
    id: randomUUID(),
    make: form.make,
    model: form.model,
    trim: form.trim ?? '',
    year: form.year,
    mileageKm: form.mileageKm,
    priceRub: form.priceRub,
    body: form.body,
    fuel: form.fuel,
    transmission: form.transmission,
    drive: form.drive ?? null,
    colour: form.colour ?? null,
    city: form.city,
    dealershipId: form.dealershipId,
    photos: form.photos ?? [],
    vin: form.vin ?? null,
    // Without a VIN, a car's history cannot be checked.
    loanAvailable: form.loanAvailable ?? form.vin != null,
    status: form.status ?? 'available',
    listed: form.listed ?? true,
    publishedAt: now,
    holdKind: null,
    holdId: null,
    soldAt: null,
    soldPriceRub: null,
    feed: null,
    importKey: null,
    ...(form.status === 'sold' && saleOf(form.priceRub, now)),
  };
}
