import type { Car } from '@car-marketplace/contract/catalog/records';
import { type PricedCar, quoteFor, requestFor } from '@car-marketplace/contract/lenders/quote';
import { advertisedTerms } from '@car-marketplace/contract/loans/limits';
import type { Quote } from '@car-marketplace/contract/loans/records';
import { useState } from 'react';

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

/** What the calculator on a car's page shares with the bar that is pinned under it. */
export function useFinancing(car: Car) {
  const [chosen, setTerms] = useState<TypedTerms>();
  const terms = chosen ?? advertisedTerms(car.priceRub);
  const quote = useQuote(car, terms);
  return {
    car,
    terms,
    setTerms,
    quote,
    /** Null until the buyer has set terms of their own. */
    chosenTerms: chosen ? validTerms(chosen, car.priceRub) : null,
    monthlyRub: chosen && !car.loanBlock ? (quote?.items[0]?.monthlyRub ?? null) : car.fromMonthlyRub,
  };
}
export type Financing = ReturnType<typeof useFinancing>;
