import { sandboxApi, type ParsedInputOf } from '@hantar/core';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

type Chances = ParsedInputOf<typeof sandboxApi.faults>['body'];

/** Decides, from a seed, which calls and notices go wrong. */
export class Faults {
  #chances = sandboxApi.faults.body.parse({});
  #random = xoroshiro128plus(this.#chances.seed);

  set(chances: Chances): void {
    this.#chances = chances;
    this.#random = xoroshiro128plus(chances.seed);
  }

  strikes(fault: Exclude<keyof Chances, 'seed'>): boolean {
    return uniformFloat64(this.#random) < this.#chances[fault];
  }
}
