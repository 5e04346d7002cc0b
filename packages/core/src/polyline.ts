import polyline from 'google-polyline';
import type { LatLng } from './geometry.ts';

/** Route lines travel and rest as encoded polylines with five decimals. */
export function encodeLine(points: readonly LatLng[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodeLine(line: string): LatLng[] {
  return polyline.decode(line).map(([lat, lng]) => ({ lat, lng }));
}
