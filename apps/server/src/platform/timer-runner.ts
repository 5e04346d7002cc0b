import { randomUUID } from 'node:crypto';
import { HOUR, SECOND } from '@hantar/core';
import { and, eq, inArray, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import { after } from './clock.ts';
import { prepared } from './database/prepared.ts';
import type { Services } from './services.ts';
import { timers } from './tables.ts';
import type { Timer } from './timers.ts';

const POLL_INTERVAL = 500;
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

/** Claims and runs due timers. Any number of servers can do so on one database. */
export class TimerRunner {
  readonly #services: Services;
  readonly #timers: Map<string, Timer>;
  #poll: NodeJS.Timeout | undefined;
  #latestPass: Promise<void> = Promise.resolve();
  #waitingPass: Promise<void> | undefined;
  #isStopped = false;

  constructor(services: Services, known: readonly Timer[]) {
    this.#services = services;
    this.#timers = new Map(known.map((timer) => [timer.kind, timer]));
  }

  async start(): Promise<void> {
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
    this.#poll = setInterval(() => void this.runDue(), POLL_INTERVAL);
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    clearInterval(this.#poll);
    await this.#latestPass;
  }

  /** Resolves once nothing is due. Never await it from a timer. */
  runDue(): Promise<void> {
    this.#waitingPass ??= this.#latestPass = this.#latestPass.then(async () => {
      this.#waitingPass = undefined;
      await this.#drain().catch((err: unknown) => {
        this.#services.log.error({ err }, 'Could not run timers');
      });
    });
    return this.#waitingPass;
  }

  async #drain(): Promise<void> {
    while (!this.#isStopped) {
      const claim = randomUUID();
      const due = await this.#claim(claim);
      if (due.length === 0) return;
      await Promise.all(due.map((row) => this.#run(row, claim)));
    }
  }

  #claim(claim: string): Promise<TimerRow[]> {
    const { db, clock } = this.#services;
    const now = clock.now();
    const due = db.$with('due').as(
      db
        .select({ kind: timers.kind, key: timers.key })
        .from(timers)
        // A kind that this server does not know belongs to a newer one.
        .where(and(lte(timers.dueAt, now), inArray(timers.kind, [...this.#timers.keys()])))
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
