import {
  billableKm,
  DAY,
  epochOf,
  inOrder,
  isRoundTrip,
  midwayReturnOf,
  planArrivals,
  Refusal,
  SECOND,
  stopName,
  type LatLng,
  type PlannedRoute,
  type Windowed,
} from '@hantar/core';
import type { Geo } from '@hantar/geo';
import { requireServed } from '../../places/search/served.ts';

export interface RouteRequest {
  /** In the order entered. */
  stops: readonly (LatLng & Windowed)[];
  optimise: boolean;
  /** When the driver is expected at the pickup. */
  pickupAt: number;
}

function requirePlannable({ window }: Windowed, seq: number, pickupAt: number): void {
  const refuse = (message: string): Refusal =>
    new Refusal('invalid', message, `stops.${seq}.window`);
  if (seq === 0 && (window?.from || window?.to)) {
    throw refuse('The pickup takes no window. Schedule its time instead.');
  }
  if (window?.from && epochOf(window.from) > pickupAt + DAY) {
    throw refuse(`${stopName(seq)} has a window that opens over a day after the pickup.`);
  }
}

function secondsAfter(pickupAt: number, { window }: Windowed): [number, number] | null {
  if (!window?.from && !window?.to) return null;
  const since = (end: string): number => (epochOf(end) - pickupAt) / SECOND;
  return [window.from ? since(window.from) : 0, window.to ? since(window.to) : Infinity];
}

export function mayReorder({ stops, optimise }: RouteRequest): boolean {
  return optimise && midwayReturnOf(stops) === null;
}

/** The route that estimates and quotes both price. */
export async function planRoute(geo: Geo, request: RouteRequest): Promise<PlannedRoute> {
  const { stops, pickupAt } = request;
  stops.forEach((stop, seq) => {
    requireServed(geo, stop, stopName(seq), `stops.${seq}`);
    requirePlannable(stop, seq, pickupAt);
  });
  const { order, legs, metres, enteredMetres } = await geo.plan(stops, {
    optimise: mayReorder(request),
    windows: stops.map((stop) => secondsAfter(pickupAt, stop)),
    keepLast: isRoundTrip(stops),
  });
  const last = planArrivals(pickupAt, inOrder(stops, order), legs).at(-1);
  return {
    order,
    legs,
    distanceKm: billableKm(metres / 1000),
    enteredKm: billableKm(enteredMetres / 1000),
    durationSeconds: Math.round(last?.seconds ?? 0),
  };
}
