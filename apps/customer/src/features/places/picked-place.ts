import { isSamePoint, type Order, type Place, type Stop, type StopDetails } from '@hantar/core';

/** A favourite or a recent stop brings its whole contact along, blanks included. */
export type PickedPlace = Place & Partial<Pick<StopDetails, 'contactName' | 'contactPhone'>>;

const RECENT_STOPS = 8;

/** Whether a driver needs more. A guess is worth a pin only on a map that shows buildings. */
export function isUnfinished({ partial, approximate }: Place, hasBuildings: boolean): boolean {
  return partial === true || (approximate && hasBuildings);
}

/** A place with nothing left to ask about it. */
export function settled(place: PickedPlace): PickedPlace {
  return { ...place, approximate: false, partial: undefined, doubt: undefined };
}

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
