import type { Platform } from './platform';

const REPAIR_SECONDS = 2;

export type InTurn = (update: () => Promise<void>) => Promise<void>;

/**
 * Runs a cache's updates one at a time, so that an older reading never lands on a newer one. After
 * a failed update or missed events it rebuilds the cache, until that succeeds.
 */
export function cacheUpdates(
  { events, sweeps }: Platform,
  name: string,
  rebuild: () => Promise<void>,
): InTurn {
  let updates: Promise<unknown> = Promise.resolve();
  let hasMissedUpdate = false;

  const inTurn: InTurn = update => {
    const done = updates.then(update);
    updates = done.catch(() => (hasMissedUpdate = true));
    return done;
  };
  const repair = () =>
    inTurn(() => {
      hasMissedUpdate = false;
      return rebuild();
    });

  events.afterGap(repair);
  sweeps.every(`repair the ${name}`, REPAIR_SECONDS, async () => {
    if (hasMissedUpdate) await repair();
  });
  return inTurn;
}
