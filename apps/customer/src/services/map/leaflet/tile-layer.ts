import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import type { MapColors } from '../../../theme/index.ts';
import { loadTile } from '../tiles.ts';
import { paintTile, turnToPaint } from './paint-tile.ts';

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
    loadTile(this.#pack, coords).then(
      async (tile) => {
        if (canvas.isConnected) await turnToPaint();
        if (!canvas.isConnected) return;
        // Shown while its roads are still coming: a hidden canvas saves all its work for one frame.
        void paintTile(canvas, tile, coords.z, this.#colors);
        done(undefined, canvas);
      },
      (error: Error) => canvas.isConnected && done(error, canvas),
    );
    return canvas;
  }
}
