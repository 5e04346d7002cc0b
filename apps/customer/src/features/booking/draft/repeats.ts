import { repeatedStops, type LatLng } from '@hantar/core';

export type PlacedStop = LatLng & { id?: string; bookedAt?: LatLng };

/** The indexes of the stops that may not be at the same point as the one before, and are. */
export function repeatsAmong(stops: readonly PlacedStop[]): number[] {
  const standing = stops.flatMap(({ id, bookedAt }) => (bookedAt ? { id, ...bookedAt } : []));
  return repeatedStops(stops, standing);
}
