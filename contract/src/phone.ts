import { z } from 'zod';

const RUSSIAN = /^(?:\+7|7|8|(?=9))(\d{10})$/;
const FOREIGN = /^\+[1-689]\d{7,14}$/;

/** The number in E.164, however it was typed; otherwise null. Without a country code it is Russian. */
export function normalisePhone(typed: string): string | null {
  const bare = typed.replace(/[\s().\p{Pd}\p{Cf}]/gu, '');
  const national = RUSSIAN.exec(bare)?.[1];
  if (national) return `+7${national}`;
  return FOREIGN.test(bare) ? bare : null;
}

export function isRussianMobile(e164: string): boolean {
  return e164.startsWith('+79');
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
