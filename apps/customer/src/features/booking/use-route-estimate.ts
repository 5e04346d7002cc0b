import { api, repeatedStops, type LatLng, type PlannedRoute } from '@hantar/core';
import { useApi } from '../../services/data/queries.ts';

/** It fits `QueryState`. Price it with `priceTrip`, so that a change of vehicle or type is instant. */
export interface RouteEstimate {
  data: PlannedRoute | undefined;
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
export function useRouteEstimate(stops: readonly LatLng[], optimise: boolean): RouteEstimate {
  const isRoutable = stops.length >= 2 && repeatedStops(stops).length === 0;
  const points = stops.map(({ lat, lng }) => ({ lat, lng }));
  const { data, error, isLoading, refetch } = useApi(
    api.estimates.create,
    isRoutable ? { body: { type: 'now', stops: points, optimise } } : null,
    { staleTime: FRESH_MS },
  );
  return { data: data?.route, error, isLoading, refetch };
}
