import { isSamePoint, metresBetween, type LatLng } from '@hantar/core';
import type { Pack } from '../pack/pack.ts';
import { ACCESS_RULES, type AccessRules } from './access.ts';
import { Climber, descend, type Climb, type Cost, type Seed, type Summit } from './climb.ts';
import { arcOf } from './hierarchy.ts';
import { secondsToDrive } from './network.ts';
import { createSnapper, type Snap, type Snapper } from './snap.ts';
import { Tracer, type LinkEnd } from './tracer.ts';
import { Turns } from './turns.ts';

/** A way between a stop and a junction at one end of a link that the stop is joined to. */
interface Gate extends Seed {
  snap: Snap;
  end: LinkEnd;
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
  /** Encoded, from stop to stop. Worked out on demand: a matrix needs few of its lines. */
  line(): string;
}

/** A route that passes no junction: along one link or, with no `along`, straight across. */
interface ShortWay extends Cost {
  along?: [Snap, Snap];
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
    const [top] = this.outward.summits(this.leaving(from), [this.reaching(to)]) as [Summit];
    const way = this.fastest(top, from, to);
    return { seconds: way.seconds, metres: way.metres, line: () => this.trace(way, from, to) };
  }

  /** What `route` would give from each stop to each, at a fraction of the work. */
  costs(stops: readonly Waypoint[]): Cost[][] {
    const inwards = stops.map((to) => this.reaching(to));
    return stops.map((from) =>
      this.outward
        .summits(this.leaving(from), inwards)
        .map((top, i) => this.fastest(top, from, stops[i] ?? from)),
    );
  }

  private leaving(stop: Waypoint): Climb<Gate> {
    return (stop.outward ??= this.outward.climb(stop.exits));
  }

  private reaching(stop: Waypoint): Climb<Gate> {
    return (stop.inward ??= this.inward.climb(stop.entries));
  }

  private fastest(top: Summit, from: Waypoint, to: Waypoint): Summit | ShortWay {
    if (isSamePoint(from.point, to.point)) return faster(top, { seconds: 0, metres: 0 });
    let best: Summit | ShortWay = top;
    const metres = metresBetween(from.point, to.point);
    if (metres <= this.rules.directMetres) best = faster(best, this.offRoad(metres));
    for (const start of from.snaps) {
      for (const end of to.snaps) {
        if (isOnward(start, end)) best = faster(best, this.alongLink(start, end));
      }
    }
    return best;
  }

  private alongLink(start: Snap, end: Snap): ShortWay {
    const access = this.offRoad(start.gapMetres + end.gapMetres);
    const onLink = portion(start.link, Math.abs(end.share - start.share));
    return { along: [start, end], ...total(access, onLink) };
  }

  private trace(way: Summit | ShortWay, from: Waypoint, to: Waypoint): string {
    const tracer = new Tracer(this.pack, from.point);
    if ('up' in way) {
      const up = descend(this.leaving(from), way.up);
      const down = descend(this.reaching(to), way.down);
      tracer.leave(up.seed.snap, up.seed.end);
      tracer.follow([...up.arcs.reverse(), ...down.arcs]);
      tracer.enter(down.seed.snap, down.seed.end);
    } else if (way.along) {
      tracer.along(...way.along);
    }
    return tracer.finish(to.point);
  }

  private gate(snap: Snap, end: LinkEnd, junction: number, turnSeconds: number): Gate {
    const onLink = portion(snap.link, end === 'from' ? snap.share : 1 - snap.share);
    const { seconds, metres } = total(this.offRoad(snap.gapMetres), onLink);
    const numbered = this.pack.hierarchy.numbering[junction] ?? 0;
    return { junction: numbered, seconds: seconds + turnSeconds, metres, snap, end };
  }

  private offRoad(straightMetres: number): Cost {
    const metres = straightMetres * this.rules.detour;
    return { seconds: secondsToDrive(metres, this.rules.kmh), metres };
  }
}

/** Whether one can be driven to the other without passing a junction. */
function isOnward(start: Snap, end: Snap): boolean {
  const isSameLink = start.linkIndex === end.linkIndex;
  return isSameLink && (!start.link.oneWay || start.share <= end.share);
}

function faster<A extends Cost, B extends Cost>(a: A, b: B): A | B {
  return b.seconds < a.seconds ? b : a;
}

function total(a: Cost, b: Cost): Cost {
  return { seconds: a.seconds + b.seconds, metres: a.metres + b.metres };
}

function portion({ seconds, metres }: Cost, share: number): Cost {
  return { seconds: seconds * share, metres: metres * share };
}
