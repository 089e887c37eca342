import { asc, gt, sql, type SQL } from 'drizzle-orm';

import { UNCHECKED } from '../history/digest';
import { loadDigests } from '../history/reading';
import type { Queryable } from '../platform/database/types';
import type { Listing } from './listing';
import { cars } from './tables';

/** Small enough that reading and indexing one batch leaves the server responsive. */
export const LOAD_BATCH = 2000;

export type StoredCar = Pick<Listing, 'car' | 'history'>;

export function loadCars(db: Queryable, ids: readonly string[]): Promise<StoredCar[]> {
  return load(db, sql`${cars.id} = any(${sql.param(ids)})`);
}

export async function* loadEveryCar(db: Queryable): AsyncGenerator<StoredCar[]> {
  let batch = await load(db, undefined);
  for (let last = batch.at(-1); last; last = batch.at(-1)) {
    yield batch;
    batch = await load(db, gt(cars.id, last.car.id));
  }
}

async function load(db: Queryable, where: SQL | undefined): Promise<StoredCar[]> {
  const rows = await db.select().from(cars).where(where).orderBy(asc(cars.id)).limit(LOAD_BATCH);
  const vins = rows.flatMap(({ vin }) => vin ?? []);
  const digests = await loadDigests(db, vins);
  return rows.map(car => ({ car, history: digests.get(car.vin ?? '') ?? UNCHECKED }));
}
