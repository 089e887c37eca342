import { ADVERTISED_TERM_MONTHS, advertisedTerms, type LoanTerms } from '../loans/limits';
import { annuity, costOf } from '../loans/maths';
import type { Quote } from '../loans/records';
import { moscowYear } from '../loans/schedule';
import { declineReason, type LoanRequest, objectionOf, offersFor, pskRangeOf } from './matching';
import { nearestTermsFor } from './nearest';
import type { Programme } from './records';

export interface PricedCar {
  priceRub: number;
  year: number;
}

export function requestFor(car: PricedCar, terms: LoanTerms, now: Date): LoanRequest {
  return {
    priceRub: car.priceRub,
    carAgeYears: moscowYear(now) - car.year,
    downPaymentRub: terms.downPaymentRub,
    termMonths: terms.termMonths,
  };
}

/** The lenders' answer to a request: offers, or why there are none and what would get one. */
export function quoteFor(programmes: readonly Programme[], request: LoanRequest): Quote {
  const { priceRub, downPaymentRub, termMonths } = request;
  const items = offersFor(programmes, request);
  const declined = items.length === 0;
  return {
    priceRub,
    downPaymentRub,
    termMonths,
    amountRub: priceRub - downPaymentRub,
    items,
    pskRange: pskRangeOf(items),
    reason: declined ? declineReason(programmes, request) : null,
    nearestTerms: declined ? nearestTermsFor(programmes, request) : [],
  };
}

// Total cost grows in proportion to the amount, so one large loan ranks programmes for all cars.
const RANKING_LOAN = { amountRub: 1_000_000_000, termMonths: ADVERTISED_TERM_MONTHS };

/**
 * "From N a month": the payment of a car's cheapest offer on the advertised terms, or null if no
 * programme takes it. Prepared once, it prices a whole catalog.
 */
export function advertisedPayments(
  programmes: readonly Programme[],
  now: Date,
): (car: PricedCar) => number | null {
  const cheapestFirst = programmes
    .map(programme => ({
      programme,
      paymentOf: annuity(programme.ratePct, ADVERTISED_TERM_MONTHS),
      cost: costOf({ ...RANKING_LOAN, ratePct: programme.ratePct }, programme.requiredCostPct),
    }))
    .sort((a, b) => a.cost.totalKop - b.cost.totalKop);

  return car => {
    const request = requestFor(car, advertisedTerms(car.priceRub), now);
    const cheapest = cheapestFirst.find(({ programme }) => !objectionOf(programme, request));
    return cheapest?.paymentOf(car.priceRub - request.downPaymentRub) ?? null;
  };
}
