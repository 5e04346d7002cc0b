import { whyOffLand } from './coverage.ts';
import type { Geo } from './geo.ts';
import { buildPack } from './pack/build.ts';
import type { Pack } from './pack/pack.ts';
import { readPack } from './pack/store.ts';
import { planTrip } from './routing/plan.ts';
import { Router } from './routing/router.ts';
import { createGazetteer } from './search/index.ts';
import { starterNames, starterSource } from './starter/index.ts';
import { DRIVABLE_ISLANDS } from './starter/outline.ts';
import { cutTile } from './view/tile.ts';

const MAX_METRES_FROM_ROAD = 500;

/** Loads the pack that the importer wrote to `dir` or, without one, the starter map. */
export async function loadGeo(dir?: string): Promise<Geo> {
  return createGeo(dir === undefined ? buildPack(starterSource()) : await readPack(dir));
}

export function createGeo(pack: Pack): Geo {
  const { info, land } = pack;
  const router = new Router(pack);
  const { streets = [], places = [] } = info.kind === 'starter' ? starterNames() : {};

  return {
    info,
    ...createGazetteer({
      ...pack,
      kind: info.kind,
      roadNames: [...streets, ...pack.roadNames],
      places: [...pack.places, ...places],
    }),
    whyUnserved(point) {
      if (whyOffLand(DRIVABLE_ISLANDS, point)) return whyOffLand(land, point) ?? 'island';
      // The starter map has main roads only, so distance from them says nothing.
      if (info.kind === 'starter') return null;
      return router.metresToRoad(point) > MAX_METRES_FROM_ROAD ? 'no_road' : null;
    },
    plan: (points, options) => planTrip(router, points, options),
    tile: (address) => cutTile(pack, address),
  };
}
