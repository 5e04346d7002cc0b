import { metresBetween, stopFields, type LatLng, type Place } from '@hantar/core';
import { ABROAD } from '../address/shapes.ts';
import type { StreetAddress } from '../pack/source.ts';
import type { Atlas } from './atlas.ts';
import { isArea, isMinor, type Entry } from './entries.ts';
import { isSpelledOut, likenessIn, tokensIn, type Match } from './match.ts';
import { pointNear } from './points.ts';
import { restOf, type Query, type Token } from './query.ts';
import type { Surroundings } from './surroundings.ts';
import { titleCase } from './title-case.ts';
import { LIKENESS } from './vocabulary.ts';

/** A pin this close to an address or a place is at it; further off, it is only near. */
const AT_METRES = 60;
/** An address this close names a pin better than a shop's name would. */
const ADDRESS_METRES = 150;

/** A match as a place, with everything else that was typed. */
export function describeMatch(match: Match, query: Query, atlas: Atlas): Place {
  const { entry, address, block } = match;
  if (match.isNearby) {
    const near = { ...pointNear(entry, query.line), detail: `Near ${titleCase(entry.name)}` };
    return { ...asTyped(query, near), partial: !(query.block && query.road) || undefined };
  }
  const named = address
    ? describeAddress({ ...address, block: address.block || (block ?? '') }, atlas.around)
    : block
      ? describeGuess(entry, block, atlas)
      : describeEntry(entry, atlas);
  const place = withRest(named, query, tokensIn(match));
  // Many a road has a namesake across the border.
  if (ABROAD.test(place.line) && !ABROAD.test(named.line)) {
    return { ...place, doubt: 'What you typed seems to be outside Singapore.' };
  }
  if (atlas.hasEveryRoad) return place;

  // What looks like a slip, a gap or an extra word may be the right name of a place that is missing.
  const hasGaps = match.named < 1 && match.ordered === 0;
  if (hasGaps || likenessIn(match) < LIKENESS.unfinished) {
    return { ...place, doubt: 'Nothing on the map has exactly that name.' };
  }
  const mayRunOn = block && !address && isSpelledOut(match) && place.line !== named.line;
  return mayRunOn ? { ...place, line: query.line } : place;
}

/** Adds to a place's own wording whatever was typed beyond the `used` words. */
export function withRest(place: Place, query: Query, used: Token[]): Place {
  const { words, unit } = restOf(query, used);
  const line = words ? `${place.line}, ${words}` : place.line;
  const repeats = line.toLowerCase().includes(place.detail?.toLowerCase() ?? '');
  const detail = repeats ? undefined : place.detail;
  const fits = line.length <= (stopFields.shape.line.maxLength ?? Infinity);
  return { ...place, detail, ...(fits ? { line, unit } : { line: query.line, unit: query.unit }) };
}

/** The customer's own words, at a point that is only near. */
export function asTyped(
  { line, unit }: Query,
  near: Pick<Place, 'lat' | 'lng' | 'detail' | 'postalCode'>,
): Place {
  return { ...near, line, unit, approximate: true };
}

export function describeAddress(address: StreetAddress, around: Surroundings): Place {
  const line = streetLine(address);
  const building = around.placeAt(address)?.name ?? titleCase(address.building ?? '');
  const detail = building && building !== line ? building : undefined;
  return { ...pointOf(address), line, detail, postalCode: address.postalCode, approximate: false };
}

export function describePin(pin: LatLng, { around, hasEveryRoad }: Atlas): Place {
  const exact = { ...pointOf(pin), approximate: false };
  const [address] = around.addresses(pin, 1, ADDRESS_METRES);
  if (address && metresBetween(pin, address) <= AT_METRES) {
    return { ...describeAddress(address, around), ...exact };
  }
  // On a map without buildings, a pin cannot tell a driver which one is meant.
  const named = { ...exact, partial: !hasEveryRoad || undefined };
  const detail = nearArea(pin, around);
  if (address) return { ...named, line: `Near ${streetLine(address)}`, detail };

  const [landmark] = [
    ...around.addresses(pin, 1).map((near) => ({ ...near, name: streetLine(near) })),
    ...[around.places, around.roads, around.areas].flatMap((find) => find(pin, 1)),
  ].sort((a, b) => metresBetween(pin, a) - metresBetween(pin, b));
  if (!landmark) return { ...named, line: `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}` };
  const name = titleCase(landmark.name);
  const line = hasEveryRoad && metresBetween(pin, landmark) <= AT_METRES ? name : `Near ${name}`;
  return { ...named, line, detail: detail === line ? undefined : detail };
}

export function areaOf(point: LatLng, around: Surroundings): string | undefined {
  const [area] = around.areas(point, 1);
  return area && titleCase(area.name);
}

export function nearArea(point: LatLng, around: Surroundings): string | undefined {
  const area = areaOf(point, around);
  return area && `Near ${area}`;
}

export function streetLine({ block, road }: StreetAddress): string {
  return `${block} ${titleCase(road)}`.trim();
}

function describeEntry(entry: Entry, { around, hasEveryRoad }: Atlas): Place {
  const line = titleCase(entry.name);
  if (isArea(entry) || entry.addresses.length > 1) {
    const near = entry.place ? undefined : nearArea(entry, around);
    const detail = near === `Near ${line}` ? undefined : near;
    return { ...pointOf(entry), line, detail, approximate: true, partial: true };
  }
  const street = entry.addresses[0] ?? around.addressOf(entry);
  if (street) {
    const { postalCode } = street;
    return { ...pointOf(street), line, detail: streetLine(street), postalCode, approximate: false };
  }
  if (!hasEveryRoad && isMinor(entry)) {
    return { ...pointNear(entry, line), line, detail: nearArea(entry, around), approximate: true };
  }
  const [neighbour] = around.addresses(entry, 1, ADDRESS_METRES);
  const near = neighbour ? `Near ${streetLine(neighbour)}` : nearArea(entry, around);
  return { ...pointOf(entry), line, detail: entry.place?.address ?? near, approximate: false };
}

/** A block that the map lacks, beside the one with the closest number if it has the others. */
function describeGuess(road: Entry, block: string, { around, hasEveryRoad }: Atlas): Place {
  const gap = (address: StreetAddress): number =>
    Math.abs(parseInt(address.block) - parseInt(block));
  const [neighbour] = (hasEveryRoad ? road.addresses : [])
    .filter((address) => Number.isFinite(gap(address)))
    .sort((a, b) => gap(a) - gap(b));
  return {
    ...pointNear(neighbour ?? road, `${block} ${road.name}`),
    line: `${block} ${titleCase(road.name)}`,
    detail: neighbour ? `Near ${streetLine(neighbour)}` : nearArea(road, around),
    approximate: true,
  };
}

function pointOf({ lat, lng }: LatLng): LatLng {
  return { lat, lng };
}
