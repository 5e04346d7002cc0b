import type { Leg } from './contract/places.ts';
import { metresBetween, type LatLng } from './geometry.ts';
import { HANDOVER_SECONDS } from './orders/schedule.ts';
import type { DeliveryWindow } from './orders/window.ts';
import { decodeLine } from './polyline.ts';
import { measureLine, progressAlong } from './progress.ts';
import { epochOf, SECOND, type Instant } from './time.ts';

/** A position older than this is shown as out of date, and so are the times worked out from it. */
const STALE_AFTER = 60 * SECOND;
/** The pace, in a straight line, of a driver who is off the planned road: about 20 km/h. */
const OFF_ROAD_METRES_PER_SECOND = 5.5;

export interface Windowed {
  window?: DeliveryWindow;
}

interface Timed extends Windowed {
  /** Once this is known, the later stops are timed from it. */
  finishedAt?: Instant | null;
}

export interface RouteStop extends LatLng, Windowed {
  seq: number;
  status: 'pending' | 'arrived' | 'done' | 'failed';
  /** The road to this stop, if one was planned. */
  leg: Leg | null;
}

export interface Arrival {
  /** From the time of the fix or, in a plan, of the pickup. */
  seconds: number;
  /** When the handover can begin, which is never before the stop's window opens. */
  at: number;
  /** How long the driver waits for that. */
  waitSeconds: number;
  /** How far `at` is past the end of the window, or 0. */
  lateSeconds: number;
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

/** The one rule for every arrival time: drive, wait for the window to open, hand over, drive on. */
function timetable(start: Instant, drives: readonly (Timed & { seconds: number })[]): Arrival[] {
  let leavesAt = epochOf(start);
  return drives.map(({ seconds, window, finishedAt }) => {
    const reachedAt = leavesAt + seconds * SECOND;
    const at = Math.max(reachedAt, epochOf(window?.from ?? 0));
    leavesAt = finishedAt ? epochOf(finishedAt) : at + HANDOVER_SECONDS * SECOND;
    return {
      at,
      seconds: (at - epochOf(start)) / SECOND,
      waitSeconds: (at - reachedAt) / SECOND,
      lateSeconds: window?.to ? Math.max(0, at - epochOf(window.to)) / SECOND : 0,
    };
  });
}

/** The arrival at each stop, with no position to go by. `stops` are in driving order from the pickup. */
export function planArrivals(
  pickupAt: Instant,
  stops: readonly Timed[],
  legs: readonly Pick<Leg, 'seconds'>[],
): Arrival[] {
  const drives = stops.map(({ window, finishedAt }, seq) => ({
    window,
    finishedAt,
    seconds: legs[seq - 1]?.seconds ?? 0,
  }));
  return timetable(pickupAt, drives);
}

/** The stops of a quote or an order, as replies carry them. */
export function withArrivals<Stop extends Timed>(
  pickupAt: Instant,
  stops: readonly Stop[],
  legs: readonly Pick<Leg, 'seconds'>[],
): (Stop & { arrivesAt: string; isLate: boolean })[] {
  return planArrivals(pickupAt, stops, legs).flatMap(({ at, lateSeconds }, seq) => {
    const stop = stops[seq];
    const arrival = { arrivesAt: new Date(at).toISOString(), isLate: lateSeconds > 0 };
    return stop ? [Object.assign({}, stop, arrival)] : [];
  });
}

/** What a route's windows cost it in all. */
export interface Punctuality {
  lateStops: number;
  waitSeconds: number;
}

/** Less waiting than this is not worth changing a plan for. */
export const LONG_WAIT_SECONDS = 20 * 60;

/** Whether a plan misses fewer windows than another or, missing as many, waits much less. */
export function isMorePunctual(plan: Punctuality, other: Punctuality): boolean {
  return plan.lateStops === other.lateStops
    ? other.waitSeconds - plan.waitSeconds >= LONG_WAIT_SECONDS
    : plan.lateStops < other.lateStops;
}

export function punctualityOf(arrivals: readonly Arrival[]): Punctuality {
  return {
    lateStops: arrivals.filter(({ lateSeconds }) => lateSeconds > 0).length,
    waitSeconds: arrivals.reduce((sum, { waitSeconds }) => sum + waitSeconds, 0),
  };
}

/**
 * When the driver will reach each unfinished stop, by `seq`, starting with what is left of the
 * present road. A booked slot holds the pickup back, as a window does a drop-off.
 */
export function estimateArrivals(
  stops: readonly RouteStop[],
  fix: LatLng & { updatedAt: Instant },
  slot: Instant | null,
): Map<number, Arrival> {
  const ahead = stops.filter(({ status }) => status !== 'done' && status !== 'failed');
  const drives = ahead.map((stop, index) => ({
    seconds: index === 0 ? secondsToReach(stop, fix) : (stop.leg?.seconds ?? 0),
    window: stop.seq === 0 && slot !== null ? { from: new Date(slot).toISOString() } : stop.window,
  }));
  return new Map(
    timetable(fix.updatedAt, drives).map((arrival, index) => [ahead[index]?.seq ?? 0, arrival]),
  );
}
