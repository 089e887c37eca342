import {
  MAX_OWNED_CARS,
  type OwnedCar,
  type OwnedCarForm,
} from '@car-marketplace/contract/garage/records';
import { and, desc, eq } from 'drizzle-orm';

import { accountErased } from '../auth/events';
import { lockName, onlyRow } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { found, Refusal } from '../platform/refusal';
import { ownedCarRemoved } from './events';
import { ownedCars } from './tables';

type CarName = Pick<OwnedCar, 'make' | 'model'>;

/** Gives a make and model the one spelling that the catalog stores. */
export type SpellCar = (typed: CarName) => CarName;

/**
 * Every step that changes a user's cars, bookings or sell requests takes this lock first. Their
 * rules span all three, and one lock leaves no order to get wrong.
 */
export function lockGarage(tx: Transaction, userId: string): Promise<void> {
  return lockName(tx, `garage:${userId}`);
}

export function listOwnedCars(db: Queryable, userId: string): Promise<OwnedCar[]> {
  return db
    .select()
    .from(ownedCars)
    .where(eq(ownedCars.userId, userId))
    .orderBy(desc(ownedCars.createdAt));
}

export async function readOwnedCar(db: Queryable, userId: string, id: string): Promise<OwnedCar> {
  const [car] = await db
    .select()
    .from(ownedCars)
    .where(and(eq(ownedCars.id, id), eq(ownedCars.userId, userId)));
  return found(car, 'car');
}

function columnsOf({ make, model, year, mileageKm, vin, plate }: OwnedCarForm) {
  return {
    make,
    model,
    year,
    mileageKm,
    vin,
    plate: plate ? plate.toUpperCase() : null,
  };
}

export async function addOwnedCar(
  tx: Transaction,
  car: OwnedCarForm & { userId: string; createdAt: Date },
): Promise<OwnedCar> {
  const { userId, createdAt } = car;
  await lockGarage(tx, userId);
  if ((await tx.$count(ownedCars, eq(ownedCars.userId, userId))) >= MAX_OWNED_CARS) {
    throw new Refusal('garage_full', `An account holds at most ${MAX_OWNED_CARS} cars`, {
      details: { limit: MAX_OWNED_CARS },
    });
  }
  const row = { ...columnsOf(car), userId, createdAt };
  return onlyRow(await tx.insert(ownedCars).values(row).returning());
}

export async function editOwnedCar(
  tx: Transaction,
  spell: SpellCar,
  { userId, id, ...changes }: Partial<OwnedCarForm> & { userId: string; id: string },
): Promise<OwnedCar> {
  await lockGarage(tx, userId);
  const edited = { ...(await readOwnedCar(tx, userId, id)), ...changes };
  const columns = columnsOf({ ...edited, ...spell(edited) });
  return onlyRow(await tx.update(ownedCars).set(columns).where(eq(ownedCars.id, id)).returning());
}

export function removeOwnedCar(platform: Platform, userId: string, id: string): Promise<OwnedCar> {
  return platform.transaction(async tx => {
    await lockGarage(tx, userId);
    const car = await readOwnedCar(tx, userId, id);
    await platform.events.publish(tx, ownedCarRemoved, { ownedCarId: id });
    await tx.delete(ownedCars).where(eq(ownedCars.id, id));
    return car;
  });
}

export function eraseGaragesWithAccounts({ events }: Platform): void {
  events.during(accountErased, async (tx, { userId }) => {
    await lockGarage(tx, userId);
    await tx.delete(ownedCars).where(eq(ownedCars.userId, userId));
  });
}
