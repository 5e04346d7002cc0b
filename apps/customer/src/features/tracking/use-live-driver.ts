import {
  api,
  estimateArrivals,
  isStale,
  isUnderWay,
  SECOND,
  type Arrival,
  type DriverLocation,
  type Leg,
  type Order,
} from '@hantar/core';
import { useEffect, useMemo } from 'react';
import { useNow } from '../../services/server/clock.ts';
import {
  locationFor,
  noteDriverLocation,
  useDriverLocations,
} from '../../services/data/driver-locations.ts';
import type { DriverFeed } from '../../services/map/index.ts';
import { useApi } from '../../services/data/queries.ts';

export interface LiveDriver {
  location: DriverLocation | undefined;
  /** By `seq`. Empty until the driver's position is known. */
  arrivals: ReadonlyMap<number, Arrival>;
  /** The position is over a minute old by the server's clock, and so are the arrivals. */
  stale: boolean;
}

/** The driver's road to the pickup. Fetching it also catches up with a fix that the socket missed. */
export function useApproach(order: Order): Leg | null {
  const input = isUnderWay(order.status) ? { params: { id: order.id } } : null;
  const { data } = useApi(api.tracking.snapshot, input);
  useEffect(() => {
    if (data?.location) noteDriverLocation(data.location);
  }, [data]);
  return data?.approach ?? null;
}

/** Renders its component on every fix, so use it only in the smallest part that shows one. */
export function useLiveDriver(order: Order): LiveDriver {
  const approach = useApproach(order);
  const input = isUnderWay(order.status) ? { params: { id: order.id } } : null;
  const legs = useApi(api.orders.route, input).data?.legs;
  const location = useDriverLocations((state) => locationFor(order, state));
  const now = useNow(SECOND);
  const stale = location !== undefined && isStale(location, now);

  return useMemo(() => {
    if (!location || !legs) return { location, stale, arrivals: new Map() };
    const roads = [approach, ...legs];
    const stops = order.stops.map((stop) => ({ ...stop, leg: roads[stop.seq] ?? null }));
    return { location, stale, arrivals: estimateArrivals(stops, location, order.scheduledAt) };
  }, [order, location, approach, legs, stale]);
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
