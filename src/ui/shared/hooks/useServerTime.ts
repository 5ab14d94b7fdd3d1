import { useEffect, useReducer } from 'react';
import { getServerTime } from '@data/api/serverTime';

/** Returns the server's time in epoch milliseconds, and re-renders every intervalMs. */
export function useServerTime(intervalMs = 60_000): number {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getServerTime();
}
