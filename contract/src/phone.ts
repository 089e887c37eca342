import { z } from 'zod';

// Every Russian mobile number, and no other, is 9 and nine more digits after the country code.
const RUSSIAN_MOBILE = /^(?:\+7|7|8)?(9\d{9})$/;

/** A Russian mobile number in E.164, however it was typed; otherwise null. */
export function normalisePhone(typed: string): string | null {
  const national = RUSSIAN_MOBILE.exec(typed.replace(/[\s().\p{Pd}\p{Cf}]/gu, ''))?.[1];
  return national ? `+7${national}` : null;
}

/** `+79161234567` as `+7 916 123-45-67`. */
export function displayPhone(e164: string): string {
  return e164.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}

export const phone = z
  .string()
  .min(1)
  .max(40)
  .transform(typed => normalisePhone(typed) ?? '')
  .pipe(z.string().min(1, 'invalid_phone'));
