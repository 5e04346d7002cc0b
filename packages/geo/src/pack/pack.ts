import type { LatLng, MapInfo } from '@hantar/core';
import type { Hierarchy } from '../routing/hierarchy.ts';
import type { Network } from '../routing/network.ts';
import type { PackedRoads } from './roads.ts';
import type { NamedPlace, PostalSector, StreetAddress } from './source.ts';

/** A map with its routing prepared. Raise `PACK_VERSION` when anything in it changes shape. */
export interface Pack {
  info: MapInfo;
  land: LatLng[][];
  roads: PackedRoads;
  /** One point on each named road. */
  roadNames: (LatLng & { name: string })[];
  addresses: StreetAddress[];
  places: NamedPlace[];
  sectors: PostalSector[];
  network: Network;
  hierarchy: Hierarchy;
}

export const PACK_VERSION = 2;
