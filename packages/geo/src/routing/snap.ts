import { metresBetween, type LatLng } from '@hantar/core';
import Flatbush from 'flatbush';
import type { Pack } from '../pack/pack.ts';
import { classOf, pointAt, type PackedRoads } from '../pack/roads.ts';
import { nearestOnSegment } from '../segments.ts';
import type { AccessRules } from './access.ts';
import { linkAt, type Link, type Network } from './network.ts';

/** The point of a link that is nearest to a stop. */
export interface Snap {
  link: Link;
  linkIndex: number;
  point: LatLng;
  /** It lies between this point of the pack and the next. */
  afterPoint: number;
  /** How far along the link it is, from 0 to 1. */
  share: number;
  /** The straight line from the stop. */
  gapMetres: number;
}

/** The places where a stop can join the roads, nearest first. There is always one. */
export type Snapper = (stop: LatLng) => Snap[];

/** Rounded down, so that a box of so many degrees is never too small. */
const METRES_PER_DEGREE = 111_000;

export function createSnapper({ roads, network }: Pack, rules: AccessRules): Snapper {
  const all = [...network.road.keys()];
  // Nobody can stop on an expressway or a slip road.
  const streets = all.filter((link) => !isExpressway(roads, network.road[link] ?? 0));
  const joinable = streets.length > 0 ? streets : all;
  const index = new Flatbush(joinable.length);
  for (const link of joinable) index.add(...boundsOf(roads, linkAt(network, link)));
  index.finish();

  function snap(stop: LatLng): Snap[] {
    const snapTo = (item: number): Snap => project(stop, roads, network, joinable[item] ?? 0);
    // The index ranks bounding boxes, so its nearest only tells how far there is to look.
    const [guess = 0] = index.neighbors(stop.lng, stop.lat, 1);
    const north = (snapTo(guess).gapMetres + rules.slackMetres) / METRES_PER_DEGREE;
    const east = north / Math.cos((stop.lat * Math.PI) / 180);
    const snaps = index
      .search(stop.lng - east, stop.lat - north, stop.lng + east, stop.lat + north)
      .map(snapTo)
      .sort((a, b) => a.gapMetres - b.gapMetres);
    const furthest = (snaps[0]?.gapMetres ?? 0) + rules.slackMetres;
    return snaps.filter((snap) => snap.gapMetres <= furthest).slice(0, rules.maxLinks);
  }

  // A stop is asked about twice: whether a road reaches it, and then for its route.
  const known = new WeakMap<LatLng, Snap[]>();
  return (stop) => {
    const snaps = known.get(stop) ?? snap(stop);
    known.set(stop, snaps);
    return snaps;
  };
}

function isExpressway(roads: PackedRoads, road: number): boolean {
  return classOf(roads, road) === 'motorway' || roads.ramp[road] === 1;
}

function boundsOf(roads: PackedRoads, link: Link): [number, number, number, number] {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let point = link.firstPoint; point <= link.lastPoint; point++) {
    const { lat, lng } = pointAt(roads, point);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

function project(stop: LatLng, roads: PackedRoads, network: Network, linkIndex: number): Snap {
  const link = linkAt(network, linkIndex);
  const nearest: Snap = {
    link,
    linkIndex,
    point: stop,
    afterPoint: 0,
    share: 0,
    gapMetres: Infinity,
  };
  let metres = 0;
  for (let afterPoint = link.firstPoint; afterPoint < link.lastPoint; afterPoint++) {
    const a = pointAt(roads, afterPoint);
    const b = pointAt(roads, afterPoint + 1);
    const point = nearestOnSegment(stop, [a, b]);
    const gapMetres = metresBetween(stop, point);
    if (gapMetres < nearest.gapMetres) {
      nearest.point = point;
      nearest.afterPoint = afterPoint;
      nearest.share = link.metres && Math.min(1, (metres + metresBetween(a, point)) / link.metres);
      nearest.gapMetres = gapMetres;
    }
    metres += metresBetween(a, b);
  }
  return nearest;
}
