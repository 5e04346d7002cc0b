import { z } from 'zod';
import { phoneField } from '../fields/phone.ts';
import { postalCodeField } from '../fields/postal-code.ts';
import { lineField, optionalField, paragraphField } from '../fields/text.ts';
import { unitField } from '../fields/unit.ts';
import { isSamePoint, latLngSchema, type LatLng } from '../geometry.ts';
import { windowField, windowSchema } from './window.ts';

export const MAX_DROPS = 24;
export const TOO_MANY_DROPS = `A booking takes at most ${MAX_DROPS} drop-offs.`;

export const PIN_LENGTH = 4;
export const MAX_PIN_TRIES = 5;

/** Who to meet at a stop, and where in the building. */
export const contactFields = z.object({
  contactName: lineField('a contact name', 80),
  contactPhone: phoneField,
  unit: optionalField(unitField),
});
export type Contact = z.output<typeof contactFields>;

export const stopFields = latLngSchema.extend({
  ...contactFields.shape,
  line: lineField('an address', 200),
  postalCode: optionalField(postalCodeField),
  note: optionalField(paragraphField('the note', 500)),
  /** The sender's own name for this drop, such as a shop's order number. */
  reference: optionalField(lineField('the reference', 60)),
  /** What to hand over here: "2 pandan cakes". */
  item: optionalField(lineField('the item', 300)),
  window: windowField.optional(),
  /** The driver needs a PIN from the recipient to finish this drop-off. */
  needsPin: z.boolean().optional(),
  /** The other recipients at a stop that was merged from several at one place. */
  mergedContacts: z.array(contactFields).max(MAX_DROPS).optional(),
});
export type StopDetails = z.output<typeof stopFields>;

/** A stop's details once checked, as replies carry them. */
export const stopDetailsSchema = latLngSchema.extend({
  line: z.string(),
  postalCode: z.string().optional(),
  unit: z.string().optional(),
  contactName: z.string(),
  contactPhone: z.string(),
  note: z.string().optional(),
  reference: z.string().optional(),
  item: z.string().optional(),
  window: windowSchema.optional(),
  needsPin: z.boolean().optional(),
  mergedContacts: z
    .array(
      z.object({ contactName: z.string(), contactPhone: z.string(), unit: z.string().optional() }),
    )
    .optional(),
}) satisfies z.ZodType<StopDetails>;

/** Whether any of a stop's contacts has this number. */
export function hasPhone(stop: StopDetails, phone: string): boolean {
  return [stop, ...(stop.mergedContacts ?? [])].some(({ contactPhone }) => contactPhone === phone);
}

/** Whether anyone who could be reached about a stop still can, once it is changed. */
export function keepsAContact(was: StopDetails, is: StopDetails): boolean {
  return [was, ...(was.mergedContacts ?? [])].some(({ contactPhone }) =>
    hasPhone(is, contactPhone),
  );
}

/** "Pickup", "Drop-off 3" */
export function stopName(seq: number): string {
  return seq === 0 ? 'Pickup' : `Drop-off ${seq}`;
}

type Placed = LatLng & { id?: string };

/**
 * The indexes of the stops that are at the same point as the one before. Two of a paid order's
 * `standing` stops may be, since optimising puts them side by side and each has a link of its own.
 */
export function repeatedStops(
  stops: readonly Placed[],
  standing: readonly Placed[] = [],
): number[] {
  const stands = (stop: Placed): boolean =>
    standing.some((old) => old.id === stop.id && isSamePoint(old, stop));
  return stops.flatMap((stop, index) => {
    const previous = stops[index - 1];
    return previous && isSamePoint(previous, stop) && ![previous, stop].every(stands)
      ? [index]
      : [];
  });
}

export function repeatedStopMessage(seq: number): string {
  return `${stopName(seq)} is at the same place as the stop before it.`;
}

/** Whether the last drop-off is back at the pickup. Optimising then leaves it last. */
export function isRoundTrip([pickup, ...drops]: readonly LatLng[]): boolean {
  const last = drops.at(-1);
  return pickup !== undefined && last !== undefined && isSamePoint(pickup, last);
}

/**
 * The index of a drop-off that is back at the pickup before the end, or null. Such a route collects
 * something on the way, so its order must stand.
 */
export function midwayReturnOf([pickup, ...drops]: readonly LatLng[]): number | null {
  const index = drops.slice(0, -1).findIndex((drop) => pickup && isSamePoint(drop, pickup));
  return index < 0 ? null : index + 1;
}

/** A pickup followed by 1 to 24 drop-offs. */
export function pickupAndDropsOf<T extends z.ZodType<LatLng>>(stop: T): z.ZodArray<T> {
  return z
    .array(stop)
    .min(2, 'A booking needs a pickup and at least one drop-off.')
    .max(MAX_DROPS + 1, TOO_MANY_DROPS);
}

/** The same, with none at the same point as the one before. */
export function stopListOf<T extends z.ZodType<LatLng>>(stop: T): z.ZodArray<T> {
  return pickupAndDropsOf(stop).superRefine((stops, context) => {
    for (const index of repeatedStops(stops)) {
      context.addIssue({ code: 'custom', message: repeatedStopMessage(index), path: [index] });
    }
  });
}

/** The stop that the driver is at or heading for: stops are done in order. */
export function nextStop<T extends { finishedAt: unknown }>(stops: readonly T[]): T | undefined {
  return stops.find((stop) => stop.finishedAt === null);
}

/** Entered stops in a planned route's `order`, or as they are while there is none. */
export function inOrder<T>(stops: readonly T[], order: readonly number[] | undefined): T[] {
  return order ? order.flatMap((index) => stops.slice(index, index + 1)) : [...stops];
}
