import { isSameInstant, Refusal, slotProblem, type Terms } from '@hantar/core';
import type { TermsRow } from './tables.ts';

export function termsOf(row: TermsRow): TermsRow {
  const { type, vehicle, scheduledAt, voucherId, parcels, optimised, durationSeconds, price } = row;
  return { type, vehicle, scheduledAt, voucherId, parcels, optimised, durationSeconds, price };
}

export function presentTerms(row: TermsRow): Terms {
  const { price } = row;
  return {
    currency: 'SGD',
    ...termsOf(row),
    scheduledAt: row.scheduledAt?.toISOString() ?? null,
    distanceKm: price.distanceKm,
    priceCents: price.priceCents,
    discountCents: price.discountCents,
    totalCents: price.totalCents,
  };
}

/** Checked when quoting, and again when ordering. An order may keep `heldSlot`, however near. */
export function requireBookableTime(
  { type, scheduledAt }: Pick<TermsRow, 'type' | 'scheduledAt'>,
  now: Date,
  heldSlot: Date | null = null,
): void {
  const refuse = (message: string): Refusal => new Refusal('bad_schedule', message, 'scheduledAt');
  if (type !== 'scheduled') {
    if (scheduledAt) throw refuse('Only a scheduled delivery takes a pickup time.');
    return;
  }
  if (heldSlot && isSameInstant(scheduledAt, heldSlot)) return;
  const problem = scheduledAt ? slotProblem(scheduledAt, now) : 'Choose a pickup time.';
  if (problem) throw refuse(problem);
}
