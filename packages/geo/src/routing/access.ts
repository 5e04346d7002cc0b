import type { MapInfo } from '@hantar/core';

/** How a stop is joined to the roads of a pack. */
export interface AccessRules {
  /** A stop may use this many links, among those at most `slackMetres` beyond the nearest. */
  maxLinks: number;
  slackMetres: number;
  /** The way to the road is this many times the straight line, at this speed. */
  detour: number;
  kmh: number;
  /** Stops this close may be joined directly, by streets that the pack does not hold. */
  directMetres: number;
}

export const ACCESS_RULES: Record<MapInfo['kind'], AccessRules> = {
  // The last few metres are walked, which keeps a stop on the side of the road where it stands.
  full: {
    maxLinks: 6,
    slackMetres: 15,
    detour: 1,
    kmh: 3,
    directMetres: 0,
  },
  // Only main roads are drawn, so the way to them stands for the side streets.
  starter: {
    maxLinks: 8,
    slackMetres: 1000,
    detour: 1.4,
    kmh: 22,
    directMetres: 3000,
  },
};
