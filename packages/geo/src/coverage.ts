import { metresBetween, type LatLng } from '@hantar/core';
import { nearestOnSegment, segmentsOf } from './segments.ts';
import { readLine } from './starter/table.ts';

/** The outlines are approximate, and piers and new land reach past them. */
const COAST_TOLERANCE_METRES = 500;

/**
 * Singapore and the sea around it, clockwise from the Causeway. It follows the middle of the Johor
 * Strait, where the other shore can be nearer than the coastal tolerance, and in the south takes in
 * the open water short of the Riau Islands.
 */
const HOME_WATERS = readLine(`
4525,7690 4600,7830 4700,7980 4770,8130 4740,8300 4660,8450 4560,8600 4380,8740 4280,8920
4290,9150 4300,9400 4270,9700 4260,9950 4400,10200 4480,10450 4420,10700 4200,10900 3900,10950
3550,10850 3100,11000 2250,11000 2000,10000 1750,8800 1500,7500 1650,6500 1800,5500 2600,5600
3100,6100 3500,6250 3850,6500 4250,6680 4450,6950 4580,7180 4540,7380 4480,7560`);

/** Whether a point is on our side of the border, ashore or not. */
export function isInSingapore(point: LatLng): boolean {
  return encloses(HOME_WATERS, point);
}

/** Why nothing can be collected from or delivered to a point, or null if it is on our land. */
export function whyOffLand(land: LatLng[][], point: LatLng): 'sea' | 'abroad' | null {
  if (!isInSingapore(point)) return 'abroad';
  const isAshore =
    land.some((island) => encloses(island, point)) ||
    land.some((island) => isNearCoast(island, point));
  return isAshore ? null : 'sea';
}

/** A point is inside a ring when a ray going east from it crosses an odd number of edges. */
function encloses(ring: LatLng[], { lat, lng }: LatLng): boolean {
  let isInside = false;
  let a = ring.at(-1);
  for (const b of ring) {
    const crosses =
      a &&
      a.lat > lat !== b.lat > lat &&
      lng < a.lng + ((lat - a.lat) / (b.lat - a.lat)) * (b.lng - a.lng);
    if (crosses) isInside = !isInside;
    a = b;
  }
  return isInside;
}

function isNearCoast(island: LatLng[], point: LatLng): boolean {
  return segmentsOf([...island, ...island.slice(0, 1)]).some(
    (edge) => metresBetween(point, nearestOnSegment(point, edge)) <= COAST_TOLERANCE_METRES,
  );
}
