import type { User } from '@car-marketplace/contract/auth/records';
import { useSyncExternalStore } from 'react';

import { session } from '../services/session';

/** The signed-in user, or null for a guest. */
export function useUser(): User | null {
  return useSyncExternalStore(session.subscribe, () => session.get()?.user ?? null);
}
