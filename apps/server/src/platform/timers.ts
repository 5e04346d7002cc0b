import type { Services } from './services.ts';

/**
 * Work that must happen at or after a time, whatever becomes of the process. It runs at least once,
 * outside any transaction, so `run` reads the current state and does nothing if nothing is left to do.
 */
export interface Timer {
  kind: string;
  /** Makes it a routine: it runs at first start, and this many milliseconds after each run. */
  every?: number;
  run(services: Services, key: string): Promise<void>;
}
