import {
  atTimeOfDay,
  DAY,
  inOrder,
  isMorePunctual,
  LONG_WAIT_SECONDS,
  MINUTE,
  planArrivals,
  punctualityOf,
  SLOT_STEP,
  slotProblem,
  suggestedSlot,
  type PlannedRoute,
  type Punctuality,
} from '@hantar/core';
import type { Geo } from '@hantar/geo';
import { planRoute, type RouteRequest } from './route-plan.ts';

/** Where it can, a suggested time keeps its windows even if the driver is this late. */
const SPARE = 10 * MINUTE;

interface Outcome extends Punctuality {
  at: number;
}

function bookableSlotsOn(day: number, now: Date): number[] {
  const midnight = atTimeOfDay(day, '00:00');
  return Array.from({ length: DAY / SLOT_STEP }, (_, step) => midnight + step * SLOT_STEP).filter(
    (slot) => slot >= suggestedSlot(now) && !slotProblem(slot, now),
  );
}

function outcomeOf({ stops }: RouteRequest, { order, legs }: PlannedRoute, at: number): Outcome {
  return { at, ...punctualityOf(planArrivals(at, inOrder(stops, order), legs)) };
}

/** The slot that suits one order of the stops best. Among equals, the nearest to the time asked for. */
function bestSlotFor(request: RouteRequest, route: PlannedRoute, slots: number[]): number {
  const [best] = slots
    .map((slot) => ({
      ...outcomeOf(request, route, slot),
      tightStops: outcomeOf(request, route, slot + SPARE).lateStops,
      shift: Math.abs(slot - request.pickupAt),
    }))
    .sort(
      (a, b) =>
        a.lateStops - b.lateStops ||
        a.tightStops - b.tightStops ||
        a.waitSeconds - b.waitSeconds ||
        a.shift - b.shift,
    );
  return best?.at ?? request.pickupAt;
}

/** Another time on the same day that misses fewer windows, or waits much less, if there is one. */
export async function betterPickup(
  geo: Geo,
  request: RouteRequest,
  route: PlannedRoute,
  now: Date,
): Promise<PlannedRoute['betterPickup']> {
  const present = outcomeOf(request, route, request.pickupAt);
  if (present.lateStops === 0 && present.waitSeconds < LONG_WAIT_SECONDS) return undefined;
  const slots = bookableSlotsOn(request.pickupAt, now);
  const [earliest] = slots;
  if (earliest === undefined) return undefined;

  const routeAt = async (pickupAt: number): Promise<PlannedRoute> =>
    request.optimise ? planRoute(geo, { ...request, pickupAt }) : route;
  // Another time may bring another order, so an offer is judged by the route that it would get.
  const offerFrom = async (ordered: PlannedRoute): Promise<Outcome> => {
    const slot = bestSlotFor(request, ordered, slots);
    return outcomeOf(request, await routeAt(slot), slot);
  };

  let offer = await offerFrom(route);
  if (offer.lateStops > 0) {
    // An order that was chosen when already late may suit no time. The earliest start has most choice.
    const other = await offerFrom(await routeAt(earliest));
    if (isMorePunctual(other, offer)) offer = other;
  }
  if (!isMorePunctual(offer, present)) return undefined;
  const { at, lateStops, waitSeconds } = offer;
  return { at: new Date(at).toISOString(), lateStops, waitSeconds };
}
