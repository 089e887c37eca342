import type { Questionnaire } from '@car-marketplace/contract/selling/records';

const MIN_SALES = 5;
const USUAL_KM_A_YEAR = 15_000;
const EXTRA_KM_A_PERCENT = 10_000;
const BEST_CONDITION = 5;
const CONDITION_POINT_PCT = 5;
const ACCIDENTS_PCT = 10;
const FLOOR_PCT = 30;
const SPREAD_PCT = 7;

type Wear = Pick<Questionnaire, 'year' | 'mileageKm' | 'condition' | 'accidents'>;

function median(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1);
  return middle.reduce((sum, value) => sum + value) / middle.length;
}

/** The deductions add up; they do not compound. */
function keptPct({ year, mileageKm, condition, accidents }: Wear, thisYear: number): number {
  const extraKm = Math.max(0, mileageKm - USUAL_KM_A_YEAR * Math.max(1, thisYear - year));
  const deductedPct =
    Math.floor(extraKm / EXTRA_KM_A_PERCENT) +
    (BEST_CONDITION - condition) * CONDITION_POINT_PCT +
    (accidents ? ACCIDENTS_PCT : 0);
  return Math.max(FLOOR_PCT, 100 - deductedPct);
}

/** From the recent prices of the same make, model and year. Too few of them give no range. */
export function estimate(soldPricesRub: number[], wear: Wear, thisYear: number) {
  const salesCount = soldPricesRub.length;
  if (salesCount < MIN_SALES) return { salesCount, estimateMinRub: null, estimateMaxRub: null };
  // Whole percentages are multiplied first, so that only the last division can round.
  const scaled = median(soldPricesRub) * keptPct(wear, thisYear);
  return {
    salesCount,
    estimateMinRub: Math.round((scaled * (100 - SPREAD_PCT)) / 10_000),
    estimateMaxRub: Math.round((scaled * (100 + SPREAD_PCT)) / 10_000),
  };
}
