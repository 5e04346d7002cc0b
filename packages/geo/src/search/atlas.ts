import type { LatLng } from '@hantar/core';
import type { PackSource, StreetAddress } from '../pack/source.ts';
import {
  addressesOfPlaces,
  buildingEntries,
  placeEntries,
  roadEntries,
  type NamedRoad,
} from './entries.ts';
import { createPostalPoints } from './points.ts';
import type { Query } from './query.ts';
import { createRanker, type Ranked } from './rank.ts';
import { createSurroundings, type Surroundings } from './surroundings.ts';

export interface AtlasSource extends Pick<PackSource, 'kind' | 'addresses' | 'places' | 'sectors'> {
  /** One point on each named road. */
  roadNames: NamedRoad[];
}

/** A map's names and addresses, indexed. */
export interface Atlas {
  /** If so, a name or postal code that it lacks is most likely mistyped. */
  hasEveryRoad: boolean;
  around: Surroundings;
  byPostalCode: ReadonlyMap<string, StreetAddress>;
  /** A point for a postal code that the map lacks, if its sector exists. */
  guessPoint(postalCode: string): LatLng | undefined;
  /** The far parts of a postal code's sector. */
  outskirtsOf(postalCode: string): LatLng[];
  rank(query: Query): Ranked[];
}

export function createAtlas(source: AtlasSource): Atlas {
  const hasEveryRoad = source.kind === 'full';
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
  const entries = [...roads, ...places, ...buildingEntries(addresses)];
  const rank = createRanker(entries, around, { hasEveryRoad });
  const outskirtsOf = (postalCode: string): LatLng[] =>
    source.sectors.find(({ prefix }) => postalCode.startsWith(prefix))?.outskirts ?? [];
  return { hasEveryRoad, around, byPostalCode, guessPoint: guess, outskirtsOf, rank };
}
