import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useOnline } from '../context/connectivity';
import { whenIdle } from '../utils/idle';
import type { Preloadable } from '../utils/loadedOnSight';

/** Loads a component's code when the screen is idle, and says once it has. A reconnection retries. */
export function usePreload({ preload }: Preloadable): boolean {
  const online = useOnline();
  const isFocused = useIsFocused();
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    // A covered screen must not hold up the one above it.
    if (!isFocused) return;
    return whenIdle(() => {
      preload().then(
        () => setLoaded(true),
        () => undefined,
      );
    });
  }, [preload, online, isFocused]);
  return isLoaded;
}
