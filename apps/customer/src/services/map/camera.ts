import { fromPixel, MIN_MAP_ZOOM, toPixel, type LatLng, type Pixel } from '@hantar/core';

export interface Camera {
  /** The point at the middle of the whole map, insets included. */
  centre: LatLng;
  zoom: number;
}

/** How much of the map's top and bottom is hidden, by a header or a sheet. */
export interface Insets {
  top: number;
  bottom: number;
}

export interface Viewport extends Insets {
  width: number;
  height: number;
}

export const ISLAND_CENTRE: LatLng = { lat: 1.345, lng: 103.82 };

const ISLAND_CORNERS = [
  { lat: 1.25, lng: 103.66 },
  { lat: 1.45, lng: 103.99 },
];
const MAX_FIT_ZOOM = 15;
/** A sheet pulled right up leaves no room, so fit to this much and let it cover the rest. */
const MIN_FIT_PIXELS = 80;
/** Half a marker, and a little air. */
const MIN_MARGIN = 22;

/** Where a point falls on the map, from its top left corner. */
export function toScreen(point: LatLng, camera: Camera, viewport: Viewport): Pixel {
  const pixel = toPixel(point, camera.zoom);
  const centre = toPixel(camera.centre, camera.zoom);
  return {
    x: pixel.x - centre.x + viewport.width / 2,
    y: pixel.y - centre.y + viewport.height / 2,
  };
}

/** Moves the camera right and down by screen pixels. */
export function panned({ centre, zoom }: Camera, right: number, down: number): Camera {
  const { x, y } = toPixel(centre, zoom);
  return { centre: fromPixel({ x: x + right, y: y + down }, zoom), zoom };
}

/** The closest view of the points between the insets, or of the island when there are none. */
export function fitCamera(points: readonly LatLng[], viewport: Viewport): Camera {
  const pixels = (points.length > 0 ? points : ISLAND_CORNERS).map((point) => toPixel(point, 0));
  const across = extent(pixels.map(({ x }) => x));
  const down = extent(pixels.map(({ y }) => y));

  const clearHeight = viewport.height - viewport.top - viewport.bottom;
  const margin = Math.max(MIN_MARGIN + 6, Math.min(viewport.width, clearHeight) * 0.14);
  const width = Math.max(MIN_FIT_PIXELS, viewport.width - 2 * margin);
  const height = Math.max(MIN_FIT_PIXELS, clearHeight - 2 * margin);
  const closest = Math.log2(Math.min(width / across.length, height / down.length));

  const centred = {
    centre: fromPixel({ x: across.middle, y: down.middle }, 0),
    zoom: Math.max(MIN_MAP_ZOOM, Math.min(MAX_FIT_ZOOM, closest)),
  };
  return panned(centred, 0, (viewport.bottom - viewport.top) / 2);
}

/**
 * Returns a function that keeps moving points in view. It gives the same camera until a point
 * nears an edge or a view twice as close would do, so the map rests while the driver crosses it.
 */
export function createFollower(viewport: Viewport): (points: readonly LatLng[]) => Camera {
  let camera: Camera | undefined;
  return (points) => {
    const fitted = fitCamera(points, viewport);
    if (!camera || fitted.zoom - camera.zoom >= 1) camera = fitted;
    else if (!showsAll(camera, points, viewport) && !isSameCamera(camera, fitted)) camera = fitted;
    return camera;
  };
}

/** Whether two cameras differ by less than a pixel and a barely visible zoom. */
export function isSameCamera(a: Camera, b: Camera): boolean {
  const from = toPixel(a.centre, a.zoom);
  const to = toPixel(b.centre, a.zoom);
  return Math.abs(a.zoom - b.zoom) < 0.01 && Math.hypot(to.x - from.x, to.y - from.y) < 1;
}

function showsAll(camera: Camera, points: readonly LatLng[], viewport: Viewport): boolean {
  return points.every((point) => {
    const { x, y } = toScreen(point, camera, viewport);
    const gaps = [x, viewport.width - x, y - viewport.top, viewport.height - viewport.bottom - y];
    return Math.min(...gaps) >= MIN_MARGIN;
  });
}

function extent(values: number[]): { middle: number; length: number } {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, length: most - least };
}
