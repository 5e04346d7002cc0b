import { stopName, toPixel, type LatLng, type Pixel, type Stop } from '@hantar/core';

export interface MapStop extends LatLng {
  /** The address, for the marker's accessible name. */
  line?: string;
  status?: Stop['status'];
}

/** One marker, which stands for a stop and for any others that it would cover. */
export interface StopGroup {
  stop: MapStop;
  seq: number;
  others: number;
  name: string;
}

/** Markers nearer than this hide each other's numbers. */
const OVERLAP = { across: 22, acrossFromGroup: 38, down: 22 };

export function isFinished({ status }: MapStop): boolean {
  return status === 'done' || status === 'failed';
}

/** Merges the stops that overlap at a zoom. The soonest unfinished stop leads each group. */
export function groupStops(stops: readonly MapStop[], zoom: number): StopGroup[] {
  const groups = stops
    .map((stop, seq) => ({ stop, seq, others: 0, name: nameOf(stop, seq), ...toPixel(stop, zoom) }))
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
  const across = a.others + b.others > 0 ? OVERLAP.acrossFromGroup : OVERLAP.across;
  return Math.abs(a.x - b.x) < across && Math.abs(a.y - b.y) < OVERLAP.down;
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
