import { IRR, PMT } from '@formulajs/formulajs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MIN_LOAN_RUB } from '../src/loans/limits';
import {
  amortise,
  annuity,
  costOf,
  debtBurdenPct,
  fullCostPct,
  instalmentsOf,
  monthlyPaymentRub,
  totalInterestKop,
} from '../src/loans/maths';
import { dueDate, earlyRepayment, moscowDate, scheduleOf } from '../src/loans/schedule';
import { MAX_RUB } from '../src/values';

const EXAMPLE = { amountRub: 1_500_000, ratePct: 12, termMonths: 60 };
const SEEDED = { seed: 353, numRuns: 3000 };

function loans(leastRub, mostRub, mostRatePct) {
  return fc.record({
    amountRub: fc.integer({ min: leastRub, max: mostRub }),
    ratePct: fc.integer({ min: 0, max: mostRatePct * 1000 }).map(rate => rate / 1000),
    termMonths: fc.integer({ min: 12, max: 84 }),
  });
}
const anyLoan = fc.oneof(loans(MIN_LOAN_RUB, MAX_RUB, 100), loans(MIN_LOAN_RUB, 20_000, 100));
const carLoan = loans(100_000, 30_000_000, 45);

const sum = values => values.reduce((total, value) => total + value, 0);

describe('the monthly payment', () => {
  it('is 33,367 for 1,500,000 at 12% over 60 months', () => {
    expect(costOf(EXAMPLE)).toEqual({
      monthlyRub: 33_367,
      requiredCostRub: 0,
      pskPct: 12,
      pskKop: 501_993_18,
      totalKop: 2_001_993_18,
    });
    expect(instalmentsOf(EXAMPLE).at(-1).paymentKop).toBe(33_340_18);
  });

  it('is an equal share at 0%, rounded half up', () => {
    const free = { amountRub: 120_000, ratePct: 0, termMonths: 12 };
    expect(costOf(free)).toMatchObject({ monthlyRub: 10_000, pskPct: 0, pskKop: 0 });
    expect(monthlyPaymentRub({ ...free, amountRub: 120_006 })).toBe(10_001);
    expect(monthlyPaymentRub({ ...free, amountRub: 120_005 })).toBe(10_000);
  });

  // Published in the tests of numpy-financial and formulajs, and in the CFPB's form H-25(B).
  it.each([
    [15_000, 8, 60, 304.145914],
    [15_000, 0, 60, 250],
    [2000, 360, 12, 626.90814],
    [100_000, 10, 24, 4614.492634],
    [100_000, 0, 24, 4166.666667],
    [162_000, 3.875, 360, 761.784076],
  ])('of %d at %d percent over %d months is %d', (amount, ratePct, termMonths, payment) => {
    expect(annuity(ratePct, termMonths)(amount * 1e6) / 1e6).toBe(payment);
  });

  it('rounds an exact half up, wherever floating point puts it', () => {
    // Over two months at 1% a month, 10,050 × k gives a payment of 5,100.5 × k.
    for (let odd = 1; odd < 2000; odd += 2) {
      expect(annuity(12, 2)(10_050 * odd)).toBe(5100.5 * odd + 0.5);
    }
  });

  it('agrees with formulajs', () => {
    fc.assert(
      fc.property(anyLoan, loan => {
        const exact = -Number(PMT(loan.ratePct / 1200, loan.termMonths, loan.amountRub));
        expect(Math.abs(monthlyPaymentRub(loan) - exact)).toBeLessThanOrEqual(0.5 + exact * 1e-9);
      }),
      SEEDED,
    );
  });
});

