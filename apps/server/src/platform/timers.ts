import type { Db } from './database/database.ts';
import type { Services } from './services.ts';
import { timers } from './tables.ts';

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

export async function setTimer(db: Db, { kind }: Timer, key: string, dueAt: Date): Promise<void> {
  await db
    .insert(timers)
    .values({ kind, key, dueAt })
    .onConflictDoUpdate({
      target: [timers.kind, timers.key],
      set: { dueAt, claim: null, attempts: 0 },
    });
}
