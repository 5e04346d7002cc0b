import { roadStrokes, TILE_PIXELS, TILE_UNITS, type MapTile } from '@hantar/core';
import type { MapColors } from '../../../theme/index.ts';

/** One more than a tile, as in leaflet.css. */
const CANVAS_PIXELS = TILE_PIXELS + 1;
const MAX_DENSITY = 3;
/** Between whole zooms a tile is stretched by up to this, so it needs pixels to spare. */
const MAX_STRETCH = 1.4;

// A tile of a whole town holds too much path data to stroke within a frame, so all tiles share a
// ration for each frame.
const CHARACTERS_PER_FRAME = 20_000;
/** Filling a canvas costs about as much as stroking this much. */
const CHARACTERS_FOR_GROUND = 10_000;
const LINES_AT_A_TIME = /(?:M[^M]+){1,100}/g;
let spent = 0;

async function takeRation(characters: number): Promise<void> {
  while (spent >= CHARACTERS_PER_FRAME) await new Promise(requestAnimationFrame);
  if (spent === 0) requestAnimationFrame(() => (spent = 0));
  spent += characters;
}

/** Resolves in a frame that has room to start one more tile. */
export function turnToPaint(): Promise<void> {
  return takeRation(CHARACTERS_FOR_GROUND);
}

/** Paints the ground at once and the roads over some frames, unless the canvas leaves the page. */
export async function paintTile(
  canvas: HTMLCanvasElement,
  tile: MapTile,
  zoom: number,
  colors: MapColors,
): Promise<void> {
  const pen = canvas.getContext('2d');
  if (!pen) return;

  const density = Math.min(MAX_DENSITY, Math.ceil(devicePixelRatio * MAX_STRETCH));
  canvas.width = canvas.height = CANVAS_PIXELS * density;
  pen.fillStyle = colors.water;
  pen.fillRect(0, 0, canvas.width, canvas.height);

  const scale = density * (TILE_PIXELS / TILE_UNITS);
  pen.scale(scale, scale);
  pen.fillStyle = colors.land;
  pen.fill(new Path2D(tile.land));

  pen.lineCap = pen.lineJoin = 'round';
  for (const { path, color, width } of roadStrokes(tile, zoom, colors)) {
    pen.strokeStyle = color;
    pen.lineWidth = width;
    for (const [lines] of path.matchAll(LINES_AT_A_TIME)) {
      await takeRation(lines.length);
      if (!canvas.isConnected) return;
      pen.stroke(new Path2D(lines));
    }
  }
}