describe('the schedule', () => {
  it("matches Apache Fineract's, row by row", () => {
    const rows = amortise(100_00, 17_13, { ratePct: 9.4822, termMonths: 6 });
    expect(rows.map(row => [row.paymentKop, row.interestKop, row.balanceKop])).toEqual([
      [1713, 79, 8366],
      [1713, 66, 6719],
      [1713, 53, 5059],
      [1713, 40, 3386],
      [1713, 27, 1700],
      [1713, 13, 0],
    ]);
  });

  it('repays the loan exactly, with interest that big integers confirm', () => {
    fc.assert(
      fc.property(anyLoan, loan => {
        const rows = instalmentsOf(loan);
        const rate = BigInt(Math.round(loan.ratePct * 1000));
        let owed = loan.amountRub * 100;
        const wrong = rows.filter(row => {
          const interest = Number((BigInt(owed) * rate + 600_000n) / 1_200_000n);
          owed -= row.principalKop;
          return (
            row.principalKop < 0 ||
            row.interestKop !== interest ||
            row.balanceKop !== owed ||
            row.paymentKop !== interest + row.principalKop
          );
        });
        expect(wrong).toEqual([]);
        expect(owed).toBe(0);
        expect(rows.length).toBeLessThanOrEqual(loan.termMonths);
      }),
      SEEDED,
    );
  });

  it("has the offer's payment in every row but the last, and adds up to its total", () => {
    fc.assert(
      fc.property(carLoan, fc.integer({ min: 0, max: 15 }), (loan, requiredCostPct) => {
        const cost = costOf(loan, requiredCostPct);
        const payments = instalmentsOf(loan).map(row => row.paymentKop);
        expect(payments).toHaveLength(loan.termMonths);
        expect([...new Set(payments.slice(0, -1))]).toEqual([cost.monthlyRub * 100]);
        expect(sum(payments) + cost.requiredCostRub * 100).toBe(cost.totalKop);
      }),
      SEEDED,
    );
  });

  it('keeps to the end of the month without drifting', () => {
    const dates = scheduleOf(EXAMPLE, '2026-12-31').map(row => row.date);
    expect(dates.slice(0, 4)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
    expect(dates[13]).toBe('2028-02-29');
    expect(dueDate('2028-02-29', 13)).toBe('2029-03-29');
  });

  it('turns the day at midnight in Moscow', () => {
    expect(moscowDate(new Date('2026-12-31T20:59:59Z'))).toBe('2026-12-31');
    expect(moscowDate(new Date('2026-12-31T21:00:00Z'))).toBe('2027-01-01');
  });
});

describe('the full cost', () => {
  it('counts required insurance as paid on day one', () => {
    expect(costOf(EXAMPLE, 4)).toMatchObject({
      monthlyRub: 33_367,
      requiredCostRub: 60_000,
      pskPct: 13.813,
      pskKop: 561_993_18,
    });
  });

  // US Regulation Z, Appendix J, solves the same equation.
  it.each([
    [230, 230, 9.686],
    [250, 230, 10.083],
    [230, 280, 10.5],
  ])('of 5,000 repaid by %d, 22 times 230 and %d is %d percent', (first, last, pct) => {
    expect(fullCostPct(5000, [first, ...Array(22).fill(230), last])).toBe(pct);
  });

  it("agrees with formulajs's rate of return", () => {
    fc.assert(
      fc.property(carLoan, fc.integer({ min: 0, max: 15 }), (loan, requiredCostPct) => {
        const { pskPct, requiredCostRub } = costOf(loan, requiredCostPct);
        const received = loan.amountRub - requiredCostRub;
        const flows = [-received, ...instalmentsOf(loan).map(row => row.paymentKop / 100)];
        expect(Math.abs(pskPct - Number(IRR(flows, 0.02)) * 1200)).toBeLessThan(0.00051);
      }),
      SEEDED,
    );
  });

  it('is finite, and no lower than the rate, at every limit', () => {
    fc.assert(
      fc.property(anyLoan, fc.constantFrom(0, 0.001, 50), (loan, requiredCostPct) => {
        const { pskPct } = costOf(loan, requiredCostPct);
        expect(pskPct).toBeGreaterThanOrEqual(Math.max(0, loan.ratePct - 0.02));
        expect(pskPct).toBeLessThan(400);
      }),
      SEEDED,
    );
  });
});

describe('debt burden', () => {
  it('is rounded half up to one decimal', () => {
    expect(debtBurdenPct(33_367, 150_000)).toBe(22.2);
    expect(debtBurdenPct(50_049, 100_000)).toBe(50);
    expect(debtBurdenPct(50_050, 100_000)).toBe(50.1);
  });
});

describe('early repayment', () => {
  it('saves nothing when nothing extra is paid', () => {
    expect(earlyRepayment(EXAMPLE, { afterMonth: 0, extraRub: 0 })).toEqual({
      paidKop: 0,
      shorterTerm: { termMonths: 60, monthsSaved: 0, savedKop: 0 },
      lowerPayment: { monthlyRub: 33_367, savedKop: 0 },
    });
  });

  it('closes the loan when the amount covers the balance', () => {
    const rows = instalmentsOf(EXAMPLE);
    const savedKop = totalInterestKop(rows.slice(12));
    expect(earlyRepayment(EXAMPLE, { afterMonth: 12, extraRub: 9_000_000 })).toEqual({
      paidKop: rows[11].balanceKop,
      shorterTerm: { termMonths: 12, monthsSaved: 48, savedKop },
      lowerPayment: { monthlyRub: 0, savedKop },
    });
  });

  it('saves more by a shorter term than by a lower payment', () => {
    const { shorterTerm, lowerPayment } = earlyRepayment(EXAMPLE, {
      afterMonth: 12,
      extraRub: 300_000,
    });
    const owedRub = instalmentsOf(EXAMPLE)[11].balanceKop / 100 - 300_000;
    expect(lowerPayment.monthlyRub).toBe(Math.round(-Number(PMT(0.01, 48, owedRub))));
    expect(shorterTerm.termMonths).toBe(47);
    expect(shorterTerm.savedKop).toBeGreaterThan(lowerPayment.savedKop);
    expect(lowerPayment.savedKop).toBeGreaterThan(0);
  });
});
