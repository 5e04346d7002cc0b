import { metresBetween, type LatLng } from '@hantar/core';
import Flatbush from 'flatbush';
import type { StreetAddress } from '../pack/source.ts';
import { isArea, prominenceOf, type Entry } from './entries.ts';
import { wordsOf } from '../address/words.ts';

const METRES_PER_DEGREE = 111_195;
/** How far a place's point may lie from the address of the building that bears its name. */
const NAMESAKE_METRES = 150;
/** A mall or hospital this close to an address is that address, whatever tenant it lists. */
const SAME_BUILDING_METRES = 30;
const AREA_METRES = 1000;

/** The items nearest to a point, nearest first. */
type Finder<T> = (point: LatLng, limit: number, withinMetres?: number) => T[];

/** What lies around a point, and which address and named place are one building. */
export interface Surroundings {
  addresses: Finder<StreetAddress>;
  places: Finder<Entry>;
  areas: Finder<Entry>;
  roads: Finder<Entry>;
  addressOf(place: Entry): StreetAddress | undefined;
  placeAt(address: StreetAddress): Entry | undefined;
  /** The block, roads, building and area that a person may name a place by. */
  namesAround(place: Entry): (string | undefined)[];
}

export function createSurroundings(
  allAddresses: StreetAddress[],
  allPlaces: Entry[],
  allRoads: Entry[],
  byPostalCode: Map<string, StreetAddress>,
): Surroundings {
  const addresses = finderOf(allAddresses);
  const places = finderOf(allPlaces.filter((place) => !isArea(place)));
  const areas = finderOf(allPlaces.filter(isArea));
  const landmarks = finderOf(allPlaces.filter((place) => !isArea(place) && place.kind !== 'other'));

  function isOneBuilding(place: Entry, address: StreetAddress): boolean {
    if (place.place?.postalCode) return place.place.postalCode === address.postalCode;
    if (!address.building) return false;
    const words = wordsOf(address.building);
    if (place.words.every((word) => words.includes(word))) return true;
    const hasTenants = place.kind === 'mall' || place.kind === 'hospital';
    return hasTenants && metresBetween(place, address) <= SAME_BUILDING_METRES;
  }

  function addressOf(place: Entry): StreetAddress | undefined {
    if (place.place?.postalCode) return byPostalCode.get(place.place.postalCode);
    return addresses(place, 12, NAMESAKE_METRES).find((near) => isOneBuilding(place, near));
  }

  return {
    addresses,
    places,
    areas,
    roads: finderOf(allRoads),
    addressOf,
    namesAround(place) {
      const street = place.addresses[0] ?? addressOf(place);
      const [neighbour] = addresses(place, 1, NAMESAKE_METRES);
      const [area] = areas(place, 1, AREA_METRES);
      return [street?.block, street?.road, neighbour?.road, neighbour?.building, area?.name];
    },
    // Lesser places are left out, as they are often the very tenant that the address lists.
    placeAt: (address) =>
      landmarks(address, 8, NAMESAKE_METRES)
        .filter((place) => isOneBuilding(place, address))
        .sort((a, b) => prominenceOf(b) - prominenceOf(a))[0],
  };
}

function finderOf<T extends LatLng>(items: T[]): Finder<T> {
  if (items.length === 0) return () => [];
  const tree = new Flatbush(items.length);
  for (const { lat, lng } of items) tree.add(lng, lat);
  tree.finish();
  return ({ lat, lng }, limit, withinMetres = Infinity) =>
    tree
      .neighbors(lng, lat, limit, withinMetres / METRES_PER_DEGREE)
      .flatMap((id) => items[id] ?? []);
}
