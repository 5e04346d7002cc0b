import { sandboxApi, type ParsedInputOf } from '@hantar/core';
import { seededRandom } from '../random.ts';

type Chances = ParsedInputOf<typeof sandboxApi.faults>['body'];

/** Decides, from a seed, which calls and notices go wrong. */
export class Faults {
  #chances = sandboxApi.faults.body.parse({});
  #random = seededRandom(this.#chances.seed);

  set(chances: Chances): void {
    this.#chances = chances;
    this.#random = seededRandom(chances.seed);
  }

  strikes(fault: Exclude<keyof Chances, 'seed'>): boolean {
    return this.#random() < this.#chances[fault];
  }
}
