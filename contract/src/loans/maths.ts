/** A loan as the formulas see it. The rate has at most four decimals. */
export interface Borrowing {
  amountRub: number;
  ratePct: number;
  termMonths: number;
}

interface Instalment {
  paymentKop: number;
  interestKop: number;
  principalKop: number;
  /** What is still owed after this payment. */
  balanceKop: number;
}

export const KOPECKS_IN_RUB = 100;

// Percentages are counted in ten-thousandths, so that all money is worked out in integers.
const UNITS_IN_PCT = 10_000;
const UNITS_IN_WHOLE = 100 * UNITS_IN_PCT;
const MONTHLY_RATE_DIVISOR = 12 * UNITS_IN_WHOLE;

function unitsOf(pct: number): number {
  return Math.round(pct * UNITS_IN_PCT);
}

/** value × multiplier / divisor, half up. Dividing first keeps every step below 2^53. */
function scale(value: number, multiplier: number, divisor: number): number {
  const whole = Math.floor(value / divisor);
  const rest = value - whole * divisor;
  return whole * multiplier + Math.floor((2 * rest * multiplier + divisor) / (2 * divisor));
}

/** A percentage of an amount, half up. */
function shareOf(amount: number, pct: number): number {
  return scale(amount, unitsOf(pct), UNITS_IN_WHOLE);
}

/** The least whole amount that is at least this percentage of another. */
export function leastShareOf(amount: number, pct: number): number {
  return Math.ceil((amount * unitsOf(pct)) / UNITS_IN_WHOLE);
}

function exactAnnuity(amount: bigint, rate: bigint, termMonths: bigint): number {
  const one = BigInt(MONTHLY_RATE_DIVISOR);
  const grown = (one + rate) ** termMonths;
  const half = one * (grown - one ** termMonths);
  return Number((amount * 2n * rate * grown + half) / (2n * half));
}

/** Over a thousand times the relative error of the few operations in floating point. */
const FLOAT_DOUBT = 1e-11;

/**
 * P·r / (1 − (1 + r)^−n), half up, prepared once to price many amounts. A payment so near a half
 * that floating point could round it wrongly is worked out as an exact fraction.
 */
export function annuity(ratePct: number, termMonths: number): (amount: number) => number {
  const units = unitsOf(ratePct);
  if (units === 0) return amount => scale(amount, 1, termMonths);
  const rate = units / MONTHLY_RATE_DIVISOR;
  const factor = rate / -Math.expm1(-termMonths * Math.log1p(rate));
  return amount => {
    const payment = amount * factor;
    const rounded = Math.round(payment);
    if (0.5 - Math.abs(payment - rounded) > payment * FLOAT_DOUBT) return rounded;
    return exactAnnuity(BigInt(amount), BigInt(units), BigInt(termMonths));
  };
}

export function monthlyPaymentRub({ amountRub, ratePct, termMonths }: Borrowing): number {
  return annuity(ratePct, termMonths)(amountRub);
}

type Repayment = Omit<Borrowing, 'amountRub'>;

/** Pays a debt down by a level payment. The last one clears the balance, at the term or before. */
function payDown(
  debtKop: number,
  levelPaymentKop: number,
  { ratePct, termMonths }: Repayment,
  pay: (interestKop: number, principalKop: number, balanceKop: number) => void,
): void {
  const rate = unitsOf(ratePct);
  let balanceKop = debtKop;
  for (let month = 1; balanceKop > 0; month++) {
    const interestKop = scale(balanceKop, rate, MONTHLY_RATE_DIVISOR);
    const levelPrincipalKop = Math.max(0, levelPaymentKop - interestKop);
    const principalKop = month < termMonths ? Math.min(balanceKop, levelPrincipalKop) : balanceKop;
    balanceKop -= principalKop;
    pay(interestKop, principalKop, balanceKop);
  }
}

export function amortise(debtKop: number, levelPaymentKop: number, terms: Repayment): Instalment[] {
  const instalments: Instalment[] = [];
  payDown(debtKop, levelPaymentKop, terms, (interestKop, principalKop, balanceKop) =>
    instalments.push({
      paymentKop: principalKop + interestKop,
      interestKop,
      principalKop,
      balanceKop,
    }),
  );
  return instalments;
}

export function instalmentsOf(loan: Borrowing): Instalment[] {
  return amortise(loan.amountRub * KOPECKS_IN_RUB, monthlyPaymentRub(loan) * KOPECKS_IN_RUB, loan);
}

export function totalInterestKop(instalments: readonly Instalment[]): number {
  return instalments.reduce((sum, { interestKop }) => sum + interestKop, 0);
}

/** Newton's method squares the error at each step, so what is left after one this small is nil. */
const RATE_TOLERANCE = 1e-9;

/**
 * The full cost of credit in percent: 1200 × the monthly internal rate of return, to three
 * decimals. Present value is convex in the rate, so Newton's method finds it, and the
 * sooner from a `guessPct` that is near.
 */
export function fullCostPct(
  received: number,
  monthlyPayments: readonly number[],
  guessPct = 0,
): number {
  let rate = guessPct / 1200;
  let step;
  do {
    const discount = 1 / (1 + rate);
    let value = -received;
    let slope = 0;
    let factor = 1;
    let month = 0;
    for (const payment of monthlyPayments) {
      month++;
      factor *= discount;
      value += payment * factor;
      slope += month * payment * factor;
    }
    step = value / (slope * discount);
    rate += step;
  } while (Math.abs(step) > RATE_TOLERANCE);
  return Math.round(rate * 1200 * 1000) / 1000;
}

interface LoanCost {
  monthlyRub: number;
  /** Insurance that the lender requires. It is paid on day one and never added to the loan. */
  requiredCostRub: number;
  pskPct: number;
  /** The overpayment: interest plus the required cost. */
  pskKop: number;
  /** The loan plus the overpayment. */
  totalKop: number;
}

export function costOf(loan: Borrowing, requiredCostPct = 0): LoanCost {
  const monthlyRub = monthlyPaymentRub(loan);
  const debtKop = loan.amountRub * KOPECKS_IN_RUB;
  const paymentsKop: number[] = [];
  payDown(debtKop, monthlyRub * KOPECKS_IN_RUB, loan, (interestKop, principalKop) =>
    paymentsKop.push(interestKop + principalKop),
  );
  const requiredCostRub = shareOf(loan.amountRub, requiredCostPct);
  const totalKop = paymentsKop.reduce(
    (sum, payment) => sum + payment,
    requiredCostRub * KOPECKS_IN_RUB,
  );
  const pskPct = fullCostPct(
    (loan.amountRub - requiredCostRub) * KOPECKS_IN_RUB,
    paymentsKop,
    loan.ratePct,
  );
  return { monthlyRub, requiredCostRub, pskPct, pskKop: totalKop - debtKop, totalKop };
}

/** All monthly loan payments as a percentage of monthly income, to one decimal. */
export function debtBurdenPct(paymentsRub: number, incomeRub: number): number {
  return scale(paymentsRub, 1000, incomeRub) / 10;
}
