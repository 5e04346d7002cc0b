import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@hantar/core';
import type { Log } from '@hantar/server';

/** Runs `tick` once a second, one at a time, until closed. Closing waits for the one under way. */
export function everySecond(
  who: string,
  tick: () => Promise<unknown>,
  log: Log,
): { close(): Promise<void> } {
  const stop = new AbortController();
  const { signal } = stop;

  async function run(): Promise<void> {
    while (!signal.aborted) {
      const pause = sleep(SECOND, null, { signal }).catch(() => null);
      await tick().catch((err: unknown) => log.warn({ err }, `${who} will try again`));
      await pause;
    }
  }

  const running = run();
  return {
    async close() {
      stop.abort();
      await running;
    },
  };
}
