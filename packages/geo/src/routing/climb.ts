import FlatQueue from 'flatqueue';
import type { ArcTable } from './hierarchy.ts';

export interface Cost {
  seconds: number;
  metres: number;
}

export interface Seed extends Cost {
  junction: number;
}

/** The junctions that a climb settled, nearest first, in one array for each field. */
export interface Climb<S> {
  seeds: readonly S[];
  junction: number[];
  seconds: number[];
  metres: number[];
  /** The step that each was reached from, or -1 for a seed. */
  below: number[];
  /** The arc from the step below, or the seed's index. */
  arc: number[];
}

/** The top of the fastest route: its step in the climb from each end. */
export interface Summit extends Cost {
  up: number;
  down: number;
}

/** Dijkstra along the arcs of one of a hierarchy's two tables. */
export class Climber {
  private readonly upward: ArcTable;
  private readonly opposite: ArcTable;
  private readonly queue = new FlatQueue<number>();
  /** These are by junction, and serve one call at a time. */
  private readonly stepOf: Int32Array;
  private readonly seconds: Float64Array;
  private readonly below: Int32Array;
  private readonly row: Int32Array;

  constructor(upward: ArcTable, opposite: ArcTable) {
    const { length } = upward.start;
    this.upward = upward;
    this.opposite = opposite;
    this.stepOf = new Int32Array(length).fill(-1);
    this.seconds = new Float64Array(length).fill(Infinity);
    this.below = new Int32Array(length);
    this.row = new Int32Array(length);
  }

  climb<S extends Seed>(seeds: readonly S[]): Climb<S> {
    const { upward, queue, seconds: best } = this;
    const { higher, seconds: arcSeconds } = upward;
    const climb: Climb<S> = { seeds, junction: [], seconds: [], metres: [], below: [], arc: [] };
    const reached: number[] = [];
    seeds.forEach((seed, index) => this.offer(seed.junction, seed.seconds, -1, index));

    while (queue.length > 0) {
      const seconds = queue.peekValue() ?? 0;
      const junction = queue.pop() ?? 0;
      if (seconds > (best[junction] ?? 0)) continue;
      reached.push(junction);
      if (this.isFasterFromAbove(junction, seconds)) continue;

      const below = this.below[junction] ?? 0;
      const via = this.row[junction] ?? 0;
      const step = climb.junction.push(junction) - 1;
      climb.seconds.push(seconds);
      climb.below.push(below);
      climb.arc.push(below < 0 ? via : (upward.arc[via] ?? 0));
      climb.metres.push(
        below < 0
          ? (seeds[via]?.metres ?? 0)
          : (climb.metres[below] ?? 0) + (upward.metres[via] ?? 0),
      );
      const end = upward.start[junction + 1] ?? 0;
      for (let row = upward.start[junction] ?? 0; row < end; row++) {
        const next = higher[row] ?? 0;
        const total = seconds + (arcSeconds[row] ?? 0);
        if (total < (best[next] ?? 0)) this.offer(next, total, step, row);
      }
    }
    for (const junction of reached) this.seconds[junction] = Infinity;
    return climb;
  }

  /** Where one of this climber's climbs meets each of the opposite climber's. */
  summits(outward: Climb<unknown>, inwards: readonly Climb<unknown>[]): Summit[] {
    const { stepOf, seconds: upTo } = this;
    outward.junction.forEach((junction, step) => {
      stepOf[junction] = step;
      upTo[junction] = outward.seconds[step] ?? 0;
    });
    const summits = inwards.map(({ junction, seconds, metres }) => {
      let fastest = Infinity;
      let down = -1;
      for (let step = 0; step < junction.length; step++) {
        const rest = seconds[step] ?? 0;
        if (rest >= fastest) break;
        const total = (upTo[junction[step] ?? 0] ?? 0) + rest;
        if (total >= fastest) continue;
        fastest = total;
        down = step;
      }
      const up = stepOf[junction[down] ?? -1] ?? -1;
      return {
        seconds: fastest,
        metres: (outward.metres[up] ?? 0) + (metres[down] ?? 0),
        up,
        down,
      };
    });
    for (const junction of outward.junction) upTo[junction] = Infinity;
    return summits;
  }

  private offer(junction: number, seconds: number, below: number, row: number): void {
    if (seconds >= (this.seconds[junction] ?? 0)) return;
    this.seconds[junction] = seconds;
    this.below[junction] = below;
    this.row[junction] = row;
    this.queue.push(junction, seconds);
  }

  /** Such a junction is on no fastest route, so the climb need not go on from it. */
  private isFasterFromAbove(junction: number, seconds: number): boolean {
    const { start, higher, seconds: arcSeconds } = this.opposite;
    const best = this.seconds;
    const end = start[junction + 1] ?? 0;
    for (let row = start[junction] ?? 0; row < end; row++) {
      if ((best[higher[row] ?? 0] ?? 0) + (arcSeconds[row] ?? 0) < seconds) return true;
    }
    return false;
  }
}

/** The arcs from a step down to its seed, and that seed. */
export function descend<S>(climb: Climb<S>, step: number): { arcs: number[]; seed: S } {
  const arcs: number[] = [];
  for (let here = step; here >= 0; here = climb.below[here] ?? -1) arcs.push(climb.arc[here] ?? 0);
  const seed = climb.seeds[arcs.pop() ?? -1];
  if (!seed) throw new Error('Two junctions of one network cannot reach each other.');
  return { arcs, seed };
}
