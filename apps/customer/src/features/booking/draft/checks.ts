import { slotProblem, stopFields, stopName, windowOn, type api, type InputOf } from '@hantar/core';
import { oncePer } from '../once-per.ts';
import { parcelOf, parcelsProblem } from '../parcel/parcel.ts';
import {
  deliveriesOf,
  parcelsOf,
  slotOf,
  stopsOf,
  type Draft,
  type DraftStop,
  type Timing,
} from './draft.ts';
import { repeatsAmong } from './repeats.ts';

export type QuoteRequest = InputOf<typeof api.quotes.create>['body'];

/** What the customer must still do to a stop, or null. */
export const stopProblem = oncePer((stop: DraftStop): string | null => {
  if (stop.approximate) return 'Finish this address.';
  if (!stop.contactName.trim() && !stop.contactPhone.trim()) return 'Add a contact.';
  if (!stop.contactPhone.trim()) return 'Add a phone number.';
  if (stop.unreadWindow) return 'Check the delivery window.';
  return stopFields.safeParse({ ...stop, window: undefined }).error?.issues[0]?.message ?? null;
});

/** Why there is no route to price yet, or null. */
export function routeProblem(draft: Draft): string | null {
  if (!draft.pickup) return 'Choose a pickup.';
  if (draft.drops.length === 0) return 'Add a drop-off.';
  return repeatsAmong(stopsOf(draft)).length > 0
    ? 'Two stops in a row are at the same place.'
    : null;
}

/** Why the stops cannot be quoted yet, or null. `shown` is the drop-offs as the screen numbers them. */
export function stopsProblem(draft: Draft, shown = draft.drops): string | null {
  const unrouted = routeProblem(draft);
  if (unrouted) return unrouted;
  for (const [seq, stop] of stopsOf({ ...draft, drops: shown }).entries()) {
    const problem = stopProblem(stop);
    if (problem) return `${stopName(seq)}: ${problem}`;
  }
  return null;
}

export function timeProblem({ type, scheduledAt }: Timing, now: number): string | null {
  if (type !== 'scheduled') return null;
  return scheduledAt === null ? 'Choose a pickup time.' : slotProblem(scheduledAt, now);
}

/** Null until all is chosen. Drafts that mean the same booking give equal requests. */
export function quoteRequestOf(draft: Draft, now: number): QuoteRequest | null {
  const { type, vehicle, voucherId } = draft;
  const parcels = parcelsOf(draft);
  if (!vehicle || stopsProblem(draft) || parcelsProblem(parcels)) return null;
  const slot = slotOf(draft);
  return {
    type,
    vehicle,
    stops: stopsOf(draft).map((stop) =>
      stopFields.parse({ ...stop, window: windowOn(slot ?? now, stop.window) }),
    ),
    optimise: isOptimised(draft),
    scheduledAt: slot === null ? null : new Date(slot).toISOString(),
    voucherId,
    parcels: parcels.length > 0 ? parcels.map(parcelOf) : undefined,
  };
}

export function canOptimise(draft: Draft): boolean {
  return deliveriesOf(draft).length > 1;
}

export function isOptimised(draft: Draft): boolean {
  return draft.optimise && canOptimise(draft);
}
