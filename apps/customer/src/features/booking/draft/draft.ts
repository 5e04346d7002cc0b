import {
  MAX_DROPS,
  orderTypeSchema,
  slotProblem,
  stopDetailsSchema,
  suggestedSlot,
  timeWindowSchema,
  vehicleSchema,
  type OrderType,
} from '@hantar/core';
import { z } from 'zod';
import { NO_PARCEL, typedParcelSchema } from '../parcel/parcel.ts';
import type { PickedPlace } from '../../places/picked-place.ts';

/** A stop as entered so far: its contact may still be blank or mistyped. */
export const draftStopSchema = stopDetailsSchema.extend({
  /** Identifies the stop however it is moved or edited. */
  id: z.string(),
  /** The pin is a guess that the customer has yet to confirm. */
  approximate: z.boolean(),
  /** As times of day, which follow the pickup to whichever day is chosen. */
  window: timeWindowSchema.optional(),
});
export type DraftStop = z.infer<typeof draftStopSchema>;

export const draftSchema = z.object({
  pickup: draftStopSchema.nullable(),
  /** In the order entered. Optimising never changes it, so switching that off restores it. */
  drops: z.array(draftStopSchema),
  optimise: z.boolean(),
  vehicle: vehicleSchema,
  type: orderTypeSchema,
  /** Epoch milliseconds. It counts only for a scheduled delivery. */
  scheduledAt: z.number().nullable(),
  voucherId: z.string().nullable(),
  /** It guides the choice of vehicle, and is not part of the order. */
  parcel: typedParcelSchema.default(NO_PARCEL),
  /** How many drop-offs the customer priced by distance, and so is expected to enter. */
  plannedDrops: z.int().default(1),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = {
  pickup: null,
  drops: [],
  optimise: false,
  vehicle: 'motorcycle',
  type: 'now',
  scheduledAt: null,
  voucherId: null,
  parcel: NO_PARCEL,
  plannedDrops: 1,
};

export function stopsOf({ pickup, drops }: Draft): DraftStop[] {
  return pickup ? [pickup, ...drops] : drops;
}

/** How many more drop-offs the booking takes. */
export function roomIn(draft: Draft): number {
  return MAX_DROPS - draft.drops.length;
}

/** Scheduling keeps a time that can still be booked, and otherwise suggests one. */
export function withType(draft: Draft, type: OrderType, now: number): Draft {
  const isBookable = draft.scheduledAt !== null && !slotProblem(draft.scheduledAt, now);
  const needsSlot = type === 'scheduled' && !isBookable;
  return { ...draft, type, scheduledAt: needsSlot ? suggestedSlot(now) : draft.scheduledAt };
}

/** Adds all the stops or, if they would pass the limit, none. */
export function addDrops(draft: Draft, stops: DraftStop[], at = draft.drops.length): Draft {
  if (stops.length > roomIn(draft)) return draft;
  return { ...draft, drops: inserted(draft.drops, at, stops) };
}

export function changeStop(draft: Draft, id: string, changes: Partial<DraftStop>): Draft {
  const change = (stop: DraftStop): DraftStop => (stop.id === id ? { ...stop, ...changes } : stop);
  return { ...draft, pickup: draft.pickup && change(draft.pickup), drops: draft.drops.map(change) };
}

/** Gives a stop another address. Its contact stays, unless the new place brings one. */
export function relocated(stop: DraftStop, place: PickedPlace): DraftStop {
  const { line, lat, lng, postalCode, approximate } = place;
  const isSameAddress = line === stop.line;
  return {
    ...stop,
    line,
    lat,
    lng,
    postalCode,
    approximate,
    unit: place.unit ?? (isSameAddress ? stop.unit : undefined),
    contactName: place.contactName ?? stop.contactName,
    contactPhone: place.contactPhone ?? stop.contactPhone,
  };
}

export function removeDrop(draft: Draft, id: string): Draft {
  return { ...draft, drops: draft.drops.filter((drop) => drop.id !== id) };
}

/** Moves one of the drop-offs as they are shown. That order is then the customer's own. */
export function moveDrop(draft: Draft, shownIds: string[], from: number, to: number): Draft {
  const others = shownIds.filter((_, index) => index !== from);
  const ids = inserted(others, to, shownIds.slice(from, from + 1));
  const drops = [...draft.drops].sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { ...draft, optimise: false, drops };
}

/** The drop-offs in a planned route's `order`, which counts the pickup as 0. */
export function dropsInOrder({ drops }: Draft, order: number[] | undefined): DraftStop[] {
  return order ? order.flatMap((seq) => drops[seq - 1] ?? []) : drops;
}

export function inserted<Item>(list: Item[], at: number, items: Item[]): Item[] {
  return [...list.slice(0, at), ...items, ...list.slice(at)];
}
