import { useEffect, useState } from 'react';
import { create } from 'zustand';

/** Smaller differences are network delay, and following them would make countdowns stutter. */
const TOLERANCE_MS = 1000;

const useOffset = create(() => ({ offsetMs: 0 }));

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
