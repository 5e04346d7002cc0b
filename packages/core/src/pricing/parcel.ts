import { z } from 'zod';
import { lineField } from '../fields/text.ts';
import { formatCount } from '../money.ts';
import { packsInto, type SizeCm } from './packing.ts';
import type { RateCard } from './rate-card.ts';
import type { Vehicle } from './vehicles.ts';

export type { SizeCm };
export type VehicleLimits = Pick<RateCard['vehicles'][Vehicle], 'maxSizeCm' | 'maxWeightKg'>;

export const MAX_PARCEL_KINDS = 20;
export const MAX_PARCEL_COUNT = 999;
export const MAX_PARCEL_NAME = 60;
export const MAX_WEIGHT_KG = 100_000;
export const MAX_SIDE_CM = 2000;

const SIDE = `A side is more than 0 and at most ${MAX_SIDE_CM} cm.`;
const WEIGHT = `A weight is more than 0 and at most ${formatCount(MAX_WEIGHT_KG)} kg.`;
const COUNT = `A count is a whole number from 1 to ${MAX_PARCEL_COUNT}.`;
const side = z.number(SIDE).positive(SIDE).max(MAX_SIDE_CM, SIDE);

/** One kind of thing that is being sent, with as much as the customer knows of each one. */
export const parcelSchema = z.object({
  name: lineField('what is being sent', MAX_PARCEL_NAME),
  count: z.int(COUNT).min(1, COUNT).max(MAX_PARCEL_COUNT, COUNT),
  sizeCm: z.tuple([side, side, side], 'Give a length, a width and a height.').optional(),
  weightKg: z.number(WEIGHT).positive(WEIGHT).max(MAX_WEIGHT_KG, WEIGHT).optional(),
  /** It may be turned, but not tipped. */
  upright: z.boolean().optional(),
  nothingOnTop: z.boolean().optional(),
  /** With `nothingOnTop`, how many of its own kind may still be piled. By default, one. */
  stacksTo: z.int(COUNT).min(1, COUNT).max(MAX_PARCEL_COUNT, COUNT).optional(),
});
export type Parcel = z.infer<typeof parcelSchema>;

export const parcelsSchema = z
  .array(parcelSchema)
  .max(MAX_PARCEL_KINDS, `A booking lists at most ${MAX_PARCEL_KINDS} kinds of item.`)
  .default([]);

/** "18 × Cake, Flowers" */
export function formatParcels(parcels: readonly Pick<Parcel, 'name' | 'count'>[]): string {
  return parcels.map(({ name, count }) => (count > 1 ? `${count} × ${name}` : name)).join(', ');
}

/** "8 kg", "1,200 kg", "0.8 kg" */
export function formatWeight(kg: number): string {
  return `${Number.isInteger(kg) ? formatCount(kg) : Number(kg.toFixed(3))} kg`;
}

/** "40 × 25 × 25 cm" */
export function formatSize(size: SizeCm): string {
  return `${size.map((side) => Number(side.toFixed(1))).join(' × ')} cm`;
}

/** "40 × 25 × 25 cm · 8 kg" */
export function formatLimits({ maxSizeCm, maxWeightKg }: VehicleLimits): string {
  return `${formatSize(maxSizeCm)} · ${formatWeight(maxWeightKg)}`;
}

/** Why a vehicle cannot take all the parcels at once, if it cannot. The limits are inclusive. */
export function misfitOf(parcels: readonly Parcel[], limits: VehicleLimits): string | undefined {
  const kg = parcels.reduce((sum, { weightKg = 0, count }) => sum + weightKg * count, 0);
  const measured = parcels.flatMap(({ sizeCm, ...rest }) => (sizeCm ? { ...rest, sizeCm } : []));
  const isHeavy = Number(kg.toFixed(6)) > limits.maxWeightKg;
  const isBig = !packsInto(limits.maxSizeCm, measured);
  if (isHeavy && isBig) return `Too big and heavy: takes ${formatLimits(limits)}`;
  if (isHeavy) return `Too heavy: takes ${formatWeight(limits.maxWeightKg)}`;
  return isBig ? `Too big: takes ${formatSize(limits.maxSizeCm)}` : undefined;
}
