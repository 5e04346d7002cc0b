import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { OrderLimits } from '../ordering/limits.ts';

export interface OrderCase {
  name: string;
  matrix: number[][];
  /** The proven length of the shortest path. */
  optimum: number;
}

export interface WindowCase extends OrderLimits {
  name: string;
  metres: number[][];
  /** The proven length of the shortest path that keeps every window. */
  optimum: number;
}

/** The cases in a file of the folder that ROUTE_CASES names, or none if it is not there. */
export function orderCases(name: 'cases.json' | 'tsplib.json'): OrderCase[];
export function orderCases(name: 'windows.json' | 'windows-published.json'): WindowCase[];
export function orderCases(name: string): unknown[] {
  const folder = process.env.ROUTE_CASES;
  if (!folder || !existsSync(join(folder, name))) return [];
  return JSON.parse(readFileSync(join(folder, name), 'utf8'));
}

/** Drives an order stop by stop, as a check on the search's own bookkeeping. */
export function lateSeconds({ seconds, windows }: OrderLimits, order: readonly number[]): number {
  let [clock, late] = [0, 0];
  order.slice(1).forEach((stop, i) => {
    const [from, to] = windows[stop] ?? [0, Infinity];
    clock = Math.max(from, clock + (seconds[order[i] ?? 0]?.[stop] ?? 0));
    late += Math.max(0, clock - to);
  });
  return late;
}
