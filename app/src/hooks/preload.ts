import { useEffect, useState } from 'react';

import { useOnline } from '../context/connectivity';
import { whenIdle } from '../utils/idle';
import type { Preloadable } from '../utils/loadedOnSight';

/** Loads a component's code when the app is idle, and says once it has. A reconnection retries. */
export function usePreload({ preload }: Preloadable): boolean {
  const online = useOnline();
  const [isLoaded, setLoaded] = useState(false);
  useEffect(
    () =>
      whenIdle(() => {
        preload().then(
          () => setLoaded(true),
          () => undefined,
        );
      }),
    [preload, online],
  );
  return isLoaded;
}
