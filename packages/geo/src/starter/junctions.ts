import { metresBetween, pointBetween, type LatLng } from '@hantar/core';
import type { Road } from '../pack/source.ts';
import { crossing, nearestOnSegment, segmentsOf, type Segment } from '../segments.ts';

type Node = Road['points'][number];

/** A line drawn to end this close to another is meant to meet it. */
const LOOSE_END_METRES = 250;
/** Short steps give every address a node close by. */
const STEP_METRES = 200;
/** Cells per degree. A prime, so that round coordinates do not fall on the edge of a cell. */
const GRID = 100_003;

/** Gives freely drawn lines a shared node wherever they cross, or where one ends at another. */
export function joinLines(drawn: LatLng[][]): Node[][] {
  const lines = [...drawn];
  for (const [index, line] of drawn.entries()) {
    const others = lines.filter((_, other) => other !== index).flatMap(segmentsOf);
    const [first, last] = [line.slice(0, 1), line.slice(-1)];
    lines[index] = [
      ...first.flatMap((end) => meetingPoint(end, others)),
      ...line,
      ...last.flatMap((end) => meetingPoint(end, others)),
    ];
  }

  const segments = lines.flatMap(segmentsOf);
  const nodes = new Map<string, Node>();
  function nodeAt({ lat, lng }: LatLng): Node {
    // Rounded to about a metre, so that both lines through a crossing get the same node.
    const key = `${Math.round(lat * GRID)},${Math.round(lng * GRID)}`;
    const node = nodes.get(key) ?? { lat, lng, node: nodes.size + 1 };
    nodes.set(key, node);
    return node;
  }

  return lines.map((line) =>
    segmentsOf(line)
      .flatMap((segment) => pointsAlong(segment, segments))
      .map(nodeAt)
      .filter((node, index, all) => node !== all[index - 1]),
  );
}

/** Where a line's end should be carried on to, if anywhere. */
function meetingPoint(end: LatLng, others: Segment[]): LatLng[] {
  let best: LatLng[] = [];
  let bestMetres = LOOSE_END_METRES;
  for (const segment of others) {
    const point = nearestOnSegment(end, segment);
    const metres = metresBetween(end, point);
    if (metres < bestMetres) [best, bestMetres] = [[point], metres];
  }
  return bestMetres > 0 ? best : [];
}

/** A segment's ends, crossings and even steps, in order. */
function pointsAlong(segment: Segment, all: Segment[]): LatLng[] {
  const [from, to] = segment;
  const steps = Math.ceil(metresBetween(from, to) / STEP_METRES);
  const points = Array.from({ length: steps }, (_, step) => pointBetween(from, to, step / steps));
  for (const other of all) {
    const point = crossing(segment, other);
    if (point) points.push(point);
  }
  return [...points, to].sort((a, b) => metresBetween(from, a) - metresBetween(from, b));
}
