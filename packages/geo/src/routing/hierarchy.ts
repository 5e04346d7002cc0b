/**
 * A contraction hierarchy (Geisberger et al., 2008). Junctions are ranked, and shortcuts are added
 * so that every fastest route climbs in rank and then descends. A query therefore only climbs
 * from both ends, and sees a few hundred junctions where Dijkstra would see the whole island.
 *
 * An arc is a link driven one way, numbered `2 × link` (or one more, against the link's own
 * direction), or a shortcut, numbered from `firstShortcut`.
 */
export interface Hierarchy {
  /** Each junction's number in the tables, which may be in any order. */
  numbering: Int32Array;
  /** The arcs that leave each junction for a higher one. */
  leaving: ArcTable;
  /** The arcs that arrive at each junction from a higher one. */
  arriving: ArcTable;
  firstShortcut: number;
  /** The two arcs that each shortcut stands for, in driving order. */
  halves: Int32Array;
}

/** Junction `j` owns rows `start[j]` to `start[j + 1] - 1`. */
export interface ArcTable {
  start: Int32Array;
  higher: Int32Array;
  arc: Int32Array;
  seconds: Float64Array;
  metres: Float64Array;
}

interface Traversal {
  link: number;
  backwards: boolean;
}

export function arcOf({ link, backwards }: Traversal): number {
  return 2 * link + Number(backwards);
}

export function traversalOf(arc: number): Traversal {
  return { link: arc >> 1, backwards: arc % 2 === 1 };
}

/** The arcs of single links that a run of arcs stands for, in driving order. */
export function unpack({ firstShortcut, halves }: Hierarchy, arcs: number[]): number[] {
  const links: number[] = [];
  const pending = arcs.toReversed();
  for (let arc = pending.pop(); arc !== undefined; arc = pending.pop()) {
    if (arc < firstShortcut) {
      links.push(arc);
    } else {
      const half = 2 * (arc - firstShortcut);
      pending.push(halves[half + 1] ?? 0, halves[half] ?? 0);
    }
  }
  return links;
}
