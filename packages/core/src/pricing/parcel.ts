import { formatCount } from '../money.ts';
import type { RateCard } from './rate-card.ts';
import type { Vehicle } from './vehicles.ts';

export type SizeCm = readonly [number, number, number];
export type VehicleLimits = Pick<RateCard['vehicles'][Vehicle], 'maxSizeCm' | 'maxWeightKg'>;

/** "8 kg", "1,200 kg", "0.8 kg" */
export function formatWeight(kg: number): string {
  return `${Number.isInteger(kg) ? formatCount(kg) : kg} kg`;
}

/** "40 × 25 × 25 cm" */
export function formatSize(size: SizeCm): string {
  return `${size.join(' × ')} cm`;
}

/** "40 × 25 × 25 cm · 8 kg" */
export function formatLimits({ maxSizeCm, maxWeightKg }: VehicleLimits): string {
  return `${formatSize(maxSizeCm)} · ${formatWeight(maxWeightKg)}`;
}
