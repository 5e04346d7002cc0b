import type { Input } from './input.ts';
import { GEONAMES_LAYOUT } from './open-data.ts';

export const OSM_CREDIT = '© OpenStreetMap contributors';

/** Publishers whose licence asks for credit, by the ways in which only their lists open. */
const PUBLISHERS = [
  { marks: [/BLK_NO/], credit: '© OneMap, Singapore Land Authority' },
  { marks: [/country.code.+place/, GEONAMES_LAYOUT.opening], credit: 'GeoNames, CC BY 4.0' },
];

export function publisherCredits({ bytes }: Input): string[] {
  const opening = bytes.subarray(0, 1000).toString();
  return PUBLISHERS.filter(({ marks }) => marks.some((mark) => mark.test(opening))).map(
    ({ credit }) => credit,
  );
}
