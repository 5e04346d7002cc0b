import { seededDraw } from './seeded.ts';
import { Tour } from './tour.ts';

const STARTS = 6;
const KICKS_PER_START = 35;
const MAX_PASSES = 100;

/**
 * Iterated local search: disturb the order, improve it again, and keep it unless it got longer.
 * Several short runs from shuffled orders escape more dead ends than one long run.
 */
export function searchOrder(metres: number[][]): number[] {
  const tour = new Tour(metres);
  const draw = seededDraw();
  const randomPlace = (): number => draw(tour.size);
  const kept = new Int32Array(tour.size);
  const deadEnds = new Set<number>();
  let best = { length: Infinity, order: [...metres.keys()] };

  for (let start = 0; start < STARTS; start++) {
    let keptLength = Infinity;
    for (let kicks = 0; kicks < KICKS_PER_START; kicks++) {
      kick(tour, randomPlace);
      const length = tour.improve(MAX_PASSES, deadEnds);
      deadEnds.add(length);
      if (length > keptLength) {
        tour.restore(kept);
      } else {
        keptLength = length;
        tour.saveTo(kept);
      }
    }
    if (keptLength < best.length) best = { length: keptLength, order: [...kept] };
    for (let kicks = 0; kicks < tour.size; kicks++) kick(tour, randomPlace);
  }
  return best.order;
}

/** Two moves at once, since `improve` would simply undo one. */
function kick(tour: Tour, randomPlace: () => number): void {
  const [a, b] = [randomPlace(), randomPlace()];
  tour.reverse(Math.min(a, b), Math.max(a, b));
  tour.swapRuns(randomPlace(), randomPlace(), randomPlace());
}
