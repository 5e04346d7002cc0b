import {
  api,
  dueAt,
  hasEnded,
  isUnderWay,
  liveArrivals,
  MINUTE,
  SECOND,
  silentSince,
  wasPaid,
  type Arrival,
  type Leg,
  type Order,
  type Stop,
} from '@hantar/core';
import { useEffect, useMemo } from 'react';
import { useNow } from '../services/server/clock.ts';
import {
  locationFor,
  noteDriverLocation,
  useDriverLocations,
} from '../services/data/driver-locations.ts';
import type { DriverFeed } from '../services/map/index.ts';
import { useApi } from '../services/data/queries.ts';

export interface LiveDriver {
  /** By `seq`. Empty until the driver's position is known. */
  arrivals: ReadonlyMap<number, Arrival>;
  /** When to expect the driver at a stop, also before there is one. */
  dueAt: (stop: Stop) => number | null;
  /** When the driver was last heard, if that makes the times above out of date. */
  silentSince: number | null;
}

interface Approach {
  /** The driver's road to the pickup. */
  approach: Leg | null;
  isAsking: boolean;
}

/** Fetching it also catches up with a fix that the socket missed. */
export function useApproach(order: Order): Approach {
  const input = isUnderWay(order.status) ? { params: { id: order.id } } : null;
  const { data, isLoading } = useApi(api.tracking.snapshot, input);
  useEffect(() => {
    if (data?.location) noteDriverLocation(data.location);
  }, [data]);
  return { approach: data?.approach ?? null, isAsking: isLoading };
}

/** Renders its component on every fix, so use it only in the smallest part that shows one. */
export function useLiveDriver(order: Order): LiveDriver {
  const { approach, isAsking } = useApproach(order);
  const input = isUnderWay(order.status) ? { params: { id: order.id } } : null;
  const legs = useApi(api.orders.route, input).data?.legs;
  const location = useDriverLocations((state) => locationFor(order, state));
  const now = useNow(SECOND);
  const quietSince = silentSince(order, location, now);
  const minute = now - (now % MINUTE);

  return useMemo(() => {
    const arrivals = liveArrivals(order, [approach, ...(legs ?? [])], legs && location);
    const isAwaited = wasPaid(order) && !hasEnded(order.status) && !order.isPaused;
    return {
      arrivals,
      dueAt: (stop) => (isAwaited ? dueAt(stop, arrivals.get(stop.seq), minute) : null),
      // A position may be on its way.
      silentSince: !location && isAsking ? null : quietSince,
    };
  }, [order, location, approach, legs, minute, isAsking, quietSince]);
}

/** The fixes as the map takes them, without rendering the caller. */
export function useDriverFeed({ id, driverId, status }: Order): DriverFeed {
  return useMemo(
    () => ({
      getState: () => locationFor({ id, driverId, status }),
      subscribe: useDriverLocations.subscribe,
    }),
    [id, driverId, status],
  );
}
