import type { notifier as onPhone } from './notifier';

/** A page shows no system notifications, so each one becomes the app's own banner. */
export const notifier: typeof onPhone = {
  show: () => Promise.resolve(false),
  onTap: () => () => undefined,
  clear: () => Promise.resolve(),
};
