import { metresBetween, type LatLng } from '@hantar/core';
import { blockOfCode, shareNumber } from '../address/blocks.ts';
import { wordsOf } from '../address/words.ts';
import type { NamedPlace, StreetAddress } from '../pack/source.ts';

export interface NamedRoad extends LatLng {
  name: string;
  /** Points along it, for a long road whose addresses the map lacks. */
  course?: LatLng[];
}

/**
 * A name that search can match. Addresses hang off their road and their building, which keeps the
 * index at a quarter of the size that one entry for each address would need.
 */
export interface Entry extends NamedRoad {
  kind: 'road' | 'building' | NamedPlace['kind'];
  words: string[];
  /** Their blocks are in capitals, or blank where the map's source has none. */
  addresses: StreetAddress[];
  place?: NamedPlace;
}

/** Maps also label blocks and the country, and neither tells one place from another. */
const NOT_A_NAME = /^(?:(?:blk|block)?\W*\d+[a-z]?|singapore)$/i;
/** "Institute of Mental Health (IMH)" goes by either. */
const WITH_INITIALS = /^(.+[a-z]) \(([A-Z]{3,5})\)$/;

const PREMISES = ['building', 'condominium'];

const KINDS: Record<Entry['kind'], { prominence: number; implied: string[] }> = {
  town: { prominence: 1, implied: ['town'] },
  mall: { prominence: 0.9, implied: ['mall', 'shopping', 'centre'] },
  station: { prominence: 0.85, implied: ['station', 'mrt', 'lrt'] },
  hospital: { prominence: 0.8, implied: ['hospital'] },
  campus: { prominence: 0.8, implied: ['campus'] },
  road: { prominence: 0.7, implied: [] },
  neighbourhood: { prominence: 0.6, implied: ['estate'] },
  other: { prominence: 0.1, implied: PREMISES },
  building: { prominence: 0, implied: PREMISES },
};

/** Words that may be added to its name, or left out: "ion mall", "dhoby ghaut". */
export function impliedBy(entry: Entry): string[] {
  return KINDS[entry.kind].implied;
}

/** How likely a person is to mean this entry when the words fit several, from 0 to 1. */
export function prominenceOf(entry: Entry): number {
  return KINDS[entry.kind].prominence;
}

/** An area or a line, on which an address that the pack lacks may lie. */
export function isArea(entry: Entry): boolean {
  return entry.kind === 'road' || entry.kind === 'town' || entry.kind === 'neighbourhood';
}

/** A shop, a firm or an ordinary building, whose name may well be borne elsewhere too. */
export function isMinor(entry: Entry): boolean {
  return entry.kind === 'other' || entry.kind === 'building';
}

/** The distance to the nearest known point of an entry. */
export function metresFrom(entry: Entry, point: LatLng): number {
  return [...(entry.course ?? []), ...entry.addresses].reduce(
    (least, known) => Math.min(least, metresBetween(known, point)),
    metresBetween(entry, point),
  );
}

/** Where the map has no blocks, a postal code may spell one. */
export function blockOf({ block, postalCode = '' }: StreetAddress): string | undefined {
  return block || blockOfCode(postalCode);
}

export function addressesAt(entry: Entry, typed: string): StreetAddress[] {
  const wanted = typed.toUpperCase().replace(/^0+(?=\d)/, '');
  return entry.addresses.filter((address) => blockOf(address) === wanted);
}

/** Its addresses that differ from this block only by a letter, or that lie in its range. */
export function addressesLike(entry: Entry, typed: string): StreetAddress[] {
  const digit = typed.charAt(0);
  return entry.addresses.filter(
    ({ block }) => block.startsWith(digit) && shareNumber(block, typed),
  );
}

/** Files each entry under each of its keys. */
export function indexBy(
  entries: Entry[],
  keysOf: (entry: Entry) => string[],
): Map<string, Entry[]> {
  const index = new Map<string, Entry[]>();
  for (const entry of entries) {
    for (const key of new Set(keysOf(entry))) {
      if (!index.get(key)?.push(entry)) index.set(key, [entry]);
    }
  }
  return index;
}

/** The addresses that places carry ("2 Orchard Turn"), for the postal codes not yet known. */
export function addressesOfPlaces(places: NamedPlace[], known: StreetAddress[]): StreetAddress[] {
  const codes = new Set(known.map((address) => address.postalCode));
  return places.flatMap(({ name, address, postalCode, lat, lng }) => {
    if (postalCode === undefined || codes.has(postalCode)) return [];
    codes.add(postalCode);
    const [, block = '', road = name] = /^(?:(\d\S*) )?(.+)$/.exec(address ?? '') ?? [];
    return [{ block, road, building: name, postalCode, lat, lng }];
  });
}

export function placeEntries(places: NamedPlace[]): Entry[] {
  return places
    .filter((place) => !NOT_A_NAME.test(place.name))
    .flatMap((place) => {
      const isBareStation = place.kind === 'station' && !/\b(mrt|lrt|station)\b/i.test(place.name);
      const name = isBareStation ? `${place.name} Station` : place.name;
      const entry = entryAt(place, name, place.kind, place);
      const [, ...namings] = WITH_INITIALS.exec(name) ?? [];
      return namings.length > 0 ? namings.map((one) => ({ ...entry, words: wordsOf(one) })) : entry;
    });
}

/** Of two roads with one name, the first gives the position. */
export function roadEntries(addresses: StreetAddress[], named: NamedRoad[]): Entry[] {
  const roads = groupAddresses(addresses, 'road');
  for (const road of named) {
    const entry = entryAt(road, road.name, 'road');
    const key = entry.words.join(' ');
    const known = roads.get(key);
    // A course places a road better than the few addresses that a map with courses has.
    if (!known || (road.course && !known.course)) {
      roads.set(key, Object.assign(entry, { addresses: known?.addresses ?? [] }));
    }
  }
  return [...roads.values()];
}

export function buildingEntries(addresses: StreetAddress[]): Entry[] {
  return [...groupAddresses(addresses, 'building').values()];
}

function groupAddresses(addresses: StreetAddress[], by: 'road' | 'building'): Map<string, Entry> {
  const byWords = new Map<string, Entry>();
  const bySpelling = new Map<string, Entry>();
  for (const address of addresses) {
    const name = address[by];
    if (!name) continue;
    let entry = bySpelling.get(name);
    if (!entry) {
      const fresh = entryAt(address, name, by);
      const key = fresh.words.join(' ');
      entry = byWords.get(key) ?? fresh;
      byWords.set(key, entry);
      bySpelling.set(name, entry);
    }
    const block = address.block.toUpperCase();
    entry.addresses.push(block === address.block ? address : { ...address, block });
  }
  for (const entry of byWords.values()) {
    const { lat, lng } = entry.addresses[Math.floor(entry.addresses.length / 2)] ?? entry;
    Object.assign(entry, { lat, lng });
  }
  return byWords;
}

function entryAt(
  { lat, lng, course }: Omit<NamedRoad, 'name'>,
  name: string,
  kind: Entry['kind'],
  place?: NamedPlace,
): Entry {
  return { lat, lng, course, name, kind, words: wordsOf(name), addresses: [], place };
}
