import { z } from 'zod';

import { instant, isoDate, mileageKm, text } from '../values';
import { HISTORY_SECTIONS, OWNER_KINDS, SEVERITIES, USAGE_KINDS } from './values';

export const MAX_FINDINGS = 1000;
export const MAX_WORK_LENGTH = 1000;
export const MAX_NUMBER_LENGTH = 100;

const documentNumber = text(MAX_NUMBER_LENGTH).nullish();

const damageCode = z
  .string()
  .regex(/^\d{1,4}$/, 'invalid')
  .overwrite(code => code.padStart(2, '0'));

// Fields that are not listed are dropped, so an owner's or a pledgor's name is never stored.
const accidentFinding = z.object({
  date: isoDate.nullable(),
  number: documentNumber,
  damageCodes: z.array(damageCode).max(100).optional(),
  severity: z.enum(SEVERITIES).nullish(),
});

const legalFinding = z.object({
  active: z.boolean(),
  date: isoDate.nullish(),
  number: documentNumber,
  liftedOn: isoDate.nullish(),
});

const serviceFinding = z.object({
  date: isoDate,
  mileageKm: mileageKm.nullish(),
  work: text(MAX_WORK_LENGTH),
});

const mileageFinding = z.object({ date: isoDate, mileageKm });

function period<const Kinds extends readonly string[]>(kinds: Kinds) {
  return z
    .object({ kind: z.enum(kinds), from: isoDate.nullable(), to: isoDate.nullish() })
    .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'invalid_date' });
}

const ownerFinding = period(OWNER_KINDS);
const usageFinding = period(USAGE_KINDS);

/** Left out: not covered. `[]`: checked and clear. `"unavailable"`: the source did not answer. */
function answer<S extends z.ZodType>(finding: S) {
  return z.union([z.literal('unavailable'), z.array(finding).max(MAX_FINDINGS)]).optional();
}

export const checkAnswers = z.object({
  accidents: answer(accidentFinding),
  pledge: answer(legalFinding),
  restriction: answer(legalFinding),
  wanted: answer(legalFinding),
  service: answer(serviceFinding),
  mileage: answer(mileageFinding),
  owners: answer(ownerFinding),
  usage: answer(usageFinding),
});
export type CheckAnswers = z.output<typeof checkAnswers>;

/** What one source said at one moment. Strict, so that a misspelt section cannot lose a finding. */
export const historyCheck = z
  .strictObject({ source: text(60), checkedAt: instant, ...checkAnswers.shape })
  .refine(check => HISTORY_SECTIONS.some(section => check[section] !== undefined), {
    path: ['accidents'],
    error: 'required',
  });
export type HistoryCheck = z.output<typeof historyCheck>;

export type FindingOf<S extends keyof CheckAnswers> = Extract<CheckAnswers[S], unknown[]>[number];

const DATE_FIELDS = ['date', 'liftedOn', 'from', 'to'];

/** It is already tomorrow in Kamchatka while it is today in Greenwich. */
export const EASTMOST_OFFSET_MS = 12 * 60 * 60 * 1000;

/** The paths of the findings' dates that have not come yet anywhere in the country. */
export function futureDateFields(answers: CheckAnswers, now: Date): string[] {
  const today = new Date(now.getTime() + EASTMOST_OFFSET_MS).toISOString().slice(0, 10);
  return HISTORY_SECTIONS.flatMap(section => {
    const findings = answers[section];
    if (!Array.isArray(findings)) return [];
    return findings.flatMap((finding, index) =>
      Object.entries(finding)
        .filter(([field, value]) => DATE_FIELDS.includes(field) && value && String(value) > today)
        .map(([field]) => `${section}.${index}.${field}`),
    );
  });
}
