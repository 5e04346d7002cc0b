import {
  repeatedStops,
  slotProblem,
  stopFields,
  stopName,
  windowOn,
  type api,
  type InputOf,
} from '@hantar/core';
import { oncePer } from '../once-per.ts';
import { stopsOf, type Draft, type DraftStop } from './draft.ts';

export type QuoteRequest = InputOf<typeof api.quotes.create>['body'];

/** What the customer must still do to a stop, or null. */
export const stopProblem = oncePer((stop: DraftStop): string | null => {
  if (stop.approximate) return 'Confirm the pin.';
  if (!stop.contactName.trim() && !stop.contactPhone.trim()) return 'Add a contact.';
  if (!stop.contactPhone.trim()) return 'Add a phone number.';
  return stopFields.safeParse(stop).error?.issues[0]?.message ?? null;
});

/** Why the stops cannot be priced yet, or null. `shown` is the drop-offs as the screen numbers them. */
export function stopsProblem(draft: Draft, shown = draft.drops): string | null {
  if (!draft.pickup) return 'Choose a pickup.';
  if (draft.drops.length === 0) return 'Add a drop-off.';
  if (repeatedStops(stopsOf(draft)).length > 0) return 'Two stops in a row are at the same place.';
  for (const [seq, stop] of [draft.pickup, ...shown].entries()) {
    const problem = stopProblem(stop);
    if (problem) return `${stopName(seq)}: ${problem}`;
  }
  return null;
}

export function timeProblem({ type, scheduledAt }: Draft, now: number): string | null {
  if (type !== 'scheduled') return null;
  return scheduledAt === null ? 'Choose a pickup time.' : slotProblem(scheduledAt, now);
}

/** Null until the stops are complete. Drafts that mean the same booking give equal requests. */
export function quoteRequestOf(draft: Draft, now: number): QuoteRequest | null {
  if (stopsProblem(draft)) return null;
  const { type, vehicle, scheduledAt, voucherId } = draft;
  const isScheduled = type === 'scheduled' && scheduledAt !== null;
  const day = isScheduled ? scheduledAt : now;
  return {
    type,
    vehicle,
    stops: stopsOf(draft).map((stop) =>
      stopFields.parse({ ...stop, window: windowOn(day, stop.window) }),
    ),
    optimise: isOptimised(draft),
    scheduledAt: isScheduled ? new Date(scheduledAt).toISOString() : null,
    voucherId,
  };
}

export function canOptimise({ drops }: Draft): boolean {
  return drops.length > 1;
}

export function isOptimised(draft: Draft): boolean {
  return draft.optimise && canOptimise(draft);
}
