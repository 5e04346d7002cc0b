import { seededDraw } from './seeded.ts';
import { Tour } from './tour.ts';

/** A full booking gets the fewest. A smaller one gets more, which take about as long in all. */
const FEWEST_STARTS = 4;
const STOPS_IN_ALL_STARTS = 100;
const KICKS_PER_START = 22;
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
  let best = { length: Infinity, order: [...metres.keys()] };
  const starts = Math.max(FEWEST_STARTS, Math.ceil(STOPS_IN_ALL_STARTS / tour.size));

  for (let start = 0; start < starts; start++) {
    let keptLength = Infinity;
    for (let kicks = 0; kicks < KICKS_PER_START; kicks++) {
      kick(tour, randomPlace);
      const length = tour.improve(MAX_PASSES);
      if (length > keptLength) {
        tour.restore(kept);
      } else {
        keptLength = length;
        tour.saveTo(kept);
      }
    }
    if (keptLength < best.length) best = { length: keptLength, order: [...kept] };
    for (let kicks = 0; kicks < tour.size / 4; kicks++) kick(tour, randomPlace);
  }
  return best.order;
}

/** Several moves at once, since `improve` would simply undo one or two. */
function kick(tour: Tour, randomPlace: () => number): void {
  for (let round = 0; round < 2; round++) {
    tour.reverse(randomPlace(), randomPlace());
    tour.swapRuns(randomPlace(), randomPlace(), randomPlace());
  }
}
