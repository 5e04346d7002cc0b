import { z } from 'zod';

export const latLngSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type LatLng = z.infer<typeof latLngSchema>;

const EARTH_RADIUS_METRES = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Straight-line distance. A flat projection is exact to a metre over an island on the equator. */
export function metresBetween(a: LatLng, b: LatLng): number {
  const east = (b.lng - a.lng) * Math.cos(((a.lat + b.lat) / 2) * RADIANS);
  const north = b.lat - a.lat;
  return Math.sqrt(east * east + north * north) * RADIANS * EARTH_RADIUS_METRES;
}

/** Compass heading from `a` to `b`, in degrees clockwise from north. */
export function headingBetween(a: LatLng, b: LatLng): number {
  return (Math.atan2(b.lng - a.lng, b.lat - a.lat) / RADIANS + 360) % 360;
}

export function pointBetween(a: LatLng, b: LatLng, share: number): LatLng {
  return { lat: a.lat + (b.lat - a.lat) * share, lng: a.lng + (b.lng - a.lng) * share };
}

/** Whether two points agree to five decimals, about a metre. */
export function isSamePoint(a: LatLng, b: LatLng): boolean {
  if (Math.abs(a.lat - b.lat) > 1e-4) return false;
  return a.lat.toFixed(5) === b.lat.toFixed(5) && a.lng.toFixed(5) === b.lng.toFixed(5);
}
