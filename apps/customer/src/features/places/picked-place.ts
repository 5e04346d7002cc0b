import { isSamePoint, type Order, type Place, type Stop, type StopDetails } from '@hantar/core';

/** A favourite or a recent stop brings its contact along. */
export type PickedPlace = Place & Partial<Pick<StopDetails, 'contactName' | 'contactPhone'>>;

const RECENT_STOPS = 8;

/** The distinct stops of these orders, in the orders' own order. Notes belong to one delivery. */
export function recentStops(orders: readonly Order[]): PickedPlace[] {
  const distinct: Stop[] = [];
  for (const stop of orders.flatMap((order) => order.stops)) {
    const isSeen = distinct.some((seen) => isSamePoint(seen, stop) && seen.unit === stop.unit);
    if (!isSeen && distinct.length < RECENT_STOPS) distinct.push(stop);
  }
  return distinct.map(({ line, lat, lng, postalCode, unit, contactName, contactPhone }) => ({
    line,
    lat,
    lng,
    postalCode,
    unit,
    contactName,
    contactPhone,
    approximate: false,
  }));
}
