import { z } from 'zod';

export const MAX_RUB = 2_000_000_000;
const MAX_MILEAGE_KM = 5_000_000;

export const id = z.guid();
export const byId = z.object({ id });

export const isoDate = z.iso.date('invalid_date').refine(date => date >= '1800', 'invalid_date');
// Judged in UTC, as replies are written. Older offsets may have seconds, which `Date` cannot read.
export const instant = z.iso.datetime({ offset: true, error: 'invalid_date' }).refine(moment => {
  const year = new Date(moment).getUTCFullYear();
  return year >= 1950 && year < 9000;
}, 'invalid_date');

export const rub = z.int().min(0).max(MAX_RUB);
export const mileageKm = z.int().min(0).max(MAX_MILEAGE_KM);
export const carYear = z.int().min(1885).max(2100);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** What a person typed, trimmed. May be empty. */
export function optionalText(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(value => !UNSTORABLE.test(value), 'invalid');
}

export function text(maxLength: number) {
  return optionalText(maxLength).min(1);
}

/** A number that may arrive as the text of a query string. */
export function numeric<S extends z.ZodType<number>>(schema: S) {
  return z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema,
  );
}

/** A yes or no that may arrive as the text of a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export function listOf<S extends z.ZodType>(item: S) {
  return z.object({ items: z.array(item) });
}

export function pageOf<S extends z.ZodType>(item: S) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: numeric(z.int().min(1).max(100)).default(20),
});
