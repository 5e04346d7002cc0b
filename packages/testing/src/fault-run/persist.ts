import { setTimeout } from 'node:timers/promises';
import { isRefusal } from '@hantar/core';

const RETRY_AFTER = 100;
const MAX_TRIES = 3000;

/** Repeats a call until it is answered, through outages and restarts. */
export async function persist<T>(send: () => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await send();
    } catch (error) {
      const isFinal = isRefusal(error) && error.code !== 'unavailable';
      if (isFinal || tries === MAX_TRIES) throw error;
      await setTimeout(RETRY_AFTER);
    }
  }
}
