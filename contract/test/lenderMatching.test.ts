import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { lowestPayment, objectionOf, offersFor } from '../src/lenders/matching';
import { advertisedPayments, quoteFor, requestFor } from '../src/lenders/quote';
import { programme, programmeForm } from '../src/lenders/records';
import { advertisedTerms, maxDownPaymentRub } from '../src/loans/limits';

const NOW = new Date('2027-01-06T09:00:00Z');
const APPLICANT = { age: 38, employment: 'employed', incomeRub: 150_000, paymentsRub: 0 } as const;
const REQUEST = {
  priceRub: 2_000_000,
  carAgeYears: 5,
  downPaymentRub: 500_000,
  termMonths: 60,
  applicant: APPLICANT,
};

const lender = (limits = {}) => programme.parse({ slug: 'a', bank: 'A', ratePct: 12, ...limits });
const optional = arbitrary => fc.option(arbitrary, { freq: 2 });

const anyProgrammes = fc.array(
  fc
    .record({
      ratePct: fc.integer({ min: 0, max: 40 }),
      requiredCostPct: fc.constantFrom(0, 0, 3.5, 9),
      minDownPaymentPct: optional(fc.integer({ min: 0, max: 60 })),
      minTermMonths: optional(fc.integer({ min: 12, max: 36 })),
      maxTermMonths: optional(fc.integer({ min: 36, max: 84 })),
      minAmountRub: optional(fc.integer({ min: 0, max: 600_000 })),
      maxAmountRub: optional(fc.integer({ min: 600_000, max: 4_000_000 })),
      maxCarAgeYears: optional(fc.integer({ min: 3, max: 20 })),
      maxDebtBurdenPct: optional(fc.integer({ min: 10, max: 80 })),
    })
    .map(lender),
  { minLength: 1, maxLength: 3 },
);
const anyPrice = fc.integer({ min: 200_000, max: 6_000_000 });

describe('a programme', () => {
  it.each([
    ['no_programmes', { active: true }, { active: false }],
    ['car_age', { maxCarAgeYears: 5 }, { maxCarAgeYears: 4 }],
    ['applicant_age', { minAge: 38 }, { minAge: 39 }],
    ['applicant_age', { maxAge: 38 }, { maxAge: 37 }],
    ['employment', { employments: ['employed'] }, { employments: ['retired'] }],
    ['term', { minTermMonths: 60 }, { minTermMonths: 61 }],
    ['term', { maxTermMonths: 60 }, { maxTermMonths: 59 }],
    ['amount_too_small', { minAmountRub: 1_500_000 }, { minAmountRub: 1_500_001 }],
    ['amount_too_big', { maxAmountRub: 1_500_000 }, { maxAmountRub: 1_499_999 }],
    ['down_payment', { minDownPaymentPct: 25 }, { minDownPaymentPct: 25.001 }],
    ['debt_burden', { maxDebtBurdenPct: 22.2 }, { maxDebtBurdenPct: 22.1 }],
  ])('objects with %s only past the limit %o', (reason, atLimit, pastLimit) => {
    expect(objectionOf(lender(atLimit), REQUEST)).toBeNull();
    expect(objectionOf(lender(pastLimit), REQUEST)).toBe(reason);
  });

  it('may not have a range that ends before it starts', () => {
    const { error } = programmeForm.safeParse({ bank: 'A', ratePct: 9, minAge: 40, maxAge: 30 });
    expect(error.issues).toMatchObject([{ path: ['maxAge'], message: 'too_small' }]);
  });
});

describe('offers', () => {
  it('are ordered by total cost, which a low rate with insurance may not win', () => {
    const insured = lender({ slug: 'insured', ratePct: 10, requiredCostPct: 9 });
    const offers = offersFor([insured, lender()], REQUEST);
    expect(offers.map(offer => offer.programme)).toEqual(['a', 'insured']);
    expect(lowestPayment(offers).programme).toBe('insured');
  });

  it("start from the card's advertised payment", () => {
    fc.assert(
      fc.property(anyProgrammes, anyPrice, (programmes, priceRub) => {
        const car = { priceRub, year: 2020 };
        const { items } = quoteFor(programmes, requestFor(car, advertisedTerms(priceRub), NOW));
        expect(advertisedPayments(programmes, NOW)(car)).toBe(items[0]?.monthlyRub ?? null);
      }),
      { seed: 20, numRuns: 1000 },
    );
  });
});

describe('a decline', () => {
  it('gives the objection of the programme that came closest, and both ways round it', () => {
    const programmes = [lender({ maxCarAgeYears: 1 }), lender({ maxDebtBurdenPct: 20 })];
    expect(quoteFor(programmes, REQUEST)).toMatchObject({
      items: [],
      pskRange: null,
      reason: 'debt_burden',
      nearestTerms: [
        { downPaymentRub: 648_000, termMonths: 60 },
        { downPaymentRub: 500_000, termMonths: 70 },
      ],
    });
  });

  it('suggests nothing when no terms would help', () => {
    expect(quoteFor([lender({ minAge: 40 })], REQUEST)).toMatchObject({
      reason: 'applicant_age',
      nearestTerms: [],
    });
  });

  it('suggests only terms that pass, and finds some whenever a search does', () => {
    const anyRequest = fc
      .tuple(anyPrice, fc.nat(90), fc.integer({ min: 12, max: 84 }), fc.nat(120_000))
      .map(([priceRub, downPct, termMonths, paymentsRub]) => ({
        ...REQUEST,
        priceRub,
        downPaymentRub: Math.floor((priceRub * downPct) / 100),
        termMonths,
        applicant: { ...APPLICANT, paymentsRub },
      }));
    fc.assert(
      fc.property(anyProgrammes, anyRequest, (programmes, request) => {
        const { items, nearestTerms } = quoteFor(programmes, request);
        fc.pre(items.length === 0);
        const offersAt = terms => offersFor(programmes, { ...request, ...terms });
        for (const terms of nearestTerms) {
          expect(terms.downPaymentRub).toBeLessThanOrEqual(maxDownPaymentRub(request.priceRub));
          expect(lowestPayment(offersAt(terms)).monthlyRub).toBe(terms.monthlyRub);
        }
        const searchFinds = [12, 24, 36, 48, 60, 72, 84].some(termMonths =>
          [0, 0.15, 0.3, 0.45, 0.6, 0.75, 0.89].some(
            share =>
              offersAt({ termMonths, downPaymentRub: Math.floor(request.priceRub * share) }).length,
          ),
        );
        expect(nearestTerms.length).toBeGreaterThanOrEqual(searchFinds ? 1 : 0);
      }),
      { seed: 21, numRuns: 500 },
    );
  });
});
