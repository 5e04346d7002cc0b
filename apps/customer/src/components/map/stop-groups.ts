import { stopName, toPixel, type LatLng, type Pixel, type Stop } from '@hantar/core';
import { stopLook } from '../stop-look.ts';

export interface MapStop extends LatLng {
  /** The address, for the marker's accessible name. */
  line?: string;
  status?: Stop['status'];
  /** A drop-off's number, for stops that are not yet a route. */
  number?: number;
}

/** One marker, which stands for a stop and for any others that it would cover. */
export interface StopGroup {
  stop: MapStop;
  seq: number;
  others: number;
  name: string;
}

export const MARKER_SIZE = 28;
const WIDTH_PER_CHARACTER = 6.5;
/** Markers that overlap by more than this hide each other's text. */
const MAX_OVERLAP = 6;

/** A stop's own mark, or a count that cannot be taken for one. */
export function textOf({ seq, stop, others }: StopGroup): string {
  return others > 0 ? `${others + 1} stops` : stopLook(seq, stop.status).text;
}

export function widthOf(group: StopGroup): number {
  return Math.max(MARKER_SIZE, 14 + textOf(group).length * WIDTH_PER_CHARACTER);
}

export function isFinished({ status }: MapStop): boolean {
  return status === 'done' || status === 'failed';
}

/** Merges the stops that overlap at a zoom. The soonest unfinished stop leads each group. */
export function groupStops(stops: readonly MapStop[], zoom: number): StopGroup[] {
  const groups = stops
    .map((stop, at) => ({ stop, seq: stop.number ?? at }))
    .map(({ stop, seq }) => ({
      stop,
      seq,
      others: 0,
      name: nameOf(stop, seq),
      ...toPixel(stop, zoom),
    }))
    .sort((a, b) => rankOf(a.stop) - rankOf(b.stop));

  // A merged marker is wider, and may then cover one that it cleared before.
  for (let merged = true; merged;) {
    merged = false;
    for (const [index, group] of groups.entries()) {
      const cover = groups.slice(0, index).find((earlier) => overlap(earlier, group));
      if (!cover) continue;
      cover.others += group.others + 1;
      cover.name += `; ${group.name}`;
      groups.splice(index, 1);
      merged = true;
      break;
    }
  }
  return groups;
}

function overlap(a: StopGroup & Pixel, b: StopGroup & Pixel): boolean {
  const across = (widthOf(a) + widthOf(b)) / 2 - MAX_OVERLAP;
  return Math.abs(a.x - b.x) < across && Math.abs(a.y - b.y) < MARKER_SIZE - MAX_OVERLAP;
}

/** A failed stop must not hide under a delivered one. */
function rankOf({ status }: MapStop): number {
  return status === 'done' ? 2 : Number(status === 'failed');
}

function nameOf({ line, status }: MapStop, seq: number): string {
  const done = seq === 0 ? 'picked up' : 'delivered';
  const outcome = { pending: undefined, arrived: 'driver here', done, failed: 'failed' };
  return [stopName(seq), line, status && outcome[status]].filter(Boolean).join(', ');
}
