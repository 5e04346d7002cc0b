import {
  formatPhone,
  isRoundTrip,
  isSamePoint,
  latLngSchema,
  MAX_DROPS,
  orderTypeSchema,
  slotProblem,
  stopDetailsSchema,
  suggestedSlot,
  timeWindowSchema,
  vehicleSchema,
  type OrderType,
  type StopDetails,
} from '@hantar/core';
import { z } from 'zod';
import { guessParcels } from '../parcel/guess.ts';
import { measuredParcels, typedParcelSchema, type TypedParcel } from '../parcel/parcel.ts';
import type { PickedPlace } from '../../places/picked-place.ts';

/** A stop as entered so far: its contact may still be blank or mistyped. */
export const draftStopSchema = stopDetailsSchema.extend({
  /** Identifies the stop however it is moved or edited. */
  id: z.string(),
  /** The pin is a guess that the customer has yet to confirm. */
  approximate: z.boolean(),
  /** As times of day, which follow the pickup to whichever day is chosen. */
  window: timeWindowSchema.optional(),
  /** What was typed for the window, while it cannot be read. */
  unreadWindow: z.string().optional(),
  /** It was added as the return to the pickup, so it follows the pickup and stays last. */
  isReturn: z.boolean().optional(),
  /** Where a paid order has this stop. */
  bookedAt: latLngSchema.optional(),
});
export type DraftStop = z.infer<typeof draftStopSchema>;

export const draftFields = z.object({
  pickup: draftStopSchema.nullable(),
  /** In the order entered. Optimising never changes it, so switching that off restores it. */
  drops: z.array(draftStopSchema),
  optimise: z.boolean(),
  /** Until the customer chooses, the cheapest vehicle that fits is selected. */
  vehicle: vehicleSchema.nullable(),
  type: orderTypeSchema,
  /** Epoch milliseconds. It counts only for a scheduled delivery. */
  scheduledAt: z.number().nullable(),
  voucherId: z.string().nullable(),
  /** Points that are being spent on a voucher for this booking, until the voucher is seen. */
  redemption: z
    .object({ key: z.string(), rewardId: z.string(), earlierVoucherIds: z.array(z.string()) })
    .nullable()
    .default(null),
  /** Null until the customer says what is being sent. */
  parcels: z.array(typedParcelSchema).nullable().default(null),
  /** How many drop-offs the customer priced by distance, and so is expected to enter. */
  plannedDrops: z.int().default(1),
});
export type Draft = z.infer<typeof draftFields>;

const singleParcelSchema = z.looseObject({
  parcel: typedParcelSchema.pick({ weight: true, size: true }),
});

/** Release 0.2.0 stored one `parcel`, as a weight and a size. */
export function withParcelList(stored: unknown): unknown {
  const old = singleParcelSchema.safeParse(stored).data;
  const parcels = measuredParcels(old?.parcel.weight, old?.parcel.size);
  return parcels.length > 0 ? { ...old, parcels } : stored;
}

export const draftSchema = z.preprocess(withParcelList, draftFields);

export const EMPTY_DRAFT: Draft = {
  pickup: null,
  drops: [],
  optimise: false,
  vehicle: null,
  type: 'now',
  scheduledAt: null,
  voucherId: null,
  redemption: null,
  parcels: null,
  plannedDrops: 1,
};

export function stopsOf({ pickup, drops }: Draft): DraftStop[] {
  return pickup ? [pickup, ...drops] : drops;
}

/** How many more drop-offs the booking takes. */
export function roomIn(draft: Draft): number {
  return MAX_DROPS - draft.drops.length;
}

export type Timing = Pick<Draft, 'type' | 'scheduledAt'>;

/** The pickup time that counts, which is null for a delivery that goes now. */
export function slotOf({ type, scheduledAt }: Timing): number | null {
  return type === 'scheduled' ? scheduledAt : null;
}

