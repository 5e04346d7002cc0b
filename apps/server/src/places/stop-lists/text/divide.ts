import { setImmediate } from 'node:timers/promises';
import type { StopPart } from '@hantar/core';
import { candidatesIn, skipCosts, type Candidate } from './candidates.ts';
import { COST, DOUBT, SHAPE_DOUBT } from './costs.ts';
import type { Line } from './lines.ts';
import { doubtfulNames } from './names.ts';
import { oddEntries } from './oddities.ts';
import { fitOf, NO_SHAPE, SHAPES, type Shape } from './shape.ts';

export type DividedEntry = Candidate & { isUnclear: boolean; isNameUnclear: boolean };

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
export async function divide(lines: Line[], opensWith?: StopPart): Promise<Division> {
  const candidates = await candidatesIn(lines);
  const skips = skipCosts(lines).map((cost, from) => ({ from, to: from + 1, cost }));
  const steps: Step[] = [...candidates, ...skips].sort((a, b) => a.from - b.from);
  const shapes = opensWith
    ? SHAPES.filter(([first]) => first?.part === opensWith)
    : [...SHAPES, NO_SHAPE];
  const paths: Path[] = [];
  for (const shape of shapes) {
    paths.push(cheapestPath(shape, steps, lines.length));
    await setImmediate();
  }
  const best = paths.reduce((a, b) => (b.cost < a.cost ? b : a));

  const chosen = new Map(best.entries.map((entry) => [entry.address, entry]));
  const contested = (rival: Candidate): Candidate[] => {
    const entry = rival.address && chosen.get(rival.address);
    return entry && (entry.name !== rival.name || entry.phone !== rival.phone) ? [entry] : [];
  };
  const isLikely = (cost: number): boolean => cost < best.cost + DOUBT;
  const nearlyAsCheap = paths
    .filter(({ cost }) => isLikely(cost))
    .flatMap(({ costWith }) => candidates.filter((rival) => isLikely(costWith(rival))));
  const margin = SHAPE_DOUBT[best.entries.some(leavesNameOver) ? 'nameLeftOver' : 'tidy'];
  const rivals = paths.filter(({ cost, entries }) =>
    entries
      .flatMap(contested)
      .some(({ isFramed }) => cost < best.cost + (isFramed ? DOUBT : margin)),
  );
  const unclear = new Set([
    ...[...nearlyAsCheap, ...rivals.flatMap(({ entries }) => entries)].flatMap(contested),
    ...oddEntries(best.entries),
  ]);
  const misnamed = new Set(doubtfulNames(best.entries));
  const openings = [...new Set([best, ...rivals].flatMap(({ shape }) => shape[0]?.part ?? []))];
  return {
    entries: best.entries.map((entry) => ({
      ...entry,
      isUnclear: unclear.has(entry),
      isNameUnclear: misnamed.has(entry),
    })),
    openings: openings.length > 1 ? openings : [],
  };
}

function leavesNameOver({ name, parts, pieces, isFramed }: Candidate): boolean {
  if (parts.length === 1) return name !== undefined;
  return !isFramed && pieces.some((piece) => piece.kind === 'name' && piece !== name);
}

interface Path {
  shape: Shape;
  cost: number;
  entries: Candidate[];
  /** The cost of the cheapest path that has this entry. */
  costWith: (entry: Candidate) => number;
}

function costUnder(shape: Shape, step: Step): number {
  if (!step.parts) return step.cost;
  const fit = shape === NO_SHAPE ? 'shapeless' : fitOf(step.parts, shape);
  if (step.isFramed) return step.cost + COST.framed[fit];
  const crowding = fit !== 'exact' && step.hasSpareName ? COST.secondContact : 0;
  return step.cost + COST.unframed[fit] + crowding;
}

/** Searches from each end, which also gives the cheapest path through any one step. */
function cheapestPath(shape: Shape, steps: Step[], end: number): Path {
  const before = new Float64Array(end + 1).fill(Infinity);
  const after = before.slice();
  before[0] = (shape[0]?.part ?? 'name') === 'name' ? 0 : COST.notNameFirst;
  after[end] = 0;
  const upTo = (line: number): number => before[line] ?? Infinity;
  const onFrom = (line: number): number => after[line] ?? Infinity;

  const arrivals = new Map<number, Step>();
  for (const step of steps) {
    const cost = upTo(step.from) + costUnder(shape, step);
    if (cost >= upTo(step.to)) continue;
    before[step.to] = cost;
    arrivals.set(step.to, step);
  }
  for (const step of steps.toReversed()) {
    after[step.from] = Math.min(onFrom(step.from), costUnder(shape, step) + onFrom(step.to));
  }

  const entries: Candidate[] = [];
  for (let step = arrivals.get(end); step; step = arrivals.get(step.from)) {
    if (step.parts) entries.push(step);
  }
  return {
    shape,
    cost: upTo(end),
    entries: entries.reverse(),
    costWith: (entry) => upTo(entry.from) + costUnder(shape, entry) + onFrom(entry.to),
  };
}
