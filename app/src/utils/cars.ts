import type { Car } from '@car-marketplace/contract/catalog/records';

export function carTitle({ make, model }: Pick<Car, 'make' | 'model'>): string {
  return `${make} ${model}`;
}

/** Its photos, or the drawing that stands in for them. */
export function picturesOf({ photos, placeholder }: Pick<Car, 'photos' | 'placeholder'>): string[] {
  return photos.length > 0 ? photos : [placeholder];
}

/** Short facts on one line: "2019 · 84,000 km". Those that are missing are left out. */
export function factLine(...facts: (string | number | null | undefined)[]): string {
  return facts.filter(fact => fact != null && fact !== '').join(' · ');
}
