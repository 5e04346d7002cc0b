import FlatQueue from 'flatqueue';
import { arcOf, type ArcTable, type Hierarchy } from './hierarchy.ts';
import { linkAt, type Network } from './network.ts';
import { Turns } from './turns.ts';

interface Arc {
  id: number;
  from: Junction;
  to: Junction;
  seconds: number;
  metres: number;
}

interface Junction {
  id: number;
  /** How many were removed before it. */
  rank: number;
  /** Arcs to and from the junctions that remain. Once removed, these all rank higher. */
  leaving: Arc[];
  arriving: Arc[];
  /** How many layers of removed junctions lie below this one. */
  depth: number;
  removedNeighbours: number;
  /** Scratch for `searchAround`. */
  seconds: number;
}

/** A search that gives up early only costs a needless shortcut, never a wrong route. */
const DETOUR_SEARCH_LIMIT = 120;
/** About as many as climbs from all over the map have in common. */
const TOP_JUNCTIONS = 1000;

/** Removes junctions from the least important up, adding shortcuts that keep every travel time. */
export function contract(network: Network): Hierarchy {
  const junctions = connectJunctions(network);
  const firstShortcut = 2 * network.linkCount;
  const halves: number[] = [];
  const ranked: Junction[] = [];
  const queue = new FlatQueue<Junction>();
  for (const junction of junctions) queue.push(junction, importance(junction, bypasses(junction)));

  for (let junction = queue.pop(); junction; junction = queue.pop()) {
    // Importance goes stale as neighbours are removed, so it is checked on the way out.
    const needed = bypasses(junction);
    const current = importance(junction, needed);
    if (current > (queue.peekValue() ?? Infinity)) {
      queue.push(junction, current);
      continue;
    }
    remove(junction);
    junction.rank = ranked.push(junction) - 1;
    for (const [first, second] of needed) {
      addArc({
        id: firstShortcut + halves.length / 2,
        from: first.from,
        to: second.to,
        seconds: first.seconds + second.seconds,
        metres: first.metres + second.metres,
      });
      halves.push(first.id, second.id);
    }
  }

  const stored = inStoringOrder(ranked);
  const numbering = new Int32Array(junctions.length);
  stored.forEach(({ id }, index) => (numbering[id] = index));
  return {
    numbering,
    leaving: tabulate(stored, 'leaving', ({ to }) => numbering[to.id] ?? 0),
    arriving: tabulate(stored, 'arriving', ({ from }) => numbering[from.id] ?? 0),
    firstShortcut,
    halves: Int32Array.from(halves),
  };
}

function connectJunctions(network: Network): Junction[] {
  const length = network.junctionCount + network.approaches.length;
  const junctions = Array.from({ length }, (_, id): Junction => {
    return {
      id,
      rank: 0,
      leaving: [],
      arriving: [],
      depth: 0,
      removedNeighbours: 0,
      seconds: Infinity,
    };
  });
  const turns = new Turns(network);
  for (let link = 0; link < network.linkCount; link++) {
    const { oneWay, seconds, metres, ...ends } = linkAt(network, link);
    for (const backwards of oneWay ? [false] : [false, true]) {
      const id = arcOf({ link, backwards });
      const to = junctions[turns.endOf(id, backwards ? ends.from : ends.to)];
      for (const turn of turns.startsOf(id, backwards ? ends.to : ends.from)) {
        const from = junctions[turn.junction];
        if (!from || !to || from === to) continue;
        addArc({ id, from, to, seconds: seconds + turn.seconds, metres });
      }
    }
  }
  return junctions;
}

/** Only the fastest arc between two junctions is kept. */
function addArc(arc: Arc): void {
  const rival = arc.from.leaving.find((other) => other.to === arc.to);
  if (!rival) {
    arc.from.leaving.push(arc);
    arc.to.arriving.push(arc);
  } else if (arc.seconds < rival.seconds) {
    Object.assign(rival, arc);
  }
}

function importance(junction: Junction, needed: readonly unknown[]): number {
  const addedArcs = needed.length - junction.leaving.length - junction.arriving.length;
  return 2 * addedArcs + junction.removedNeighbours + junction.depth;
}

/** The pairs of arcs through a junction for which no other way is as fast. */
function bypasses(junction: Junction): [Arc, Arc][] {
  const needed: [Arc, Arc][] = [];
  const slowestOut = Math.max(...junction.leaving.map((arc) => arc.seconds));
  for (const first of junction.arriving) {
    const reached = searchAround(junction, first.from, first.seconds + slowestOut);
    for (const second of junction.leaving) {
      if (second.to.seconds > first.seconds + second.seconds) needed.push([first, second]);
    }
    for (const other of reached) other.seconds = Infinity;
  }
  return needed;
}

/** Dijkstra that avoids one junction. Leaves its times on the junctions that it returns. */
function searchAround(avoided: Junction, start: Junction, maxSeconds: number): Junction[] {
  const reached = [start];
  const queue = new FlatQueue<Junction>();
  start.seconds = 0;
  let here: Junction | undefined = start;
  for (let steps = 0; here && steps < DETOUR_SEARCH_LIMIT; steps++, here = queue.pop()) {
    for (const arc of here.leaving) {
      const seconds = here.seconds + arc.seconds;
      if (arc.to === avoided || seconds > maxSeconds || seconds >= arc.to.seconds) continue;
      arc.to.seconds = seconds;
      reached.push(arc.to);
      queue.push(arc.to, seconds);
    }
  }
  return reached;
}

function remove(junction: Junction): void {
  const neighbours = new Set<Junction>();
  for (const arc of junction.leaving) {
    arc.to.arriving.splice(arc.to.arriving.indexOf(arc), 1);
    neighbours.add(arc.to);
  }
  for (const arc of junction.arriving) {
    arc.from.leaving.splice(arc.from.leaving.indexOf(arc), 1);
    neighbours.add(arc.from);
  }
  for (const neighbour of neighbours) {
    neighbour.removedNeighbours++;
    neighbour.depth = Math.max(neighbour.depth, junction.depth + 1);
  }
}

/** Keeps what one climb reads close in memory: the top, then each junction after the next above it. */
function inStoringOrder(ranked: readonly Junction[]): Junction[] {
  const stored = ranked.slice(-TOP_JUNCTIONS);
  const under = ranked.map((): Junction[] => []);
  const pending: Junction[] = [];
  for (const junction of ranked.slice(0, -TOP_JUNCTIONS)) {
    const arcs = [...junction.leaving, ...junction.arriving];
    const nextAbove = Math.min(...arcs.map(({ from, to }) => Math.max(from.rank, to.rank)));
    const isUnderTop = nextAbove >= ranked.length - TOP_JUNCTIONS;
    (isUnderTop ? pending : under[nextAbove])?.push(junction);
  }
  for (let junction = pending.pop(); junction; junction = pending.pop()) {
    stored.push(junction);
    pending.push(...(under[junction.rank] ?? []));
  }
  return stored;
}

function tabulate(
  junctions: readonly Junction[],
  side: 'leaving' | 'arriving',
  higherEnd: (arc: Arc) => number,
): ArcTable {
  const arcs = junctions.flatMap((junction) => junction[side]);
  const start = new Int32Array(junctions.length + 1);
  junctions.forEach((junction, i) => (start[i + 1] = (start[i] ?? 0) + junction[side].length));
  return {
    start,
    higher: Int32Array.from(arcs, higherEnd),
    arc: Int32Array.from(arcs, (arc) => arc.id),
    seconds: Float64Array.from(arcs, (arc) => arc.seconds),
    metres: Float64Array.from(arcs, (arc) => arc.metres),
  };
}
