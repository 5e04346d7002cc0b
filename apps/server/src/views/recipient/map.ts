import {
  TILE_PIXELS,
  TILE_UNITS,
  toPixel,
  type LatLng,
  type Pixel,
  type RoadGrade,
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

const ROAD_WIDTHS: Record<RoadGrade, number> = {
  lane: 0,
  street: 5,
  collector: 7,
  main: 10,
  ramp: 5,
  expressway: 12,
};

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
  const { land, roads } = await geo.tile({ z, x, y });
  const strokes = roads
    .filter(({ grade }) => ROAD_WIDTHS[grade] > 0)
    .map(
      ({ grade, path }) =>
        html`<path class="road ${grade}" stroke-width="${ROAD_WIDTHS[grade]}" d="${path}" />`,
    );
  // A unit of overlap hides the seams between tiles.
  return html`<svg
    x="${x * TILE_PIXELS}"
    y="${y * TILE_PIXELS}"
    width="${TILE_PIXELS + 1}"
    height="${TILE_PIXELS + 1}"
    viewBox="0 0 ${TILE_UNITS + 4} ${TILE_UNITS + 4}"
  >
    <path class="land" d="${land}" />
    ${strokes}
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
      :root {
        background: #cfe2f0;
        --land: #edeff1;
        --road: #fff;
        --fast: #f8d9a8;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          background: #101c28;
          --land: #1c1f24;
          --road: #363b44;
          --fast: #574a33;
        }
      }
      .land {
        fill: var(--land);
      }
      .road {
        fill: none;
        stroke: var(--road);
        stroke-linecap: round;
        stroke-linejoin: round;
      }
      .ramp,
      .expressway {
        stroke: var(--fast);
      }
    </style>
    <g transform="translate(${-left} ${-top})">${tiles}</g>
  </svg>`;
}
