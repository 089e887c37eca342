import { expect, it } from 'vitest';

import { estimate } from '../../src/selling/estimate';

const THIS_YEAR = 2027;
const MILLIONS = Array(5).fill(1_000_000);
const UNWORN = { year: 2022, mileageKm: 0, condition: 5, accidents: false };

function range(wear, prices = MILLIONS) {
  const { estimateMinRub, estimateMaxRub } = estimate(prices, { ...UNWORN, ...wear }, THIS_YEAR);
  return [estimateMinRub, estimateMaxRub];
}

it.each([
  [
    'adds the deductions up',
    { mileageKm: 100_000, condition: 4, accidents: true },
    771_900,
    888_100,
  ],
  ['counts only whole 10,000 km', { mileageKm: 84_999 }, 930_000, 1_070_000],
  ['takes 1% at the first whole 10,000 km', { mileageKm: 85_000 }, 920_700, 1_059_300],
  [
    "allows this year's car a year of driving",
    { year: 2027, mileageKm: 25_000 },
    920_700,
    1_059_300,
  ],
  ["allows next year's model the same", { year: 2028, mileageKm: 25_000 }, 920_700, 1_059_300],
  ['never goes below 30% of the base', { mileageKm: 5_000_000, condition: 1 }, 279_000, 321_000],
])('%s', (_behaviour, wear, min, max) => {
  expect(range(wear)).toEqual([min, max]);
});

it('rests on the median, so that one odd price does not move it', () => {
  expect(range({}, [9_000_000, 1_000_000, 1, 900_000, 1_100_000])).toEqual([930_000, 1_070_000]);
  expect(range({}, [1, 2, 900_000, 1_100_001, 8_000_000, 9_000_000])).toEqual([930_000, 1_070_001]);
});

it('gives no range from fewer than five sales', () => {
  expect(range({}, MILLIONS.slice(1))).toEqual([null, null]);
});
