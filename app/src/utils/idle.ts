const LONGEST_WAIT_MS = 1000;
/** Safari does not say when it is idle. */
const GUESSED_WAIT_MS = 100;

/** Calls back once nothing is left to draw, and returns a way to cancel. */
export function whenIdle(work: () => void): () => void {
  if (typeof requestIdleCallback === 'undefined') {
    const timer = setTimeout(work, GUESSED_WAIT_MS);
    return () => clearTimeout(timer);
  }
  const request = requestIdleCallback(work, { timeout: LONGEST_WAIT_MS });
  return () => cancelIdleCallback(request);
}
