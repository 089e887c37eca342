import { lowestPayment } from '@car-marketplace/contract/lenders/matching';
import { applicationAnswers } from '@car-marketplace/contract/loans/forms';
import { type LoanTerms, maxDownPaymentRub } from '@car-marketplace/contract/loans/limits';
import { KOPECKS_IN_RUB } from '@car-marketplace/contract/loans/maths';
import type { LoanApplication, LoanOffer } from '@car-marketplace/contract/loans/records';

export const LOAN_STEPS = ['identity', 'form', 'offers', 'signing'] as const;
export type LoanStep = (typeof LOAN_STEPS)[number];

/** A step that the buyer has passed and may go back to. */
export type EarlierStep = 'form' | 'offers';

/** Terms as their fields hold them: perhaps empty, or out of range. */
export type TypedTerms = Record<keyof LoanTerms, number | null>;

/** The server's record alone decides, which is why any step can be resumed. */
export function stepOf({ status, identity }: LoanApplication, revisited?: EarlierStep): LoanStep {
  if (!identity?.current) return 'identity';
  if (status === 'draft' || revisited === 'form') return 'form';
  return status === 'offer_selected' && revisited !== 'offers' ? 'signing' : 'offers';
}

export function selectedOffer({ offers, selectedOfferId }: LoanApplication): LoanOffer | undefined {
  return offers.find(({ id }) => id === selectedOfferId);
}

/** How an offer stands among offers that are ordered by total cost. A lone one wins nothing. */
export function compared(offer: LoanOffer, offers: readonly LoanOffer[]) {
  const [best = offer, rival] = offers;
  return {
    first: offer === best,
    cheapest: offer === best && rival !== undefined,
    lightest: offer === lowestPayment(offers) && rival !== undefined,
    dearerByRub: Math.round((offer.totalKop - best.totalKop) / KOPECKS_IN_RUB),
  };
}

/** What the buyer last submitted; null in a draft. */
export function submittedAnswers(loan: LoanApplication) {
  return applicationAnswers.safeParse(loan).data ?? null;
}

/** One word for where a loan stands, its handover included. */
export function standingOf({ status, reason, handover }: LoanApplication) {
  if (handover && handover.status !== 'pending') return handover.status;
  return reason === 'withdrawn' ? reason : status;
}
export type Standing = ReturnType<typeof standingOf>;

/** All that may be kept on the device for use offline: no identity, income or contract. */
export function summaryOf(loan: LoanApplication) {
  const { id, carId, car, status, createdAt } = loan;
  const offer = selectedOffer(loan);
  const payment = offer && {
    bank: offer.bank,
    monthlyRub: offer.monthlyRub,
    termMonths: offer.termMonths,
  };
  return { id, carId, car, status, createdAt, standing: standingOf(loan), payment };
}

export function isDownPayment(amountRub: number | null, priceRub: number): amountRub is number {
  return amountRub !== null && amountRub >= 0 && amountRub <= maxDownPaymentRub(priceRub);
}

export function isTerm(months: number | null): months is number {
  return applicationAnswers.shape.termMonths.safeParse(months).success;
}

export function validTerms(typed: TypedTerms, priceRub: number): LoanTerms | null {
  const { downPaymentRub, termMonths } = typed;
  return isDownPayment(downPaymentRub, priceRub) && isTerm(termMonths)
    ? { downPaymentRub, termMonths }
    : null;
}

/** A round step that gives a slider between twenty and a hundred stops. */
export function sliderStep(range: number): number {
  const power = 10 ** Math.max(0, Math.floor(Math.log10(range / 20)));
  return range / power > 100 ? 5 * power : power;
}

/** Rounded down, so that a payment just short of a lender's 25% never reads as 25%. */
export function percentOf(part: number, whole: number): number {
  return Math.floor((part * 1000) / whole) / 10;
}
