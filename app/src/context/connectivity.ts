import { useSyncExternalStore } from 'react';

import { online } from '../services/connectivity';

export function useOnline(): boolean {
  return useSyncExternalStore(online.subscribe, online.get);
}
