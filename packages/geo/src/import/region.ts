import type { LatLng } from '@hantar/core';
import { isInSingapore } from '../coverage.ts';

/** The part of the world that an import keeps. */
export interface Region {
  name: string;
  /** A quick test that accepts at least what `contains` does. */
  mayContain(point: LatLng): boolean;
  contains(point: LatLng): boolean;
}

export const SINGAPORE: Region = {
  name: 'Singapore',
  mayContain: ({ lat, lng }) => lat > 1.1 && lat < 1.5 && lng > 103.5 && lng < 104.2,
  contains: isInSingapore,
};

export const WORLD: Region = { name: 'the world', mayContain: isOnEarth, contains: isOnEarth };

function isOnEarth({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}
