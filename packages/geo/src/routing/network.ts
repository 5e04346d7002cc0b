import { metresBetween } from '@hantar/core';
import { MapError } from '../map-error.ts';
import type { Road, RoadClass, TurnRule } from '../pack/source.ts';
import { largestConnectedPart } from './connected.ts';
import { arcOf } from './hierarchy.ts';
import { findApproaches, type Approach, type ArcEnds } from './turns.ts';

/** A stretch of one road between two junctions. Its shape is a run of the pack's points. */
export interface Link {
  road: number;
  firstPoint: number;
  lastPoint: number;
  from: number;
  to: number;
  oneWay: boolean;
  metres: number;
  seconds: number;
}

/** The links among junctions that can all reach each other, in one array for each field. */
export interface Network {
  junctionCount: number;
  linkCount: number;
  road: Int32Array;
  firstPoint: Int32Array;
  lastPoint: Int32Array;
  from: Int32Array;
  to: Int32Array;
  oneWay: Uint8Array;
  metres: Float64Array;
  seconds: Float64Array;
  approaches: Approach[];
}

/** Typical speeds through the day, junctions included. */
const KMH: Record<RoadClass, number> = {
  motorway: 75,
  trunk: 55,
  primary: 45,
  secondary: 40,
  tertiary: 35,
  minor: 25,
  service: 12,
};
const RAMP_SPEED_SHARE = 0.7;

export function secondsToDrive(metres: number, kmh: number): number {
  return (metres * 3.6) / kmh;
}

export function buildNetwork(roads: readonly Road[], turnRules: readonly TurnRule[] = []): Network {
  const junctions = numberJunctions(roads);
  const all = splitAtJunctions(roads, junctions);
  const kept = largestConnectedPart(junctions.size, all);
  const links = all.filter((link) => kept.has(link.from) && kept.has(link.to));
  if (links.length === 0) throw new MapError('The map has no roads that join up.');

  return {
    junctionCount: junctions.size,
    linkCount: links.length,
    road: Int32Array.from(links, (link) => link.road),
    firstPoint: Int32Array.from(links, (link) => link.firstPoint),
    lastPoint: Int32Array.from(links, (link) => link.lastPoint),
    from: Int32Array.from(links, (link) => link.from),
    to: Int32Array.from(links, (link) => link.to),
    oneWay: Uint8Array.from(links, (link) => Number(link.oneWay)),
    metres: Float64Array.from(links, (link) => link.metres),
    seconds: Float64Array.from(links, (link) => link.seconds),
    approaches: findApproaches(arcsAround(turnRules, roads, links), turnRules),
  };
}

/** The arcs that start or end where a rule applies. */
function arcsAround(rules: readonly TurnRule[], roads: readonly Road[], links: Link[]): ArcEnds[] {
  const ruled = new Set(rules.map(({ via }) => via));
  const nodes = roads.flatMap(({ points }) => points.map(({ node }) => node));
  return links.flatMap(({ firstPoint, lastPoint, from, to, oneWay }, link): ArcEnds[] => {
    const [a = 0, b = 0] = nodes.slice(firstPoint, firstPoint + 2);
    const [y = 0, z = 0] = nodes.slice(lastPoint - 1, lastPoint + 1);
    if (!ruled.has(a) && !ruled.has(z)) return [];
    const along: ArcEnds = {
      arc: arcOf({ link, backwards: false }),
      first: [a, b],
      last: [y, z],
      junctionAhead: to,
    };
    const against: ArcEnds = {
      arc: arcOf({ link, backwards: true }),
      first: [z, y],
      last: [b, a],
      junctionAhead: from,
    };
    return oneWay ? [along] : [along, against];
  });
}

export function linkAt(network: Network, link: number): Link {
  return {
    road: network.road[link] ?? 0,
    firstPoint: network.firstPoint[link] ?? 0,
    lastPoint: network.lastPoint[link] ?? 0,
    from: network.from[link] ?? 0,
    to: network.to[link] ?? 0,
    oneWay: network.oneWay[link] === 1,
    metres: network.metres[link] ?? 0,
    seconds: network.seconds[link] ?? 0,
  };
}

/** A junction is a node that ends a road or is passed more than once. */
function numberJunctions(roads: readonly Road[]): Map<number, number> {
  const seen = new Set<number>();
  const junctions = new Map<number, number>();
  for (const { points } of roads) {
    points.forEach(({ node }, i) => {
      const isJunction = i === 0 || i === points.length - 1 || seen.has(node);
      if (isJunction && !junctions.has(node)) junctions.set(node, junctions.size);
      seen.add(node);
    });
  }
  return junctions;
}

function splitAtJunctions(roads: readonly Road[], junctions: Map<number, number>): Link[] {
  const links: Link[] = [];
  let point = 0;
  roads.forEach(({ points, oneWay, ramp, class: roadClass }, road) => {
    const kmh = KMH[roadClass] * (ramp ? RAMP_SPEED_SHARE : 1);
    let open: { from: number; firstPoint: number } | undefined;
    let metres = 0;
    points.forEach((here, i) => {
      metres += metresBetween(points[i - 1] ?? here, here);
      const to = junctions.get(here.node);
      if (to !== undefined) {
        if (open) {
          const seconds = secondsToDrive(metres, kmh);
          links.push({ ...open, road, to, lastPoint: point, oneWay, metres, seconds });
        }
        open = { from: to, firstPoint: point };
        metres = 0;
      }
      point++;
    });
  });
  return links;
}
