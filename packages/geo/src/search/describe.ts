import { metresBetween, type LatLng, type Place } from '@hantar/core';
import type { StreetAddress } from '../pack/source.ts';
import { isArea, type Entry } from './entries.ts';
import type { Match } from './match.ts';
import { pointNear } from './points.ts';
import type { Query } from './query.ts';
import type { Surroundings } from './surroundings.ts';
import { titleCase } from './title-case.ts';
import { isNumber } from '../address/words.ts';

/** A pin this close to an address or a place is at it; further off, it is only near. */
const AT_METRES = 60;
/** An address this close names a pin better than a shop's name would. */
const ADDRESS_METRES = 150;

export function describeAddress(address: StreetAddress, around: Surroundings): Place {
  const line = streetLine(address);
  const building = around.placeAt(address)?.name ?? titleCase(address.building ?? '');
  const detail = building && building !== line ? building : undefined;
  return { ...pointOf(address), line, detail, postalCode: address.postalCode, approximate: false };
}

export function describeMatch(match: Match, query: Query, around: Surroundings): Place {
  const { entry, address } = match;
  if (address) return describeAddress(address, around);
  if (match.isGuess) return describeGuess(entry, query);

  const line = titleCase(entry.name);
  if (isArea(entry) || entry.addresses.length > 1) {
    const near = entry.place ? undefined : nearArea(entry, around);
    const detail = near === `Near ${line}` ? undefined : near;
    return { ...pointOf(entry), line, detail, approximate: true };
  }
  const street = entry.addresses[0] ?? around.addressOf(entry);
  if (street) {
    const detail = streetLine(street);
    return {
      ...pointOf(street),
      line,
      detail: detail === line ? undefined : detail,
      postalCode: street.postalCode,
      approximate: false,
    };
  }
  const [neighbour] = around.addresses(entry, 1, ADDRESS_METRES);
  const near = neighbour ? `Near ${streetLine(neighbour)}` : nearArea(entry, around);
  return { ...pointOf(entry), line, detail: entry.place?.address ?? near, approximate: false };
}

export function describePin(pin: LatLng, around: Surroundings): Place {
  const named = { ...pointOf(pin), approximate: false };
  const [address] = around.addresses(pin, 1, ADDRESS_METRES);
  if (address && metresBetween(pin, address) <= AT_METRES) {
    return { ...describeAddress(address, around), ...named };
  }
  const detail = nearArea(pin, around);
  if (address) return { ...named, line: `Near ${streetLine(address)}`, detail };

  const [landmark] = [
    ...around.addresses(pin, 1).map((near) => ({ ...near, name: streetLine(near) })),
    ...[around.places, around.roads, around.areas].flatMap((find) => find(pin, 1)),
  ].sort((a, b) => metresBetween(pin, a) - metresBetween(pin, b));
  if (!landmark) return { ...named, line: `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}` };
  const name = titleCase(landmark.name);
  const line = metresBetween(pin, landmark) <= AT_METRES ? name : `Near ${name}`;
  return { ...named, line, detail: detail === line ? undefined : detail };
}

export function nearArea(point: LatLng, around: Surroundings): string | undefined {
  const [area] = around.areas(point, 1);
  return area && `Near ${titleCase(area.name)}`;
}

/** Keeps the text as typed, beside the block with the closest number if the road has any. */
function describeGuess(entry: Entry, query: Query): Place {
  const numbers = query.words.filter(isNumber);
  const block = parseInt(numbers.find((word) => !entry.words.includes(word)) ?? '');
  const gap = (address: StreetAddress): number => Math.abs(parseInt(address.block) - block);
  const [neighbour] = entry.addresses
    .filter((address) => Number.isFinite(gap(address)))
    .sort((a, b) => gap(a) - gap(b));
  return {
    ...pointNear(neighbour ?? entry, numbers.join(' ')),
    line: query.line,
    detail: `Near ${neighbour ? streetLine(neighbour) : titleCase(entry.name)}`,
    approximate: true,
  };
}

function streetLine({ block, road }: StreetAddress): string {
  return `${block} ${titleCase(road)}`.trim();
}

function pointOf({ lat, lng }: LatLng): LatLng {
  return { lat, lng };
}
