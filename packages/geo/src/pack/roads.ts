import type { LatLng } from '@hantar/core';
import { ROAD_CLASSES, type Road, type RoadClass } from './source.ts';

/** Every road's shape, in flat arrays. Road `r` owns points `start[r]` to `start[r + 1] - 1`. */
export interface PackedRoads {
  count: number;
  start: Int32Array;
  /** By point. */
  lat: Float64Array;
  lng: Float64Array;
  /** By road: an index into `ROAD_CLASSES`. */
  class: Uint8Array;
  /** By road: 1 for a slip road. */
  ramp: Uint8Array;
  /** By road: an index into `names`, or -1. */
  name: Int32Array;
  names: string[];
}

export function packRoads(roads: readonly Road[]): PackedRoads {
  const points = roads.flatMap((road) => road.points);
  const names = [...new Set(roads.flatMap((road) => road.name ?? []))];
  const nameIndexes = new Map<string | undefined, number>(names.map((name, i) => [name, i]));
  const start = new Int32Array(roads.length + 1);
  roads.forEach((road, i) => (start[i + 1] = (start[i] ?? 0) + road.points.length));

  return {
    count: roads.length,
    start,
    lat: Float64Array.from(points, (point) => point.lat),
    lng: Float64Array.from(points, (point) => point.lng),
    class: Uint8Array.from(roads, (road) => ROAD_CLASSES.indexOf(road.class)),
    ramp: Uint8Array.from(roads, (road) => Number(road.ramp)),
    name: Int32Array.from(roads, (road) => nameIndexes.get(road.name) ?? -1),
    names,
  };
}

export function pointAt(roads: PackedRoads, point: number): LatLng {
  return { lat: roads.lat[point] ?? 0, lng: roads.lng[point] ?? 0 };
}

export function classOf(roads: PackedRoads, road: number): RoadClass {
  return ROAD_CLASSES[roads.class[road] ?? 0] ?? 'minor';
}
