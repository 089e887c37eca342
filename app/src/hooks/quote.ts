import { ageOf } from '@car-marketplace/contract/identity/age';
import { type PricedCar, quoteFor, requestFor } from '@car-marketplace/contract/lenders/quote';
import type { ApplicationAnswers } from '@car-marketplace/contract/loans/forms';
import type { Quote } from '@car-marketplace/contract/loans/records';

import { type TypedTerms, validTerms } from '../utils/loans';
import { useProgrammes } from './loans';
import { useNow } from './time';

const HOUR_MS = 3_600_000;

/** Whose limits to apply. Without them, a quote is the same for everyone. */
interface Borrower extends ApplicationAnswers {
  birthDate: string;
}

function applicantOf({ birthDate, employment, incomeRub, otherPaymentsRub }: Borrower, now: Date) {
  return { age: ageOf(birthDate, now), employment, incomeRub, paymentsRub: otherPaymentsRub };
}

/** Worked out on the phone by the server's own rules. Null for terms that are out of range. */
export function useQuote(car: PricedCar, typed: TypedTerms, borrower?: Borrower): Quote | null {
  const programmes = useProgrammes().data;
  const now = new Date(useNow(HOUR_MS));
  const terms = validTerms(typed, car.priceRub);
  if (!programmes || !terms) return null;
  const applicant = borrower && applicantOf(borrower, now);
  return quoteFor(programmes, { ...requestFor(car, terms, now), applicant });
}
