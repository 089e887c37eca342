import type { HoldKind } from '@car-marketplace/contract/catalog/records';
import { eq, sql } from 'drizzle-orm';

import { prepared, preparedUpdate } from '../platform/database/prepared';
import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { found, Refusal } from '../platform/refusal';
import { carsChanged } from './events';
import { saleOf } from './sales';
import { cars, type CarRow } from './tables';

interface Hold {
  kind: HoldKind;
  /** The lot's or the loan application's. */
  id: string;
}

const NO_HOLD = { holdKind: null, holdId: null };

const carLock = prepared('lock_car', db =>
  db
    .select()
    .from(cars)
    .where(eq(cars.id, sql.placeholder('carId')))
    .for('no key update'),
);

const carUpdate = preparedUpdate('change_car', cars, (db, set) =>
  db
    .update(cars)
    .set(set)
    .where(eq(cars.id, sql.placeholder('carId'))),
);

/** The car, locked until the transaction ends. Lock it before any row that refers to it. */
export async function lockCar(tx: Transaction, carId: string): Promise<CarRow> {
  const [car] = await carLock(tx).execute({ carId });
  return found(car, 'car');
}

/** On sale, and promised to nobody. */
export function isFree(car: CarRow): boolean {
  return car.listed && car.status === 'available' && car.holdKind === null;
}

/**
 * Takes a locked car's one hold; a holder may also change the kind of its own, as a lot does when it
 * is won. A car stays available during its lot. A win or a loan reserves it.
 */
export async function holdCar(platform: Platform, tx: Transaction, car: CarRow, hold: Hold) {
  if (!isFree(car) && car.holdId !== hold.id) {
    throw new Refusal('car_unavailable', 'The car is no longer available');
  }
  const status = hold.kind === 'lot' ? 'available' : 'reserved';
  await changeCar(platform, tx, car, { holdKind: hold.kind, holdId: hold.id, status });
}

/** Puts the car back on sale. Does nothing unless `holderId` holds it. */
export async function releaseCar(
  platform: Platform,
  tx: Transaction,
  carId: string,
  holderId: string,
) {
  const car = await lockCar(tx, carId);
  if (car.holdId !== holderId) return;
  await changeCar(platform, tx, car, { ...NO_HOLD, status: 'available' });
}

/** Sells a car to its holder, at the listed price unless another is given. */
export async function sellCar(
  platform: Platform,
  tx: Transaction,
  carId: string,
  holderId: string,
  priceRub?: number,
) {
  const car = await lockCar(tx, carId);
  if (car.holdId !== holderId)
    throw new Refusal('car_unavailable', 'The car is not held for this sale');
  const sale = saleOf(priceRub ?? car.priceRub, platform.clock.now());
  await changeCar(platform, tx, car, { ...NO_HOLD, ...sale });
}

/** Changes a car that the transaction has locked, and says so. */
async function changeCar(
  platform: Platform,
  tx: Transaction,
  { id }: CarRow,
  changes: Partial<CarRow>,
): Promise<void> {
  await carUpdate(tx, changes, { carId: id });
  await platform.events.publish(tx, carsChanged, { carIds: [id] });
}
