import { metresBetween, type Place } from '@hantar/core';
import type { Geo } from '../geo.ts';
import type { PackSource, StreetAddress } from '../pack/source.ts';
import { describeAddress, describeMatch, describePin, nearArea } from './describe.ts';
import {
  addressesOfPlaces,
  buildingEntries,
  placeEntries,
  roadEntries,
  type NamedPoint,
} from './entries.ts';
import { locate, type Findings } from './locate.ts';
import { createPostalPoints } from './points.ts';
import { parseQuery } from './query.ts';
import { createRanker } from './rank.ts';
import { createSurroundings } from './surroundings.ts';
import { wordsOf } from '../address/words.ts';

const MAX_RESULTS = 8;
/** Results with one name are one place when they lie this close. */
const NAMESAKE_METRES = 200;

export interface GazetteerSource extends Pick<
  PackSource,
  'kind' | 'addresses' | 'places' | 'sectors'
> {
  /** One point on each named road. */
  roadNames: NamedPoint[];
}

export type Gazetteer = Pick<Geo, 'search' | 'locate' | 'nearest'>;

export function createGazetteer(source: GazetteerSource): Gazetteer {
  const { addresses, guess } = createPostalPoints(
    [...source.addresses, ...addressesOfPlaces(source.places, source.addresses)],
    source.sectors,
  );
  const byPostalCode = new Map<string, StreetAddress>();
  for (const address of addresses) {
    const code = address.postalCode;
    if (code && !byPostalCode.has(code)) byPostalCode.set(code, address);
  }
  const places = placeEntries(source.places);
  const roads = roadEntries(addresses, source.roadNames);
  const around = createSurroundings(addresses, places, roads, byPostalCode);
  const rank = createRanker([...roads, ...places, ...buildingEntries(addresses)], around);

  function find(text: string, options: { isTyping: boolean }): Findings {
    const query = parseQuery(text);
    const withUnit = (place: Place): Place => (query.unit ? { ...place, unit: query.unit } : place);
    const matches = rank(query.words, options)
      .slice(0, 3 * MAX_RESULTS)
      .map((match) => ({ ...match, place: withUnit(describeMatch(match, query, around)) }))
      .filter(({ place }, at, all) => !all.slice(0, at).some((one) => isRepeat(one.place, place)));

    const postalCode = query.postalDigits?.padStart(6, '0');
    if (!postalCode) return { query, matches };
    const address = byPostalCode.get(postalCode);
    if (address) {
      const place = withUnit(describeAddress(address, around));
      return { query, matches, byCode: { place, isTrusted: true } };
    }
    const point = guess(postalCode);
    if (!point) return { query, matches };
    // A full pack lacks only the newest buildings, so a code that it lacks is most likely mistyped.
    const isTrusted = source.kind === 'starter';
    const detail = isTrusted ? nearArea(point, around) : 'Postal code not found. Check it first.';
    const place = withUnit({ ...point, line: query.line, detail, postalCode, approximate: true });
    return { query, matches, byCode: { place, isTrusted } };
  }

  /** The addresses whose postal code starts with four or five digits typed alone. */
  function completions({ query }: Findings): Place[] {
    const [digits = '', ...others] = [query.postalDigits ?? [], query.words].flat();
    if (others.length > 0 || !/^\d{4,5}$/.test(digits)) return [];
    const missing = 6 - digits.length;
    return Array.from({ length: 10 ** missing }, (_, end) => String(end).padStart(missing, '0'))
      .flatMap((end) => byPostalCode.get(digits + end) ?? [])
      .slice(0, MAX_RESULTS)
      .map((address) => describeAddress(address, around));
  }

  function search(text: string): Place[] {
    const findings = find(text, { isTyping: true });
    const { query, byCode } = findings;
    // A road's name places an address no better than its postal code does, and would lose the code.
    const byWords = findings.matches
      .filter((match) => !byCode?.isTrusted || (!match.place.approximate && match.isComplete))
      .map((match) => match.place)
      .filter((place) => !byCode || !isRepeat(place, byCode.place));
    const others = [...completions(findings), ...byWords];
    if (!byCode) return others.slice(0, MAX_RESULTS);
    if (byCode.isTrusted) return [byCode.place, ...others].slice(0, MAX_RESULTS);
    const doubtful = query.postalDigits?.length === 6 ? [byCode.place] : [];
    return [...others.slice(0, MAX_RESULTS - 1), ...doubtful];
  }

  return {
    search,
    locate: (text) => locate(find(text, { isTyping: false })),
    nearest: (point) => describePin(point, around),
  };
}

function isRepeat(a: Place, b: Place): boolean {
  if (a.postalCode && b.postalCode) return a.postalCode === b.postalCode;
  const isNamesake = wordsOf(a.line).join() === wordsOf(b.line).join();
  return isNamesake && (a.approximate || b.approximate || metresBetween(a, b) < NAMESAKE_METRES);
}
