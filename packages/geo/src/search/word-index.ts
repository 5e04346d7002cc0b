import FlatQueue from 'flatqueue';
import SearchableMap from 'minisearch/SearchableMap';
import { SPELLINGS } from '../address/abbreviations.ts';
import { isNumber, weightOf } from '../address/words.ts';

const MIN_SHORTLIST = 25;
const MAX_SHORTLIST = 200;
/** Past the minimum, an item is listed only if it is within about one word of the best. */
const MAX_LAG = 1.2;

/** How surely a typed word means an indexed one. */
export const LIKENESS = {
  same: 1,
  unfinished: 0.9,
  typo: 0.8,
  shortened: 0.7,
  loose: 0.6,
} as const;

/** The indexed words that one typed word may mean, each with its likeness. */
export type Meanings = Map<string, number>;

export interface WordIndex<Item> {
  has(word: string): boolean;
  meaningsOf(word: string, options: { mayBeUnfinished: boolean }): Meanings;
  /** The items that hold the most of the typed words, for closer scoring. */
  shortlist(typed: Meanings[]): Item[];
}

/**
 * `rank` orders items that hold the same typed words, and stays under 0.1. The items that
 * `competesApart` picks have their own places on a shortlist, which the others cannot take.
 */
export function createWordIndex<Item extends { words: string[] }>(
  items: Item[],
  rank: (item: Item) => number,
  competesApart: (item: Item) => boolean,
): WordIndex<Item> {
  const holders = new Map<string, number[]>([...SPELLINGS.keys()].map((word) => [word, []]));
  items.forEach((item, id) => {
    for (const word of item.words) {
      if (!holders.get(word)?.push(id)) holders.set(word, [id]);
    }
  });
  const vocabulary = SearchableMap.from<number[]>(holders);
  const ranks = Float32Array.from(items, rank);
  const isApart = items.map(competesApart);

  function meaningsOf(typed: string, { mayBeUnfinished }: { mayBeUnfinished: boolean }): Meanings {
    const meanings: Meanings = new Map();
    const add = (words: Iterable<string>, likeness: number): void => {
      for (const word of words) meanings.set(word, Math.max(likeness, meanings.get(word) ?? 0));
    };
    add(SPELLINGS.get(typed) ?? [typed], LIKENESS.same);
    // A number one digit off is another address, not a typo.
    if (isNumber(typed)) return meanings;
    if (mayBeUnfinished || typed.length >= 3) {
      add(
        vocabulary.atPrefix(typed).keys(),
        mayBeUnfinished ? LIKENESS.unfinished : LIKENESS.shortened,
      );
    }
    if (typed.length >= 2) {
      const slips = [...vocabulary.fuzzyGet(typed, 1).keys(), ...swapsOf(typed)];
      const words = slips.flatMap((word) => SPELLINGS.get(word) ?? word);
      const isPlausible = typed.length >= 5 || !holders.has(typed);
      add(
        words.filter((word) => !isNumber(word)),
        isPlausible ? LIKENESS.typo : LIKENESS.loose,
      );
    }
    if (typed.length >= 7 && !holders.has(typed)) {
      add(vocabulary.fuzzyGet(typed, 2).keys(), LIKENESS.loose);
    }
    return meanings;
  }

  function shortlist(typed: Meanings[]): Item[] {
    const totals = new Float32Array(items.length);
    const found: number[] = [];
    let top = 0;
    for (const meanings of typed) {
      const earned = new Float32Array(items.length);
      for (const [word, likeness] of meanings) {
        const points = likeness * weightOf(word);
        for (const id of holders.get(word) ?? []) {
          const gain = points - (earned[id] ?? 0);
          if (gain <= 0) continue;
          if (totals[id] === 0) found.push(id);
          const total = (totals[id] || (ranks[id] ?? 0)) + gain;
          earned[id] = points;
          totals[id] = total;
          top = Math.max(top, total);
        }
      }
    }
    const groups = [new FlatQueue<number>(), new FlatQueue<number>()] as const;
    for (const id of found) {
      const group = groups[isApart[id] ? 1 : 0];
      group.push(id, totals[id] ?? 0);
      const isWeak = (group.peekValue() ?? 0) < top - MAX_LAG;
      if (group.length > (isWeak ? MIN_SHORTLIST : MAX_SHORTLIST)) group.pop();
    }
    return groups.flatMap((group) =>
      Array.from({ length: group.length }).flatMap(() => items[group.pop() ?? -1] ?? []),
    );
  }

  return { has: (word) => holders.has(word), meaningsOf, shortlist };
}

/** The word with each pair of neighbouring letters swapped, which edit distance counts twice. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}
