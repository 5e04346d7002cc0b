import { useEffect, useState } from 'react';
import { z } from 'zod';
import { createStoredStore } from '../session/stored-store.ts';

/** Smaller differences are network delay, and following them would make countdowns stutter. */
const TOLERANCE_MS = 1000;

/** Stored, so that a start without a network still judges ages by the server's clock. */
const useOffset = createStoredStore({
  name: 'clock',
  scope: 'device',
  schema: z.object({ offsetMs: z.number() }),
  initial: { offsetMs: 0 },
});

/** The server's time in epoch milliseconds. Use it, not the device's, for every age and deadline. */
export function serverNow(): number {
  return Date.now() + useOffset.getState().offsetMs;
}

export function noteServerTime(epochMs: number): void {
  if (Math.abs(epochMs - serverNow()) > TOLERANCE_MS) {
    useOffset.setState({ offsetMs: epochMs - Date.now() });
  }
}

/** `serverNow()`, renewed at each interval and at once when the server's clock jumps. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, intervalMs);
    const unsubscribe = useOffset.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
