import { TILE_UNITS, type MapTile, type RoadGrade } from './contract/map.ts';
import { html, type Html } from './html.ts';
import { TILE_PIXELS } from './mercator.ts';

export type GroundColors = Record<'land' | 'water' | 'expressway' | 'mainRoad' | 'street', string>;

export const GROUND_COLORS: Record<'light' | 'dark', GroundColors> = {
  light: {
    land: '#EDEFF1',
    water: '#CFE2F0',
    expressway: '#F8D9A8',
    mainRoad: '#FFFFFF',
    street: '#FBFCFC',
  },
  dark: {
    land: '#1D1F23',
    water: '#0E1A26',
    expressway: '#5C4B2E',
    mainRoad: '#3A3D44',
    street: '#2A2D32',
  },
};

export interface RoadStroke {
  path: string;
  color: string;
  /** In the tile's own units. */
  width: number;
}

/** Widths are pixels at zoom 13. */
const ROAD_STYLES: Record<RoadGrade, { color: keyof GroundColors; width: number }> = {
  lane: { color: 'street', width: 0.55 },
  street: { color: 'street', width: 0.95 },
  collector: { color: 'mainRoad', width: 1.5 },
  main: { color: 'mainRoad', width: 2.2 },
  ramp: { color: 'expressway', width: 1.2 },
  expressway: { color: 'expressway', width: 2.7 },
};

/** Roads widen more slowly than the map grows, as on any street map. */
const WIDENING_PER_ZOOM = 1.45;

export function roadStrokes(tile: MapTile, zoom: number, colors: GroundColors): RoadStroke[] {
  const scale = WIDENING_PER_ZOOM ** (zoom - 13) * (TILE_UNITS / TILE_PIXELS);
  return tile.roads.map(({ grade, path }) => {
    const { color, width } = ROAD_STYLES[grade];
    return { path, color: colors[color], width: width * scale };
  });
}

/** A tile's water, land and roads, as SVG that fills whatever holds it. */
export function tileSvg(tile: MapTile, zoom: number, colors: GroundColors): Html {
  const roads = roadStrokes(tile, zoom, colors).map(
    ({ path, color, width }) =>
      html`<path d="${path}" stroke="${color}" stroke-width="${width}" />`,
  );
  return html`<svg viewBox="0 0 ${TILE_UNITS} ${TILE_UNITS}">
    <rect width="${TILE_UNITS}" height="${TILE_UNITS}" fill="${colors.water}" />
    <path d="${tile.land}" fill="${colors.land}" />
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">${roads}</g>
  </svg>`;
}
