import { availableParallelism } from 'node:os';
import { setImmediate } from 'node:timers/promises';
import { Refusal, SECOND } from '@hantar/core';
import { LRUCache } from 'lru-cache';
import type { Config } from './config.ts';

/** The work that a caller gets at full speed. */
const BURST = 2 * SECOND;
/** The share of the process's time at which a burst is earned back. Under 5%, it stays out of others' p95. */
const SHARE = 0.025;
/** However long a piece of work took, the caller's next one waits no longer than this. */
const LONGEST_REST = 2 * SECOND;
const LONGEST_WAIT = 5 * SECOND;
/** More than the tiles of a large map. */
const LONGEST_LINE = 64;
/** In milliseconds. Requests that come closer together than this are one volley. */
const VOLLEY_GAP = 10;
/** Answering a flood as it arrives would keep waiting the connections that are queued behind it. */
const REFUSAL_PAUSE = SECOND / 2;
const CALLERS_KEPT = 20_000;

interface Line {
  /** What is waiting or running, oldest first. */
  jobs: Promise<unknown>[];
  /** When the next may start. The further in the past, the more of the burst is left. */
  readyAt: number;
  /** When the newest job came. */
  joinedAt: number;
}

const sleep = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Shares the process among callers who ask for costly work. Each has one piece running at a time,
 * and one who floods is slowed to a small share and refused the rest.
 */
export class Turns {
  readonly #lines = new LRUCache<string, Line>({
    max: CALLERS_KEPT,
    memoMethod: () => ({ jobs: [], readyAt: -Infinity, joinedAt: -Infinity }),
  });
  readonly #scale: number;
  readonly #atOnce: number;
  #latestStart: Promise<void> = Promise.resolve();

  constructor({ rateLimitScale }: Pick<Config, 'rateLimitScale'>) {
    this.#scale = rateLimitScale;
    this.#atOnce = Math.min(Math.ceil(rateLimitScale), availableParallelism());
  }

  /** Runs `work` in the caller's turn. All its time counts, so it should wait on no outside party. */
  async take<T>(caller: string, work: () => T | Promise<T>): Promise<T> {
    const line = this.#lines.memo(caller);
    if (line.jobs.length >= LONGEST_LINE * this.#scale) {
      // A flood forfeits the burst.
      line.readyAt = Math.max(line.readyAt, performance.now());
      return this.#refuse();
    }
    const job = this.#run(line, work);
    line.jobs.push(job);
    line.joinedAt = performance.now();
    return job.finally(() => line.jobs.splice(line.jobs.indexOf(job), 1));
  }

  /** One start in each turn of the event loop, so that other requests are served in between. */
  #nextStart(): Promise<void> {
    return (this.#latestStart = this.#latestStart.then(() => setImmediate()));
  }

  async #refuse(): Promise<never> {
    await sleep(REFUSAL_PAUSE);
    await this.#nextStart();
    throw new Refusal(
      'rate_limited',
      'That is too much at once. Please try again in a few seconds.',
    );
  }

  async #run<T>(line: Line, work: () => T | Promise<T>): Promise<T> {
    const deadline = performance.now() + LONGEST_WAIT;
    await Promise.allSettled([line.jobs.at(-this.#atOnce)]);
    // A volley is heard out before any more of it is served, since it may turn out to be a flood.
    while (line.jobs.length > 2 * this.#scale && performance.now() < line.joinedAt + VOLLEY_GAP) {
      await sleep(VOLLEY_GAP);
    }
    if (line.readyAt > deadline) return this.#refuse();
    const rest = line.readyAt - performance.now();
    if (rest > 0) await sleep(rest);
    await this.#nextStart();

    const start = performance.now();
    try {
      return await work();
    } finally {
      const [end, share] = [performance.now(), SHARE * this.#scale];
      const earnedBackAt = Math.max(line.readyAt, start - BURST / share) + (end - start) / share;
      line.readyAt = Math.min(earnedBackAt, end + LONGEST_REST);
    }
  }
}
