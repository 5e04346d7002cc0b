import type { Geo } from '@hantar/geo';
import type { Bus } from './bus.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Db } from './database/database.ts';
import type { Router } from './http/router.ts';
import type { Log } from './log.ts';
import type { Senders } from './outbound/senders.ts';
import type { Sockets } from './sockets.ts';
import type { Turns } from './turns.ts';
import type { Reactions, Work } from './work.ts';

/** What routes and timers work with. */
export interface Services {
  config: Config;
  clock: Clock;
  log: Log;
  /** For reads, and for a lone write that nobody needs to hear of. */
  db: Db;
  geo: Geo;
  bus: Bus;
  sockets: Sockets;
  senders: Senders;
  turns: Turns;
  /** The base of links that leave the app. */
  publicUrl(): string;
  transact<T>(run: (work: Work) => Promise<T>): Promise<T>;
}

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

/** One folder's share of the server. */
export interface Subject {
  /** Adds its routes and bus listeners. */
  mount?(router: Router, services: Services): void;
  timers?: Timer[];
  reactions?: Reactions;
}
