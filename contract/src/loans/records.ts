import { z } from 'zod';

import { DECLINE_REASONS } from '../lenders/records';
import { id, instant, isoDate } from '../values';
import { applicationAnswers, CONSENTS } from './forms';
import { EMPLOYMENTS } from './limits';

const OPEN_STATUSES = ['draft', 'submitted', 'approved', 'declined', 'offer_selected'] as const;
export const LOAN_STATUSES = [...OPEN_STATUSES, 'signed', 'expired'] as const;
export type LoanStatus = (typeof LOAN_STATUSES)[number];

export function isOpen({ status }: { status: LoanStatus }): boolean {
  return status !== 'signed' && status !== 'expired';
}

const EXPIRY_REASONS = [
  'too_many_codes',
  'lapsed',
  'withdrawn',
  'car_unavailable',
  'price_changed',
] as const;
export type ExpiryReason = (typeof EXPIRY_REASONS)[number];

const loanReason = z.enum([...DECLINE_REASONS, ...EXPIRY_REASONS]);
export type LoanReason = z.infer<typeof loanReason>;

export const HANDOVER_STATUSES = ['pending', 'completed', 'cancelled', 'withdrawn'] as const;
export type HandoverStatus = (typeof HANDOVER_STATUSES)[number];

/** The worst state among the car's pledge, restriction and wanted checks. */
const legalChecks = z.enum(['fresh', 'stale', 'missing']);
export type LegalChecks = z.infer<typeof legalChecks>;

const bilingual = z.object({ en: z.string(), ru: z.string() });
export type Bilingual = z.infer<typeof bilingual>;

const quotedOffer = z.object({
  /** The programme's slug. */
  programme: z.string(),
  bank: z.string(),
  ratePct: z.number(),
  /** The price less the down payment. */
  amountRub: z.int(),
  termMonths: z.int(),
  monthlyRub: z.int(),
  /** Insurance that the lender requires, paid on day one. */
  requiredCostRub: z.int(),
  pskPct: z.number(),
  /** The overpayment: interest plus the required cost. */
  pskKop: z.int(),
  /** The loan plus the overpayment. Offers are ordered by it. */
  totalKop: z.int(),
});
export type QuotedOffer = z.infer<typeof quotedOffer>;

export const loanOffer = quotedOffer.extend({ id, applicationId: id, debtBurdenPct: z.number() });
export type LoanOffer = z.infer<typeof loanOffer>;

/** Other terms that would pass, with the lowest payment that they would get. */
const nearestTerms = z.object({
  downPaymentRub: z.int(),
  termMonths: z.int(),
  monthlyRub: z.int(),
});
export type NearestTerms = z.infer<typeof nearestTerms>;

export const quote = z.object({
  priceRub: z.int(),
  downPaymentRub: z.int(),
  termMonths: z.int(),
  amountRub: z.int(),
  /** Cheapest first. They take no account of the applicant's age, work or income. */
  items: z.array(quotedOffer),
  /** To stand beside any advertised rate. Null without offers. */
  pskRange: z.object({ minPct: z.number(), maxPct: z.number() }).nullable(),
  /** Why there are no offers. */
  reason: z.enum(DECLINE_REASONS).nullable(),
  nearestTerms: z.array(nearestTerms),
});
export type Quote = z.infer<typeof quote>;

export const scheduleRow = z.object({
  date: isoDate,
  paymentKop: z.int(),
  interestKop: z.int(),
  principalKop: z.int(),
  balanceKop: z.int(),
});
export type ScheduleRow = z.infer<typeof scheduleRow>;

export const consentText = z.object({
  kind: z.enum(CONSENTS),
  version: z.string(),
  title: bilingual,
  /** Paragraphs are parted by a blank line. The Russian text is the binding one. */
  text: bilingual,
});
export type ConsentText = z.infer<typeof consentText>;

/** A row of the contract's table of individual terms. */
export const contractTerm = z.object({ number: z.int(), title: bilingual, text: bilingual });
export type ContractTerm = z.infer<typeof contractTerm>;

