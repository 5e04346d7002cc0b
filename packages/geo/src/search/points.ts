import type { LatLng } from '@hantar/core';
import type { PostalSector, StreetAddress } from '../pack/source.ts';

// Stops are one place when they agree to five decimals, so every postal code needs a cell of that
// grid to itself. A cell is about 1.1 m across.
const CELLS_PER_DEGREE = 1e5;
/** A sector's 10,000 codes fill a square this many cells wide, four cells to a code. */
const SQUARE = 200;
/** Shares no factor with 10,000, so it scatters neighbouring codes without two meeting. */
const SCATTER = 7919;

export interface PostalPoints {
  /** The addresses, with those that shared a point moved a few metres apart. */
  addresses: StreetAddress[];
  /** A repeatable point near the middle of the code's sector, if there is such a sector. */
  guess(postalCode: string): LatLng | undefined;
}

export function createPostalPoints(given: StreetAddress[], sectors: PostalSector[]): PostalPoints {
  const taken = new Set<number>();
  const addresses = given.map((address) => {
    const point = firstFree(address, taken, 8);
    taken.add(cellOf(point));
    return point === address ? address : { ...address, ...point };
  });

  const corners = new Map<string, LatLng>();
  const takenCorners = new Set<number>();
  for (const sector of sectors) {
    const snap = (degrees: number): number =>
      (Math.floor((degrees * CELLS_PER_DEGREE) / SQUARE) * SQUARE) / CELLS_PER_DEGREE;
    let corner = { lat: snap(sector.lat), lng: snap(sector.lng) };
    while (takenCorners.has(cellOf(corner))) corner = moved(corner, SQUARE, 0);
    takenCorners.add(cellOf(corner));
    corners.set(sector.prefix, corner);
  }

  return {
    addresses,
    guess(postalCode) {
      const corner = corners.get(postalCode.slice(0, 2));
      if (!corner) return undefined;
      const slot = (Number(postalCode.slice(2)) * SCATTER) % 10_000;
      return firstFree(moved(corner, 2 * Math.floor(slot / 100), 2 * (slot % 100)), taken, 2);
    },
  };
}

/** A repeatable point within 80 m, so that two addresses guessed from one road are two stops. */
export function pointNear(anchor: LatLng, text: string): LatLng {
  let slot = 0;
  for (const letter of text) slot = (slot * 131 + letter.charCodeAt(0) * SCATTER) % 9973;
  return moved(anchor, Math.floor(slot / 100) - 50, (slot % 100) - 50);
}

function firstFree(start: LatLng, taken: Set<number>, rowLength: number): LatLng {
  let point = start;
  for (let step = 1; taken.has(cellOf(point)); step++) {
    point = moved(start, Math.floor(step / rowLength), step % rowLength);
  }
  return point;
}

function moved(point: LatLng, cellsNorth: number, cellsEast: number): LatLng {
  return {
    lat: (cellsIn(point.lat) + cellsNorth) / CELLS_PER_DEGREE,
    lng: (cellsIn(point.lng) + cellsEast) / CELLS_PER_DEGREE,
  };
}

/** Rounds with `toFixed`, as `isSamePoint` does. */
function cellsIn(degrees: number): number {
  return Math.round(Number(degrees.toFixed(5)) * CELLS_PER_DEGREE);
}

function cellOf(point: LatLng): number {
  return cellsIn(point.lat) * 360 * CELLS_PER_DEGREE + cellsIn(point.lng);
}
