import {
  epochOf,
  estimateArrivals,
  isStale,
  metresBetween,
  nextStop,
  type Arrival,
  type DriverLocation,
  type LatLng,
} from '@hantar/core';
import type { StopRow } from '../../ordering/orders/tables.ts';
import type { LinkTarget } from './links.ts';

const CLEARANCE_METRES = 300;

export type Stage = 'booked' | 'collected' | 'next' | 'arrived' | 'done' | 'failed' | 'called_off';

/** All that a link's holder may know. The page is made from this and nothing else. */
export interface RecipientView {
  stage: Stage;
  address: string;
  place: LatLng;
  finishedAt: Date | null;
  arrival: Arrival | null;
  /** When the driver was last heard, if that is over a minute ago. */
  staleSince: string | null;
  driver: LatLng | null;
  hasProof: boolean;
}

/** A merged stop's photo may show the other recipients' parcels and doors. */
export function mayShowProof({ proofPhotoUrl, details }: StopRow): boolean {
  return proofPhotoUrl !== null && !details.mergedContacts?.length;
}

function stageOf({ order, stop }: LinkTarget, route: StopRow[]): Stage {
  if (stop.status === 'done' || stop.status === 'failed') return stop.status;
  if (order.endedAt) return 'called_off';
  if (stop.status === 'arrived') return 'arrived';
  const next = nextStop(route);
  if (next?.seq === 0) return 'booked';
  return next?.seq === stop.seq ? 'next' : 'collected';
}

/** A fix near the last stop, or from before the driver finished there, would give a stop away. */
function isClearOf(last: StopRow | undefined, location: DriverLocation): boolean {
  if (!last?.finishedAt || epochOf(location.updatedAt) < epochOf(last.finishedAt)) return false;
  return metresBetween(location, last.details) >= CLEARANCE_METRES;
}

export function recipientView(
  target: LinkTarget,
  route: StopRow[],
  lastFix: DriverLocation | null,
  now: Date,
): RecipientView {
  const { order, stop } = target;
  const { line, lat, lng } = stop.details;
  const fix = stop.finishedAt ? null : lastFix;
  const legs = route.map((each) => ({ ...each.details, ...each }));
  const isDriverShown = fix !== null && isClearOf(route[stop.seq - 1], fix);
  return {
    stage: stageOf(target, route),
    address: line,
    place: { lat, lng },
    finishedAt: stop.finishedAt,
    arrival: (fix && estimateArrivals(legs, fix, order.scheduledAt).get(stop.seq)) ?? null,
    staleSince: fix && isStale(fix, now) ? fix.updatedAt : null,
    driver: isDriverShown ? { lat: fix.lat, lng: fix.lng } : null,
    hasProof: mayShowProof(stop),
  };
}
