import type { Body, Colour } from '@car-marketplace/contract/catalog/values';

export const VIEWS = ['side', 'front', 'rear', 'wheel'] as const;
export type View = (typeof VIEWS)[number];

/** Server-relative addresses of a car's drawn pictures, side view first. */
export function pictureAddresses(body: Body, colour: Colour): string[] {
  return VIEWS.map(view => `/pictures/${body}/${colour}/${view}.webp`);
}
