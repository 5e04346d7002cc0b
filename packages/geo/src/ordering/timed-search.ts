import { isCheaper, type OrderCost } from './limits.ts';
import { seededDraw, type Draw } from './seeded.ts';
import type { Timetable } from './timetable.ts';

const STARTS = 8;
const ROUNDS_PER_DROP = 25;
const MOST_REMOVED = 16;
/** At the start of a run, a round may lengthen the order by this share. It falls to nothing. */
const TOLERANCE = 0.05;

interface Found extends OrderCost {
  order: number[];
}

/**
 * Ruin and recreate (Schrimpf et al., 2000): take some drops out, put each back where it costs
 * least, and go on from there unless the result is much worse. Only the `movable` drops move.
 */
export function searchTimedOrder(table: Timetable, entered: number[], movable: number): number[] {
  const draw = seededDraw();

  function rebuild(order: readonly number[], count: number): Found {
    const kept = order.slice();
    const removed = takeRuns(kept, movable, count, draw);
    table.follow(kept);
    for (const stop of removed) table.insert(stop);
    const { lateSeconds, metres } = table.cost();
    return { lateSeconds, metres, order: table.stops };
  }

  let best = rebuild(entered, 0);
  const rounds = ROUNDS_PER_DROP * movable;
  for (let start = 0; start < STARTS; start++) {
    let current = rebuild(entered, movable);
    for (let left = rounds; left > 0; left--) {
      const next = rebuild(current.order, 1 + draw(Math.min(movable, MOST_REMOVED)));
      const metres = current.metres * (1 + (TOLERANCE * left) / rounds);
      if (!isCheaper({ lateSeconds: current.lateSeconds, metres }, next)) current = next;
      if (isCheaper(current, best)) best = current;
    }
  }
  return best.order;
}

/** Cuts `count` drops out of `order` in runs of random length, and returns them shuffled. */
function takeRuns(order: number[], movable: number, count: number, draw: Draw): number[] {
  const taken: number[] = [];
  while (taken.length < count) {
    const length = 1 + draw(count - taken.length);
    for (const stop of order.splice(1 + draw(movable - taken.length - length + 1), length)) {
      const place = draw(taken.length + 1);
      taken.push(taken[place] ?? stop);
      taken[place] = stop;
    }
  }
  return taken;
}
