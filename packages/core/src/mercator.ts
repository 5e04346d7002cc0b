import type { LatLng } from './geometry.ts';

/** A position on a flat map, with y growing southwards. */
export interface Pixel {
  x: number;
  y: number;
}

/** The world is one tile wide at zoom 0, and twice as wide at each zoom after it. */
export const TILE_PIXELS = 256;

const RADIANS = Math.PI / 180;

/** Web Mercator, as Leaflet and Google Maps draw it. */
export function toPixel({ lat, lng }: LatLng, zoom: number): Pixel {
  const world = TILE_PIXELS * 2 ** zoom;
  const north = Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI);
  return { x: (lng / 360 + 0.5) * world, y: (0.5 - north) * world };
}

export function fromPixel({ x, y }: Pixel, zoom: number): LatLng {
  const world = TILE_PIXELS * 2 ** zoom;
  const north = (0.5 - y / world) * 2 * Math.PI;
  return { lat: Math.atan(Math.sinh(north)) / RADIANS, lng: (x / world - 0.5) * 360 };
}
