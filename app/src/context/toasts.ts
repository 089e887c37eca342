import type { Tone } from '../theme';
import { createStore } from '../utils/store';

export interface PendingToast {
  text: string;
  tone: Tone;
}

/** The toast on screen. A new one replaces it. */
export const currentToast = createStore<PendingToast | null>(null);

export function toast(text: string, tone: Tone = 'success'): void {
  currentToast.set({ text, tone });
}
