import { TILE_PIXELS, TILE_UNITS, type MapTile } from '@hantar/core';
import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import type { MapColors } from '../../../theme/index.ts';
import { roadStrokes } from '../tile-style.ts';
import { loadTile } from '../tiles.ts';

/** One more than a tile, as in leaflet.css. */
const CANVAS_PIXELS = TILE_PIXELS + 1;
const MAX_DENSITY = 3;

/** Paints a pack's land and roads on a canvas for each tile. */
export class PackLayer extends GridLayer {
  readonly #pack: string;
  readonly #colors: MapColors;
  #hasGaps = false;

  constructor(pack: string, colors: MapColors) {
    super({ updateWhenZooming: false, updateWhenIdle: false, keepBuffer: 1 });
    this.#pack = pack;
    this.#colors = colors;
    this.on('tileerror', () => (this.#hasGaps = true));
  }

  /** Tries again for any tiles that failed to load. */
  mend(): void {
    if (!this.#hasGaps) return;
    this.#hasGaps = false;
    // Leaflet's own `redraw` asks for tiles at a fractional zoom.
    const map = this._map;
    this.remove().addTo(map);
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    // Between whole zooms a tile is stretched by up to 1.4, so it needs pixels to spare.
    canvas.width = canvas.height =
      CANVAS_PIXELS * Math.min(MAX_DENSITY, Math.ceil(devicePixelRatio * 1.4));
    loadTile(this.#pack, coords).then(
      (tile) => {
        if (!canvas.isConnected) return;
        paint(canvas, tile, coords.z, this.#colors);
        done(undefined, canvas);
      },
      (error: Error) => canvas.isConnected && done(error, canvas),
    );
    return canvas;
  }
}

function paint(canvas: HTMLCanvasElement, tile: MapTile, zoom: number, colors: MapColors): void {
  const pen = canvas.getContext('2d');
  if (!pen) return;
  pen.fillStyle = colors.water;
  pen.fillRect(0, 0, canvas.width, canvas.height);

  const scale = (canvas.width / CANVAS_PIXELS) * (TILE_PIXELS / TILE_UNITS);
  pen.scale(scale, scale);
  pen.fillStyle = colors.land;
  pen.fill(new Path2D(tile.land));

  pen.lineCap = pen.lineJoin = 'round';
  for (const { path, color, width } of roadStrokes(tile, zoom, colors)) {
    pen.strokeStyle = color;
    pen.lineWidth = width;
    pen.stroke(new Path2D(path));
  }
}