export function returnOf({ pickup, drops }: Draft): DraftStop | undefined {
  const last = drops.at(-1);
  return pickup && last?.isReturn && isSamePoint(pickup, last) ? last : undefined;
}

/** The drop-offs at which something is delivered, which a return is not. */
export function deliveriesOf(draft: Draft): DraftStop[] {
  return returnOf(draft) ? draft.drops.slice(0, -1) : draft.drops;
}

/** What the customer said is being sent or, until they do, what their drop-offs suggest. */
export function parcelsOf(draft: Draft): TypedParcel[] {
  return draft.parcels ?? guessParcels(deliveriesOf(draft).map(({ item }) => item));
}

/** Scheduling keeps a time that can still be booked, and otherwise suggests one. */
export function withType<T extends Timing>(draft: T, type: OrderType, now: number): T {
  const isBookable = draft.scheduledAt !== null && !slotProblem(draft.scheduledAt, now);
  const needsSlot = type === 'scheduled' && !isBookable;
  return { ...draft, type, scheduledAt: needsSlot ? suggestedSlot(now) : draft.scheduledAt };
}

/** Adds all the stops or, if they would pass the limit, none. */
export function addDrops(draft: Draft, stops: DraftStop[], at = deliveriesOf(draft).length): Draft {
  if (stops.length > roomIn(draft)) return draft;
  return { ...draft, drops: inserted(draft.drops, at, stops) };
}

export function changeStop(draft: Draft, id: string, changes: Partial<DraftStop>): Draft {
  const change = (stop: DraftStop): DraftStop => (stop.id === id ? { ...stop, ...changes } : stop);
  const pickup = draft.pickup && change(draft.pickup);
  const back = id === pickup?.id ? returnOf(draft) : undefined;
  const drops = draft.drops.map((drop) =>
    pickup && drop === back ? following(drop, draft.pickup, pickup) : change(drop),
  );
  return { ...draft, pickup, drops };
}

/** A return goes wherever the pickup does, but keeps a contact of its own. */
function following(back: DraftStop, was: DraftStop | null, pickup: DraftStop): DraftStop {
  const { contactName, contactPhone } = back;
  const isSender =
    contactName === was?.contactName && formatPhone(contactPhone) === formatPhone(was.contactPhone);
  return { ...back, ...returnTo(pickup), ...(!isSender && { contactName, contactPhone }) };
}

/** Whether a booked route's stop is its return. A buyer in the pickup's block is at another unit. */
export function isReturnAt(stops: readonly StopDetails[], seq: number): boolean {
  return seq === stops.length - 1 && isRoundTrip(stops) && stops[seq]?.unit === stops[0]?.unit;
}

/** A return has the pickup's place and contact, and its own note and window. */
export function returnTo(pickup: DraftStop): Omit<DraftStop, 'id'> {
  const { line, lat, lng, postalCode, approximate, unit, contactName, contactPhone } = pickup;
  return {
    line,
    lat,
    lng,
    postalCode,
    approximate,
    unit,
    contactName,
    contactPhone,
    isReturn: true,
  };
}

/** Gives a stop another address. A place that brings a contact replaces the unit and contact. */
export function relocated(stop: DraftStop, place: PickedPlace): DraftStop {
  const { line, lat, lng, postalCode, approximate } = place;
  const isSameDoor = line === stop.line && place.contactName === undefined;
  return {
    ...stop,
    line,
    lat,
    lng,
    postalCode,
    approximate,
    unit: place.unit ?? (isSameDoor ? stop.unit : undefined),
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
  const placeOf = ({ id }: DraftStop): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  const drops = [...draft.drops].sort((a, b) => placeOf(a) - placeOf(b));
  return { ...draft, optimise: false, drops };
}

export function inserted<Item>(list: Item[], at: number, items: Item[]): Item[] {
  return [...list.slice(0, at), ...items, ...list.slice(at)];
}
