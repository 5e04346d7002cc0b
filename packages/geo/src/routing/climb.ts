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
  /** The arc that leads here from `below`. */
  arc: number;
  below: Step<S> | null;
}

/** The steps of one climb, by junction. */
export type Climb<S> = Map<number, Step<S>>;

/** Dijkstra along the arcs of one of a hierarchy's two tables. */
export class Climber {
  private readonly upward: ArcTable;
  private readonly opposite: ArcTable;
  /** The best time to each junction. It is all infinity between climbs. */
  private readonly best: Float64Array;

  constructor(upward: ArcTable, opposite: ArcTable) {
    this.upward = upward;
    this.opposite = opposite;
    this.best = new Float64Array(upward.start.length - 1).fill(Infinity);
  }

  climb<S extends Seed>(seeds: readonly S[]): Climb<S> {
    const { upward, best } = this;
    const settled: Climb<S> = new Map();
    const queue = new FlatQueue<Step<S>>();
    const reached: number[] = [];

    for (const seed of seeds) {
      const { junction, seconds, metres } = seed;
      if (!this.improve(junction, seconds)) continue;
      queue.push({ junction, seconds, metres, seed, arc: -1, below: null }, seconds);
    }
    for (let step = queue.pop(); step; step = queue.pop()) {
      if (best[step.junction] !== step.seconds) continue;
      reached.push(step.junction);
      if (this.isFasterFromAbove(step)) continue;
      settled.set(step.junction, step);
      const end = upward.start[step.junction + 1] ?? 0;
      for (let row = upward.start[step.junction] ?? 0; row < end; row++) {
        const junction = upward.higher[row] ?? 0;
        const seconds = step.seconds + (upward.seconds[row] ?? 0);
        if (!this.improve(junction, seconds)) continue;
        const metres = step.metres + (upward.metres[row] ?? 0);
        const arc = upward.arc[row] ?? 0;
        queue.push({ junction, seconds, metres, seed: step.seed, arc, below: step }, seconds);
      }
    }
    for (const junction of reached) best[junction] = Infinity;
    return settled;
  }

  private improve(junction: number, seconds: number): boolean {
    const isBetter = seconds < (this.best[junction] ?? 0);
    if (isBetter) this.best[junction] = seconds;
    return isBetter;
  }

  /** Such a step is on no fastest route, so the climb need not go on from it. */
  private isFasterFromAbove({ junction, seconds }: Seed): boolean {
    const { opposite, best } = this;
    const end = opposite.start[junction + 1] ?? 0;
    for (let row = opposite.start[junction] ?? 0; row < end; row++) {
      const above = best[opposite.higher[row] ?? 0] ?? Infinity;
      if (above + (opposite.seconds[row] ?? 0) < seconds) return true;
    }
    return false;
  }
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
  for (let here = step; here.below; here = here.below) arcs.push(here.arc);
  return arcs;
}
