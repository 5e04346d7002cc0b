import type { LatLng } from '@hantar/core';
import type { NamedPlace, Road, RoadClass, StreetAddress } from '../pack/source.ts';
import { placeKind, readPostalCode } from './fields.ts';
import type { Tags } from './pbf.ts';

/** A way as a road, less its shape. `reversed` traffic runs against the order of its nodes. */
export type RoadRules = Omit<Road, 'points'> & { reversed: boolean };

const CLASSES = new Map<string, RoadClass>([
  ['motorway', 'motorway'],
  ['trunk', 'trunk'],
  ['primary', 'primary'],
  ['secondary', 'secondary'],
  ['tertiary', 'tertiary'],
  ['unclassified', 'minor'],
  ['residential', 'minor'],
  ['road', 'minor'],
  ['living_street', 'service'],
  ['service', 'service'],
]);

const CLOSED = /^(no|private|permit|agricultural|forestry|emergency|military|psv|bus|taxi)$/;
const NO_THROUGH_TRAFFIC = /^(destination|delivery|customers)$/;
const SOLID_BARRIER = /^(bollard|block|jersey_barrier|cycle_barrier|bus_trap)$/;

/** The tags that make a named thing a place, the most telling first. */
const PLACE_KEYS = [
  'place',
  'amenity',
  'shop',
  'tourism',
  'office',
  'healthcare',
  'leisure',
  'craft',
];
const TERMINAL = /^(station|terminal|aerodrome)$/;

/** Reads a way tagged `highway`, or gives the reason that a delivery cannot drive on it. */
export function readRoad(tags: Tags): RoadRules | string {
  const { highway = '', oneway } = tags;
  const roadClass = CLASSES.get(highway.replace(/_link$/, ''));
  if (!roadClass || tags.area === 'yes') return 'paths, squares and unbuilt roads';
  const access = accessOf(tags);
  if (CLOSED.test(access)) return 'private or closed roads';
  if (tags.service === 'emergency_access') return 'fire-engine access ways';
  if (oneway === 'reversible') return 'roads whose direction changes through the day';

  // One route serves all five vehicles, so a street that is closed to one is a short cut for none.
  const isStreet = roadClass !== 'motorway' && roadClass !== 'trunk';
  const barsSome = [tags.motorcycle, tags.hgv].some(
    (value = '') => CLOSED.test(value) || NO_THROUGH_TRAFFIC.test(value),
  );
  const reversed = oneway === '-1' || oneway === 'reverse';
  const impliesOneWay =
    highway === 'motorway' || /^(roundabout|circular)$/.test(tags.junction ?? '');
  return {
    // At a service road's speed, routes reach such a road's addresses and do not cut through it.
    class: NO_THROUGH_TRAFFIC.test(access) || (isStreet && barsSome) ? 'service' : roadClass,
    name: nameOf(tags),
    ramp: highway.endsWith('_link'),
    oneWay: oneway === undefined ? impliesOneWay : reversed || /^(yes|true|1)$/.test(oneway),
    reversed,
  };
}

/** Whether a node stops cars: a gate that is closed to them, or a bollard not marked open. */
export function blocksTraffic(tags: Tags): boolean {
  if (!tags.barrier) return false;
  const access = accessOf(tags);
  return access ? CLOSED.test(access) : SOLID_BARRIER.test(tags.barrier);
}

export function readPlace(tags: Tags, point: LatLng): NamedPlace | undefined {
  const name = nameOf(tags);
  const category = categoryOf(tags);
  if (!name || !category) return undefined;
  const street = tags['addr:street'];
  return {
    name,
    kind: placeKind(category),
    address: street && [tags['addr:housenumber'], street].join(' ').trim(),
    postalCode: readPostalCode(tags['addr:postcode']),
    ...point,
  };
}

export function readAddress(tags: Tags, point: LatLng): StreetAddress | undefined {
  const { 'addr:housenumber': block = '', 'addr:street': road } = tags;
  const postalCode = readPostalCode(tags['addr:postcode']);
  if (!road || !(block || postalCode)) return undefined;
  // A shop's name is not its building's.
  const building = tags['addr:housename'] ?? (tags.building && nameOf(tags));
  return { block, road, building, postalCode, ...point };
}

/** The most specific tag wins. Of a list such as "private;delivery", the most open value does. */
function accessOf(tags: Tags): string {
  const values = (tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? '')
    .split(';')
    .map((value) => value.trim());
  return values.find((value) => !CLOSED.test(value)) ?? 'no';
}

function nameOf(tags: Tags): string | undefined {
  return tags['name:en'] ?? tags.name;
}

function categoryOf(tags: Tags): string | undefined {
  const terminal = [tags.railway, tags.aeroway].find((value) => TERMINAL.test(value ?? ''));
  const use = PLACE_KEYS.map((key) => tags[key]).find(Boolean);
  // `building=hospital` is any one block of a hospital, so it does not set the kind.
  return terminal ?? use ?? ((tags.building ?? tags.landuse) && 'site');
}
