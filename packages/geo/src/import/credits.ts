import type { Input } from './input.ts';

export const OSM_CREDIT = '© OpenStreetMap contributors';

/** Publishers whose licence asks for credit, by the column titles that only their lists have. */
const PUBLISHERS = [
  { titles: /BLK_NO/, credit: '© OneMap, Singapore Land Authority' },
  { titles: /country.code.+place/, credit: 'GeoNames, CC BY 4.0' },
];

export function publisherCredits({ bytes }: Input): string[] {
  const opening = bytes.subarray(0, 1000).toString();
  return PUBLISHERS.filter(({ titles }) => titles.test(opening)).map(({ credit }) => credit);
}
