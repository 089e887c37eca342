import { z } from 'zod';

import { smsCode } from '../auth/records';
import { optionalText, rub, text } from '../values';
import {
  type Employment,
  EMPLOYMENTS,
  MAX_TERM_MONTHS,
  maxDownPaymentRub,
  MIN_TERM_MONTHS,
} from './limits';

export const CONSENTS = ['personal_data', 'credit_bureau', 'e_signature'] as const;

export const termMonths = z.int().min(MIN_TERM_MONTHS).max(MAX_TERM_MONTHS);

export function namesEmployer(employment: Employment): boolean {
  return employment === 'employed' || employment === 'business_owner';
}

export const applicationAnswers = z.object({
  /** A month. */
  incomeRub: rub.min(1),
  employment: z.enum(EMPLOYMENTS),
  employer: optionalText(200).default(''),
  /** Monthly payments on loans taken elsewhere. */
  otherPaymentsRub: rub.default(0),
  downPaymentRub: rub,
  termMonths,
});
export type ApplicationAnswers = z.output<typeof applicationAnswers>;

export const applicationForm = applicationAnswers
  .extend({
    consents: z
      .array(z.enum(CONSENTS))
      .max(CONSENTS.length)
      .refine(given => CONSENTS.every(kind => given.includes(kind)), 'required'),
    /** The versions of the texts that were on screen. An old one is refused. */
    consentVersions: z.partialRecord(z.enum(CONSENTS), text(40)).optional(),
  })
  .refine(({ employment, employer }) => employer !== '' || !namesEmployer(employment), {
    path: ['employer'],
    error: 'required',
    when: ({ value }) => typeof value === 'object' && value !== null,
  });
export type ApplicationForm = z.output<typeof applicationForm>;

/** The form with the one limit that depends on the car. */
export function applicationFormFor(priceRub: number) {
  return applicationForm.safeExtend({ downPaymentRub: rub.max(maxDownPaymentRub(priceRub)) });
}

export const signatureForm = z.object({
  code: smsCode,
  contractSha256: z.hash('sha256').toLowerCase(),
  acceptDebtWarning: z.boolean().default(false),
});
export type SignatureForm = z.output<typeof signatureForm>;

export const cancellationForm = z.object({
  /** Shown to the buyer. */
  note: optionalText(500).default(''),
});
