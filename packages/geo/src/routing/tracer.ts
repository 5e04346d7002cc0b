import { LineWriter, type LatLng } from '@hantar/core';
import type { Pack } from '../pack/pack.ts';
import { traversalOf, unpack } from './hierarchy.ts';
import type { Snap } from './snap.ts';

export type LinkEnd = 'from' | 'to';

/** Draws a route's line, from its first stop to its last. */
export class Tracer {
  private readonly pack: Pack;
  private readonly line = new LineWriter();

  constructor(pack: Pack, start: LatLng) {
    this.pack = pack;
    this.add(start);
  }

  /** Between two places on one link. */
  along(start: Snap, end: Snap): void {
    this.add(start.point);
    this.forwards(start.afterPoint + 1, end.afterPoint);
    this.backwards(start.afterPoint, end.afterPoint + 1);
    this.add(end.point);
  }

  /** From a place on a link to the junction at one of its ends. */
  leave({ point, afterPoint, link }: Snap, end: LinkEnd): void {
    this.add(point);
    if (end === 'to') this.forwards(afterPoint + 1, link.lastPoint);
    else this.backwards(afterPoint, link.firstPoint);
  }

  /** Onwards from that junction, along a hierarchy's arcs. */
  follow(arcs: number[]): void {
    const { firstPoint, lastPoint } = this.pack.network;
    for (const arc of unpack(this.pack.hierarchy, arcs)) {
      const { link, backwards } = traversalOf(arc);
      const first = firstPoint[link] ?? 0;
      const last = lastPoint[link] ?? 0;
      if (backwards) this.backwards(last - 1, first);
      else this.forwards(first + 1, last);
    }
  }

  /** Onwards from the junction at one end of a link, to a place on it. */
  enter({ point, afterPoint, link }: Snap, end: LinkEnd): void {
    if (end === 'to') this.backwards(link.lastPoint - 1, afterPoint + 1);
    else this.forwards(link.firstPoint + 1, afterPoint);
    this.add(point);
  }

  /** Gives the line, encoded. */
  finish(end: LatLng): string {
    this.add(end);
    return this.line.toString();
  }

  private add({ lat, lng }: LatLng): void {
    this.line.add(lat, lng);
  }

  /** These two add a run of the pack's points, or nothing if it runs the other way. */
  private forwards(first: number, last: number): void {
    const { lat, lng } = this.pack.roads;
    for (let point = first; point <= last; point++) this.line.add(lat[point] ?? 0, lng[point] ?? 0);
  }

  private backwards(first: number, last: number): void {
    const { lat, lng } = this.pack.roads;
    for (let point = first; point >= last; point--) this.line.add(lat[point] ?? 0, lng[point] ?? 0);
  }
}
