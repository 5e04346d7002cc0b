import {
  api,
  expectedPickup,
  inOrder,
  planArrivals,
  repeatedStops,
  SECOND,
  windowOn,
  type Arrival,
  type PlannedRoute,
  type TimeWindow,
} from '@hantar/core';
import { useMemo } from 'react';
import { useApi } from '../../services/data/queries.ts';
import { useNow } from '../../services/server/clock.ts';
import { inserted } from './draft/draft.ts';
import { repeatsAmong, type PlacedStop } from './draft/repeats.ts';
import { useAmending } from './draft/store.ts';

export interface RouteWish {
  /** In the order entered, the pickup first. */
  stops: readonly (PlacedStop & { window?: TimeWindow })[];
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

const NO_DRIVE = { metres: 0, seconds: 0, line: '' };

/**
 * An optimised order may have stops side by side at one place, which an estimate takes as one. This
 * puts the later ones, given by their indexes, back into its route.
 */
function withNeighbours(route: PlannedRoute, neighbours: readonly number[]): PlannedRoute {
  return neighbours.reduce(({ order, legs, ...rest }, index) => {
    const seq = order.indexOf(index - 1);
    const shifted = order.map((entered) => (entered < index ? entered : entered + 1));
    return {
      ...rest,
      order: inserted(shifted, seq + 1, [index]),
      legs: inserted(legs, seq, [NO_DRIVE]),
    };
  }, route);
}

/**
 * The road route through these stops, once there are two and none repeats the one before. A reply
 * is kept under the stops that asked for it, so a late one never shows for newer stops.
 */
export function useRouteEstimate({ stops, optimise, slot }: RouteWish): RouteEstimate {
  const now = useNow(30 * SECOND);
  const { pickupAt = expectedPickup(slot, now) } = useAmending();
  const isRoutable = stops.length >= 2 && repeatsAmong(stops).length === 0;
  const points = stops.map(({ lat, lng, window }) => ({
    lat,
    lng,
    window: windowOn(slot ?? now, window),
  }));
  const neighbours = repeatedStops(points);
  const neighboursKey = neighbours.join();
  const places = points.filter((_, index) => !neighbours.includes(index));
  // Without windows the time changes nothing, so choosing another asks for nothing.
  const isTimed = slot !== null && points.some(({ window }) => window);
  const scheduledAt = isTimed ? new Date(slot).toISOString() : undefined;
  const { data, error, isLoading, refetch } = useApi(
    api.estimates.create,
    isRoutable ? { body: { type: 'now', stops: places, optimise, scheduledAt } } : null,
    { staleTime: FRESH_MS },
  );
  const route = useMemo(
    () => data?.route && withNeighbours(data.route, neighbours),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the list is new at each render
    [data, neighboursKey],
  );
  const arrivals = route ? planArrivals(pickupAt, inOrder(points, route.order), route.legs) : [];
  return { data: route, arrivals, error, isLoading, refetch };
}
