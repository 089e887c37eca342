import { createStore } from '../utils/store';

/** How far the server's clock is ahead of this device's, in milliseconds. */
export const clockLead = createStore(0);

/** Smaller differences are network delay, and following them would make countdowns stutter. */
const TOLERANCE_MS = 500;

export function serverNow(): number {
  return Date.now() + clockLead.get();
}

export function noteServerTime(milliseconds: number): void {
  if (Math.abs(milliseconds - serverNow()) > TOLERANCE_MS) clockLead.set(milliseconds - Date.now());
}
