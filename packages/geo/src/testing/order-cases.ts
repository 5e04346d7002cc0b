import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface OrderCase {
  name: string;
  matrix: number[][];
  /** The proven length of the shortest path. */
  optimum: number;
}

/** The cases in a file of the folder that ROUTE_CASES names, or none if it is not there. */
export function orderCases(name: 'cases.json' | 'tsplib.json'): OrderCase[] {
  const folder = process.env.ROUTE_CASES;
  if (!folder || !existsSync(join(folder, name))) return [];
  return JSON.parse(readFileSync(join(folder, name), 'utf8'));
}
