import { isSamePoint, metresBetween, type LatLng } from '@hantar/core';
import type { Pack } from '../pack/pack.ts';
import { pointAt } from '../pack/roads.ts';
import { ACCESS_RULES, type AccessRules } from './access.ts';
import { Climber, descend, type Climb, type Cost, type Seed, type Summit } from './climb.ts';
import { arcOf, unpack } from './hierarchy.ts';
import { secondsToDrive } from './network.ts';
import { createSnapper, type Snap, type Snapper } from './snap.ts';
import { Turns } from './turns.ts';

/** A way between a stop and a junction at one end of a link that the stop is joined to. */
interface Gate extends Seed {
  snap: Snap;
  end: 'from' | 'to';
}

/** A stop, which keeps its two searches. Once they are done, a route costs next to nothing. */
export interface Waypoint {
  point: LatLng;
  snaps: Snap[];
  exits: Gate[];
  entries: Gate[];
  outward: Climb<Gate> | null;
  inward: Climb<Gate> | null;
}

export interface Route extends Cost {
  /** The points between the two stops. Worked out on demand: a matrix needs few of its lines. */
  via(): LatLng[];
}

const DIRECTIONS = [
  { backwards: false, behind: 'from', ahead: 'to' },
  { backwards: true, behind: 'to', ahead: 'from' },
] as const;

/** Finds the fastest routes on a pack's roads. */
export class Router {
  private readonly pack: Pack;
  private readonly rules: AccessRules;
  private readonly snap: Snapper;
  private readonly turns: Turns;
  private readonly outward: Climber;
  private readonly inward: Climber;

  constructor(pack: Pack) {
    this.pack = pack;
    this.rules = ACCESS_RULES[pack.info.kind];
    this.snap = createSnapper(pack, this.rules);
    this.turns = new Turns(pack.network);
    const { leaving, arriving } = pack.hierarchy;
    this.outward = new Climber(leaving, arriving);
    this.inward = new Climber(arriving, leaving);
  }

  metresToRoad(point: LatLng): number {
    return this.snap(point)[0]?.gapMetres ?? Infinity;
  }

  waypoint(point: LatLng): Waypoint {
    const snaps = this.snap(point);
    const exits: Gate[] = [];
    const entries: Gate[] = [];
    for (const snap of snaps) {
      const { link, linkIndex } = snap;
      for (const { backwards, behind, ahead } of DIRECTIONS) {
        if (backwards && link.oneWay) continue;
        const arc = arcOf({ link: linkIndex, backwards });
        exits.push(this.gate(snap, ahead, this.turns.endOf(arc, link[ahead]), 0));
        for (const turn of this.turns.startsOf(arc, link[behind])) {
          entries.push(this.gate(snap, behind, turn.junction, turn.seconds));
        }
      }
    }
    return { point, snaps, exits, entries, outward: null, inward: null };
  }

  route(from: Waypoint, to: Waypoint): Route {
    const overTheTop = this.outward
      .summits(this.leaving(from), [this.reaching(to)])
      .map((top): Route => ({ via: () => this.pointsOver(top, from, to), ...top }));
    return [...overTheTop, ...this.shortWays(from, to)].reduce(faster);
  }

  /** What `route` would give for each stop, at a fraction of the work. */
  costs(from: Waypoint, stops: readonly Waypoint[]): Cost[] {
    return this.outward
      .summits(
        this.leaving(from),
        stops.map((to) => this.reaching(to)),
      )
      .map((top, i) => this.shortWays(from, stops[i] ?? from).reduce<Cost>(faster, top));
  }

  private leaving(stop: Waypoint): Climb<Gate> {
    return (stop.outward ??= this.outward.climb(stop.exits));
  }

  private reaching(stop: Waypoint): Climb<Gate> {
    return (stop.inward ??= this.inward.climb(stop.entries));
  }

  /** The routes that pass no junction. */
  private shortWays(from: Waypoint, to: Waypoint): Route[] {
    if (isSamePoint(from.point, to.point)) return [{ seconds: 0, metres: 0, via: noPoints }];
    const routes = this.direct(from.point, to.point);
    for (const start of from.snaps) {
      for (const end of to.snaps) {
        if (isOnward(start, end)) routes.push(this.alongLink(start, end));
      }
    }
    return routes;
  }

  private pointsOver(top: Summit, from: Waypoint, to: Waypoint): LatLng[] {
    const { hierarchy, network, roads } = this.pack;
    const up = descend(this.leaving(from), top.up);
    const down = descend(this.reaching(to), top.down);
    const points = this.pointsToJunction(up.seed);
    for (const { link, backwards } of unpack(hierarchy, [...up.arcs.reverse(), ...down.arcs])) {
      const first = network.firstPoint[link] ?? 0;
      const last = network.lastPoint[link] ?? 0;
      for (let i = 1; i <= last - first; i++) {
        points.push(pointAt(roads, backwards ? last - i : first + i));
      }
    }
    points.pop();
    return points.concat(this.pointsToJunction(down.seed).reverse());
  }

  private alongLink(start: Snap, end: Snap): Route {
    const via = (): LatLng[] => [
      start.point,
      ...this.pointsOf(start.afterPoint + 1, end.afterPoint),
      ...this.pointsOf(end.afterPoint + 1, start.afterPoint).reverse(),
      end.point,
    ];
    const access = this.offRoad(start.gapMetres + end.gapMetres);
    return { ...total(access, portion(start.link, Math.abs(end.share - start.share))), via };
  }

  private direct(from: LatLng, to: LatLng): Route[] {
    const metres = metresBetween(from, to);
    return metres > this.rules.directMetres ? [] : [{ ...this.offRoad(metres), via: noPoints }];
  }

  private gate(snap: Snap, end: Gate['end'], junction: number, turnSeconds: number): Gate {
    const onLink = portion(snap.link, end === 'from' ? snap.share : 1 - snap.share);
    const { seconds, metres } = total(this.offRoad(snap.gapMetres), onLink);
    const numbered = this.pack.hierarchy.numbering[junction] ?? 0;
    return { junction: numbered, seconds: seconds + turnSeconds, metres, snap, end };
  }

  private offRoad(straightMetres: number): Cost {
    const metres = straightMetres * this.rules.detour;
    return { seconds: secondsToDrive(metres, this.rules.kmh), metres };
  }

  private pointsToJunction({ snap, end }: Gate): LatLng[] {
    const onward =
      end === 'to'
        ? this.pointsOf(snap.afterPoint + 1, snap.link.lastPoint)
        : this.pointsOf(snap.link.firstPoint, snap.afterPoint).reverse();
    return [snap.point, ...onward];
  }

  /** Empty when `last` comes before `first`. */
  private pointsOf(first: number, last: number): LatLng[] {
    const points: LatLng[] = [];
    for (let point = first; point <= last; point++) points.push(pointAt(this.pack.roads, point));
    return points;
  }
}

/** Whether one can be driven to the other without passing a junction. */
function isOnward(start: Snap, end: Snap): boolean {
  const isSameLink = start.linkIndex === end.linkIndex;
  return isSameLink && (!start.link.oneWay || start.share <= end.share);
}

function noPoints(): LatLng[] {
  return [];
}

function faster<T extends Cost>(a: T, b: T): T {
  return b.seconds < a.seconds ? b : a;
}

function total(a: Cost, b: Cost): Cost {
  return { seconds: a.seconds + b.seconds, metres: a.metres + b.metres };
}

function portion({ seconds, metres }: Cost, share: number): Cost {
  return { seconds: seconds * share, metres: metres * share };
}
