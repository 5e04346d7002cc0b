import { metresBetween, type Place } from '@hantar/core';
import type { Atlas } from './atlas.ts';
import { describeAddress } from './describe.ts';
import { describeBest, locateByCodes } from './locate.ts';
import { isStreet } from './match.ts';
import type { Query } from './query.ts';
import type { Ranked } from './rank.ts';

const MAX_RESULTS = 8;
/** Addresses that fit the text equally are worth a question when they lie further apart. */
const RIVAL_METRES = 500;

/** The places to offer for what has been typed so far, best first. */
export function suggest(query: Query, atlas: Atlas): Place[] {
  const matches = atlas.rank(query);
  const located = locateByCodes(query, matches, atlas);
  if (located?.outcome === 'found' && !located.place.approximate) {
    return [located.place, ...byStartOfCode(query, atlas)].slice(0, MAX_RESULTS);
  }
  // Five digits at the end are more often a code half typed than one that lost its zero.
  if (!located || /(?<!\d)\d{5}$/.test(query.text)) {
    const guess = located?.outcome === 'found' ? [located.place] : [];
    return [...byStartOfCode(query, atlas), ...byWords(query, matches, atlas), ...guess].slice(
      0,
      MAX_RESULTS,
    );
  }
  if (located.outcome === 'found') return [located.place];
  return located.candidates.map((place) => ({ ...place, doubt: located.question }));
}

function byWords(query: Query, matches: Ranked[], atlas: Atlas): Place[] {
  const described = describeBest(matches, MAX_RESULTS, query, atlas);
  const tied = described.filter(
    ({ match }) => isStreet(match) && match.address && match.score === matches[0]?.score,
  );
  const isSplit = tied.some(
    ({ place }) => metresBetween(place, tied[0]?.place ?? place) > RIVAL_METRES,
  );
  const doubt = 'More than one address fits. Which is right?';
  return described.map((one) =>
    isSplit && tied.includes(one) ? { ...one.place, doubt } : one.place,
  );
}

/** The addresses whose postal code starts with four or five digits typed alone. */
function byStartOfCode({ text }: Query, { byPostalCode, around }: Atlas): Place[] {
  if (!/^\d{4,5}$/.test(text)) return [];
  const missing = 6 - text.length;
  return Array.from({ length: 10 ** missing }, (_, end) => String(end).padStart(missing, '0'))
    .flatMap((end) => byPostalCode.get(text + end) ?? [])
    .slice(0, MAX_RESULTS)
    .map((address) => describeAddress(address, around));
}
