import { exactOrder } from './exact.ts';
import { isCheaper, type OrderLimits } from './limits.ts';
import { searchOrder } from './search.ts';
import { searchTimedOrder } from './timed-search.ts';
import { Timetable } from './timetable.ts';

/** The exact method's work doubles with each drop. Up to here it is the quicker of the two. */
const MAX_EXACT_DROPS = 12;

/**
 * The order of stops from stop 0, with no return leg, that is least late and then shortest.
 * `metres[a][b]` is the way from `a` to `b`, which may differ from the way back.
 *
 * The same input always gives the same order, and the entered order stands unless another is
 * better. Without windows it is optimal up to 12 drops; otherwise it is the best of a fixed number
 * of tries.
 */
export function bestDropOrder(metres: number[][], limits?: OrderLimits): number[] {
  requireSquare('Distances', metres, metres.length);
  const entered = [...metres.keys()];
  const movable = entered.length - (limits?.keepLast ? 2 : 1);
  if (movable < 2) return entered;

  const found = shortestOrder(metres, movable);
  const shortest = pathMetres(metres, found) < pathMetres(metres, entered) ? found : entered;
  if (!limits?.windows.some(Boolean)) return shortest;

  requireSquare('Times', limits.seconds, metres.length);
  const table = new Timetable(metres, limits);
  const cost = table.follow(shortest).cost();
  if (cost.lateSeconds === 0) return shortest;
  const timed = searchTimedOrder(table, entered, movable);
  return isCheaper(cost, table.follow(timed).cost()) ? shortest : timed;
}

export function pathMetres(metres: number[][], order: readonly number[]): number {
  return order.slice(1).reduce((sum, to, i) => sum + (metres[order[i] ?? 0]?.[to] ?? 0), 0);
}

/** Solves it as a round trip, whose way home is the way to the stop that stays last, or is free. */
function shortestOrder(metres: number[][], movable: number): number[] {
  const end = movable + 1;
  const roundTrip = metres.slice(0, end).map((row) => row.slice(0, end).with(0, row[end] ?? 0));
  const order = movable <= MAX_EXACT_DROPS ? exactOrder(roundTrip) : searchOrder(roundTrip);
  return end < metres.length ? [...order, end] : order;
}

function requireSquare(name: string, matrix: number[][], size: number): void {
  const isFull = (row: number[]): boolean => row.length === size && row.every(Number.isFinite);
  if (matrix.length !== size || !matrix.every(isFull)) {
    throw new RangeError(`${name} must be a square matrix of finite numbers.`);
  }
}
