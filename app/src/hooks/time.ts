import { useEffect, useState } from 'react';

import { clockLead, serverNow } from '../services/serverClock';

/** The server's time in milliseconds, renewed on every tick. */
export function useNow(tickMs = 1000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, tickMs);
    const unsubscribe = clockLead.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [tickMs]);
  return now;
}

/** Milliseconds until an instant by the server's clock; 0 once it has passed, or without one. */
export function useCountdown(deadline: string | null | undefined): number {
  const now = useNow();
  return deadline ? Math.max(0, Date.parse(deadline) - now) : 0;
}
