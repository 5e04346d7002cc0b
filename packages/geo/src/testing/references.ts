import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { metresBetween, type LatLng } from '@hantar/core';
import Papa from 'papaparse';
import type { Geo } from '../geo.ts';
import { geoDataFile } from './full-pack.ts';

/** A trip whose length is known from another source. */
export interface KnownTrip {
  from: LatLng;
  to: LatLng;
  metres: number;
}

/** Address pairs, with the fastest route between them as another router found it. */
export function referenceTrips(): KnownTrip[] {
  const positions = new Map(
    readRows('singapore-addresses.csv.gz').map((row) => [
      row.POSTAL,
      { lat: Number(row.LATITUDE), lng: Number(row.LONGITUDE) },
    ]),
  );
  return readRows('reference-distances.csv').flatMap((row) => {
    const from = positions.get(row.from_postal);
    const to = positions.get(row.to_postal);
    return from && to ? { from, to, metres: Number(row.fastest_route_m) } : [];
  });
}

/** Consecutive bus stops, with the published distance between them in steps of 100 m. */
export function busLegs(): KnownTrip[] {
  return readRows('bus-leg-distances.csv').map((row) => ({
    from: { lat: Number(row.from_lat), lng: Number(row.from_lng) },
    to: { lat: Number(row.to_lat), lng: Number(row.to_lng) },
    metres: Number(row.metres),
  }));
}

/** How far a pack's distance is from each known one. */
export async function errorsOn(
  geo: Geo,
  trips: readonly KnownTrip[],
): Promise<{ metres: number; percent: number }[]> {
  const errors = [];
  for (const { from, to, metres: known } of trips) {
    const trip = await geo.plan([from, to], { optimise: false });
    const metres = Math.abs(trip.metres - known);
    errors.push({ metres, percent: (100 * metres) / known });
  }
  return errors;
}

/** The percentage by which the best plain guess, 1.38 times the straight line, misses a trip. */
export function straightLineError({ from, to, metres }: KnownTrip): number {
  return 100 * Math.abs((1.38 * metresBetween(from, to)) / metres - 1);
}

/** The rows of a CSV file in GEO_DATA, or none if it is not there. */
export function readRows(name: string): Partial<Record<string, string>>[] {
  const file = geoDataFile(name);
  if (!file) return [];
  const bytes = readFileSync(file);
  const text = (name.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
