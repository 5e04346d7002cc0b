import { TILE_PIXELS, TILE_UNITS, type MapTile, type RoadGrade } from '@hantar/core';
import type { MapColors } from '../../theme/index.ts';

export interface RoadStroke {
  path: string;
  color: string;
  /** In the tile's own units. */
  width: number;
}

/** Widths are pixels at zoom 13. */
const ROAD_STYLES: Record<RoadGrade, { color: keyof MapColors; width: number }> = {
  lane: { color: 'street', width: 0.55 },
  street: { color: 'street', width: 0.95 },
  collector: { color: 'mainRoad', width: 1.5 },
  main: { color: 'mainRoad', width: 2.2 },
  ramp: { color: 'expressway', width: 1.2 },
  expressway: { color: 'expressway', width: 2.7 },
};

/** Roads widen more slowly than the map grows, as on any street map. */
const WIDENING_PER_ZOOM = 1.45;

export function roadStrokes(tile: MapTile, zoom: number, colors: MapColors): RoadStroke[] {
  const scale = WIDENING_PER_ZOOM ** (zoom - 13) * (TILE_UNITS / TILE_PIXELS);
  return tile.roads.map(({ grade, path }) => {
    const { color, width } = ROAD_STYLES[grade];
    return { path, color: colors[color], width: width * scale };
  });
}
