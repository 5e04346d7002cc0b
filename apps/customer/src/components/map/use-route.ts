import {
  decodeLine,
  encodeLine,
  measureLine,
  pointAlong,
  type LatLng,
  type Leg,
  type MeasuredLine,
} from '@hantar/core';
import { useMemo } from 'react';
import { isFinished, type MapStop } from './stop-groups.ts';

export interface RouteShape {
  stops: LatLng[];
  /** Every leg, end to end. */
  line: LatLng[];
  /** The first unfinished stop, if any. */
  nextStop: LatLng | undefined;
  /** The road to the next stop. There is none after the last stop. */
  leg: MeasuredLine | null;
  /** The road beyond the next stop. */
  beyond: LatLng[];
  /** The stops, and evenly spaced points on the road. */
  footprint: LatLng[];
}

const FOOTPRINT_POINTS = 200;

/** The route's geometry. It keeps its identity while the positions and the next stop are equal. */
export function useRoute(
  stops: readonly MapStop[],
  legs: readonly Pick<Leg, 'line'>[],
  approach = '',
): RouteShape {
  const encodedStops = encodeLine(stops);
  // An encoded line never holds a space.
  const encodedLegs = legs.map(({ line }) => line).join(' ');
  const next = stops.findIndex((stop) => !isFinished(stop));

  return useMemo(() => {
    const points = decodeLine(encodedStops);
    const roads = encodedLegs.split(' ').map(decodeLine);
    const road = next === 0 ? decodeLine(approach) : (roads[next - 1] ?? []);
    const line = roads.flat();
    return {
      stops: points,
      line,
      footprint: [...points, ...spreadAlong(line)],
      nextStop: points[next],
      leg: road.length > 0 ? measureLine(road) : null,
      beyond: next < 0 ? [] : roads.slice(next).flat(),
    };
  }, [encodedStops, encodedLegs, approach, next]);
}

function spreadAlong(points: LatLng[]): LatLng[] {
  if (points.length === 0) return [];
  const line = measureLine(points);
  return Array.from({ length: FOOTPRINT_POINTS }, (_, index) =>
    pointAlong(line, (line.metres * index) / FOOTPRINT_POINTS),
  );
}
