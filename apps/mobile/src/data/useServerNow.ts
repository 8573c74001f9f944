import { useEffect, useReducer } from 'react';

import { serverNow } from '../api/serverTime';

/** The server's time in ms, rendering again this often. */
export function useServerNow(everyMs: number): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNow();
}
