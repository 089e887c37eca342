import { asc, gt, sql } from 'drizzle-orm';

import { UNCHECKED } from '../history/digest';
import { loadDigests } from '../history/reading';
import { prepared } from '../platform/database/prepared';
import { isAnyOf } from '../platform/database/queries';
import type { Queryable } from '../platform/database/types';
import type { Listing } from './listing';
import { cars, type CarRow } from './tables';

/** Small enough that reading and indexing one batch leaves the server responsive. */
export const LOAD_BATCH = 2000;

export type StoredCar = Pick<Listing, 'car' | 'history'>;

const carsById = prepared('cars_by_id', db =>
  db
    .select()
    .from(cars)
    .where(isAnyOf(cars.id, sql.placeholder('ids'))),
);

export async function loadCars(db: Queryable, ids: readonly string[]): Promise<StoredCar[]> {
  return withHistories(db, await carsById(db).execute({ ids }));
}

export async function* loadEveryCar(db: Queryable): AsyncGenerator<StoredCar[]> {
  const batchAfter = (last?: CarRow) =>
    db
      .select()
      .from(cars)
      .where(last && gt(cars.id, last.id))
      .orderBy(asc(cars.id))
      .limit(LOAD_BATCH);
  for (let rows = await batchAfter(); rows.length > 0; rows = await batchAfter(rows.at(-1))) {
    yield await withHistories(db, rows);
  }
}

async function withHistories(db: Queryable, rows: CarRow[]): Promise<StoredCar[]> {
  shareTexts(rows);
  const vins = rows.flatMap(({ vin }) => vin ?? []);
  const digests = await loadDigests(db, vins);
  return rows.map(car => ({ car, history: digests.get(car.vin ?? '') ?? UNCHECKED }));
}

const REPEATED_TEXTS = [
  'make',
  'model',
  'trim',
  'body',
  'fuel',
  'transmission',
  'status',
  'city',
  'dealershipId',
] as const;

/** The driver gives each row its own copy of every text, which is near half of a car's memory. */
function shareTexts(
  rows: (Record<(typeof REPEATED_TEXTS)[number], string> & Pick<CarRow, 'photos'>)[],
): void {
  const texts = new Map<string, string>();
  const shared = (text: string) => {
    if (!texts.has(text)) texts.set(text, text);
    return texts.get(text) ?? text;
  };
  for (const row of rows) {
    for (const field of REPEATED_TEXTS) row[field] = shared(row[field]);
    row.photos = row.photos.map(shared);
  }
}
