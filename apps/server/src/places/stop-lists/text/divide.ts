import type { StopPart } from '@hantar/core';
import { candidatesIn, skipCosts, type Candidate } from './candidates.ts';
import { COST, DOUBT } from './costs.ts';
import type { Line } from './lines.ts';
import { oddEntries } from './oddities.ts';
import { fitOf, NO_SHAPE, SHAPES, type Shape } from './shape.ts';

export type DividedEntry = Candidate & { isUnclear: boolean };

interface Division {
  entries: DividedEntry[];
  /** What an entry opens with under each likely shape, if they divide the list differently. */
  openings: StopPart[];
}

/** From one line to a later one: over an entry, or over a line that is in none. */
type Step = Candidate | { from: number; to: number; cost: number; parts?: undefined };

/**
 * Divides lines into entries. The whole list is read under each shape that it could repeat, and the
 * cheapest reading wins, so an entry that lacks a part does not take its neighbour's. An entry is
 * unclear if a reading that is nearly as cheap gives its address another name or phone.
 */
export function divide(lines: Line[], opensWith?: StopPart): Division {
  const candidates = candidatesIn(lines);
  const skips = skipCosts(lines).map((cost, from) => ({ from, to: from + 1, cost }));
  const steps: Step[] = [...candidates, ...skips].sort((a, b) => a.from - b.from);
  const shapes = opensWith
    ? SHAPES.filter(([first]) => first?.part === opensWith)
    : [...SHAPES, NO_SHAPE];
  const paths = shapes.map((shape) => cheapestPath(shape, steps, lines.length));
  const best = paths.reduce((a, b) => (b.cost < a.cost ? b : a));

  const chosen = new Map(best.entries.map((entry) => [entry.address, entry]));
  const contested = (rival: Candidate): Candidate[] => {
    const entry = rival.address && chosen.get(rival.address);
    return entry && (entry.name !== rival.name || entry.phone !== rival.phone) ? [entry] : [];
  };
  const isLikely = (cost: number): boolean => cost < best.cost + DOUBT;
  const likely = paths.filter(({ cost }) => isLikely(cost));
  const unclear = new Set(
    likely.flatMap(({ costWith }) =>
      candidates.filter((rival) => isLikely(costWith(rival))).flatMap(contested),
    ),
  );
  for (const entry of oddEntries(best.entries, lines)) unclear.add(entry);
  const rivals = likely.filter(({ entries }) => entries.flatMap(contested).length > 0);
  const openings = [...new Set([best, ...rivals].flatMap(({ shape }) => shape[0]?.part ?? []))];
  return {
    entries: best.entries.map((entry) => ({ ...entry, isUnclear: unclear.has(entry) })),
    openings: openings.length > 1 ? openings : [],
  };
}

interface Path {
  shape: Shape;
  cost: number;
  entries: Candidate[];
  /** The cost of the cheapest path that has this entry. */
  costWith: (entry: Candidate) => number;
}

/** Searches from each end, which also gives the cheapest path through any one step. */
function cheapestPath(shape: Shape, steps: Step[], end: number): Path {
  const costOf = (step: Step): number => {
    if (!step.parts) return step.cost;
    const fit = shape === NO_SHAPE ? 'shapeless' : fitOf(step.parts, shape);
    if (step.isFramed) return step.cost + COST.framed[fit];
    return (
      step.cost +
      COST.unframed[fit] +
      (fit !== 'exact' && step.hasSpareName ? COST.secondContact : 0)
    );
  };
  const before = new Map([[0, (shape[0]?.part ?? 'name') === 'name' ? 0 : COST.notNameFirst]]);
  const after = new Map([[end, 0]]);
  const upTo = (line: number): number => before.get(line) ?? Infinity;
  const onFrom = (line: number): number => after.get(line) ?? Infinity;

  const arrivals = new Map<number, Step>();
  for (const step of steps) {
    const cost = upTo(step.from) + costOf(step);
    if (cost >= upTo(step.to)) continue;
    before.set(step.to, cost);
    arrivals.set(step.to, step);
  }
  for (const step of steps.toReversed()) {
    after.set(step.from, Math.min(onFrom(step.from), costOf(step) + onFrom(step.to)));
  }

  const entries: Candidate[] = [];
  for (let step = arrivals.get(end); step; step = arrivals.get(step.from)) {
    if (step.parts) entries.push(step);
  }
  return {
    shape,
    cost: upTo(end),
    entries: entries.reverse(),
    costWith: (entry) => upTo(entry.from) + costOf(entry) + onFrom(entry.to),
  };
}
