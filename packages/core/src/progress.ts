import { headingBetween, metresBetween, pointBetween, type LatLng } from './geometry.ts';

interface Segment {
  from: LatLng;
  to: LatLng;
  /** How far along the line this segment starts. */
  startMetres: number;
  metres: number;
}

/** A line whose positions are given in metres from its start. It has at least one segment. */
export interface MeasuredLine {
  readonly segments: readonly [Segment, ...Segment[]];
  readonly metres: number;
}

/** Where a point lies relative to a line. */
export interface Progress {
  travelledMetres: number;
  remainingMetres: number;
  /** How far the point is from the line. */
  offMetres: number;
}

// A route can use one road twice. The later pass must be this much nearer to be chosen.
const HANDICAP_PER_METRE_AHEAD = 0.02;
const MAX_HANDICAP_METRES = 20;

export function measureLine(points: readonly LatLng[]): MeasuredLine {
  const [start] = points;
  if (!start) throw new RangeError('A line needs at least one point.');

  const segments: Segment[] = [];
  let from = start;
  let total = 0;
  for (const to of points) {
    const metres = metresBetween(from, to);
    if (metres > 0) segments.push({ from, to, startMetres: total, metres });
    from = to;
    total += metres;
  }
  const [first = { from: start, to: start, startMetres: 0, metres: 0 }, ...rest] = segments;
  return { segments: [first, ...rest], metres: total };
}

/** The point and direction of travel `metres` from the start, held within the line's ends. */
export function pointAlong(line: MeasuredLine, metres: number): LatLng & { heading: number } {
  const segment = line.segments.findLast((each) => each.startMetres <= metres) ?? line.segments[0];
  const share = shareOf(segment, metres);
  return {
    ...pointBetween(segment.from, segment.to, share),
    heading: headingBetween(segment.from, segment.to),
  };
}

/** The part of a line between two distances from its start. */
export function sliceLine(line: MeasuredLine, fromMetres: number, toMetres: number): LatLng[] {
  const corners = line.segments
    .filter(({ startMetres }) => startMetres > fromMetres && startMetres < toMetres)
    .map(({ from }) => from);
  const points = [pointAlong(line, fromMetres), ...corners, pointAlong(line, toMetres)];
  return points.map(({ lat, lng }) => ({ lat, lng }));
}

/**
 * Finds the place on a line nearest to a point. Pass the last result's `travelledMetres` as
 * `fromMetres`, and progress never goes backwards.
 */
export function progressAlong(line: MeasuredLine, point: LatLng, fromMetres = 0): Progress {
  const floor = Math.min(fromMetres, line.metres);
  let best = { cost: Infinity, travelledMetres: floor, offMetres: Infinity };
  for (const segment of line.segments) {
    if (segment.startMetres + segment.metres < floor) continue;
    const share = Math.max(nearestShare(segment, point), shareOf(segment, floor));
    const travelledMetres = Math.max(floor, segment.startMetres + share * segment.metres);
    const offMetres = metresBetween(point, pointBetween(segment.from, segment.to, share));
    const handicap = (travelledMetres - floor) * HANDICAP_PER_METRE_AHEAD;
    const cost = offMetres + Math.min(handicap, MAX_HANDICAP_METRES);
    if (cost < best.cost) best = { cost, travelledMetres, offMetres };
  }
  const { travelledMetres, offMetres } = best;
  return { travelledMetres, remainingMetres: line.metres - travelledMetres, offMetres };
}

function shareOf(segment: Segment, metres: number): number {
  return clampedShare(metres - segment.startMetres, segment.metres);
}

/** Degrees serve as a flat grid here: near the equator they are square to three parts in 10,000. */
function nearestShare({ from, to }: Segment, point: LatLng): number {
  const east = to.lng - from.lng;
  const north = to.lat - from.lat;
  const reach = (point.lng - from.lng) * east + (point.lat - from.lat) * north;
  return clampedShare(reach, east * east + north * north);
}

function clampedShare(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.min(1, Math.max(0, part / whole));
}
