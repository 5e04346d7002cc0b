interface Edge {
  from: number;
  to: number;
  oneWay: boolean;
}

/**
 * The largest set of nodes that can all reach each other. Nearly all of a road map is one such
 * set, so trying one node after another finds it within a few tries.
 */
export function largestConnectedPart(nodeCount: number, edges: readonly Edge[]): Set<number> {
  const ahead = Array.from({ length: nodeCount }, (): number[] => []);
  const behind = Array.from({ length: nodeCount }, (): number[] => []);
  for (const { from, to, oneWay } of edges) {
    ahead[from]?.push(to);
    behind[to]?.push(from);
    if (oneWay) continue;
    ahead[to]?.push(from);
    behind[from]?.push(to);
  }

  const unplaced = new Set(ahead.keys());
  let largest = new Set<number>();
  for (const start of unplaced) {
    if (unplaced.size <= largest.size) break;
    const part = reach(start, behind, reach(start, ahead, unplaced));
    for (const node of part) unplaced.delete(node);
    if (part.size > largest.size) largest = part;
  }
  return largest;
}

function reach(start: number, neighbours: number[][], within: Set<number>): Set<number> {
  const reached = new Set([start]);
  for (const node of reached) {
    for (const next of neighbours[node] ?? []) if (within.has(next)) reached.add(next);
  }
  return reached;
}
