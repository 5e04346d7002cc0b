import {
  fromPixel,
  TILE_PIXELS,
  TILE_UNITS,
  toPixel,
  type LatLng,
  type Pixel,
  type TileAddress,
} from '@hantar/core';
import { clipPolygon, clipPolyline, type BoundingBox, type Point } from 'lineclip';
import simplify from 'simplify-js';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const UNITS_PER_PIXEL = TILE_UNITS / TILE_PIXELS;
/** More than half the widest road, so that one just outside a tile still paints its edge. */
const MARGIN = 12 * UNITS_PER_PIXEL;
const TOLERANCE = 0.3 * UNITS_PER_PIXEL;
const CLIP: BoundingBox = [-MARGIN, -MARGIN, TILE_UNITS + MARGIN, TILE_UNITS + MARGIN];

/** One tile's coordinates, and shapes cut down to what it can show. */
export class TileFrame {
  readonly zoom: number;
  /** What the tile draws, margin included. */
  readonly reach: Bounds;
  readonly #address: TileAddress;
  readonly #square: Bounds;

  constructor(address: TileAddress) {
    this.#address = address;
    this.zoom = address.z;
    this.reach = this.#bounds(MARGIN);
    this.#square = this.#bounds(0);
  }

  /** Every point belongs to exactly one tile at each zoom. */
  owns({ lat, lng }: LatLng): boolean {
    const { south, west, north, east } = this.#square;
    return lat > south && lat <= north && lng >= west && lng < east;
  }

  toLatLng({ x, y }: Pixel): LatLng {
    const pixel = {
      x: this.#address.x * TILE_PIXELS + x / UNITS_PER_PIXEL,
      y: this.#address.y * TILE_PIXELS + y / UNITS_PER_PIXEL,
    };
    return fromPixel(pixel, this.zoom);
  }

  /** The pieces of a line that fall within reach. */
  cutLine(points: LatLng[]): Pixel[][] {
    return clipPolyline(this.#project(points), CLIP).map(thin);
  }

  /** The part of an outline that falls within reach, which may have no points. */
  cutOutline(points: LatLng[]): Pixel[] {
    return thin(clipPolygon(this.#project(points), CLIP));
  }

  #project(points: LatLng[]): Point[] {
    return points.map((point) => {
      const { x, y } = toPixel(point, this.zoom);
      return [
        x * UNITS_PER_PIXEL - this.#address.x * TILE_UNITS,
        y * UNITS_PER_PIXEL - this.#address.y * TILE_UNITS,
      ];
    });
  }

  #bounds(margin: number): Bounds {
    const topLeft = this.toLatLng({ x: -margin, y: -margin });
    const bottomRight = this.toLatLng({ x: TILE_UNITS + margin, y: TILE_UNITS + margin });
    return { south: bottomRight.lat, west: topLeft.lng, north: topLeft.lat, east: bottomRight.lng };
  }
}

function thin(points: Point[]): Pixel[] {
  const pixels = points.map(([x, y]) => ({ x, y }));
  return simplify(pixels, TOLERANCE).map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
}

/** SVG path data in relative steps, which are short and compress well. A mere dot gives none. */
export function pathOf([start, ...rest]: Pixel[]): string {
  if (!start) return '';
  const steps: string[] = [];
  let last = start;
  for (const point of rest) {
    if (point.x !== last.x || point.y !== last.y) {
      steps.push(`${point.x - last.x} ${point.y - last.y}`);
    }
    last = point;
  }
  return steps.length > 0 ? `M${start.x} ${start.y}l${steps.join(' ')}` : '';
}
