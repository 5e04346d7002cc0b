import polyline from 'google-polyline';
import type { LatLng } from './geometry.ts';

const PRECISION = 1e5;
/** Few enough characters to pass as the arguments of one call. */
const CHUNK = 4096;

/**
 * Route lines travel and rest as encoded polylines with five decimals. The library's encoder needs
 * an object for each point, and a trip has thousands.
 */
export class LineWriter {
  private written = '';
  private readonly codes: number[] = [];
  private north = 0;
  private east = 0;

  add(lat: number, lng: number): void {
    const north = Math.round(lat * PRECISION);
    const east = Math.round(lng * PRECISION);
    this.addStep(north - this.north);
    this.addStep(east - this.east);
    this.north = north;
    this.east = east;
    if (this.codes.length > CHUNK) this.flush();
  }

  toString(): string {
    this.flush();
    return this.written;
  }

  private flush(): void {
    this.written += String.fromCharCode(...this.codes.splice(0));
  }

  /** The sign goes last, and then five bits to a character, with a sixth that says more follow. */
  private addStep(step: number): void {
    let rest = (step << 1) ^ (step >> 31);
    for (; rest >= 32; rest >>= 5) this.codes.push((32 | (rest & 31)) + 63);
    this.codes.push(rest + 63);
  }
}

export function encodeLine(points: readonly LatLng[]): string {
  const line = new LineWriter();
  for (const { lat, lng } of points) line.add(lat, lng);
  return line.toString();
}

export function decodeLine(line: string): LatLng[] {
  return polyline.decode(line).map(([lat, lng]) => ({ lat, lng }));
}
