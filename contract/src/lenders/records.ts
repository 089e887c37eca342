import { z } from 'zod';

import { termMonths } from '../loans/forms';
import { EMPLOYMENTS, MAX_DOWN_PAYMENT_PCT, MIN_APPLICANT_AGE } from '../loans/limits';
import { rub, text } from '../values';

export const MAX_PROGRAMMES = 100;

/** In the order in which they are tested: what the buyer cannot change comes first. */
export const DECLINE_REASONS = [
  'no_programmes',
  'car_age',
  'applicant_age',
  'employment',
  'term',
  'amount_too_small',
  'down_payment',
  'amount_too_big',
  'debt_burden',
] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const programmeSlug = z
  .string()
  .max(60)
  .regex(/^[a-z\d][\w-]*$/i);

function percent(max: number) {
  return z.number().min(0).max(max).multipleOf(0.001);
}

/** Left out or null, there is no such limit. */
function limit<S extends z.ZodType>(schema: S) {
  return schema.nullable().default(null);
}

const age = z.int().min(MIN_APPLICANT_AGE).max(120);

const programmeFields = z.object({
  bank: text(100),
  /** The lender's address and licence, as the contract prints them. */
  bankDetails: text(500).nullable().default(null),
  ratePct: percent(100),
  /** Required insurance, as a share of the loan. */
  requiredCostPct: percent(50).default(0),
  minDownPaymentPct: limit(percent(MAX_DOWN_PAYMENT_PCT)),
  minTermMonths: limit(termMonths),
  maxTermMonths: limit(termMonths),
  minAmountRub: limit(rub),
  maxAmountRub: limit(rub),
  maxCarAgeYears: limit(z.int().min(0).max(150)),
  minAge: limit(age),
  maxAge: limit(age),
  employments: limit(z.array(z.enum(EMPLOYMENTS)).min(1).max(EMPLOYMENTS.length)),
  maxDebtBurdenPct: limit(percent(100)),
  /** A paused programme makes no new offers. */
  active: z.boolean().default(true),
});

const RANGES = [
  ['minTermMonths', 'maxTermMonths'],
  ['minAmountRub', 'maxAmountRub'],
  ['minAge', 'maxAge'],
] as const;

export const programmeForm = programmeFields.superRefine((form, context) => {
  for (const [least, most] of RANGES) {
    if ((form[least] ?? 0) > (form[most] ?? Infinity)) {
      context.addIssue({ code: 'custom', path: [most], message: 'too_small' });
    }
  }
});
export type ProgrammeForm = z.output<typeof programmeForm>;

export const programme = programmeForm.safeExtend({ slug: programmeSlug });
export type Programme = z.output<typeof programme>;

/** A JSON file of programmes, as an operator loads it. */
export const programmeFile = z.array(programme).min(1).max(MAX_PROGRAMMES);
