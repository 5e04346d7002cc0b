import {
  measureLine,
  pointAlong,
  progressAlong,
  sliceLine,
  type LatLng,
  type MeasuredLine,
} from '@hantar/core';

/** Where the driver's marker is drawn. */
export interface Pose extends LatLng {
  heading: number;
  /** How much of the present leg lies behind the marker. */
  travelledMetres: number;
}

export interface Glide {
  from: Pose;
  to: Pose;
  path: MeasuredLine;
}

/** A position this near the route is taken to be on it, the difference being GPS error. */
const ON_ROAD_METRES = 35;
/** Further off than this, the driver has gone another way and none of the route is used up. */
const DETOUR_METRES = 250;

/**
 * Plans the marker's move to a new position. On the route it follows the road, and only forwards;
 * off it, it goes straight. With no earlier pose it starts where it ends.
 */
export function planGlide(
  last: Pose | null,
  fix: LatLng & { heading: number },
  leg: MeasuredLine | null,
): Glide {
  const behind = last?.travelledMetres ?? 0;
  const progress = leg && progressAlong(leg, fix, behind);
  const travelledMetres =
    progress && progress.offMetres <= DETOUR_METRES ? progress.travelledMetres : behind;
  const road = progress && progress.offMetres <= ON_ROAD_METRES ? leg : null;

  const { lat, lng } = road ? pointAlong(road, travelledMetres) : fix;
  const to = { lat, lng, heading: fix.heading, travelledMetres };
  const from = last ?? to;
  const corners =
    road && progressAlong(road, from, behind).offMetres <= ON_ROAD_METRES
      ? sliceLine(road, from.travelledMetres, travelledMetres).slice(1, -1)
      : [];
  return { from, to, path: measureLine([from, ...corners, to]) };
}

/** The pose at a share of the way through a glide, from 0 to 1. It turns the short way round. */
export function poseDuring({ from, to, path }: Glide, share: number): Pose {
  if (share >= 1) return to;
  const turn = ((to.heading - from.heading + 540) % 360) - 180;
  return {
    ...pointAlong(path, path.metres * share),
    heading: (from.heading + turn * share + 360) % 360,
    travelledMetres: from.travelledMetres + (to.travelledMetres - from.travelledMetres) * share,
  };
}
