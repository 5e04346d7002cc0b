import { isInside } from '../address/read.ts';
import { isNumber, weightOf } from '../address/words.ts';
import { addressesAt, addressesLike, blockOf, impliedBy, indexBy, type Entry } from './entries.ts';
import { isOptional, type Fit, type Match } from './match.ts';
import { LIKENESS, likenessOf, type TypedWord, type Vocabulary } from './vocabulary.ts';

const MAX_BLOCKS = 4;

/**
 * Finds the names that hold every word typed, in any order, but for one block. That is what lets
 * "ion" and "123 ang mo" find something, while "Normanton Park" never finds Katong Park.
 */
export function createCompleter(
  entries: Entry[],
  vocabulary: Vocabulary,
  { hasEveryRoad }: { hasEveryRoad: boolean },
): (typed: TypedWord[]) => Match[] {
  const byWord = indexBy(entries, (entry) => [...entry.words, ...impliedBy(entry)]);
  const byBlock = indexBy(entries, ({ addresses }) =>
    addresses.map((address) => numberOf(blockOf(address) ?? '')),
  );

  function holdersOf(words: Iterable<string>): Entry[][] {
    return Array.from(words, (word) => byWord.get(word) ?? []);
  }

  /** The entries that hold the rarest of the words, which every match must be among. */
  function candidatesFor(needed: TypedWord[]): Set<Entry> {
    const choices = needed.flatMap(({ word, meanings, isUnfinished }, at) => {
      const holders = holdersOf(meanings.keys());
      if (needed.length > 1 && isNumber(word)) {
        // A number at the end may be the start of a longer block.
        const tellsLittle = at === needed.length - 1 || !hasEveryRoad;
        return tellsLittle ? [] : [[...holders, byBlock.get(numberOf(word)) ?? []]];
      }
      if (!isUnfinished) return [holders];
      const isTooCommon = hasEveryRoad && needed.length > 1 && word.length < 3;
      return isTooCommon ? [] : [[...holders, ...holdersOf(vocabulary.startingWith(word))]];
    });
    const sizeOf = (lists: Entry[][]): number => lists.reduce((sum, { length }) => sum + length, 0);
    const [rarest = []] = choices.sort((a, b) => sizeOf(a) - sizeOf(b));
    const candidates = new Set<Entry>();
    for (const list of rarest) for (const entry of list) candidates.add(entry);
    return candidates;
  }

  return (typed) => {
    const needed = typed.every(isOptional) ? typed : typed.filter((word) => !isOptional(word));
    const words = needed.filter(({ word }) => !isNumber(word));
    const matches: Match[] = [];
    for (const entry of candidatesFor(needed)) {
      if (words.every((word) => holds(entry.words, word) || holds(impliedBy(entry), word))) {
        const isSketched = !hasEveryRoad && entry.kind === 'road';
        matches.push(...completionsOf(entry, typed, needed, isSketched));
      }
    }
    return matches;
  };
}

function numberOf(block: string): string {
  return String(parseInt(block));
}

function holds(words: readonly string[], typed: TypedWord): boolean {
  return words.some((word) => likenessOf(typed, word) > 0);
}

/**
 * A road `isSketched` on a map that lacks its blocks and many of its neighbours. There any block may
 * be on it, and its name must be typed from the start: "Tuas Avenue 3" is not Tuas South Avenue 3.
 */
function completionsOf(
  entry: Entry,
  typed: TypedWord[],
  needed: TypedWord[],
  isSketched: boolean,
): Match[] {
  const { skipsWord, ...match } = align(entry, typed);
  if (match.fits.length === 0 || (isSketched && skipsWord && needed.length > 1)) return [];
  const spare: TypedWord[] = [];
  for (const token of needed) {
    if (match.fits.some((fit) => fit.token === token)) continue;
    const isImplied = impliedBy(entry).some((word) => token.meanings.get(word) === LIKENESS.same);
    if (isImplied) match.fits.push({ token, likeness: LIKENESS.unfinished });
    else spare.push(token);
  }
  const [token] = spare;
  if (!token) return [match];
  if (spare.length > 1 || !isNumber(token.word)) return [];

  const block = token.word.toUpperCase();
  const exact = addressesAt(entry, block);
  const atBlock = { ...match, block, fits: [...match.fits, { token, likeness: LIKENESS.same }] };
  if (exact.length > 0)
    return exact.slice(0, MAX_BLOCKS).map((address) => ({ ...atBlock, address }));
  if (isSketched) return token.isBlock || token === needed[0] ? [atBlock] : [];
  const similar =
    token === typed.at(-1)
      ? entry.addresses.filter((address) => address.block.startsWith(block))
      : addressesLike(entry, block);
  const fits = [...match.fits, { token, likeness: LIKENESS.loose }];
  return similar.slice(0, MAX_BLOCKS).map((address) => ({ ...match, fits, address }));
}

/** Pairs each word of the name with the typed word most like it. */
function align(entry: Entry, typed: TypedWord[]): Match & { skipsWord: boolean } {
  const fits: Fit[] = [];
  let previous = -2;
  let inOrder = 0;
  let total = 0;
  let named = 0;
  let skipsWord = false;
  for (const word of entry.words) {
    let best: (Fit & { at: number; points: number }) | undefined;
    typed.forEach((token, at) => {
      const likeness = token.isBlock ? 0 : likenessOf(token, word);
      if (likeness === 0 || fits.some((fit) => fit.token === token)) return;
      const follows = at === previous + 1;
      // A road's number follows the word before it: "3 Tuas Avenue" is not on Tuas Avenue 3.
      const mustFollow = entry.kind === 'road' || isInside(token.part);
      if (mustFollow && !follows && isNumber(token.word)) return;
      const points = follows ? likeness + 0.25 : likeness;
      if (points > (best?.points ?? 0)) best = { token, likeness, at, points };
    });
    if (!best && entry.kind === 'station' && impliedBy(entry).includes(word)) continue;
    skipsWord ||= best !== undefined && named < total;
    total += weightOf(word);
    if (best) {
      fits.push(best);
      named += weightOf(word);
      if (best.at === previous + 1) inOrder++;
    }
    previous = best?.at ?? -2;
  }
  const ordered = fits.length > 1 ? inOrder / (fits.length - 1) : 0.5;
  return { entry, fits, named: named / total, ordered, skipsWord };
}
