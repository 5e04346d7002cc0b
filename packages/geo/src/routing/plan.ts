import { setImmediate as yieldToEvents } from 'node:timers/promises';
import { encodeLine, HANDOVER_SECONDS, type LatLng, type Leg } from '@hantar/core';
import type { PlanOptions, Trip } from '../geo.ts';
import { bestDropOrder } from '../ordering/best-drop-order.ts';
import type { Router, Waypoint } from './router.ts';

export async function planTrip(
  router: Router,
  points: readonly LatLng[],
  { optimise, windows = [], keepLast }: PlanOptions,
): Promise<Trip> {
  const stops = await mapYielding(points, (point) => router.waypoint(point));
  // Whole metres throughout, so that the order is chosen on the very numbers that are summed.
  const metresOf = (from: Waypoint, to: Waypoint): number =>
    Math.round(router.route(from, to).metres);
  const legOf = ([from, to]: [Waypoint, Waypoint]): Leg => {
    const route = router.route(from, to);
    return {
      metres: Math.round(route.metres),
      seconds: Math.round(route.seconds),
      line: encodeLine([from.point, ...route.via(), to.point]),
    };
  };

  async function bestOrder(): Promise<number[]> {
    const routes = await mapYielding(stops, (from) => stops.map((to) => router.route(from, to)));
    const metres = routes.map((row) => row.map((route) => Math.round(route.metres)));
    const seconds = routes.map((row) =>
      row.map((route) => HANDOVER_SECONDS + Math.round(route.seconds)),
    );
    return bestDropOrder(metres, { seconds, windows, keepLast });
  }

  const order = optimise ? await bestOrder() : [...stops.keys()];
  const legs = await mapYielding(consecutive(order.flatMap((i) => stops[i] ?? [])), legOf);

  return {
    order,
    legs,
    metres: legs.reduce((sum, leg) => sum + leg.metres, 0),
    seconds: legs.reduce((sum, leg) => sum + leg.seconds, 0),
    enteredMetres: consecutive(stops).reduce((sum, pair) => sum + metresOf(...pair), 0),
  };
}

/** Lets sockets and other requests run between items. */
async function mapYielding<T, R>(items: readonly T[], work: (item: T) => R): Promise<R[]> {
  const results: R[] = [];
  for (const item of items) {
    results.push(work(item));
    await yieldToEvents();
  }
  return results;
}

function consecutive(stops: readonly Waypoint[]): [Waypoint, Waypoint][] {
  return stops.slice(1).map((to, i) => [stops[i] ?? to, to]);
}
