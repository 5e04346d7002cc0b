import type { ServerEvent, Topic } from '@hantar/core';
import type { Signal } from './bus.ts';
import type { Config } from './config.ts';
import type { Db } from './database/database.ts';
import type { Writes } from './database/writes.ts';
import { timers } from './tables.ts';

/**
 * What a subject tells those above it, by name. Each adds its own by augmenting this interface.
 * Reactions run inside the transaction that raised the event, and a refusal from one undoes it.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the platform raises none
export interface Events {}

export type Reactions = {
  [E in keyof Events]?: (work: Work, event: Events[E]) => Promise<void>;
};

/**
 * One transaction, with everything that must commit or vanish with it. Inside one, never use
 * `services.db`, call an outside service or hash a password: each holds up or deadlocks the rest.
 */
export class Work {
  readonly db: Db;
  readonly now: Date;
  readonly config: Config;
  /** Sent by the next `flush`, which comes before the commit at the latest. */
  readonly writes: Writes;
  /** Published once the transaction has committed. */
  readonly signals: Signal[] = [];
  hasDueTimer = false;
  readonly #reactions: readonly Reactions[];
  readonly #unraised: (() => Promise<void>)[] = [];

  constructor(db: Db, writes: Writes, now: Date, config: Config, reactions: readonly Reactions[]) {
    this.db = db;
    this.writes = writes;
    this.now = now;
    this.config = config;
    this.#reactions = reactions;
  }

  async raise<E extends keyof Events>(name: E, event: Events[E]): Promise<void> {
    for (const reactions of this.#reactions) await reactions[name]?.(this, event);
  }

  /** Raises an event once the waiting writes are made, so that reactions can read them. */
  raiseOnFlush<E extends keyof Events>(name: E, event: Events[E]): void {
    this.#unraised.push(() => this.raise(name, event));
  }

  async flush(): Promise<void> {
    this.writes.send();
    if (this.#unraised.length === 0) return;
    for (const raise of this.#unraised.splice(0)) await raise();
    await this.flush();
  }

  /** Sets a timer, or moves it if one of this kind and key is already set. */
  schedule({ kind }: { kind: string }, key: string, dueAt: Date = this.now): void {
    this.writes.upsert(timers, { kind, key }, { dueAt, claim: null, attempts: 0 });
    this.hasDueTimer ||= dueAt <= this.now;
  }

  unschedule({ kind }: { kind: string }, key: string): void {
    this.writes.delete(timers, { kind, key });
  }

  /** Sends an event to a customer's sockets after the commit. */
  tell(userId: string, event: ServerEvent): void {
    this.signals.push({ kind: 'event', userId, text: JSON.stringify(event) });
  }

  /** Has a customer's open apps fetch these topics again after the commit. */
  markStale(userId: string, ...topics: Topic[]): void {
    this.tell(userId, { type: 'stale', topics });
  }
}
