import type { Point } from '@car-marketplace/contract/road/geography';
import type { Restaurant } from '@car-marketplace/contract/road/records';

const PINS_IN_FIRST_VIEW = 7;
const SMALLEST_VIEW_M = 300;
const VIEW_MARGIN = 1.2;

/** A tow request has no point where the user gave only an address. */
export function pointOf({ lat, lng }: { lat?: number | null; lng?: number | null }): Point | null {
  return lat == null || lng == null ? null : { lat, lng };
}

/** In every language as navigators take it, so that it can be copied into one. */
export function coordinatesOf({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Wide enough for the nearest few and the chosen one. */
export function viewRadiusM(nearestFirst: Restaurant[], chosen: Restaurant | undefined): number {
  const shown = [...nearestFirst.slice(0, PINS_IN_FIRST_VIEW), ...(chosen ? [chosen] : [])];
  return VIEW_MARGIN * Math.max(SMALLEST_VIEW_M, ...shown.map(({ distanceM }) => distanceM));
}

export function attributionsOf(restaurants: Restaurant[]): string[] {
  return [...new Set(restaurants.flatMap(({ attribution }) => attribution ?? []))];
}
