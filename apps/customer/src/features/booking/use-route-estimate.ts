import {
  api,
  expectedPickup,
  inOrder,
  planArrivals,
  repeatedStops,
  SECOND,
  windowOn,
  type Arrival,
  type LatLng,
  type PlannedRoute,
  type TimeWindow,
} from '@hantar/core';
import { useApi } from '../../services/data/queries.ts';
import { useNow } from '../../services/server/clock.ts';

export interface RouteWish {
  /** In the order entered, the pickup first. */
  stops: readonly (LatLng & { window?: TimeWindow })[];
  optimise: boolean;
  /** The pickup time, or null to go now. */
  slot: number | null;
}

/** It fits `QueryState`. Price it with `priceTrip`, so that a change of vehicle or type is instant. */
export interface RouteEstimate {
  data: PlannedRoute | undefined;
  /** In driving order, the pickup first. Empty until there is a route. */
  arrivals: Arrival[];
  error: Error | null;
  isLoading: boolean;
  refetch: () => unknown;
}

/** Roads change only with the server's map. */
const FRESH_MS = 5 * 60_000;

/**
 * The road route through these stops, once there are two and none repeats the one before. A reply
 * is kept under the stops that asked for it, so a late one never shows for newer stops.
 */
export function useRouteEstimate({ stops, optimise, slot }: RouteWish): RouteEstimate {
  const now = useNow(30 * SECOND);
  const isRoutable = stops.length >= 2 && repeatedStops(stops).length === 0;
  const points = stops.map(({ lat, lng, window }) => ({
    lat,
    lng,
    window: windowOn(slot ?? now, window),
  }));
  // Without windows the time changes nothing, so choosing another asks for nothing.
  const isTimed = slot !== null && points.some(({ window }) => window);
  const scheduledAt = isTimed ? new Date(slot).toISOString() : undefined;
  const { data, error, isLoading, refetch } = useApi(
    api.estimates.create,
    isRoutable ? { body: { type: 'now', stops: points, optimise, scheduledAt } } : null,
    { staleTime: FRESH_MS },
  );
  const route = data?.route;
  const arrivals = route
    ? planArrivals(expectedPickup(slot, now), inOrder(points, route.order), route.legs)
    : [];
  return { data: route, arrivals, error, isLoading, refetch };
}
