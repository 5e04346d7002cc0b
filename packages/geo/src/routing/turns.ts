import type { TurnRule } from '../pack/source.ts';

/** An arc into a junction, after which some of the arcs out of it may not be taken. */
export interface Approach {
  arc: number;
  junction: number;
  banned: number[];
}

/** An arc, with the map's first two and last two nodes on it. */
export interface ArcEnds {
  arc: number;
  first: [number, number];
  last: [number, number];
  junctionAhead: number;
}

/** A banned turn is slow and not impossible, so that a mistake in the map cuts no address off. */
const BANNED_TURN_SECONDS = 600;

export function findApproaches(arcs: readonly ArcEnds[], rules: readonly TurnRule[]): Approach[] {
  const rulesAfter = new Map<string, TurnRule[]>();
  const leaving = new Map<number, ArcEnds[]>();
  for (const rule of rules) {
    const key = String([rule.from, rule.via]);
    rulesAfter.set(key, [...(rulesAfter.get(key) ?? []), rule]);
    leaving.set(rule.via, []);
  }
  for (const arc of arcs) leaving.get(arc.first[0])?.push(arc);

  return arcs.flatMap(({ arc, last, junctionAhead }) => {
    const banned = (leaving.get(last[1]) ?? [])
      .filter(({ first }) =>
        rulesAfter.get(String(last))?.some(({ to, isOnly }) => to.includes(first[1]) !== isOnly),
      )
      .map((onward) => onward.arc);
    return banned.length > 0 ? { arc, junction: junctionAhead, banned } : [];
  });
}

/**
 * Each approach ends at a twin of its junction, numbered after the real ones. The same arcs leave
 * the twin, but the banned ones cost more.
 */
export class Turns {
  private readonly twinAfter = new Map<number, number>();
  private readonly twinsOf = new Map<number, { twin: number; banned: number[] }[]>();

  constructor({ junctionCount, approaches }: { junctionCount: number; approaches: Approach[] }) {
    approaches.forEach(({ arc, junction, banned }, index) => {
      const twin = junctionCount + index;
      this.twinAfter.set(arc, twin);
      this.twinsOf.set(junction, [...(this.twinsOf.get(junction) ?? []), { twin, banned }]);
    });
  }

  /** Where an arc into `junction` ends. */
  endOf(arc: number, junction: number): number {
    return this.twinAfter.get(arc) ?? junction;
  }

  /** Where an arc out of `junction` can be joined, and what the turn costs there. */
  startsOf(arc: number, junction: number): { junction: number; seconds: number }[] {
    const twins = (this.twinsOf.get(junction) ?? []).map(({ twin, banned }) => ({
      junction: twin,
      seconds: banned.includes(arc) ? BANNED_TURN_SECONDS : 0,
    }));
    return [{ junction, seconds: 0 }, ...twins];
  }
}
