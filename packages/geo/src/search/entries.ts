import type { LatLng } from '@hantar/core';
import type { NamedPlace, StreetAddress } from '../pack/source.ts';
import { wordsOf } from '../address/words.ts';

export interface NamedPoint extends LatLng {
  name: string;
}

/**
 * A name that search can match. Addresses hang off their road and their building, which keeps the
 * index at a quarter of the size that one entry for each address would need.
 */
export interface Entry extends NamedPoint {
  kind: 'road' | 'building' | NamedPlace['kind'];
  words: string[];
  /** Their blocks are in capitals. */
  addresses: StreetAddress[];
  place?: NamedPlace;
}

/** Maps also label blocks and the country, and neither tells one place from another. */
const NOT_A_NAME = /^(?:(?:blk|block)?\W*\d+[a-z]?|singapore)$/i;

const PROMINENCE: Record<Entry['kind'], number> = {
  town: 1,
  mall: 0.9,
  station: 0.85,
  hospital: 0.8,
  campus: 0.8,
  road: 0.7,
  neighbourhood: 0.6,
  other: 0.1,
  building: 0,
};

/** How likely a person is to mean this entry when the words fit several, from 0 to 1. */
export function prominenceOf(entry: Entry): number {
  return PROMINENCE[entry.kind];
}

/** An area or a line, on which an address that the pack lacks may lie. */
export function isArea(entry: Entry): boolean {
  return entry.kind === 'road' || entry.kind === 'town' || entry.kind === 'neighbourhood';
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
    .map((place) => {
      const isBareStation = place.kind === 'station' && !/\b(mrt|lrt|station)\b/i.test(place.name);
      const name = isBareStation ? `${place.name} Station` : place.name;
      return { ...entryAt(place, name, place.kind), place };
    });
}

export function roadEntries(addresses: StreetAddress[], roadNames: NamedPoint[]): Entry[] {
  const roads = groupAddresses(addresses, 'road');
  for (const road of roadNames) {
    const entry = entryAt(road, road.name, 'road');
    const key = entry.words.join(' ');
    if (!roads.has(key)) roads.set(key, entry);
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
      const key = wordsOf(name).join(' ');
      entry = byWords.get(key) ?? entryAt(address, name, by);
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

function entryAt({ lat, lng }: LatLng, name: string, kind: Entry['kind']): Entry {
  return { lat, lng, name, kind, words: wordsOf(name), addresses: [] };
}
