import type { OwnedCar } from '@car-marketplace/contract/garage/records';
import type { Questionnaire, SellRequest } from '@car-marketplace/contract/selling/records';
import { subMonths } from 'date-fns';
import { and, eq, ne } from 'drizzle-orm';

import { soldPrices } from '../catalog/sales';
import { addOwnedCar, listOwnedCars, lockGarage, readOwnedCar } from '../garage/ownedCars';
import { requireOwnPhotos } from '../photos/library';
import { onlyRow } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import { Refusal } from '../platform/refusal';
import { estimate } from './estimate';
import { readSellRequest } from './reading';
import { setStage } from './steps';
import { sellRequests } from './tables';

const RECENT_MONTHS = 12;

async function carOf(
  tx: Transaction,
  now: Date,
  userId: string,
  form: Questionnaire,
): Promise<OwnedCar> {
  if (form.ownedCarId) return readOwnedCar(tx, userId, form.ownedCarId);
  const owned = form.vin ? await listOwnedCars(tx, userId) : [];
  const known = owned.find(car => car.vin === form.vin);
  return known ?? addOwnedCar(tx, { ...form, userId, createdAt: now });
}

/** A new estimate replaces an earlier one or a declined sale, but not a sale that is under way. */
async function closeEarlierRequest(tx: Transaction, ownedCarId: string): Promise<void> {
  const [earlier] = await tx
    .select()
    .from(sellRequests)
    .where(and(eq(sellRequests.ownedCarId, ownedCarId), ne(sellRequests.stage, 'closed')));
  if (!earlier) return;
  if (earlier.stage === 'inspected' || earlier.stage === 'accepted') {
    throw new Refusal('sale_in_progress', 'The car has been inspected, and its sale is under way');
  }
  await setStage(tx, earlier.id, 'closed');
}

/** The make and model come in their stored spelling. */
export async function valueCar(
  tx: Transaction,
  now: Date,
  userId: string,
  form: Questionnaire,
): Promise<SellRequest> {
  const { make, model, trim, year, mileageKm, owners, condition, accidents, vin } = form;
  const photos = [...new Set(form.photos)];
  await requireOwnPhotos(tx, userId, 'photos', photos);

  await lockGarage(tx, userId);
  const car = await carOf(tx, now, userId, form);
  await closeEarlierRequest(tx, car.id);

  const prices = await soldPrices(tx, form, subMonths(now, RECENT_MONTHS));
  const rows = await tx
    .insert(sellRequests)
    .values({
      ...estimate(prices, form, now.getUTCFullYear()),
      userId,
      ownedCarId: car.id,
      answers: {
        make,
        model,
        trim: trim ?? null,
        year,
        mileageKm,
        owners,
        accidents,
        vin: vin ?? car.vin,
        photos,
      },
      condition,
      stage: 'estimated',
      createdAt: now,
    })
    .returning({ id: sellRequests.id });
  return readSellRequest(tx, now, onlyRow(rows));
}
