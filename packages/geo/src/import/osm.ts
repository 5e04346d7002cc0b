import type { LatLng } from '@hantar/core';
import { centreOf } from '../pack/build.ts';
import type { NamedPlace, Road, StreetAddress, TurnRule } from '../pack/source.ts';
import type { Source } from './input.ts';
import { readPbf, type OsmElement, type Tags } from './pbf.ts';
import { PointTable } from './point-table.ts';
import type { Region } from './region.ts';
import { Skipped } from './skipped.ts';
import { blocksTraffic, readAddress, readPlace, readRoad } from './tags.ts';
import { readTurnRules } from './turn-rules.ts';

export interface OsmExtract {
  roads: Road[];
  turnRules: TurnRule[];
  addresses: StreetAddress[];
  places: NamedPlace[];
  skipped: Skipped;
}

/** The roads, addresses and named places of a PBF file that lie within a region. */
export async function readOsm(source: Source, region: Region): Promise<OsmExtract> {
  const reader = new OsmReader(region);
  for await (const block of readPbf(source)) for (const element of block) reader.add(element);
  return reader.extract;
}

class OsmReader {
  readonly extract: OsmExtract = {
    roads: [],
    turnRules: [],
    addresses: [],
    places: [],
    skipped: new Skipped(),
  };
  private readonly region: Region;
  private readonly nodes = new PointTable();
  private readonly wayCentres = new PointTable();
  private readonly roadNodes = new Map<number, number[]>();
  private readonly barriers = new Set<number>();
  /** A road that meets a barrier ends on a node of its own, with an id that no file uses. */
  private nextDeadEnd = Number.MIN_SAFE_INTEGER;

  constructor(region: Region) {
    this.region = region;
  }

  add(element: OsmElement): void {
    const { id, tags } = element;
    if (element.type === 'node') {
      const point = { lat: element.lat, lng: element.lon };
      if (!this.region.mayContain(point)) return;
      this.nodes.set(id, point);
      if (tags && blocksTraffic(tags)) this.barriers.add(id);
      this.addFeature(tags, [point]);
    } else if (element.type === 'way') {
      if (tags?.highway) return this.addRoad(id, tags, element.refs);
      const points = [...new Set(element.refs)].flatMap((ref) => this.nodes.get(ref) ?? []);
      if (points.length > 0) this.wayCentres.set(id, centreOf(points));
      this.addFeature(tags, points);
    } else if (tags?.type === 'multipolygon') {
      const ways = element.members.filter((member) => member.type === 'way');
      this.addFeature(
        tags,
        ways.flatMap(({ ref }) => this.wayCentres.get(ref) ?? []),
      );
    } else if (tags?.type === 'restriction') {
      const rules = readTurnRules(tags, element.members, this.roadNodes);
      if (typeof rules === 'string') this.extract.skipped.add(rules, `relation ${id}`);
      else this.extract.turnRules.push(...rules);
    }
  }

  private addFeature(tags: Tags | undefined, points: LatLng[]): void {
    if (!tags || points.length === 0) return;
    const centre = centreOf(points);
    const place = readPlace(tags, centre);
    const address = readAddress(tags, centre);
    if (!(place ?? address) || !this.region.contains(centre)) return;
    if (place) this.extract.places.push(place);
    if (address) this.extract.addresses.push(address);
  }

  private addRoad(id: number, tags: Tags, refs: number[]): void {
    const label = `way ${id}`;
    const { roads, skipped } = this.extract;
    const rules = readRoad(tags);
    if (typeof rules === 'string') return skipped.add(rules, label);
    const { reversed, ...road } = rules;
    const runs = this.drivableRuns(reversed ? refs.toReversed() : refs);
    if (runs.length === 0) skipped.add(`roads outside ${this.region.name} or with no nodes`, label);
    else this.roadNodes.set(id, refs);
    for (const points of runs) roads.push({ ...road, points });
  }

  /** A way is cut where it leaves the region or the file, and at each barrier. */
  private drivableRuns(refs: number[]): Road['points'][] {
    let run: Road['points'] = [];
    const runs = [run];
    for (const node of refs) {
      const point = this.nodes.get(node);
      if (!point || !this.region.contains(point)) {
        runs.push((run = []));
      } else if (this.barriers.has(node)) {
        run.push({ lat: point.lat, lng: point.lng, node: this.nextDeadEnd++ });
        runs.push((run = [{ lat: point.lat, lng: point.lng, node: this.nextDeadEnd++ }]));
      } else {
        run.push({ lat: point.lat, lng: point.lng, node });
      }
    }
    return runs.filter((points) => points.length > 1);
  }
}
