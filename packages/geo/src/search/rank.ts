import { INITIALS } from '../address/abbreviations.ts';
import { isInside } from '../address/read.ts';
import { isNumber } from '../address/words.ts';
import { createCompleter } from './completions.ts';
import { isArea, type Entry } from './entries.ts';
import { isOptional, isStreet, likenessIn, scoreOf, weightOfAll, type Match } from './match.ts';
import { createMentionFinder } from './mentions.ts';
import { readingsOf, type Query, type Token } from './query.ts';
import type { Surroundings } from './surroundings.ts';
import { createVocabulary, LIKENESS, type TypedWord } from './vocabulary.ts';

const MAX_MATCHES = 24;
/** Looking for typos is most of the work, so a long text has it done for only so many words. */
const MAX_CORRECTED = 6;
/** Settles a tie in favour of a place that is a building, over a part of one. */
const OWN_ADDRESS = 0.01;
/** Matches further than this behind the best are noise. */
const MAX_LAG = 0.45;

export interface Ranked extends Match {
  score: number;
  /** Its name and block account for every word typed. */
  explainsAll: boolean;
}

/** Gives the matches for a query, best first. */
export function createRanker(
  entries: Entry[],
  around: Surroundings,
  map: { hasEveryRoad: boolean },
): (query: Query) => Ranked[] {
  const vocabulary = createVocabulary(
    entries.flatMap(({ words }) => words),
    map,
  );
  const findMentions = createMentionFinder(entries, around);
  const complete = createCompleter(entries, vocabulary, map);

  function matchesOf(typed: TypedWord[]): Ranked[] {
    const weight = weightOfAll(typed);
    const needed = typed.filter((word) => !isOptional(word)).length;
    return [...findMentions(typed), ...complete(typed)].map((match) =>
      Object.assign(match, {
        score: scoreOf(match, weight),
        explainsAll: match.fits.filter(({ token }) => !isOptional(token)).length === needed,
      }),
    );
  }

  function search(query: Query, readings: Token[][], suspects: string[]): Ranked[] {
    const corrected = new Map(suspects.map((word) => [word, vocabulary.correctionsOf(word)]));
    return readings.flatMap((tokens) =>
      matchesOf(
        tokens.map((token, at) => ({
          ...token,
          meanings: corrected.get(token.word) ?? vocabulary.spellingsOf(token.word),
          isUnfinished: query.isUnfinished && at === tokens.length - 1 && !isNumber(token.word),
        })),
      ),
    );
  }

  function withOwnAddress(match: Ranked): Ranked {
    const { entry, score } = match;
    const hasOne = entry.place && !isArea(entry) && around.addressOf(entry);
    return hasOne ? { ...match, score: score + OWN_ADDRESS } : match;
  }

  return (query) => {
    const readings = readingsOf(query.tokens, vocabulary.has);
    const suspects = suspectsIn(query.tokens);
    const last = query.isUnfinished ? query.tokens.at(-1)?.word : undefined;
    const isStrange = (word: string): boolean =>
      !vocabulary.has(word) && !(word === last && vocabulary.begins(word));

    // Words that the map knows are doubted only when taking them as typed gives no answer.
    const strange = suspects.filter(isStrange);
    let matches = search(query, readings, strange);
    if (strange.length < suspects.length && !matches.some(isAnswer)) {
      matches = search(query, readings, suspects);
    }
    return worthShowing(bestOf(bestOf(matches).map(withOwnAddress)));
  };
}

function isAnswer(match: Ranked): boolean {
  if (isStreet(match) && match.address) return true;
  return match.explainsAll && likenessIn(match) >= LIKENESS.typo;
}

/** The words to look for typos in. In a long text, they are those after a number, as a road is. */
function suspectsIn(tokens: Token[]): string[] {
  const plain = tokens.filter(({ part }) => !isInside(part));
  const start = Math.max(
    plain.findIndex(({ part }) => part.block),
    plain.findIndex(({ word }) => isNumber(word)),
    0,
  );
  return [...plain.slice(start), ...plain.slice(0, start).reverse()]
    .map(({ word }) => word)
    .filter((word) => !isNumber(word) && !INITIALS.has(word))
    .slice(0, MAX_CORRECTED);
}

function bestOf(matches: Ranked[]): Ranked[] {
  return matches.sort((a, b) => b.score - a.score).slice(0, MAX_MATCHES);
}

/** A guess is shown only if nothing is better, and then with the addresses that it may be a slip for. */
function worthShowing(matches: Ranked[]): Ranked[] {
  const [best] = matches;
  if (!best) return [];
  const isGuess = (match: Ranked): boolean => isStreet(match) && !match.address;
  return matches.filter((match) => {
    if (match === best) return true;
    if (match.isNearby || (isGuess(match) && best.address)) return false;
    return match.score >= best.score - MAX_LAG || (isStreet(best) && match.explainsAll);
  });
}
