import { metresBetween, stopFields, type Located, type Place } from '@hantar/core';
import { ABROAD } from '../address/shapes.ts';
import { wordsOf } from '../address/words.ts';
import type { Atlas } from './atlas.ts';
import { asTyped, describeMatch } from './describe.ts';
import { isStreet, likenessIn } from './match.ts';
import { checkKnownCode, checkUnknownCode } from './postal-codes.ts';
import type { Query } from './query.ts';
import type { Ranked } from './rank.ts';
import { LIKENESS } from './vocabulary.ts';

const MAX_CANDIDATES = 4;
/** A match that leads the next by less than this is not clearly the one meant. */
const CLEAR_LEAD = 0.04;
/** Results with one name are one place when they lie this close. */
const NAMESAKE_METRES = 200;

const wordingFields = stopFields.pick({ line: true, unit: true }).partial();

interface Described {
  match: Ranked;
  place: Place;
}

/** The first few distinct places that some matches stand for. */
export function describeBest(
  matches: Ranked[],
  limit: number,
  query: Query,
  atlas: Atlas,
): Described[] {
  const described: Described[] = [];
  for (const match of matches) {
    if (described.length === limit) break;
    if (match.address && described.some((one) => one.match.address === match.address)) continue;
    const place = describeMatch(match, query, atlas);
    if (!described.some((one) => isRepeat(one.place, place))) described.push({ match, place });
  }
  return described;
}

/** The one place that a query names, or the question that stands in the way. */
export function locate(query: Query, atlas: Atlas): Located {
  const wording = { line: query.line || undefined, unit: query.unit };
  const [tooLong] = wordingFields.safeParse(wording).error?.issues ?? [];
  if (tooLong) return { outcome: 'address_not_found', question: tooLong.message, candidates: [] };
  const matches = atlas.rank(query);
  return locateByCodes(query, matches, atlas) ?? locateByWords(query, matches, atlas);
}

/** Undefined for a query with no postal code. */
export function locateByCodes(query: Query, matches: Ranked[], atlas: Atlas): Located | undefined {
  const codes = query.postalCodes.slice(0, MAX_CANDIDATES);
  const each = codes.map((code) => locateByCode(code, query, matches, atlas));
  if (each.length <= 1) return each[0];
  const found = each.flatMap((located) => (located.outcome === 'found' ? located.place : []));
  const others = each.flatMap((located) => (located.outcome === 'found' ? [] : located.candidates));
  const candidates = [...found, ...others].filter(
    (place, at, all) => all.findIndex((one) => one.postalCode === place.postalCode) === at,
  );
  const question = `There is more than one postal code: ${codes.join(' and ')}. Which is right?`;
  return { outcome: 'ambiguous', question, candidates };
}

function locateByCode(postalCode: string, query: Query, matches: Ranked[], atlas: Atlas): Located {
  const byWords = (): Place[] =>
    describeBest(leadersOf(matches), MAX_CANDIDATES, query, atlas).map(({ place }) => place);
  const mismatch = (conflict: string, candidates: Place[]): Located => ({
    outcome: 'postal_code_mismatch',
    question: `${conflict} Which is right?`,
    candidates,
  });

  const address = atlas.byPostalCode.get(postalCode);
  if (address) {
    const { place, conflict } = checkKnownCode(address, query, matches, atlas);
    if (!conflict) return { outcome: 'found', place };
    // A building can have a second address, which the map does not list.
    const { lat, lng } = place;
    const both = asTyped(query, { lat, lng, postalCode, detail: 'As typed' });
    return mismatch(conflict, [...byWords(), place, ...(matches[0]?.address ? [] : [both])]);
  }

  if (ABROAD.test(query.line)) {
    const question = 'This address is outside Singapore. We deliver within Singapore only.';
    return { outcome: 'address_not_found', question, candidates: [] };
  }
  const point = atlas.guessPoint(postalCode);
  const coded = point && checkUnknownCode(postalCode, point, query, matches, atlas);
  // A full pack lacks only the newest buildings, so a code that it lacks is most likely mistyped.
  if (!coded || atlas.hasEveryRoad) {
    return {
      outcome: 'unknown_postal_code',
      question: `Postal code ${postalCode} was not found. Check it first.`,
      candidates: coded ? [...byWords(), coded.place] : byWords(),
    };
  }
  const { place, conflict } = coded;
  return conflict ? mismatch(conflict, [...byWords(), place]) : { outcome: 'found', place };
}

function locateByWords(query: Query, matches: Ranked[], atlas: Atlas): Located {
  const leaders = describeBest(leadersOf(matches), MAX_CANDIDATES, query, atlas);
  const sure =
    leaders[0] && isSure(leaders[0], atlas) ? leaders.filter((one) => isSure(one, atlas)) : [];
  if (sure[0] && sure.length === 1) return { outcome: 'found', place: sure[0].place };

  const likely = sure.length > 0 ? sure : describeBest(matches, MAX_CANDIDATES, query, atlas);
  const candidates = likely.map(({ place }) => place);
  if (sure.length > 0 || likely.some(({ match }) => match.explainsAll && !isStreet(match))) {
    const question = 'This could be more than one place. Choose one, or add its postal code.';
    return { outcome: 'ambiguous', question, candidates };
  }
  const question = 'This address is not on the map. Add its postal code.';
  return { outcome: 'address_not_found', question, candidates };
}

function leadersOf(matches: Ranked[]): Ranked[] {
  const lead = (matches[0]?.score ?? 0) - CLEAR_LEAD;
  return matches.filter(({ score }) => score > lead);
}

/** Whether a match names one building in full, and the map has nothing to say against it. */
function isSure({ match, place }: Described, { hasEveryRoad }: Atlas): boolean {
  if (place.partial || place.doubt || match.named < 1) return false;
  if (likenessIn(match) < LIKENESS.typo) return false;
  if (!place.approximate || !hasEveryRoad) return true;
  const lacksBlocks = match.entry.addresses.some(({ block }) => !block);
  return isStreet(match) && lacksBlocks;
}

function isRepeat(a: Place, b: Place): boolean {
  if (a.postalCode && b.postalCode) return a.postalCode === b.postalCode;
  if (!a.approximate && !b.approximate && metresBetween(a, b) >= NAMESAKE_METRES) return false;
  return wordsOf(a.line).join() === wordsOf(b.line).join();
}
