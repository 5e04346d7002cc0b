import { setImmediate } from 'node:timers/promises';
import { ROAD_GRADES, type MapTile, type RoadGrade, type TileAddress } from '@hantar/core';
import type { Pack } from '../pack/pack.ts';
import { pathOf, TileFrame } from './frame.ts';
import { pointLabels, RoadLabeller } from './labels.ts';
import { lookOf, mayCross, pointsOf } from './roads.ts';

/** A couple of milliseconds' work. */
const ROADS_BETWEEN_YIELDS = 500;

/** Cuts one square of the map from a pack. It yields to the event loop as it goes. */
export async function cutTile(
  pack: Pick<Pack, 'land' | 'roads' | 'places' | 'addresses'>,
  address: TileAddress,
): Promise<MapTile> {
  const { roads } = pack;
  const frame = new TileFrame(address);
  const labeller = new RoadLabeller(frame);
  const paths = new Map<RoadGrade, string>();

  let drawn = 0;
  for (const road of roadsIn(roads, frame)) {
    if (drawn++ % ROADS_BETWEEN_YIELDS === 0) await setImmediate();
    const { grade, namedFromZoom } = lookOf(roads, road);
    const name = frame.zoom >= namedFromZoom ? roads.names[roads.name[road] ?? -1] : undefined;
    for (const piece of frame.cutLine(pointsOf(roads, road))) {
      paths.set(grade, (paths.get(grade) ?? '') + pathOf(piece));
      if (name) labeller.consider(name, piece);
    }
  }

  return {
    land: pack.land.map((island) => pathOf(frame.cutOutline(island))).join(''),
    roads: ROAD_GRADES.flatMap((grade) => {
      const path = paths.get(grade);
      return path ? [{ grade, path }] : [];
    }),
    labels: [...pointLabels(pack, frame), ...labeller.labels()],
  };
}

function roadsIn(roads: Pack['roads'], frame: TileFrame): number[] {
  const found: number[] = [];
  for (let road = 0; road < roads.count; road++) {
    const shown = frame.zoom >= lookOf(roads, road).drawnFromZoom;
    if (shown && mayCross(roads, road, frame.reach)) found.push(road);
  }
  return found;
}
