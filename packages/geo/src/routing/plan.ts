import { setImmediate as yieldToEvents } from 'node:timers/promises';
import { HANDOVER_SECONDS, type LatLng, type Leg } from '@hantar/core';
import type { PlanOptions, Trip } from '../geo.ts';
import { bestDropOrder } from '../ordering/best-drop-order.ts';
import type { Router, Waypoint } from './router.ts';

/** Whole metres and seconds throughout, so that the order is chosen on the very numbers summed. */
export async function planTrip(
  router: Router,
  points: readonly LatLng[],
  { optimise, windows = [], keepLast }: PlanOptions,
): Promise<Trip> {
  const stops = points.map((point) => router.waypoint(point));
  let order = [...stops.keys()];
  if (optimise) {
    // One request may plan several trips. Sockets and other requests run between them.
    await yieldToEvents();
    const costs = router.costs(stops);
    const metres = costs.map((row) => row.map((cost) => Math.round(cost.metres)));
    const seconds = costs.map((row) =>
      row.map((cost) => HANDOVER_SECONDS + Math.round(cost.seconds)),
    );
    order = bestDropOrder(metres, { seconds, windows, keepLast });
  }

  const legs = consecutive(order.flatMap((i) => stops[i] ?? [])).map(([from, to]): Leg => {
    const route = router.route(from, to);
    return {
      metres: Math.round(route.metres),
      seconds: Math.round(route.seconds),
      line: route.line(),
    };
  });
  const entered = consecutive(stops).map((pair) => Math.round(router.route(...pair).metres));

  return {
    order,
    legs,
    metres: legs.reduce((sum, leg) => sum + leg.metres, 0),
    seconds: legs.reduce((sum, leg) => sum + leg.seconds, 0),
    enteredMetres: entered.reduce((sum, metres) => sum + metres, 0),
  };
}

function consecutive(stops: readonly Waypoint[]): [Waypoint, Waypoint][] {
  return stops.slice(1).map((to, i) => [stops[i] ?? to, to]);
}
