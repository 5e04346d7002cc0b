import { isArea, prominenceOf, type Entry } from './entries.ts';
import { matchesOf, type ContextOf, type Match, type TypedWord } from './match.ts';
import { readingsOf } from './query.ts';
import type { Surroundings } from './surroundings.ts';
import { createWordIndex } from './word-index.ts';
import { wordsOf } from '../address/words.ts';

/**
 * Scoring a match against its surroundings costs a look at the map, so it is done for this many
 * leaders, and for whole names ("starbucks orchard"), of which a chain has many.
 */
const LEADERS = 20;
/** Settles a tie in favour of a place that is a building, over a part of one. */
const OWN_ADDRESS = 0.01;
/** A match must explain this share of the query. */
const MIN_EXPLAINED = 0.45;
/** Matches further than this behind the best are noise. */
const MAX_LAG = 0.45;

/** Gives the matches for a query's words, best first, with at most one guess among them. */
export type Ranker = (words: string[], options: { isTyping: boolean }) => Match[];

export function createRanker(entries: Entry[], around: Surroundings): Ranker {
  const tieBreak = (entry: Entry): number =>
    0.05 * prominenceOf(entry) + 0.04 / (entry.words.length || 1);
  // Roads and areas compete apart, so that the shops named after them cannot crowd them out.
  const index = createWordIndex(entries, tieBreak, isArea);

  const contextOf: ContextOf = ({ entry, address }) => {
    if (address) {
      // Not its road: "43 Windsor Park Road" is not 43 Jupiter Road in the Windsor Park estate.
      return wordsOf([address.building, around.placeAt(address)?.name].join(' '));
    }
    if (isArea(entry)) return [];
    const street = entry.addresses[0] ?? around.addressOf(entry);
    const [neighbour] = around.addresses(entry, 1, 150);
    const [area] = around.areas(entry, 1, 1000);
    const names = [street?.block, street?.road, neighbour?.road, neighbour?.building, area?.name];
    return wordsOf(names.join(' '));
  };

  function matchReading(typed: TypedWord[]): Match[] {
    const named = typed.filter((token) => !token.isBlock).map((token) => token.meanings);
    const rough = index
      .shortlist(named)
      .map((entry) => matchesOf(entry, typed).reduce((a, b) => (b.score > a.score ? b : a)))
      .sort((a, b) => b.score - a.score);
    const isSettled = rough[0]?.unexplained.length === 0;
    return rough
      .filter((match, position) => position < LEADERS || (match.isComplete && !isSettled))
      .flatMap(({ entry }) => matchesOf(entry, typed, contextOf))
      .map((match) =>
        match.entry.place && !isArea(match.entry) && around.addressOf(match.entry)
          ? { ...match, score: match.score + OWN_ADDRESS }
          : match,
      );
  }

  return (words, { isTyping }) => {
    const matches = readingsOf(words, index.has)
      .flatMap((tokens) =>
        matchReading(
          tokens.map((token, at) => ({
            ...token,
            meanings: index.meaningsOf(token.word, {
              mayBeUnfinished: isTyping && at === tokens.length - 1,
            }),
          })),
        ),
      )
      .filter((match) => match.isGuess || match.explained >= MIN_EXPLAINED)
      .sort((a, b) => b.score - a.score);
    const [best] = matches;
    if (!best) return [];
    const isFound = best.address !== undefined && best.isComplete && best.unexplained.length === 0;
    const guess = isFound ? undefined : matches.find((match) => match.isGuess);
    return matches.filter((match) =>
      match.isGuess ? match === guess : match.score >= best.score - MAX_LAG,
    );
  };
}
