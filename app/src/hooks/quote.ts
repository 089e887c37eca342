import { type PricedCar, quoteFor, requestFor } from '@car-marketplace/contract/lenders/quote';
import type { Quote } from '@car-marketplace/contract/loans/records';

import { type TypedTerms, validTerms } from '../utils/loans';
import { useProgrammes } from './loans';
import { useNow } from './time';

const HOUR_MS = 3_600_000;

/** Worked out on the phone by the server's own rules. Null for terms that are out of range. */
export function useQuote(car: PricedCar, typed: TypedTerms): Quote | null {
  const programmes = useProgrammes().data;
  const now = useNow(HOUR_MS);
  const terms = validTerms(typed, car.priceRub);
  return programmes && terms ? quoteFor(programmes, requestFor(car, terms, new Date(now))) : null;
}
