/** The first and last second at which a stop may be served. An open end is `Infinity`. */
export type SecondsWindow = readonly [from: number, to: number];

/** What an order of stops has to respect, beside being short. */
export interface OrderLimits {
  /** From being served at one stop to reaching another, so with the handover. */
  seconds: number[][];
  /** By stop. The clock is 0 at stop 0, and a driver who is early waits. */
  windows: readonly (SecondsWindow | null)[];
  /** The last stop stays last. */
  keepLast?: boolean;
}

export interface OrderCost {
  lateSeconds: number;
  metres: number;
}

/** Less lateness wins, whatever the distance. */
export function isCheaper(a: OrderCost, b: OrderCost): boolean {
  return a.lateSeconds === b.lateSeconds ? a.metres < b.metres : a.lateSeconds < b.lateSeconds;
}
