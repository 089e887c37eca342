import type { Drive, Fuel, Transmission } from '@car-marketplace/contract/catalog/values';

import { meaningOf, type Meanings } from './meanings';

const FUEL_MARKS: Meanings<Fuel> = [
  ['hybrid', /hyb/i],
  ['electric', /electr|электр/i],
  ['diesel', /\d[.,]\d ?d\b/i],
  ['petrol', /\d[.,]\d/],
];
const TRANSMISSION_MARKS: Meanings<Transmission> = [
  ['robot', /\bAMT\b/i],
  ['cvt', /\bCVT\b/i],
  ['automatic', /\bAT\b/i],
  ['manual', /\bMT\b/i],
];
const DRIVE_MARKS: Meanings<Drive> = [
  ['awd', /\b[4A]WD\b/i],
  ['rwd', /\bRWD\b/i],
  ['fwd', /\bFWD\b/i],
];

/** What Auto.ru's shorthand, such as `2.8d AT (204 л.с.) 4WD`, says about a car. */
export function readModification(modification: string) {
  return {
    fuel: meaningOf(FUEL_MARKS, modification),
    transmission: meaningOf(TRANSMISSION_MARKS, modification),
    drive: meaningOf(DRIVE_MARKS, modification),
  };
}
