import {
  EARTH_RADIUS_M,
  METRES_A_DEGREE,
  type Point,
} from '@car-marketplace/contract/road/geography';
import {
  type PlacesReport,
  type Restaurant,
  RESTAURANT_RANGE_KM,
  RESTAURANTS_LISTED,
} from '@car-marketplace/contract/road/records';
import { and, between, getTableColumns, lte, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { inBatches, lockName } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import { type Place, restaurants } from './tables';

/** In a city the first ring fills the list, so only a narrow band of the index is read. */
const RINGS_M = [3_000, 30_000, RESTAURANT_RANGE_KM * 1000];

/** The haversine formula. */
function metresFrom({ lat, lng }: Point): SQL<number> {
  const haversine = sql`sind((${restaurants.lat} - ${lat}) / 2) ^ 2
    + cosd(${restaurants.lat}) * cosd(${lat}) * sind((${restaurants.lng} - ${lng}) / 2) ^ 2`;
  return sql`round(${2 * EARTH_RADIUS_M} * asin(least(1, sqrt(${haversine}))))::int`;
}

export async function nearestRestaurants(db: Queryable, point: Point): Promise<Restaurant[]> {
  const distanceM = metresFrom(roundedToAMetre(point));
  let nearest: Restaurant[] = [];
  for (const radiusM of RINGS_M) {
    const band = radiusM / METRES_A_DEGREE;
    const isInBand = between(restaurants.lat, point.lat - band, point.lat + band);
    nearest = await db
      .select({ ...getTableColumns(restaurants), distanceM })
      .from(restaurants)
      .where(and(isInBand, lte(distanceM, radiusM)))
      .orderBy(distanceM, restaurants.sourceKey)
      .limit(RESTAURANTS_LISTED);
    if (nearest.length === RESTAURANTS_LISTED) break;
  }
  return nearest;
}

/** Also keeps a tiny number such as 1e-200 from underflowing in PostgreSQL, where that is an error. */
export function roundedToAMetre({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

const { id, sourceKey, ...facts } = getTableColumns(restaurants);
const incoming = Object.fromEntries(
  Object.keys(facts).map(field => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
);
const hasChanged = sql`${Object.values(facts)} is distinct from ${Object.values(incoming)}`;

/** Each place must have a `sourceKey` of its own. */
export async function storePlaces(
  tx: Transaction,
  places: Place[],
): Promise<Omit<PlacesReport, 'rejected'>> {
  await lockName(tx, 'restaurants');
  const before = await tx.$count(restaurants);
  let written = 0;
  for (const batch of inBatches(places, 500)) {
    const rows = await tx
      .insert(restaurants)
      .values(batch)
      .onConflictDoUpdate({ target: sourceKey, set: incoming, setWhere: hasChanged })
      .returning({ id });
    written += rows.length;
  }
  const created = (await tx.$count(restaurants)) - before;
  return { created, updated: written - created, unchanged: places.length - written };
}
