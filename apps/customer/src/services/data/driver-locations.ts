import {
  DAY,
  driverLocationSchema,
  epochOf,
  isUnderWay,
  type DriverLocation,
  type Order,
} from '@hantar/core';
import { z } from 'zod';
import { createStoredStore } from '../session/stored-store.ts';

/**
 * Each order's last fix, which also shows offline. It is apart from the cache of replies, so that a
 * fix a second redraws and saves nothing else.
 */
export const useDriverLocations = createStoredStore({
  name: 'driver-locations',
  scope: 'user',
  schema: z.object({ locations: z.array(driverLocationSchema) }),
  initial: { locations: [] },
});

/** Keeps a fix, unless a newer one has overtaken it. */
export function noteDriverLocation(location: DriverLocation): void {
  const { locations } = useDriverLocations.getState();
  const time = epochOf(location.updatedAt);
  const held = locations.find(({ orderId }) => orderId === location.orderId);
  if (held?.driverId === location.driverId && epochOf(held.updatedAt) > time) return;
  const others = locations.filter((each) => each !== held && epochOf(each.updatedAt) > time - DAY);
  useDriverLocations.setState({ locations: [...others, location] });
}

/** The fix of an order's present driver, for as long as the order can be tracked. */
export function locationFor(
  { id, driverId, status }: Pick<Order, 'id' | 'driverId' | 'status'>,
  { locations } = useDriverLocations.getState(),
): DriverLocation | undefined {
  if (!isUnderWay(status)) return undefined;
  return locations.find((each) => each.orderId === id && each.driverId === driverId);
}
