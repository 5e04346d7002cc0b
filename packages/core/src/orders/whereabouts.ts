/** What can truthfully be said of a driver's progress, to the sender and to a recipient alike. */
import { isStale, type Arrival } from '../arrivals.ts';
import type { Order, Stop } from '../contract/orders.ts';
import { epochOf, type Instant } from '../time.ts';
import { isUnderWay } from './status.ts';

/**
 * When the driver was last heard, if that is over a minute ago. Positions do not outlast the server,
 * so without one it is the last step that the order records.
 */
export function silentSince(
  { status, timeline, stops }: Order,
  fix: { updatedAt: Instant } | null | undefined,
  now: Instant,
): number | null {
  if (!isUnderWay(status)) return null;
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
