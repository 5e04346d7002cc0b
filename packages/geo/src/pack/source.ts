import type { LatLng } from '@hantar/core';

export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'minor',
  'service',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

export interface Road {
  class: RoadClass;
  name?: string;
  ramp: boolean;
  /** Traffic runs only from the first point to the last. */
  oneWay: boolean;
  /** Roads meet where they share a node id. */
  points: (LatLng & { node: number })[];
}

/** Coming from one node to the next, `via`, the nodes in `to` are banned, or are the only ones allowed. */
export interface TurnRule {
  from: number;
  via: number;
  to: number[];
  isOnly: boolean;
}

export interface StreetAddress extends LatLng {
  block: string;
  road: string;
  building?: string;
  postalCode?: string;
}

export interface NamedPlace extends LatLng {
  name: string;
  /** `town` and `neighbourhood` also label the map. */
  kind: 'town' | 'neighbourhood' | 'station' | 'mall' | 'hospital' | 'campus' | 'other';
  address?: string;
  postalCode?: string;
}

/** The middle of the postal codes that start with two digits. */
export interface PostalSector extends LatLng {
  prefix: string;
  /** Its far parts, if it is long or wide. */
  outskirts?: LatLng[];
}

/** Everything a pack is built from. The importer and the starter map both produce one. */
export interface PackSource {
  kind: 'starter' | 'full';
  credits: string[];
  /** The outline of each island. */
  land: LatLng[][];
  roads: Road[];
  turnRules?: TurnRule[];
  addresses: StreetAddress[];
  places: NamedPlace[];
  sectors: PostalSector[];
}
