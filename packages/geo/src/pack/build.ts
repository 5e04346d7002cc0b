import { createHash } from 'node:crypto';
import { metresBetween, type LatLng } from '@hantar/core';
import { contract } from '../routing/contract.ts';
import { buildNetwork } from '../routing/network.ts';
import { PACK_VERSION, type Pack } from './pack.ts';
import { packRoads } from './roads.ts';
import type { PackSource, Road } from './source.ts';

/** Prepares a map for use. The starter map and imported maps both pass through here. */
export function buildPack(source: PackSource): Pack {
  const { kind, credits, land, addresses, places, sectors } = source;
  const network = buildNetwork(source.roads, source.turnRules);
  const hash = createHash('sha256').update(String(PACK_VERSION));
  for (const item of Object.values(source).flat()) hash.update(JSON.stringify(item ?? null));

  return {
    info: { id: hash.digest('hex').slice(0, 16), kind, credits },
    land,
    roads: packRoads(source.roads),
    roadNames: locateRoadNames(source.roads),
    addresses,
    places,
    sectors,
    network,
    hierarchy: contract(network),
  };
}

export function centreOf(points: readonly LatLng[]): LatLng {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lng: points.reduce((sum, point) => sum + point.lng, 0) / points.length,
  };
}

function locateRoadNames(roads: readonly Road[]): Pack['roadNames'] {
  const pointsByName = new Map<string, LatLng[]>();
  for (const { name, points } of roads) {
    if (name === undefined) continue;
    const known = pointsByName.get(name) ?? [];
    known.push(...points);
    pointsByName.set(name, known);
  }

  return [...pointsByName].map(([name, points]) => {
    // A curved road's centre is not on the road.
    const centre = centreOf(points);
    const { lat, lng } = points.reduce((a, b) =>
      metresBetween(b, centre) < metresBetween(a, centre) ? b : a,
    );
    return { name, lat, lng };
  });
}
