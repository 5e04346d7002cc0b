import { randomUUID } from 'node:crypto';
import { HOUR, SECOND } from '@hantar/core';
import { and, eq, inArray, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import { after } from './clock.ts';
import { prepared } from './database/prepared.ts';
import type { Services, Timer } from './services.ts';
import { timers } from './tables.ts';

const POLL_INTERVAL = 500;
/** How many are claimed at once, and how many of a kind must be running for the rest of it to wait. */
const BATCH_SIZE = 20;
/** How long a timer stays with a server that has died before another takes it. */
const LEASE = 60 * SECOND;
/** With the backoff below, a timer is tried for about a day before it is left for the operator. */
const MAX_ATTEMPTS = 36;

type TimerRow = typeof timers.$inferSelect;
type Claimed = Record<'kind' | 'key' | 'claim', string>;

/** A timer that was set again while it ran is no longer under this claim. */
function isClaimed({ kind, key, claim }: Claimed): SQL | undefined {
  return and(eq(timers.kind, kind), eq(timers.key, key), eq(timers.claim, claim));
}

const deleteTimer = prepared((db, timer: Claimed) => db.delete(timers).where(isClaimed(timer)));

/**
 * Claims and runs due timers. Any number of servers can do so on one database. A timer waits only
 * for others of its kind, so a kind that calls one outside party keeps that party's delays to itself.
 */
export class TimerRunner {
  readonly #services: Services;
  readonly #timers: Map<string, Timer>;
  readonly #mayRun: () => Promise<boolean>;
  /** Each run under way, and its kind. */
  readonly #running = new Map<Promise<void>, string>();
  #runsStarted = 0;
  #poll: NodeJS.Timeout | undefined;
  #latestPass: Promise<void> = Promise.resolve();
  #waitingPass: Promise<void> | undefined;
  #needsSetUp = false;
  #isStopped = false;

  constructor(services: Services, known: readonly Timer[], mayRun: () => Promise<boolean>) {
    this.#services = services;
    this.#timers = new Map(known.map((timer) => [timer.kind, timer]));
    this.#mayRun = mayRun;
  }

  async start(): Promise<void> {
    this.#needsSetUp = true;
    this.#poll = setInterval(() => void this.startDue(), POLL_INTERVAL);
    await this.startDue();
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    clearInterval(this.#poll);
    await this.#latestPass;
    await Promise.all(this.#running.keys());
  }

  /** Starts what is due, and does not wait for it to finish. */
  startDue(): Promise<void> {
    this.#waitingPass ??= this.#latestPass = this.#latestPass.then(() => {
      this.#waitingPass = undefined;
      return this.#pass().catch(this.#logFailure);
    });
    return this.#waitingPass;
  }

  /** Resolves once nothing is due or running. Never await it from a timer. */
  async runDue(): Promise<void> {
    for (let seen = -1; seen !== this.#runsStarted;) {
      seen = this.#runsStarted;
      await Promise.all(this.#running.keys());
      await this.startDue();
    }
  }

  readonly #logFailure = (err: unknown): void => {
    this.#services.log.error({ err }, 'Could not run timers');
  };

  async #setUp(): Promise<void> {
    const { clock, config, db } = this.#services;
    const dueAt = clock.now();
    // The embedded database has one server, so any lease on it belongs to a process that has died.
    if (!config.databaseUrl) {
      await db.update(timers).set({ dueAt, claim: null }).where(isNotNull(timers.claim));
    }
    for (const { kind, every } of this.#timers.values()) {
      if (every === undefined) continue;
      await db.insert(timers).values({ kind, key: '', dueAt }).onConflictDoNothing();
    }
    this.#needsSetUp = false;
  }

  async #pass(): Promise<void> {
    while (!this.#isStopped && (await this.#mayRun())) {
      if (this.#needsSetUp) await this.#setUp();
      const claim = randomUUID();
      const due = await this.#claim(claim);
      for (const row of due) this.#start(row, claim);
      if (due.length < BATCH_SIZE) return;
    }
  }

  #hasRoom(kind: string): boolean {
    return [...this.#running.values()].filter((each) => each === kind).length < BATCH_SIZE;
  }

  #start(row: TimerRow, claim: string): void {
    const run = this.#run(row, claim)
      .catch(this.#logFailure)
      .finally(() => {
        if (!this.#hasRoom(row.kind)) void this.startDue();
        this.#running.delete(run);
      });
    this.#running.set(run, row.kind);
    this.#runsStarted++;
  }

  #claim(claim: string): Promise<TimerRow[]> {
    const { db, clock } = this.#services;
    const now = clock.now();
    // A kind that this server does not know belongs to a newer one.
    const kinds = [...this.#timers.keys()].filter((kind) => this.#hasRoom(kind));
    const due = db.$with('due').as(
      db
        .select({ kind: timers.kind, key: timers.key })
        .from(timers)
        .where(and(lte(timers.dueAt, now), inArray(timers.kind, kinds)))
        .orderBy(timers.dueAt)
        .limit(BATCH_SIZE)
        .for('update', { skipLocked: true }),
    );
    return db
      .with(due)
      .update(timers)
      .set({ claim, dueAt: after(now, LEASE), attempts: sql`${timers.attempts} + 1` })
      .where(sql`(${timers.kind}, ${timers.key}) in (select kind, key from ${due})`)
      .returning();
  }

  async #run({ kind, key, attempts }: TimerRow, claim: string): Promise<void> {
    const { db, clock, log } = this.#services;
    const timer = this.#timers.get(kind);
    const ours = { kind, key, claim };
    try {
      await timer?.run(this.#services, key);
    } catch (err) {
      const isDead = attempts >= MAX_ATTEMPTS && timer?.every === undefined;
      log.error({ err, kind, key, attempts }, isDead ? 'Gave up on a timer' : 'A timer failed');
      const dueAt = isDead ? null : after(clock.now(), Math.min(2 ** attempts * SECOND, HOUR));
      await db.update(timers).set({ dueAt, claim: null }).where(isClaimed(ours));
      return;
    }
    if (timer?.every === undefined) {
      await deleteTimer(db, ours);
    } else {
      const dueAt = after(clock.now(), timer.every);
      await db.update(timers).set({ dueAt, claim: null, attempts: 0 }).where(isClaimed(ours));
    }
  }
}
