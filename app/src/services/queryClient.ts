import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { online } from './connectivity';

onlineManager.setEventListener(setOnline => online.subscribe(() => setOnline(online.get())));

focusManager.setEventListener(setFocused => {
  const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
  return () => subscription.remove();
});

export function createQueryClient(): QueryClient {
  // Offline, a call fails at once instead of waiting, and only the user ever repeats a write.
  const failAtOnce = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...failAtOnce, refetchOnReconnect: true },
      mutations: { ...failAtOnce, gcTime: 0 },
    },
  });
}
