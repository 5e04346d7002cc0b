import { formatCount } from '../money.ts';
import type { RateCard } from './rate-card.ts';
import type { Vehicle } from './vehicles.ts';

export type SizeCm = readonly [number, number, number];
export type VehicleLimits = Pick<RateCard['vehicles'][Vehicle], 'maxSizeCm' | 'maxWeightKg'>;

/** As much of a parcel as the customer has given. */
export interface Parcel {
  weightKg?: number;
  sizeCm?: SizeCm;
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

function longestFirst(size: SizeCm): number[] {
  return [...size].sort((a, b) => b - a);
}

/** The parcel may lie on any of its faces, square to the walls. */
function fitsInside(parcel: SizeCm, hold: SizeCm): boolean {
  const room = longestFirst(hold);
  return longestFirst(parcel).every((side, index) => side <= (room[index] ?? 0));
}

/** Why a vehicle cannot take a parcel, if it cannot. The limits are inclusive. */
export function misfitOf({ weightKg, sizeCm }: Parcel, limits: VehicleLimits): string | undefined {
  const isHeavy = weightKg !== undefined && weightKg > limits.maxWeightKg;
  const isBig = sizeCm !== undefined && !fitsInside(sizeCm, limits.maxSizeCm);
  if (isHeavy && isBig) return `Too big and heavy: takes ${formatLimits(limits)}`;
  if (isHeavy) return `Too heavy: takes ${formatWeight(limits.maxWeightKg)}`;
  return isBig ? `Too big: takes ${formatSize(limits.maxSizeCm)}` : undefined;
}
