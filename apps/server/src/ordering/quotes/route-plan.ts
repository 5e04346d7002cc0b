import {
  billableKm,
  HANDOVER_SECONDS,
  stopName,
  type LatLng,
  type PlannedRoute,
} from '@hantar/core';
import type { Geo } from '@hantar/geo';
import { requireServed } from '../../places/search/served.ts';

/** The route that estimates and quotes both price. */
export async function planRoute(
  geo: Geo,
  stops: readonly LatLng[],
  optimise: boolean,
): Promise<PlannedRoute> {
  stops.forEach((stop, seq) => requireServed(geo, stop, stopName(seq), `stops.${seq}`));
  const trip = await geo.plan(stops, { optimise });
  return {
    order: trip.order,
    legs: trip.legs,
    distanceKm: billableKm(trip.metres / 1000),
    enteredKm: billableKm(trip.enteredMetres / 1000),
    durationSeconds: trip.seconds + (stops.length - 2) * HANDOVER_SECONDS,
  };
}
