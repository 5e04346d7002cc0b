import { phaseOf, SECOND, type Order, type Phase } from '@hantar/core';
import { useSyncExternalStore } from 'react';
import { serverNow } from '../services/server/clock.ts';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND);
  return () => clearInterval(timer);
}

/** An order's phase. The passing of time renders the caller only when it changes the phase. */
export function usePhase(order: Order): Phase {
  useSyncExternalStore(everySecond, () => phaseOf(order, serverNow()).kind);
  return phaseOf(order, serverNow());
}
