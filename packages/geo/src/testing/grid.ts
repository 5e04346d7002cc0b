import type { LatLng } from '@hantar/core';
import { buildPack } from '../pack/build.ts';
import type { Pack } from '../pack/pack.ts';
import type { Road, TurnRule } from '../pack/source.ts';
import { ISLANDS } from '../starter/outline.ts';

const DEGREES_PER_METRE = 1 / 111_195;

/** A point so many metres east and north of a spot in the middle of the island. */
export function at(east: number, north: number): LatLng {
  return { lat: 1.35 + north * DEGREES_PER_METRE, lng: 103.84 + east * DEGREES_PER_METRE };
}

/** A two-way street through corners such as '0,0 100,0'. Streets meet where they share one. */
export function street(corners: string, rules: Partial<Road> = {}): Road {
  const points = corners.split(' ').map((corner) => {
    const [east = 0, north = 0] = corner.split(',').map(Number);
    return { ...at(east, north), node: east * 1e5 + north };
  });
  return { class: 'minor', ramp: false, oneWay: false, points, ...rules };
}

export function packOf(roads: Road[], turnRules?: TurnRule[]): Pack {
  const places = [{ name: 'Midtown', kind: 'town' as const, ...at(0, 0) }];
  return buildPack({
    kind: 'full',
    credits: [],
    land: ISLANDS,
    roads,
    turnRules,
    addresses: [],
    places,
    sectors: [],
  });
}
