import { type Employment, type LoanTerms, MIN_LOAN_RUB } from '../loans/limits';
import { costOf, debtBurdenPct, leastShareOf, monthlyPaymentRub } from '../loans/maths';
import type { QuotedOffer } from '../loans/records';
import { DECLINE_REASONS, type DeclineReason, type Programme } from './records';

interface Applicant {
  age: number;
  employment: Employment;
  incomeRub: number;
  /** Monthly payments on all other loans. */
  paymentsRub: number;
}

export interface LoanRequest extends LoanTerms {
  priceRub: number;
  carAgeYears: number;
  /** Left out in a quote, which then ignores the limits on people. */
  applicant?: Applicant;
}

function within(value: number, least: number | null, most: number | null): boolean {
  return value >= (least ?? -Infinity) && value <= (most ?? Infinity);
}

export function leastAmountRub(programme: Programme): number {
  return Math.max(programme.minAmountRub ?? 0, MIN_LOAN_RUB);
}

export function paymentFor({ ratePct }: Programme, request: LoanRequest): number {
  const amountRub = request.priceRub - request.downPaymentRub;
  return monthlyPaymentRub({ amountRub, ratePct, termMonths: request.termMonths });
}

export function burdenWith(applicant: Applicant, monthlyRub: number): number {
  return debtBurdenPct(applicant.paymentsRub + monthlyRub, applicant.incomeRub);
}

/** The first limit of a programme that a request breaks; null if the programme takes it. */
export function objectionOf(programme: Programme, request: LoanRequest): DeclineReason | null {
  const { priceRub, downPaymentRub, termMonths, applicant } = request;
  const amountRub = priceRub - downPaymentRub;
  if (!programme.active) return 'no_programmes';
  if (!within(request.carAgeYears, null, programme.maxCarAgeYears)) return 'car_age';
  if (applicant) {
    if (!within(applicant.age, programme.minAge, programme.maxAge)) return 'applicant_age';
    if (programme.employments?.includes(applicant.employment) === false) return 'employment';
  }
  if (!within(termMonths, programme.minTermMonths, programme.maxTermMonths)) return 'term';
  if (amountRub < leastAmountRub(programme)) return 'amount_too_small';
  if (downPaymentRub < leastShareOf(priceRub, programme.minDownPaymentPct ?? 0)) {
    return 'down_payment';
  }
  if (!within(amountRub, null, programme.maxAmountRub)) return 'amount_too_big';
  if (applicant && programme.maxDebtBurdenPct !== null) {
    const burdenPct = burdenWith(applicant, paymentFor(programme, request));
    if (burdenPct > programme.maxDebtBurdenPct) return 'debt_burden';
  }
  return null;
}

/** An offer from each programme that takes the request, by total cost. */
export function offersFor(programmes: readonly Programme[], request: LoanRequest): QuotedOffer[] {
  const { termMonths } = request;
  const amountRub = request.priceRub - request.downPaymentRub;
  return programmes
    .filter(programme => objectionOf(programme, request) === null)
    .map(({ slug, bank, ratePct, requiredCostPct }) => ({
      programme: slug,
      bank,
      ratePct,
      amountRub,
      termMonths,
      ...costOf({ amountRub, ratePct, termMonths }, requiredCostPct),
    }))
    .sort((a, b) => a.totalKop - b.totalKop || a.monthlyRub - b.monthlyRub);
}

/** The objection of the programme that came closest to saying yes. */
export function declineReason(
  programmes: readonly Programme[],
  request: LoanRequest,
): DeclineReason {
  const objections = new Set(programmes.map(programme => objectionOf(programme, request)));
  return DECLINE_REASONS.filter(reason => objections.has(reason)).pop() ?? 'no_programmes';
}

/** Of offers ordered by total cost, the one that is lightest each month. */
export function lowestPayment<O extends QuotedOffer>(offers: readonly O[]): O | undefined {
  const least = Math.min(...offers.map(({ monthlyRub }) => monthlyRub));
  return offers.find(({ monthlyRub }) => monthlyRub === least);
}

export function pskRangeOf(offers: readonly QuotedOffer[]) {
  const costs = offers.map(({ pskPct }) => pskPct);
  return costs.length > 0 ? { minPct: Math.min(...costs), maxPct: Math.max(...costs) } : null;
}
