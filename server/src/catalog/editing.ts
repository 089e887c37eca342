import { MAX_CAR_PHOTOS, type CarForm } from '@car-marketplace/contract/catalog/records';
import { eq } from 'drizzle-orm';

import { readDealership } from '../dealerships/directory';
import { violatesConstraint } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { carsChanged, carsPublished } from './events';
import { isFree, lockCar } from './holds';
import { newCar } from './newCar';
import { isShownPhoto } from './photos';
import { returnOf, saleOf } from './sales';
import type { Speller } from './speller';
import { cars, ONE_CAR_A_VIN, type CarRow } from './tables';

/** What a lot's bidders or a loan's contract rely on. */
const FIXED_WHILE_HELD = ['status', 'vin', 'priceRub', 'listed'] as const;

/** Resolves to the new car's id. */
export function publishCar(platform: Platform, speller: Speller, form: CarForm): Promise<string> {
  return keepingVinUnique(platform, form.vin, async tx => {
    const dealership = await readDealership(tx, form.dealershipId);
    const city = speller.spellCity(form.city ?? dealership.city);
    const car = newCar({ ...form, ...speller.spellCar(form), city }, platform.clock.now());
    await tx.insert(cars).values(car);
    await announce(platform, tx, car.id, isFree(car));
    return car.id;
  });
}

export function editCar(
  platform: Platform,
  speller: Speller,
  carId: string,
  form: Partial<CarForm>,
): Promise<void> {
  return keepingVinUnique(platform, form.vin, async tx => {
    const before = await lockCar(tx, carId);
    const edited = { ...before, ...form };
    refuseIfHeld(before, edited);

    const now = platform.clock.now();
    const hasMoved = edited.dealershipId !== before.dealershipId;
    const home = hasMoved ? await readDealership(tx, edited.dealershipId) : before;
    const isRelisted = isFree(edited) && (!before.listed || before.status === 'sold');
    const changes = {
      ...form,
      ...speller.spellCar(edited),
      city: speller.spellCity(form.city ?? home.city),
      photos: withHiddenPhotos(edited.photos, before, platform.config.photoHosts),
      ...(edited.status === 'sold' && before.status !== 'sold' && saleOf(edited.priceRub, now)),
      ...(edited.status !== 'sold' && before.status === 'sold' && returnOf(before, now)),
      ...(isRelisted && { publishedAt: now }),
      // Otherwise its feed would undo what staff decided.
      ...(edited.listed !== before.listed && { feed: null }),
    };
    await tx.update(cars).set(changes).where(eq(cars.id, before.id));
    await announce(platform, tx, before.id, isRelisted);
  });
}

async function announce(
  { events }: Platform,
  tx: Transaction,
  carId: string,
  isNewOnSale: boolean,
) {
  await events.publish(tx, carsChanged, { carIds: [carId] });
  if (isNewOnSale) await events.publish(tx, carsPublished, { carIds: [carId] });
}

function refuseIfHeld(before: CarRow, edited: CarRow): void {
  if (before.holdKind === null) return;
  const fixed = FIXED_WHILE_HELD.filter(field => edited[field] !== before[field]);
  if (fixed.length === 0) return;
  throw new Refusal(
    'car_held',
    `A ${before.holdKind} holds the car: ${fixed.join(', ')} cannot change`,
    {
      details: { hold: before.holdKind },
    },
  );
}

/** Staff never see the hidden photos, so leaving them out of the form is no wish to drop them. */
function withHiddenPhotos(photos: string[], before: CarRow, photoHosts: string[]): string[] {
  const hidden = before.photos.filter(address => !isShownPhoto(address, photoHosts));
  return [...new Set([...photos, ...hidden])].slice(0, 2 * MAX_CAR_PHOTOS);
}

async function keepingVinUnique<T>(
  platform: Platform,
  vin: string | null | undefined,
  work: (tx: Transaction) => Promise<T>,
): Promise<T> {
  try {
    return await platform.transaction(work);
  } catch (error) {
    if (!vin || !violatesConstraint(error, ONE_CAR_A_VIN)) throw error;
    const [other] = await platform.db
      .select({ carId: cars.id })
      .from(cars)
      .where(eq(cars.vin, vin));
    throw new Refusal('vin_taken', 'Another car has this VIN. Edit or relist that one.', {
      details: other,
    });
  }
}
