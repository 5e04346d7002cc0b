import type { StreetAddress } from '../pack/source.ts';
import { STREET_TYPE_WORDS } from '../address/abbreviations.ts';
import { isArea, prominenceOf, type Entry } from './entries.ts';
import type { Token } from './query.ts';
import { LIKENESS, type Meanings } from './word-index.ts';
import { isFiller, isNumber, weightOf } from '../address/words.ts';

/** What each quality adds to a score, beside the share of the query that a match explains. */
const POINTS = { name: 0.3, order: 0.15, prominence: 0.27, onRoad: 0.35, inBuilding: 0.29 };
/** How far a guess explains the block and street that it could not find. */
const GUESSED = 0.45;
const MAX_BLOCKS = 4;

export interface TypedWord extends Token {
  meanings: Meanings;
}

export interface Match {
  entry: Entry;
  /** The block that the query names on this road or in this building. */
  address?: StreetAddress;
  /** The query is an address that the pack lacks, somewhere on this road or in this area. */
  isGuess: boolean;
  /** The share of the query's words that the match explains, from 0 to 1. */
  explained: number;
  /** The whole name was typed, and the block too if there is one. */
  isComplete: boolean;
  /** The typed words that nothing in the match explains. */
  unexplained: string[];
  score: number;
}

/** Words that are true of a match without being in its name, such as the road a shop is on. */
export type ContextOf = (match: Match) => string[];

/** How an entry's name lies in the query. */
interface Alignment {
  /** For each typed word, its likeness to the name's word that it matched, or 0. */
  likeness: number[];
  /** The share of the name that was typed. */
  named: number;
  /** The share of the name's neighbouring words that were typed in that order. */
  ordered: number;
  /** Every word but the street type was typed. */
  namesArea: boolean;
}

/** The ways in which an entry may be what was typed: itself, a block on it, or a guess. */
export function matchesOf(entry: Entry, typed: TypedWord[], contextOf?: ContextOf): Match[] {
  const alignment = align(entry, typed);
  const { likeness } = alignment;
  const spare = typed.flatMap((token, at) => (likeness[at] ? [] : [{ ...token, at }]));
  const numbers = spare.filter(({ word }) => /\d/.test(word));

  function scored(explains: number[], found: Partial<Match>, bonus: number): Match {
    const match = matchFrom(entry, typed, alignment, explains, found, bonus);
    if (!contextOf || match.isGuess || match.unexplained.length === 0) return match;
    const context = contextOf(match);
    const withContext = typed.map(
      ({ meanings }, at) =>
        explains[at] ||
        LIKENESS.typo * Math.max(0, ...context.map((word) => meanings.get(word) ?? 0)),
    );
    return matchFrom(entry, typed, alignment, withContext, found, bonus);
  }

  const marked = numbers.filter((token) => token.isBlock);
  const blocks = (marked.length > 0 ? marked : numbers).flatMap(({ word, at }) => {
    const { addresses, isExact } = blocksLike(word, entry, at === typed.length - 1);
    const explains = likeness.with(at, isExact ? LIKENESS.same : LIKENESS.loose);
    return addresses.map((address) => {
      const match = scored(
        explains,
        { address },
        entry.kind === 'road' ? POINTS.onRoad : POINTS.inBuilding,
      );
      return { ...match, isComplete: match.isComplete && isExact };
    });
  });
  if (blocks.some((match) => match.isComplete)) return blocks;

  const matches = [...blocks, scored(likeness, {}, POINTS.prominence * prominenceOf(entry))];
  const isAddressWord = (word: string): boolean => isNumber(word) || STREET_TYPE_WORDS.has(word);
  const mayHoldAddress = isArea(entry) || entry.kind === 'station';
  if (mayHoldAddress && alignment.namesArea && spare.some(({ word }) => isAddressWord(word))) {
    const explains = typed.map(
      ({ word }, at) => likeness[at] || (isAddressWord(word) ? GUESSED : GUESSED / 2),
    );
    matches.push(scored(explains, { isGuess: true }, 0));
  }
  return matches;
}

function matchFrom(
  entry: Entry,
  typed: TypedWord[],
  { named, ordered }: Alignment,
  explains: number[],
  found: Partial<Match>,
  bonus: number,
): Match {
  let total = 0;
  let covered = 0;
  const unexplained: string[] = [];
  typed.forEach(({ word }, at) => {
    const likeness = explains[at] ?? 0;
    if (likeness === 0 && isFiller(word)) return;
    if (likeness === 0) unexplained.push(word);
    total += weightOf(word);
    covered += weightOf(word) * likeness;
  });
  const explained = covered / total;
  // Being well known must not lift a match over one that explains more of the query.
  const earned = unexplained.length === 0 ? bonus : bonus / 5;
  const score = explained + POINTS.name * named + POINTS.order * ordered + earned;
  return {
    entry,
    isGuess: false,
    explained,
    isComplete: named > 0.9,
    unexplained,
    score,
    ...found,
  };
}

function align(entry: Entry, typed: TypedWord[]): Alignment {
  const likeness = typed.map(() => 0);
  let previous = -2;
  let inOrder = 0;
  let total = 0;
  let named = 0;
  let namesArea = true;
  for (const [index, word] of entry.words.entries()) {
    let best = { at: -2, likeness: 0, points: 0 };
    for (const [at, token] of typed.entries()) {
      const like = likeness[at] || token.isBlock ? 0 : (token.meanings.get(word) ?? 0);
      // Of two fitting words, as in "1 Tuas Avenue 1", the one in sequence is the name's.
      const points = like > 0 && at === previous + 1 ? like + 0.25 : like;
      if (points > best.points) best = { at, likeness: like, points };
    }
    const isImplied = entry.kind === 'station' && index > 0 && /^(mrt|lrt|station)$/.test(word);
    if (best.likeness > 0) {
      likeness[best.at] = best.likeness;
      named += weightOf(word);
      if (best.at === previous + 1) inOrder++;
    } else if (isImplied) {
      continue;
    } else if (weightOf(word) === 1) {
      namesArea = false;
    }
    total += weightOf(word);
    previous = best.at;
  }
  const pairs = likeness.filter(Boolean).length - 1;
  return {
    likeness,
    named: named / total,
    ordered: pairs > 0 ? inOrder / pairs : 0.5,
    namesArea: namesArea && named >= 1,
  };
}

/** The entry's addresses with this block or, failing that, 123A for "123" and any it may begin. */
function blocksLike(
  typed: string,
  entry: Entry,
  isUnfinished: boolean,
): { addresses: StreetAddress[]; isExact: boolean } {
  const block = typed.toUpperCase();
  const starting = entry.addresses.filter((address) => address.block.startsWith(block));
  const exact = starting.filter((address) => address.block.length === block.length);
  const similar = starting.filter(
    (address) => isUnfinished || !isNumber(address.block.slice(block.length)),
  );
  const isExact = exact.length > 0;
  return { addresses: (isExact ? exact : similar).slice(0, MAX_BLOCKS), isExact };
}
