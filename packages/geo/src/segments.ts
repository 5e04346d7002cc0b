import { pointBetween, type LatLng } from '@hantar/core';

// Singapore is so near the equator that degrees of latitude and longitude form a square grid.

export type Segment = [from: LatLng, to: LatLng];

/** Lets a segment that ends exactly on another count as crossing it, despite rounding. */
const SLACK = 1e-6;

export function segmentsOf(line: LatLng[]): Segment[] {
  return line.slice(1).map((to, index) => [line[index] ?? to, to]);
}

export function nearestOnSegment(point: LatLng, [from, to]: Segment): LatLng {
  const north = to.lat - from.lat;
  const east = to.lng - from.lng;
  const along = (point.lat - from.lat) * north + (point.lng - from.lng) * east;
  if (along <= 0) return from;
  const share = along / (north * north + east * east);
  return share >= 1 ? to : pointBetween(from, to, share);
}

/** Where two segments cross or touch. Parallel segments never do. */
export function crossing([a, b]: Segment, [c, d]: Segment): LatLng | null {
  const turn = (b.lng - a.lng) * (d.lat - c.lat) - (b.lat - a.lat) * (d.lng - c.lng);
  if (turn === 0) return null;
  const first = ((c.lng - a.lng) * (d.lat - c.lat) - (c.lat - a.lat) * (d.lng - c.lng)) / turn;
  const second = ((c.lng - a.lng) * (b.lat - a.lat) - (c.lat - a.lat) * (b.lng - a.lng)) / turn;
  return isWithin(first) && isWithin(second) ? pointBetween(a, b, first) : null;
}

function isWithin(share: number): boolean {
  return share >= -SLACK && share <= 1 + SLACK;
}
