import type { Tone } from '../theme';
import { createStore } from '../utils/store';

export interface PendingToast {
  text: string;
  tone: Tone;
  action?: { label: string; onPress: () => void };
}

/** The toast on screen. A new one replaces it. */
export const currentToast = createStore<PendingToast | null>(null);

export function toast(text: string, tone: Tone = 'success', action?: PendingToast['action']): void {
  currentToast.set({ text, tone, action });
}
