import { MAX_TERM_MONTHS, maxDownPaymentRub, MIN_TERM_MONTHS } from '../loans/limits';
import type { NearestTerms } from '../loans/records';
import { leastAmountRub, type LoanRequest, objectionOf, paymentFor } from './matching';
import type { Programme } from './records';

const ROUND_STEP_RUB = 1000;

const ALL_TERMS = Array.from(
  { length: MAX_TERM_MONTHS - MIN_TERM_MONTHS + 1 },
  (_, offset) => MIN_TERM_MONTHS + offset,
);

/**
 * Up to the point where the loan gets too small, more money down never hurts. So the down payments
 * that pass form one range, and bisection finds its nearer end, in round thousands where it can.
 */
function nearestDownPayment(programme: Programme, request: LoanRequest): number | null {
  const passes = (downPaymentRub: number) =>
    objectionOf(programme, { ...request, downPaymentRub }) === null;
  const { priceRub } = request;
  const most = Math.min(maxDownPaymentRub(priceRub), priceRub - leastAmountRub(programme));
  if (most < 0 || !passes(most)) return null;
  if (most < request.downPaymentRub) return most;

  let low = Math.ceil(request.downPaymentRub / ROUND_STEP_RUB);
  let high = Math.ceil(most / ROUND_STEP_RUB);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(middle * ROUND_STEP_RUB)) high = middle;
    else low = middle + 1;
  }
  return Math.min(most, low * ROUND_STEP_RUB);
}

function termsOf(programme: Programme, request: LoanRequest): NearestTerms {
  const { downPaymentRub, termMonths } = request;
  return { downPaymentRub, termMonths, monthlyRub: paymentFor(programme, request) };
}

function withOtherDownPayment(programme: Programme, request: LoanRequest): NearestTerms[] {
  const downPaymentRub = nearestDownPayment(programme, request);
  return downPaymentRub === null ? [] : [termsOf(programme, { ...request, downPaymentRub })];
}

function withOtherTerm(programme: Programme, request: LoanRequest): NearestTerms[] {
  const distance = (termMonths: number) => Math.abs(termMonths - request.termMonths);
  const passes = (termMonths: number) =>
    objectionOf(programme, { ...request, termMonths }) === null;
  const termMonths = [...ALL_TERMS].sort((a, b) => distance(a) - distance(b)).find(passes);
  return termMonths === undefined ? [] : [termsOf(programme, { ...request, termMonths })];
}

/** The term nearest to the wanted one, and the longest, which asks for the least money down. */
function withBothChanged(programme: Programme, request: LoanRequest): NearestTerms[] {
  const longest = programme.maxTermMonths ?? MAX_TERM_MONTHS;
  const closest = Math.min(longest, Math.max(programme.minTermMonths ?? 0, request.termMonths));
  return [closest, longest].flatMap(termMonths =>
    withOtherDownPayment(programme, { ...request, termMonths }),
  );
}

/**
 * For a request that every programme declines: the nearest down payment that would pass at the same
 * term, and the nearest term at the same down payment. If neither exists, a change of both.
 */
export function nearestTermsFor(
  programmes: readonly Programme[],
  request: LoanRequest,
): NearestTerms[] {
  const moneyApart = (terms: NearestTerms) =>
    Math.abs(terms.downPaymentRub - request.downPaymentRub);
  const monthsApart = (terms: NearestTerms) => Math.abs(terms.termMonths - request.termMonths);
  const nearest = (change: typeof withOtherTerm) =>
    programmes
      .flatMap(programme => change(programme, request))
      .sort(
        (a, b) =>
          moneyApart(a) - moneyApart(b) ||
          monthsApart(a) - monthsApart(b) ||
          a.monthlyRub - b.monthlyRub,
      )
      .slice(0, 1);

  const oneChange = [...nearest(withOtherDownPayment), ...nearest(withOtherTerm)];
  return oneChange.length > 0 ? oneChange : nearest(withBothChanged);
}
