import {
  epochOf,
  stopFields,
  timesOf,
  windowOn,
  type DeliveryWindow,
  type Order,
  type Quote,
  type WantedPlan,
} from '@hantar/core';
import { isOptimised, type QuoteRequest } from '../booking/draft/checks.ts';
import {
  draftStopSchema,
  EMPTY_DRAFT,
  isReturnAt,
  parcelsOf,
  slotOf,
  stopsOf,
  type Draft,
  type DraftStop,
} from '../booking/draft/draft.ts';
import { oncePer } from '../booking/once-per.ts';
import { parcelOf, typedParcelOf } from '../booking/parcel/parcel.ts';
import { changedFacets, TRIP_FACETS } from './facets.ts';

/** An order, or what a quote would make of it, as the booking's screens edit it. Stops keep their ids. */
export const draftOf = oncePer((trip: Order | Quote): Draft => {
  const { type, vehicle, scheduledAt, optimised, parcels, stops } = trip;
  const [pickup = null, ...drops] = stops.map((stop, seq) =>
    draftStopSchema.parse({
      ...stop,
      id: stop.id ?? `new-${seq}`,
      approximate: false,
      bookedAt: stop,
      window: timesOf(stop.window),
      isReturn: isReturnAt(stops, seq),
    }),
  );
  return {
    ...EMPTY_DRAFT,
    pickup,
    drops,
    type,
    vehicle,
    optimise: optimised,
    scheduledAt: scheduledAt ? epochOf(scheduledAt) : null,
    parcels: parcels.map(typedParcelOf),
  };
});

/** What the draft asks of the order. Whatever it leaves alone is given exactly as the order has it. */
export function wantedOf(order: Order, draft: Draft, now: number): WantedPlan {
  const standing = draftOf(order);
  const slot = slotOf(draft);
  const edited = changedFacets(TRIP_FACETS, standing, draft).flatMap(({ fields }) => fields);

  function windowOf({ id, window }: DraftStop): DeliveryWindow | undefined {
    const held = order.stops.find((stop) => stop.id === id)?.window;
    const times = timesOf(held);
    const isKept = times?.from === window?.from && times?.to === window?.to;
    return isKept && slot === slotOf(standing) ? held : windowOn(slot ?? now, window);
  }

  return {
    type: draft.type,
    vehicle: draft.vehicle ?? order.vehicle,
    scheduledAt: slot,
    parcels: edited.includes('parcels') ? parcelsOf(draft).map(parcelOf) : order.parcels,
    stops: stopsOf(draft).map((stop) => ({ ...stop, window: windowOf(stop) })),
  };
}

/** For a draft that has no `stopsProblem`. */
export function changeRequestOf(order: Order, draft: Draft, now: number): QuoteRequest {
  const { type, vehicle, scheduledAt, parcels, stops } = wantedOf(order, draft, now);
  return {
    orderId: order.id,
    type,
    vehicle,
    scheduledAt: scheduledAt ? new Date(scheduledAt).toISOString() : null,
    optimise: isOptimised(draft),
    parcels: [...parcels],
    stops: stops.map((stop) => ({
      ...stopFields.parse(stop),
      id: order.stops.find(({ id }) => id === stop.id)?.id,
    })),
  };
}
