import type { Located, Place } from '@hantar/core';
import type { Match } from './match.ts';
import type { Query } from './query.ts';
import { LIKENESS } from './word-index.ts';
import { isNumber, weightOf, wordsOf } from '../address/words.ts';

const MAX_CANDIDATES = 4;
/** A match that leads the next by less than this is not clearly the one meant. */
const CLEAR_LEAD = 0.04;

type Described = Match & { place: Place };

/** What a query's words and its postal code each point to. */
export interface Findings {
  query: Query;
  matches: Described[];
  /** Not trusted when a full pack lacks the code. */
  byCode?: { place: Place; isTrusted: boolean };
}

export function locate({ query, matches, byCode }: Findings): Located {
  const sure = sureMatches(matches);
  const placesOf = (some: Described[]): Place[] =>
    some.slice(0, MAX_CANDIDATES).map((match) => match.place);

  const [best] = matches;

  if (byCode?.isTrusted) {
    const { place } = byCode;
    const agrees = matches.some(
      (match) => match.isComplete && match.place.postalCode === place.postalCode,
    );
    // A chain's name fits many postal codes, so it contradicts none.
    const rivals = sure.filter((match) => match.place.postalCode && match.entry.kind !== 'other');
    if (best?.isGuess && !place.approximate && !sharesName(best, place)) rivals.push(best);
    if (agrees || rivals.length === 0) return { outcome: 'found', place };
    return {
      outcome: 'postal_code_mismatch',
      question: 'The address and the postal code are different places. Choose one.',
      candidates: [...placesOf(rivals), place],
    };
  }
  if (query.postalDigits) {
    const known = placesOf(sure.length > 0 ? sure : matches);
    const candidates = byCode ? [...known, byCode.place] : known;
    return {
      outcome: 'unknown_postal_code',
      question: 'This postal code was not found. Check it, or choose the address.',
      candidates,
    };
  }

  const [only, ...others] = sure;
  if (only && others.length === 0) return { outcome: 'found', place: only.place };
  if (only)
    return {
      outcome: 'ambiguous',
      question: 'This could be more than one place. Choose the right one.',
      candidates: placesOf(sure),
    };
  if (best?.isGuess && query.words.some(isNumber)) return { outcome: 'found', place: best.place };
  const mayBeMeant = matches.some(
    (match) => match.address || (!match.isGuess && match.unexplained.length === 0),
  );
  const outcome = mayBeMeant ? 'ambiguous' : 'address_not_found';
  return {
    outcome,
    question: 'This address was not found. Search for it, or add its postal code.',
    candidates: placesOf(matches),
  };
}

/** The leading matches, if they are exact places that were typed whole and with nothing to spare. */
function sureMatches(matches: Described[]): Described[] {
  const lead = (matches[0]?.score ?? 0) - CLEAR_LEAD;
  const leaders = matches.filter((match) => match.score > lead);
  const isSure = ({ place, isComplete, explained, unexplained }: Described): boolean =>
    !place.approximate && isComplete && unexplained.length === 0 && explained >= LIKENESS.typo;
  return leaders[0] && isSure(leaders[0]) ? leaders.filter(isSure) : [];
}

function sharesName({ entry }: Match, { line, detail = '' }: Place): boolean {
  const words = wordsOf(`${line} ${detail}`);
  return entry.words.some(
    (word) => weightOf(word) === 1 && !isNumber(word) && words.includes(word),
  );
}
