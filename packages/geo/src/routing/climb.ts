import FlatQueue from 'flatqueue';
import type { ArcTable } from './hierarchy.ts';

export interface Cost {
  seconds: number;
  metres: number;
}

export interface Seed extends Cost {
  junction: number;
}

/** A junction that a climb reached, and the way back down to the seed it came from. */
export interface Step<S> extends Seed {
  seed: S;
  below: { arc: number; step: Step<S> } | null;
}

/** The steps of one climb, by junction. */
export type Climb<S> = Map<number, Step<S>>;

/** Dijkstra along the arcs of `upward`. `opposite` is the hierarchy's other table. */
export function climb<S extends Seed>(seeds: S[], upward: ArcTable, opposite: ArcTable): Climb<S> {
  const best: Climb<S> = new Map();
  const settled: Climb<S> = new Map();
  const queue = new FlatQueue<Step<S>>();
  const improves = (junction: number, seconds: number): boolean =>
    seconds < (best.get(junction)?.seconds ?? Infinity);
  const offer = (step: Step<S>): void => {
    best.set(step.junction, step);
    queue.push(step, step.seconds);
  };

  for (const seed of seeds) {
    const { junction, seconds, metres } = seed;
    if (improves(junction, seconds)) offer({ junction, seconds, metres, seed, below: null });
  }
  for (let step = queue.pop(); step; step = queue.pop()) {
    if (best.get(step.junction) !== step || isFasterFromAbove(step, best, opposite)) continue;
    settled.set(step.junction, step);
    const end = upward.start[step.junction + 1] ?? 0;
    for (let row = upward.start[step.junction] ?? 0; row < end; row++) {
      const junction = upward.higher[row] ?? 0;
      const seconds = step.seconds + (upward.seconds[row] ?? 0);
      if (!improves(junction, seconds)) continue;
      const metres = step.metres + (upward.metres[row] ?? 0);
      const below = { arc: upward.arc[row] ?? 0, step };
      offer({ junction, seconds, metres, seed: step.seed, below });
    }
  }
  return settled;
}

/** Such a step is on no fastest route, so the climb need not go on from it. */
function isFasterFromAbove<S>(step: Step<S>, best: Climb<S>, opposite: ArcTable): boolean {
  const end = opposite.start[step.junction + 1] ?? 0;
  for (let row = opposite.start[step.junction] ?? 0; row < end; row++) {
    const above = best.get(opposite.higher[row] ?? 0);
    if (above && above.seconds + (opposite.seconds[row] ?? 0) < step.seconds) return true;
  }
  return false;
}

/** The two steps at the top of the fastest route, from a climb at each of its ends. */
export function summit<S>(outward: Climb<S>, inward: Climb<S>): [Step<S>, Step<S>] | null {
  let fastest: [Step<S>, Step<S>] | null = null;
  let seconds = Infinity;
  for (const up of outward.values()) {
    const down = inward.get(up.junction);
    if (!down || up.seconds + down.seconds >= seconds) continue;
    seconds = up.seconds + down.seconds;
    fastest = [up, down];
  }
  return fastest;
}

/** The arcs from a step down to its seed. */
export function arcsBelow<S>(step: Step<S>): number[] {
  const arcs: number[] = [];
  for (let below = step.below; below; below = below.step.below) arcs.push(below.arc);
  return arcs;
}
