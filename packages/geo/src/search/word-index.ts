import FlatQueue from 'flatqueue';
import SearchableMap from 'minisearch/SearchableMap';
import { SPELLINGS } from './abbreviations.ts';
import { isNumber, weightOf } from './words.ts';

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
  /** The items that hold the most of the typed words: up to `limit` on each side of `divide`. */
  shortlists(typed: Meanings[], limit: number, divide: (item: Item) => boolean): Item[];
}

/** `rank` orders items that hold the same typed words, and stays under 0.1. */
export function createWordIndex<Item extends { words: string[] }>(
  items: Item[],
  rank: (item: Item) => number,
): WordIndex<Item> {
  const holders = new Map<string, number[]>([...SPELLINGS.keys()].map((word) => [word, []]));
  items.forEach((item, id) => {
    for (const word of item.words) {
      if (!holders.get(word)?.push(id)) holders.set(word, [id]);
    }
  });
  const vocabulary = SearchableMap.from<number[]>(holders);
  const ranks = Float32Array.from(items, rank);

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

  function shortlists(typed: Meanings[], limit: number, divide: (item: Item) => boolean): Item[] {
    const totals = new Float32Array(items.length);
    for (const meanings of typed) {
      const best = new Float32Array(items.length);
      for (const [word, likeness] of meanings) {
        const points = likeness * weightOf(word);
        for (const id of holders.get(word) ?? []) {
          const gain = Math.max(0, points - (best[id] ?? 0));
          best[id] = (best[id] ?? 0) + gain;
          totals[id] = (totals[id] || (ranks[id] ?? 0)) + gain;
        }
      }
    }
    const sides = [new FlatQueue<Item>(), new FlatQueue<Item>()] as const;
    totals.forEach((total, id) => {
      const item = total > 0 && items[id];
      if (!item) return;
      const side = sides[divide(item) ? 0 : 1];
      side.push(item, total);
      if (side.length > limit) side.pop();
    });
    return sides.flatMap((side) =>
      Array.from({ length: side.length }, () => side.pop() ?? []).flat(),
    );
  }

  return { has: (word) => holders.has(word), meaningsOf, shortlists };
}

/** The word with each pair of neighbouring letters swapped, which edit distance counts twice. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}
