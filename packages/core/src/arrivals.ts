import type { Leg } from './contract/places.ts';
import { metresBetween, type LatLng } from './geometry.ts';
import { HANDOVER_SECONDS } from './orders/schedule.ts';
import { decodeLine } from './polyline.ts';
import { measureLine, progressAlong } from './progress.ts';
import { epochOf, SECOND, type Instant } from './time.ts';

/** A position older than this is shown as out of date, and so are the times worked out from it. */
const STALE_AFTER = 60 * SECOND;
/** The pace, in a straight line, of a driver who is off the planned road: about 20 km/h. */
const OFF_ROAD_METRES_PER_SECOND = 5.5;

export interface RouteStop extends LatLng {
  seq: number;
  status: 'pending' | 'arrived' | 'done' | 'failed';
  /** The road to this stop, if one was planned. */
  leg: Leg | null;
}

export interface Arrival {
  /** From the time of the fix. */
  seconds: number;
  at: number;
}

export function isStale({ updatedAt }: { updatedAt: Instant }, now: Instant): boolean {
  return epochOf(now) - epochOf(updatedAt) > STALE_AFTER;
}

function secondsToReach(stop: RouteStop, from: LatLng): number {
  if (stop.status === 'arrived') return 0;
  if (!stop.leg) return metresBetween(from, stop) / OFF_ROAD_METRES_PER_SECOND;
  const road = measureLine(decodeLine(stop.leg.line));
  const { remainingMetres, offMetres } = progressAlong(road, from);
  const shareLeft = remainingMetres / Math.max(road.metres, 1);
  return shareLeft * stop.leg.seconds + offMetres / OFF_ROAD_METRES_PER_SECOND;
}

/**
 * When the driver will reach each unfinished stop, by `seq`: what is left of the present road, then
 * each handover and road after it. A booked slot holds the pickup back.
 */
export function estimateArrivals(
  stops: readonly RouteStop[],
  fix: LatLng & { updatedAt: Instant },
  slot: Instant | null,
): Map<number, Arrival> {
  const fixedAt = epochOf(fix.updatedAt);
  const arrivals = new Map<number, Arrival>();
  let seconds = 0;
  for (const stop of stops) {
    if (stop.status === 'done' || stop.status === 'failed') continue;
    seconds +=
      arrivals.size === 0 ? secondsToReach(stop, fix) : HANDOVER_SECONDS + (stop.leg?.seconds ?? 0);
    if (stop.seq === 0 && slot !== null) {
      seconds = Math.max(seconds, (epochOf(slot) - fixedAt) / SECOND);
    }
    arrivals.set(stop.seq, { seconds, at: fixedAt + seconds * SECOND });
  }
  return arrivals;
}
