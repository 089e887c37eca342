import type { Severity } from './values';

/** The police scheme: eight zones clockwise from the front right corner, then the rest. */
export const DAMAGE_CODES = {
  front_right: '01',
  front_side_right: '02',
  rear_side_right: '03',
  rear_right: '04',
  rear_left: '05',
  rear_side_left: '06',
  front_side_left: '07',
  front_left: '08',
  roof: '09',
  underbody: '10',
  body_deformed: '11',
  engine_displaced: '12',
  front_axle_displaced: '13',
  rear_axle_displaced: '14',
  fire: '15',
} as const;
export type DamagePlace = keyof typeof DAMAGE_CODES;

export const DAMAGE_PLACES = Object.keys(DAMAGE_CODES) as DamagePlace[];

/** The places that the codes name. A code outside the scheme names none. */
export function damagedPlaces(codes: readonly string[]): DamagePlace[] {
  return DAMAGE_PLACES.filter(place => codes.includes(DAMAGE_CODES[place]));
}

export function unknownDamageCodes(codes: readonly string[]): string[] {
  return codes.filter(code => !DAMAGE_PLACES.some(place => DAMAGE_CODES[place] === code));
}

/** Police records carry codes and no severity. An unread code could hide worse, so it is not guessed. */
export function deriveSeverity(codes: readonly string[]): Severity {
  const places = damagedPlaces(codes);
  if (places.some(place => DAMAGE_CODES[place] >= DAMAGE_CODES.body_deformed)) return 'severe';
  if (places.length === 0 || unknownDamageCodes(codes).length > 0) return 'unknown';
  const isWide = places.length >= 3 || places.includes('roof') || places.includes('underbody');
  return isWide ? 'moderate' : 'minor';
}
