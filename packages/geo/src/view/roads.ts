import type { LatLng, RoadGrade } from '@hantar/core';
import { classOf, pointAt, type PackedRoads } from '../pack/roads.ts';
import type { RoadClass } from '../pack/source.ts';
import type { Bounds } from './frame.ts';

export interface RoadLook {
  grade: RoadGrade;
  drawnFromZoom: number;
  namedFromZoom: number;
}

const LOOKS: Record<RoadClass, RoadLook> = {
  motorway: { grade: 'expressway', drawnFromZoom: 9, namedFromZoom: 14 },
  trunk: { grade: 'main', drawnFromZoom: 9, namedFromZoom: 14 },
  primary: { grade: 'main', drawnFromZoom: 10, namedFromZoom: 14 },
  secondary: { grade: 'collector', drawnFromZoom: 11, namedFromZoom: 15 },
  tertiary: { grade: 'street', drawnFromZoom: 11, namedFromZoom: 15 },
  minor: { grade: 'street', drawnFromZoom: 12, namedFromZoom: 16 },
  service: { grade: 'lane', drawnFromZoom: 15, namedFromZoom: 18 },
};
const EXPRESSWAY_RAMP: RoadLook = { grade: 'ramp', drawnFromZoom: 12, namedFromZoom: Infinity };
const OTHER_RAMP: RoadLook = { grade: 'street', drawnFromZoom: 14, namedFromZoom: Infinity };

export function lookOf(roads: PackedRoads, road: number): RoadLook {
  const roadClass = classOf(roads, road);
  if (!roads.ramp[road]) return LOOKS[roadClass];
  return roadClass === 'motorway' ? EXPRESSWAY_RAMP : OTHER_RAMP;
}

export function pointsOf(roads: PackedRoads, road: number): LatLng[] {
  const points: LatLng[] = [];
  const end = roads.start[road + 1] ?? 0;
  for (let point = roads.start[road] ?? 0; point < end; point++) points.push(pointAt(roads, point));
  return points;
}

/**
 * Whether a road's bounding box meets the bounds. Asking this of every road on the island takes a
 * few milliseconds, so tiles need no index to build or hold.
 */
export function mayCross(roads: PackedRoads, road: number, bounds: Bounds): boolean {
  const start = roads.start[road] ?? 0;
  const end = roads.start[road + 1] ?? 0;
  return (
    spans(roads.lng, start, end, bounds.west, bounds.east) &&
    spans(roads.lat, start, end, bounds.south, bounds.north)
  );
}

function spans(
  values: Float64Array,
  start: number,
  end: number,
  low: number,
  high: number,
): boolean {
  let reachesLow = false;
  let reachesHigh = false;
  for (let index = start; index < end; index++) {
    const value = values[index] ?? 0;
    reachesLow ||= value >= low;
    reachesHigh ||= value <= high;
  }
  return reachesLow && reachesHigh;
}
