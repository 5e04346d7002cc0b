import { doneSchema, type Endpoint } from '@hantar/core';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { z } from 'zod';

const chance = z.number().min(0).max(1).default(0);

const faultsSchema = z.object({
  seed: z.int().default(1),
  /** A call is turned away with a 429, and has no effect. */
  refusedCall: chance,
  /** A call takes effect, and its connection is cut. */
  lostReply: chance,
  /** A call takes effect, and is never answered. */
  timeout: chance,
  lostNotice: chance,
  repeatedNotice: chance,
  /** A notice is held back until one that was sent after it has gone, or the faults change. */
  lateNotice: chance,
  failedPayout: chance,
});
type Chances = z.output<typeof faultsSchema>;

export const setFaults = {
  method: 'POST',
  path: '/sandbox/faults',
  access: 'public',
  summary: 'Make the processor and the bank unreliable. An empty body mends them',
  body: faultsSchema,
  reply: doneSchema,
} as const satisfies Endpoint;

/** Decides, from a seed, which calls and notices go wrong. */
export class Faults {
  #chances = faultsSchema.parse({});
  #random = xoroshiro128plus(this.#chances.seed);

  set(chances: Chances): void {
    this.#chances = chances;
    this.#random = xoroshiro128plus(chances.seed);
  }

  strikes(fault: Exclude<keyof Chances, 'seed'>): boolean {
    return uniformFloat64(this.#random) < this.#chances[fault];
  }
}
