import { metresBetween } from '@hantar/core';
import { describe, expect, it } from 'vitest';
import { loadGeo } from '../load.ts';
import { errorsOn, readRows, referenceTrips, straightLineError } from '../testing/references.ts';
import { starterSource } from './index.ts';

/** Roads on islands that only a boat reaches. */
const OFFSHORE = /^PULAU |^JALAN NOORDIN$|^(KUSU|SAINT JOHN'S) ISLAND$/;

function median(values: number[]) {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;
}

const references = referenceTrips();
const addresses = readRows('singapore-addresses.csv.gz').map((row) => ({
  postalCode: String(row.POSTAL).padStart(6, '0'),
  road: String(row.ROAD_NAME),
  lat: Number(row.LATITUDE),
  lng: Number(row.LONGITUDE),
}));
const byPostalCode = new Map(addresses.map((address) => [address.postalCode, address]));

function addressAt(postalCode = '') {
  const address = byPostalCode.get(postalCode.padStart(6, '0'));
  if (!address) throw new Error(`No address has the postal code ${postalCode}`);
  return address;
}

const { places, sectors } = starterSource();
const geo = await loadGeo();

describe.skipIf(addresses.length === 0 || references.length === 0)(
  'the starter map against real data (skipped unless GEO_DATA names its folder)',
  () => {
    it('serves every address that a road reaches', () => {
      const refused = addresses.filter(
        (address) => !OFFSHORE.test(address.road) && geo.whyUnserved(address),
      );
      expect(refused.map(({ road }) => road)).toEqual([]);
    });

    it('puts places near the address of their postal code', () => {
      const errors = places
        .filter(({ postalCode }) => postalCode)
        .map((place) => metresBetween(place, addressAt(place.postalCode)));
      expect(median(errors)).toBeLessThan(100);
      expect(Math.max(...errors)).toBeLessThan(700);
    });

    it('puts the typical address within 1.5 km of the centre of its sector', () => {
      const errors = sectors.flatMap((sector) =>
        addresses
          .filter(({ postalCode }) => postalCode.startsWith(sector.prefix))
          .map((address) => metresBetween(sector, address)),
      );
      // Only the few scattered codes that start with 88 have no centre.
      expect(addresses.length - errors.length).toBeLessThan(10);
      expect(median(errors)).toBeLessThan(1500);
    });

    it('gives truer distances than the straight line × 1.38', async () => {
      const errors = (await errorsOn(geo, references)).map(({ percent }) => percent);
      const straightErrors = references.map(straightLineError);
      expect(median(errors)).toBeLessThan(median(straightErrors));
    });
  },
);
