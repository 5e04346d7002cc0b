/** Distance is charged in tenths of a kilometre, rounded once and half up, and is at least 0.1. */
export function billableKm(km: number): number {
  // The nudge lets a typed 1.15, which floats hold as 1.1499…, round up as written.
  return Math.max(1, Math.round(km * 10 + 1e-9)) / 10;
}

/** "10.0 km" */
export function formatKm(km: number): string {
  return `${km.toFixed(1)} km`;
}
