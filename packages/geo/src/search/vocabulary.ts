import SearchableMap from 'minisearch/SearchableMap';
import { SPELLINGS } from '../address/abbreviations.ts';
import { isNumber } from '../address/words.ts';
import type { Token } from './query.ts';

/** How surely a typed word means one of the map's. */
export const LIKENESS = {
  same: 1,
  unfinished: 0.9,
  typo: 0.8,
  shortened: 0.7,
  loose: 0.6,
} as const;

/** No word of a name is longer, and the search for typos grows with the length. */
const MAX_LETTERS = 20;

export interface TypedWord extends Token {
  /** The map's words that it may mean, each with its likeness, apart from those that it begins. */
  meanings: Map<string, number>;
  isUnfinished: boolean;
}

export function likenessOf(typed: TypedWord, word: string): number {
  const likeness = typed.meanings.get(word) ?? 0;
  const begins = typed.isUnfinished && word.startsWith(typed.word);
  return begins ? Math.max(likeness, LIKENESS.unfinished) : likeness;
}

/** The words of a map's names. */
export interface Vocabulary {
  has(word: string): boolean;
  /** Whether any word starts with these letters. */
  begins(letters: string): boolean;
  startingWith(letters: string): Iterable<string>;
  /** A word and its abbreviations. */
  spellingsOf(word: string): TypedWord['meanings'];
  /** Those, and the words that it may be a slip or short for. */
  correctionsOf(word: string): TypedWord['meanings'];
}

/**
 * Where a map lacks most names, an unknown word is more often right than a slip for a known one, so
 * only a long word with a single slip is corrected.
 */
export function createVocabulary(
  words: Iterable<string>,
  { hasEveryRoad }: { hasEveryRoad: boolean },
): Vocabulary {
  const known = new Set([...words, ...SPELLINGS.keys()]);
  // A number one digit off is another address, not a typo.
  const tree = SearchableMap.from(
    [...known].filter((word) => !isNumber(word)).map((word) => [word, 0]),
  );

  function spellingsOf(word: string): TypedWord['meanings'] {
    return new Map((SPELLINGS.get(word) ?? [word]).map((spelling) => [spelling, LIKENESS.same]));
  }

  function correctionsOf(typed: string): TypedWord['meanings'] {
    const meanings = spellingsOf(typed);
    const { length } = typed;
    if (isNumber(typed) || length < (hasEveryRoad ? 2 : 5) || length > MAX_LETTERS) return meanings;
    const add = (some: Iterable<string>, likeness: number): void => {
      for (const word of some) meanings.set(word, Math.max(likeness, meanings.get(word) ?? 0));
    };
    const slips = [
      ...tree.fuzzyGet(typed, 1).keys(),
      ...swapsOf(typed).filter((word) => known.has(word)),
    ];
    add(
      slips.flatMap((word) => SPELLINGS.get(word) ?? word).filter((word) => !isNumber(word)),
      length >= 5 || !known.has(typed) ? LIKENESS.typo : LIKENESS.loose,
    );
    if (!hasEveryRoad) return meanings;
    if (length >= 3) add(tree.atPrefix(typed).keys(), LIKENESS.shortened);
    if (length >= 7 && slips.length === 0) {
      add(tree.fuzzyGet(typed, 2).keys(), LIKENESS.loose);
    }
    return meanings;
  }

  return {
    has: (word) => known.has(word),
    begins: (letters) => !tree.atPrefix(letters).keys().next().done,
    startingWith: (letters) => tree.atPrefix(letters).keys(),
    spellingsOf,
    correctionsOf,
  };
}

/** The word with each pair of neighbouring letters swapped, which edit distance counts twice. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}
