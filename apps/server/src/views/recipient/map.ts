import {
  GROUND_COLORS,
  TILE_PIXELS,
  tileSvg,
  toPixel,
  type LatLng,
  type Pixel,
  type GroundColors,
  html,
  type Html,
} from '@hantar/core';
import type { Geo } from '@hantar/geo';

/** The map is a square of this many pixels, with the stop at its centre. */
const SIDE = 400;
/** The share of the way from the centre to the edge within which the driver is kept. */
const REACH = 0.88;
/** Nearest first. The last holds any two points on the island. */
export const ZOOMS = [14, 13, 12, 11, 10, 9] as const;

/** One image serves both colour schemes. */
const BY_SCHEME: GroundColors = {
  land: 'var(--land)',
  water: 'var(--water)',
  expressway: 'var(--expressway)',
  mainRoad: 'var(--mainRoad)',
  street: 'var(--street)',
};

function variables(colors: GroundColors): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

/** The nearest zoom that shows the driver, and where the driver is then, in percent of the map. */
export function frame(place: LatLng, driver: LatLng): Pixel & { zoom: number } {
  const frames = ZOOMS.map((zoom) => {
    const centre = toPixel(place, zoom);
    const { x, y } = toPixel(driver, zoom);
    return { zoom, x: 50 + ((x - centre.x) / SIDE) * 100, y: 50 + ((y - centre.y) / SIDE) * 100 };
  });
  const fits = ({ x, y }: Pixel): boolean =>
    Math.max(Math.abs(x - 50), Math.abs(y - 50)) <= 50 * REACH;
  return frames.reduce((chosen, wider) => (fits(chosen) ? chosen : wider));
}

function tilesAcross(start: number): number[] {
  const first = Math.floor(start / TILE_PIXELS);
  const last = Math.floor((start + SIDE) / TILE_PIXELS);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

async function drawTile(geo: Geo, z: number, x: number, y: number): Promise<Html> {
  // A pixel of overlap hides the seams between tiles.
  const side = TILE_PIXELS + 1;
  return html`<svg x="${x * TILE_PIXELS}" y="${y * TILE_PIXELS}" width="${side}" height="${side}">
    ${tileSvg(await geo.tile({ z, x, y }), z, BY_SCHEME)}
  </svg>`;
}

/** The streets around a stop, as an SVG image. It has no route, which would lead to other stops. */
export async function drawMap(geo: Geo, place: LatLng, zoom: number): Promise<Html> {
  const centre = toPixel(place, zoom);
  const left = Math.round(centre.x - SIDE / 2);
  const top = Math.round(centre.y - SIDE / 2);
  const tiles = await Promise.all(
    tilesAcross(top).flatMap((y) => tilesAcross(left).map((x) => drawTile(geo, zoom, x, y))),
  );
  return html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">
    <style>
      :root { ${variables(GROUND_COLORS.light)} }
      @media (prefers-color-scheme: dark) { :root { ${variables(GROUND_COLORS.dark)} } }
    </style>
    <g transform="translate(${-left} ${-top})">${tiles}</g>
  </svg>`;
}
