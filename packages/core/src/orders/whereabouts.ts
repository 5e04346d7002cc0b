/** What can truthfully be said of a driver's progress, to the sender and to a recipient alike. */
import { estimateArrivals, isStale, type Arrival } from '../arrivals.ts';
import type { Order, Stop } from '../contract/orders.ts';
import type { Leg } from '../contract/places.ts';
import type { DriverLocation } from '../contract/tracking.ts';
import { epochOf, SECOND, type Instant } from '../time.ts';
import { HANDOVER_SECONDS } from './schedule.ts';
import { isUnderWay } from './status.ts';

/** When the driver reaches each unfinished stop, by `seq`. `roads` has the road to each stop. */
export function liveArrivals(
  { stops, scheduledAt, isPaused }: Order,
  roads: readonly (Leg | null)[],
  fix: DriverLocation | null | undefined,
): ReadonlyMap<number, Arrival> {
  if (!fix || isPaused) return new Map();
  const route = stops.map((stop) => ({ ...stop, leg: roads[stop.seq] ?? null }));
  return estimateArrivals(route, fix, scheduledAt);
}

/**
 * When the driver was last heard, if that is over a minute ago. Positions do not outlast the server,
 * so without one it is the last step that the order records.
 */
export function silentSince(
  { status, timeline, stops, isPaused }: Order,
  fix: { updatedAt: Instant } | null | undefined,
  now: Instant,
): number | null {
  if (!isUnderWay(status) || isPaused) return null;
  const steps = [...timeline.map(({ at }) => at), ...stops.flatMap((it) => it.finishedAt ?? [])];
  const updatedAt = fix ? epochOf(fix.updatedAt) : Math.max(...steps.map(epochOf));
  return isStale({ updatedAt }, now) ? updatedAt : null;
}

/** When to expect the driver: by their position, or else by the plan until its time has passed. */
export function dueAt(stop: Stop, live: Arrival | undefined, now: Instant): number | null {
  if (live) return live.at;
  const planned = epochOf(stop.arrivesAt ?? 0);
  return stop.status === 'pending' && planned >= epochOf(now) ? planned : null;
}

/** When an order's driver reaches the pickup, or did, which a changed route is timed from. */
export function driverPickupAt(
  { status, stops: [pickup], scheduledAt }: Order,
  live: ReadonlyMap<number, Arrival>,
  now: Instant,
): number | undefined {
  if (!pickup || !isUnderWay(status)) return undefined;
  if (pickup.finishedAt) return epochOf(pickup.finishedAt) - HANDOVER_SECONDS * SECOND;
  return Math.max(dueAt(pickup, live.get(0), now) ?? 0, epochOf(scheduledAt ?? 0), epochOf(now));
}
