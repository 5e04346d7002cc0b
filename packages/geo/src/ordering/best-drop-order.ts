import { exactOrder } from './exact.ts';
import { searchOrder } from './search.ts';

/** The exact method's work doubles with each drop. Up to here it is the quicker of the two. */
const MAX_EXACT_DROPS = 12;

/**
 * The order of stops that makes the shortest path from stop 0, with no return leg.
 * `metres[a][b]` is the way from `a` to `b`, which may differ from the way back.
 *
 * The same matrix always gives the same order, and the entered order stands unless another is
 * shorter. It is optimal up to 12 drops, and beyond that is the best of a fixed number of tries.
 */
export function bestDropOrder(metres: number[][]): number[] {
  if (!metres.every((row) => row.length === metres.length && row.every(Number.isFinite))) {
    throw new RangeError('Distances must be a square matrix of finite numbers.');
  }
  const entered = [...metres.keys()];
  if (entered.length <= 2) return entered;
  const found = entered.length - 1 <= MAX_EXACT_DROPS ? exactOrder(metres) : searchOrder(metres);
  return pathMetres(metres, found) < pathMetres(metres, entered) ? found : entered;
}

export function pathMetres(metres: number[][], order: readonly number[]): number {
  return order.slice(1).reduce((sum, to, i) => sum + (metres[order[i] ?? 0]?.[to] ?? 0), 0);
}
