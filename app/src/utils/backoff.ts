const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** Doubles with each failure. Half is left to chance, so that phones do not all return at once. */
export function backoffMs(failures: number, random = Math.random): number {
  const ceiling = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures);
  return (ceiling * (1 + random())) / 2;
}
