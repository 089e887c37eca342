import { asc, gt, sql, type SQL } from 'drizzle-orm';

import { UNCHECKED } from '../history/digest';
import { loadDigests } from '../history/reading';
import type { Queryable } from '../platform/database/types';
import type { Listing } from './listing';
import { cars, type CarRow } from './tables';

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
