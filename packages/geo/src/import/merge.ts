import { metresBetween, type LatLng } from '@hantar/core';
import { centreOf } from '../pack/build.ts';
import type { NamedPlace, PostalSector, StreetAddress } from '../pack/source.ts';

/** A mall's building and its entrance are one place. Two branches of a chain are further apart. */
const SAME_PLACE_METRES = 150;

/** The address file is the authority, and the map adds only the addresses and blocks that it lacks. */
export function mergeAddresses(listed: StreetAddress[], mapped: StreetAddress[]): StreetAddress[] {
  const keysOf = ({ postalCode, block, road }: StreetAddress): string[] => [
    ...(postalCode ? [postalCode] : []),
    ...(block ? [`${block} ${road}`.toLowerCase()] : []),
  ];
  const spotOf = ({ postalCode, road }: StreetAddress): string =>
    `${postalCode} ${road}`.toLowerCase();
  const numbered = new Map(
    mapped
      .filter(({ block, postalCode }) => block && postalCode)
      .map((each) => [spotOf(each), each]),
  );
  const merged = listed.map((address) => {
    const twin = address.block ? undefined : numbered.get(spotOf(address));
    return twin
      ? { ...address, block: twin.block, building: address.building ?? twin.building }
      : address;
  });
  const known = new Set(merged.flatMap(keysOf));
  // Those with a postal code go first, so that a shop without one does not displace its building.
  for (const address of mapped.toSorted((a, b) => Number(!a.postalCode) - Number(!b.postalCode))) {
    const keys = keysOf(address);
    if (known.has(keys[0] ?? '')) continue;
    for (const key of keys) known.add(key);
    merged.push(address);
  }
  return merged;
}

/** Keeps one of the places that share a name and a spot, and prefers one whose kind is known. */
export function mergePlaces(places: NamedPlace[]): NamedPlace[] {
  const byName = new Map<string, NamedPlace[]>();
  const isPlain = (place: NamedPlace): number => Number(place.kind === 'other');
  for (const place of places.toSorted((a, b) => isPlain(a) - isPlain(b))) {
    const name = place.name.toLowerCase();
    const namesakes = byName.get(name) ?? [];
    const isRepeat = namesakes.some(
      (other) =>
        (isPlain(place) || other.kind === place.kind) &&
        metresBetween(other, place) < SAME_PLACE_METRES,
    );
    if (!isRepeat) byName.set(name, [...namesakes, place]);
  }
  return [...byName.values()].flat();
}

/** The centre of each sector's addresses, or its `fallback` where there are none. */
export function locateSectors(
  addresses: StreetAddress[],
  fallback: PostalSector[],
): PostalSector[] {
  const members = new Map<string, LatLng[]>();
  for (const address of addresses) {
    const prefix = address.postalCode?.slice(0, 2);
    if (prefix === undefined) continue;
    const points = members.get(prefix) ?? [];
    points.push(address);
    members.set(prefix, points);
  }
  return [
    ...[...members].map(([prefix, points]) => ({ prefix, ...centreOf(points) })),
    ...fallback.filter(({ prefix }) => !members.has(prefix)),
  ];
}
