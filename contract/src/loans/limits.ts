import { leastShareOf } from './maths';

export const MIN_TERM_MONTHS = 12;
export const MAX_TERM_MONTHS = 84;
export const MAX_DOWN_PAYMENT_PCT = 90;
/** Below this, payments in whole roubles no longer follow the formula. */
export const MIN_LOAN_RUB = 1000;
export const MIN_APPLICANT_AGE = 18;

/** What "from N a month" assumes. */
const ADVERTISED_DOWN_PAYMENT_PCT = 20;
export const ADVERTISED_TERM_MONTHS = 60;

/** Above this debt burden the borrower must accept a warning before signing. */
const DEBT_WARNING_PCT = 50;
export const PENALTY_PCT_A_YEAR = 20;

export const IDLE_DAYS = 21;
export const IDENTITY_HOURS = 24;
export const ERASE_AFTER_DAYS = 30;

export const CODE_LIFE_SECONDS = 5 * 60;
export const CODE_RESEND_SECONDS = 60;
export const MAX_CODE_ATTEMPTS = 3;
export const MAX_CODE_RESENDS = 5;
export const MAX_CONTRACTS = 10;

export const EMPLOYMENTS = [
  'employed',
  'self_employed',
  'business_owner',
  'retired',
  'unemployed',
] as const;
export type Employment = (typeof EMPLOYMENTS)[number];

/** What the buyer chooses. */
export interface LoanTerms {
  downPaymentRub: number;
  termMonths: number;
}

export function maxDownPaymentRub(priceRub: number): number {
  return Math.floor((priceRub * MAX_DOWN_PAYMENT_PCT) / 100);
}

export function advertisedTerms(priceRub: number): LoanTerms {
  return {
    downPaymentRub: leastShareOf(priceRub, ADVERTISED_DOWN_PAYMENT_PCT),
    termMonths: ADVERTISED_TERM_MONTHS,
  };
}

export function needsDebtWarning({ debtBurdenPct }: { debtBurdenPct: number }): boolean {
  return debtBurdenPct > DEBT_WARNING_PCT;
}
