import type { Dealership } from '@car-marketplace/contract/dealerships/records';

import { newCar } from '../catalog/newCar';
import { isOwnPhoto } from '../catalog/photos';
import { saleOf } from '../catalog/sales';
import type { CarRow } from '../catalog/tables';
import type { StockCar } from './stockCar';

/** Where a file's cars go. */
export interface Destination {
  dealership: Dealership;
  feed: string | undefined;
  now: Date;
}

/** The row of a car that we have not seen. One that is already sold is a past sale, not a listing. */
export function firstRow(
  key: string,
  car: StockCar,
  { dealership, feed, now }: Destination,
): CarRow {
  const form = { ...car, dealershipId: dealership.id, city: car.city ?? dealership.city };
  const row = { ...newCar(form, now), importKey: car.vin ? null : key };
  if (car.status !== 'sold') return { ...row, feed: feed ?? null };
  const soldAt = car.soldAt ?? now;
  return { ...row, ...saleOf(car.priceRub, soldAt), publishedAt: soldAt, listed: false };
}

/** A known car as the file would have it. What the file leaves out stays as it was. */
export function mergedRow(
  known: CarRow,
  car: StockCar,
  { dealership, feed, now }: Destination,
): CarRow {
  // A file may be days old, so it has no say over a car that is promised or gone.
  if (known.status !== 'available' || known.holdKind !== null) return known;
  // The car has come back since that sale.
  if (car.soldAt && known.soldAt && car.soldAt <= known.soldAt) return known;

  const hasMoved = known.dealershipId !== dealership.id;
  const isUnlistedByStaff = !known.listed && known.feed === null;
  const isBack = !known.listed && !isUnlistedByStaff && car.status !== 'sold';
  const photos = car.photos ?? [];
  return {
    ...known,
    make: car.make,
    model: car.model,
    trim: car.trim ?? known.trim,
    year: car.year,
    mileageKm: car.mileageKm,
    priceRub: car.priceRub,
    body: car.body,
    fuel: car.fuel,
    transmission: car.transmission,
    drive: car.drive ?? known.drive,
    colour: car.colour ?? known.colour,
    city: car.city ?? (hasMoved ? dealership.city : known.city),
    dealershipId: dealership.id,
    photos: photos.length > 0 ? [...known.photos.filter(isOwnPhoto), ...photos] : known.photos,
    status: car.status ?? known.status,
    feed: isUnlistedByStaff ? null : (feed ?? (hasMoved ? null : known.feed)),
    ...(isBack && { listed: true, publishedAt: now }),
    ...(car.status === 'sold' && saleOf(car.priceRub, car.soldAt ?? now)),
  };
}
