import { type LatLng, type MapLabel, type Pixel } from '@hantar/core';
import simplify from 'simplify-js';
import type { Pack } from '../pack/pack.ts';
import type { NamedPlace } from '../pack/source.ts';
import { TOWNS } from '../starter/areas.ts';
import { readRows } from '../starter/table.ts';
import { UNITS_PER_PIXEL, type TileFrame } from './frame.ts';

interface Labelling {
  kind: MapLabel['kind'];
  zooms: [first: number, last: number];
}

const PLACE_LABELS: Record<NamedPlace['kind'], Labelling> = {
  town: { kind: 'town', zooms: [9, 14] },
  neighbourhood: { kind: 'neighbourhood', zooms: [13, 16] },
  station: { kind: 'landmark', zooms: [14, 18] },
  mall: { kind: 'landmark', zooms: [15, 18] },
  hospital: { kind: 'landmark', zooms: [15, 18] },
  campus: { kind: 'landmark', zooms: [16, 18] },
  other: { kind: 'shop', zooms: [18, 18] },
};
/** Imported data calls hundreds of areas towns. These are the ones that people steer by. */
const MAIN_TOWNS = new Set(readRows(TOWNS).map(([name]) => name));
const BLOCKS_FROM_ZOOM = 17;
/** More than a tile has room to show. */
const MAX_OF_EACH = 40;
const MAX_NAME_LENGTH = 30;

/** A road counts as straight where it strays less than this from a name laid along it. */
const STRAIGHT_TOLERANCE = 4 * UNITS_PER_PIXEL;
/** Roads are stored in short pieces, so a name may overhang the piece that it lies on. */
const MIN_STRAIGHT_PER_LETTER = 3 * UNITS_PER_PIXEL;

export function pointLabels(
  pack: Pick<Pack, 'places' | 'addresses'>,
  frame: TileFrame,
): MapLabel[] {
  const places = pack.places
    .filter((place) => {
      const [first, last] = labellingOf(place).zooms;
      return frame.zoom >= first && frame.zoom <= last && frame.owns(place);
    })
    .filter(({ name }) => name.length <= MAX_NAME_LENGTH)
    .sort((a, b) => labellingOf(a).zooms[0] - labellingOf(b).zooms[0])
    .slice(0, MAX_OF_EACH)
    .map((place) => labelAt(place, place.name, labellingOf(place).kind));

  const blocks = (frame.zoom >= BLOCKS_FROM_ZOOM ? pack.addresses : [])
    .filter((address) => frame.owns(address) && address.block !== '')
    .slice(0, MAX_OF_EACH)
    .map((address) => labelAt(address, address.block, 'block'));

  return [...places, ...blocks];
}

function labellingOf({ kind, name }: NamedPlace): Labelling {
  return PLACE_LABELS[kind === 'town' && !MAIN_TOWNS.has(name) ? 'neighbourhood' : kind];
}

/** Finds the longest straight stretch of each named road in a tile, to lay its name along. */
export class RoadLabeller {
  readonly #frame: TileFrame;
  readonly #longest = new Map<string, { length: number; label: MapLabel }>();

  constructor(frame: TileFrame) {
    this.#frame = frame;
  }

  consider(name: string, line: Pixel[]): void {
    simplify(line, STRAIGHT_TOLERANCE, true).reduce((from, to) => {
      const length = Math.hypot(to.x - from.x, to.y - from.y);
      const toBeat = this.#longest.get(name)?.length ?? name.length * MIN_STRAIGHT_PER_LETTER;
      const middle = this.#frame.toLatLng({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
      if (length > toBeat && this.#frame.owns(middle)) {
        const angle = Math.round((Math.atan((to.y - from.y) / (to.x - from.x)) * 180) / Math.PI);
        this.#longest.set(name, { length, label: labelAt(middle, name, 'road', angle) });
      }
      return to;
    });
  }

  labels(): MapLabel[] {
    return [...this.#longest.values()].slice(0, MAX_OF_EACH).map(({ label }) => label);
  }
}

function labelAt({ lat, lng }: LatLng, name: string, kind: MapLabel['kind'], angle = 0): MapLabel {
  return { name, kind, angle, lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}
