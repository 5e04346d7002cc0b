import { decode, encode } from '@googlemaps/polyline-codec';
import type { LatLng } from './geometry.ts';

/** Route lines travel and rest as encoded polylines with five decimals. */
export function encodeLine(points: readonly LatLng[]): string {
  return encode([...points]);
}

export function decodeLine(line: string): LatLng[] {
  return decode(line).map(([lat, lng]) => ({ lat, lng }));
}
