import type { Tier } from '../contract/accounts.ts';

/** The lifetime points that each tier starts at, and its points per S$100 paid. */
export const TIERS: Record<Tier, { from: number; percent: number }> = {
  Bronze: { from: 0, percent: 100 },
  Silver: { from: 1000, percent: 125 },
  Gold: { from: 5000, percent: 150 },
};

export function tierOf(lifetimePoints: number): Tier {
  if (lifetimePoints >= TIERS.Gold.from) return 'Gold';
  return lifetimePoints >= TIERS.Silver.from ? 'Silver' : 'Bronze';
}

/** The points that a completed order earns, at the tier held before it. */
export function pointsFor(paidCents: number, tier: Tier): number {
  return Math.floor((paidCents * TIERS[tier].percent) / 10_000);
}
