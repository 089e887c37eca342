import { SALE_SETTLES_DAYS } from '@car-marketplace/contract/catalog/values';
import { differenceInDays } from 'date-fns';
import { and, eq, gte } from 'drizzle-orm';

import type { Queryable } from '../platform/database/types';
import { cars, type CarRow } from './tables';

/** The fields of a car that record its sale. */
export function saleOf(soldPriceRub: number, soldAt: Date) {
  return { status: 'sold', soldAt, soldPriceRub } as const;
}

/**
 * The fields of a sold car that goes back into stock. A recent sale was a mistake or a return, and
 * loses its price. Its date stays, so that an old stock file cannot record it again.
 */
export function returnOf({ soldAt }: CarRow, now: Date): Partial<CarRow> {
  return soldAt && differenceInDays(now, soldAt) < SALE_SETTLES_DAYS ? { soldPriceRub: null } : {};
}

/** What such cars have sold for. Give the stored spellings: see `Catalog.speller`. */
export async function soldPrices(
  db: Queryable,
  { make, model, year }: Pick<CarRow, 'make' | 'model' | 'year'>,
  since: Date,
): Promise<number[]> {
  const sales = await db
    .select({ priceRub: cars.soldPriceRub })
    .from(cars)
    .where(
      and(eq(cars.make, make), eq(cars.model, model), eq(cars.year, year), gte(cars.soldAt, since)),
    );
  return sales.flatMap(({ priceRub }) => priceRub ?? []);
}
