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

/** "× 1.25" */
export function formatMultiplier(tier: Tier): string {
  return `× ${TIERS[tier].percent / 100}`;
}

export interface TierProgress {
  next: Tier;
  pointsToGo: number;
  /** How much of the way from this tier to the next is done, from 0 to 1. */
  fraction: number;
}

/** Null at the top tier. */
export function tierProgress(lifetimePoints: number): TierProgress | null {
  const tier = tierOf(lifetimePoints);
  if (tier === 'Gold') return null;
  const next = tier === 'Bronze' ? 'Silver' : 'Gold';
  const pointsToGo = TIERS[next].from - lifetimePoints;
  return { next, pointsToGo, fraction: 1 - pointsToGo / (TIERS[next].from - TIERS[tier].from) };
}
