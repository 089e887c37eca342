import { z } from 'zod';

const CYRILLIC_LOOKALIKES = 'АВЕКМНОРСТУХ';
const LATIN_LOOKALIKES = 'ABEKMHOPCTYX';

const VIN = /^(?=.*[A-Z])[A-Z\d]{13}\d{4}$/;
const JAPANESE_FRAME_NUMBER = /^(?=.{8,15}$)(?=.*[A-Z])[A-Z\d]+-?\d{4,}$/;

/**
 * The one spelling of a VIN or a Japanese frame number; otherwise null. The check digit and the
 * year position are not tested, because many real VINs outside North America fail them.
 */
export function normaliseVin(typed: string): string | null {
  const latin = typed
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .toUpperCase()
    .replace(/[А-Я]/g, letter => LATIN_LOOKALIKES[CYRILLIC_LOOKALIKES.indexOf(letter)] ?? letter);
  if (latin.length !== 17) return JAPANESE_FRAME_NUMBER.test(latin) ? latin : null;
  const vin = latin.replace(/[OQ]/g, '0').replace(/I/g, '1');
  return VIN.test(vin) ? vin : null;
}

export const vin = z
  .string()
  .min(1)
  .max(40)
  .transform(typed => normaliseVin(typed) ?? '')
  .pipe(z.string().min(1, 'invalid_vin'));