const financedCar = z.object({
  make: z.string(),
  model: z.string(),
  year: z.int(),
  vin: z.string(),
  priceRub: z.int(),
  /** Its first photo, or its drawing. */
  picture: z.string(),
});
export type FinancedCar = z.infer<typeof financedCar>;

const applicantIdentity = z.object({
  fullName: z.string(),
  birthDate: isoDate,
  /** Masked, such as `•••• ••••56`. */
  passport: z.string(),
  verifiedAt: instant,
  /** False after 24 hours, or in another session: the portal must be passed again. */
  current: z.boolean(),
});

const loanContract = z.object({
  number: z.string(),
  sha256: z.string(),
  /** It can be signed only on this day, Moscow time. */
  date: isoDate,
  /** That day is over: select the offer again. */
  outdated: z.boolean(),
  firstPaymentDate: isoDate,
  lastPaymentDate: isoDate,
  lastPaymentKop: z.int(),
  legalChecks,
  /** `sign` needs `acceptDebtWarning`. */
  debtWarning: z.boolean(),
});
export type LoanContract = z.infer<typeof loanContract>;

const signingCode = z.object({
  /** In the past if the code has lapsed or could not be sent. */
  expiresAt: instant,
  resendAt: instant,
  attemptsLeft: z.int(),
  resendsLeft: z.int(),
});

const handover = z.object({
  status: z.enum(HANDOVER_STATUSES),
  decidedAt: instant.nullable(),
  /** Why staff cancelled. */
  note: z.string().nullable(),
});

export const loanApplication = z.object({
  id,
  userId: id,
  carId: id,
  car: financedCar,
  dealershipId: id,
  status: z.enum(LOAN_STATUSES),
  /** Why it was declined, or why it expired. */
  reason: loanReason.nullable(),
  identity: applicantIdentity.nullable(),
  incomeRub: z.int().nullable(),
  employment: z.enum(EMPLOYMENTS).nullable(),
  employer: z.string().nullable(),
  otherPaymentsRub: z.int().nullable(),
  downPaymentRub: z.int().nullable(),
  termMonths: z.int().nullable(),
  /** In a draft: the last application's answers. Its terms carry over only for the same car. */
  previousAnswers: applicationAnswers
    .partial({ downPaymentRub: true, termMonths: true })
    .nullable(),
  /** Cheapest first. */
  offers: z.array(loanOffer),
  /** When declined: up to two ways to be approved. */
  nearestTerms: z.array(nearestTerms),
  /** While open: when it lapses, and its offers with it, unless the buyer goes on. */
  acceptBy: instant.nullable(),
  selectedOfferId: id.nullable(),
  contract: loanContract.nullable(),
  /** While an offer is selected. */
  code: signingCode.nullable(),
  /** Wrong codes so far. */
  smsAttempts: z.int(),
  signedAt: instant.nullable(),
  handover: handover.nullable(),
  createdAt: instant,
});
export type LoanApplication = z.infer<typeof loanApplication>;

export const LOAN_EVENTS = [
  'started',
  'identity_verified',
  'submitted',
  'approved',
  'declined',
  'offer_selected',
  'code_resent',
  'wrong_code',
  'signed',
  'expired',
  'handover_completed',
  'handover_cancelled',
  'handover_withdrawn',
  'staff_read',
] as const;

export const loanEvent = z.object({
  id: z.string(),
  type: z.enum(LOAN_EVENTS),
  at: instant,
  reason: loanReason.nullable(),
});
export type LoanEvent = z.infer<typeof loanEvent>;

/** A signed loan as staff see it. `id` is the application's. */
export const handoverCase = z.object({
  id,
  handover,
  signedAt: instant,
  contractNumber: z.string(),
  buyerName: z.string(),
  buyerPhone: z.string(),
  carId: id,
  car: financedCar,
  dealershipId: id,
  downPaymentRub: z.int(),
  offer: quotedOffer,
});
export type HandoverCase = z.infer<typeof handoverCase>;
