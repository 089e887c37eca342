import type { CarSort } from '@car-marketplace/contract/catalog/values';

import type { Position } from './ordering';

const CURSOR = /^([a-z_]+)\.(-?\d{1,15})\.([\da-f-]{36})$/;

/** A cursor names the last car's place in the order, so it outlives changes to the stock. */
export function cursorAt(sort: CarSort, { value, id }: Position): string {
  return `${sort}.${value}.${id}`;
}

/** Null if the cursor is not one of ours, or belongs to another sort order. */
export function positionIn(cursor: string, sort: CarSort): Position | null {
  const [, cursorSort, value, id] = CURSOR.exec(cursor) ?? [];
  return cursorSort === sort && id !== undefined ? { value: Number(value), id } : null;
}
