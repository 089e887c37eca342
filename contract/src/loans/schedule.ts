import {
  amortise,
  annuity,
  type Borrowing,
  instalmentsOf,
  KOPECKS_IN_RUB,
  monthlyPaymentRub,
  totalInterestKop,
} from './maths';
import type { ScheduleRow } from './records';

// Moscow keeps UTC+3 all year.
const MOSCOW_OFFSET_MS = 3 * 60 * 60 * 1000;

/** Contracts are dated, and ages counted, by the day in Moscow. */
export function moscowDate(moment: Date): string {
  return new Date(moment.getTime() + MOSCOW_OFFSET_MS).toISOString().slice(0, 10);
}

export function moscowYear(moment: Date): number {
  return new Date(moment.getTime() + MOSCOW_OFFSET_MS).getUTCFullYear();
}

/** Counted from the contract date each time, so that a short month does not move later ones. */
export function dueDate(contractDate: string, month: number): string {
  const start = new Date(contractDate);
  const due = new Date(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + month + 1, 0));
  due.setUTCDate(Math.min(start.getUTCDate(), due.getUTCDate()));
  return due.toISOString().slice(0, 10);
}

export function scheduleOf(loan: Borrowing, contractDate: string): ScheduleRow[] {
  return instalmentsOf(loan).map((instalment, paid) => ({
    date: dueDate(contractDate, paid + 1),
    ...instalment,
  }));
}

interface EarlyRepayment {
  /** The extra amount, cut down to what is still owed. */
  paidKop: number;
  /** Keep the payment and finish sooner. */
  shorterTerm: { termMonths: number; monthsSaved: number; savedKop: number };
  /** Keep the term and pay less each month. */
  lowerPayment: { monthlyRub: number; savedKop: number };
}

/** What an extra payment, made together with payment number `afterMonth`, would save. */
export function earlyRepayment(
  loan: Borrowing,
  { afterMonth, extraRub }: { afterMonth: number; extraRub: number },
): EarlyRepayment {
  const planned = instalmentsOf(loan);
  const ahead = planned.slice(afterMonth);
  const owedKop = ahead.reduce((sum, { principalKop }) => sum + principalKop, 0);
  const paidKop = Math.min(owedKop, extraRub * KOPECKS_IN_RUB);
  const debtKop = owedKop - paidKop;
  const rest = { ratePct: loan.ratePct, termMonths: Math.max(1, ahead.length) };

  const sooner = amortise(debtKop, monthlyPaymentRub(loan) * KOPECKS_IN_RUB, rest);
  const monthlyRub = annuity(rest.ratePct, rest.termMonths)(Math.round(debtKop / KOPECKS_IN_RUB));
  const lighter = amortise(debtKop, monthlyRub * KOPECKS_IN_RUB, rest);
  const interestAheadKop = totalInterestKop(ahead);
  const monthsSaved = ahead.length - sooner.length;
  return {
    paidKop,
    shorterTerm: {
      termMonths: planned.length - monthsSaved,
      monthsSaved,
      savedKop: interestAheadKop - totalInterestKop(sooner),
    },
    lowerPayment: {
      monthlyRub,
      savedKop: Math.max(0, interestAheadKop - totalInterestKop(lighter)),
    },
  };
}
