import { Refusal, slotProblem, type Terms } from '@hantar/core';
import type { TermsRow } from './tables.ts';

export function presentTerms(row: TermsRow): Terms {
  const { price } = row;
  return {
    type: row.type,
    vehicle: row.vehicle,
    scheduledAt: row.scheduledAt?.toISOString() ?? null,
    voucherId: row.voucherId,
    parcels: row.parcels,
    optimised: row.optimised,
    distanceKm: price.distanceKm,
    durationSeconds: row.durationSeconds,
    priceCents: price.priceCents,
    discountCents: price.discountCents,
    totalCents: price.totalCents,
    currency: 'SGD',
    price,
  };
}

/** Checked when quoting, and again when ordering. */
export function requireBookableTime(
  { type, scheduledAt }: Pick<TermsRow, 'type' | 'scheduledAt'>,
  now: Date,
): void {
  const refuse = (message: string): Refusal => new Refusal('bad_schedule', message, 'scheduledAt');
  if (type !== 'scheduled') {
    if (scheduledAt) throw refuse('Only a scheduled delivery takes a pickup time.');
    return;
  }
  const problem = scheduledAt ? slotProblem(scheduledAt, now) : 'Choose a pickup time.';
  if (problem) throw refuse(problem);
}
