import { asc, eq, getTableColumns, gt, sql } from 'drizzle-orm';

import { type HistoryDigest, UNCHECKED } from '../history/digest';
import { historyDigests } from '../history/tables';
import { prepared } from '../platform/database/prepared';
import type { Queryable } from '../platform/database/types';
import type { Listing } from './listing';
import { cars, type CarRow } from './tables';

/** Small enough that reading and indexing one batch leaves the server responsive. */
export const LOAD_BATCH = 2000;

export type StoredCar = Pick<Listing, 'car' | 'history'>;

const { vin: digestVin, ...digestColumns } = getTableColumns(historyDigests);

function carsWithHistories(db: Queryable) {
  return db
    .select({ car: cars, history: digestColumns })
    .from(cars)
    .leftJoin(historyDigests, eq(digestVin, cars.vin));
}

// The subquery hides the list's length, or PostgreSQL would plan every call anew.
const carsById = prepared('cars_by_id', db =>
  carsWithHistories(db).where(
    sql`${cars.id} = any((select ${sql.placeholder('ids')}::uuid[])::uuid[])`,
  ),
);

export async function loadCars(db: Queryable, ids: readonly string[]): Promise<StoredCar[]> {
  return storedCarsOf(await carsById(db).execute({ ids }));
}

export async function* loadEveryCar(db: Queryable): AsyncGenerator<StoredCar[]> {
  const batchAfter = (last?: Pick<StoredCar, 'car'>) =>
    carsWithHistories(db)
      .where(last && gt(cars.id, last.car.id))
      .orderBy(asc(cars.id))
      .limit(LOAD_BATCH);
  for (let rows = await batchAfter(); rows.length > 0; rows = await batchAfter(rows.at(-1))) {
    yield storedCarsOf(rows);
  }
}

function storedCarsOf(rows: { car: CarRow; history: HistoryDigest | null }[]): StoredCar[] {
  shareTexts(rows.map(({ car }) => car));
  return rows.map(({ car, history }) => ({ car, history: history ?? UNCHECKED }));
}

const REPEATED_TEXTS = [
  'make',
  'model',
  'trim',
  'body',
  'fuel',
  'transmission',
  'drive',
  'colour',
  'status',
  'city',
  'dealershipId',
  'feed',
] as const;

/** The driver gives each row its own copy of every text, which is near half of a car's memory. */
function shareTexts(rows: CarRow[]): void {
  const texts = new Map<string | null, string | null>();
  function shared<Text extends string | null>(text: Text): Text {
    if (!texts.has(text)) texts.set(text, text);
    return texts.get(text) as Text;
  }
  for (const row of rows) {
    const repeating: Record<(typeof REPEATED_TEXTS)[number], string | null> = row;
    for (const field of REPEATED_TEXTS) repeating[field] = shared(row[field]);
    row.photos = row.photos.map(shared);
  }
}
