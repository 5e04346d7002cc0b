import type { LatLng, Leg, Located, MapInfo, MapTile, Place, TileAddress } from '@hantar/core';
import type { SecondsWindow } from './ordering/limits.ts';

/** Why a point cannot be a stop. `no_road` is only ever said of a full pack. */
export type Unserved = 'sea' | 'abroad' | 'island' | 'no_road';

export interface Trip {
  /** Indexes into the entered points, in driving order. Starts at 0, the pickup. */
  order: number[];
  /** One leg between each pair of consecutive stops, in driving order. */
  legs: Leg[];
  metres: number;
  seconds: number;
  /** The length in the order entered, which `metres` exceeds only to keep a window. */
  enteredMetres: number;
}

export interface PlanOptions {
  optimise: boolean;
  /** By point, in seconds after the driver reaches the pickup. Each stop takes a handover. */
  windows?: readonly (SecondsWindow | null)[];
  /** The last point stays last. */
  keepLast?: boolean;
}

/** A loaded map pack. */
export interface Geo {
  readonly info: MapInfo;
  /** The best matches for typed text, best first. */
  search(text: string): Place[];
  /** The place that a written address names, where no person is picking from a list. */
  locate(text: string): Located;
  /** Names a pin by its nearest address, and keeps the pin's own position. */
  nearest(point: LatLng): Place;
  whyUnserved(point: LatLng): Unserved | null;
  /** The fastest roads through served points. Long work yields to the event loop. */
  plan(points: readonly LatLng[], options: PlanOptions): Promise<Trip>;
  /** One square of the map, to draw. Long work yields to the event loop. */
  tile(address: TileAddress): Promise<MapTile>;
}
