import { describe, expect, it } from 'vitest';
import { createGeo } from '../load.ts';
import { fullPackFolder, readPack } from '../testing/index.ts';

const folder = await fullPackFolder();
const pack = folder && (await readPack(folder));
const geo = pack && createGeo(pack);

describe.skipIf(!geo)('search on the full pack (skipped unless GEO_DATA names its data)', () => {
  it.each([
    ['238801', { line: '2 Orchard Turn', detail: 'ION Orchard' }],
    ['S(238801)', { postalCode: '238801' }],
    ['48583', { postalCode: '048583' }],
    ['blk 123 amk ave 6', { postalCode: '560123' }],
    ['123 Ang Mo Kio Avenue 6 #05-67', { postalCode: '560123', unit: '#05-67' }],
    ['lor 6 toa payoh 190', { line: '190 Lorong 6 Toa Payoh' }],
    ['ion', { line: 'ION Orchard' }],
    ['jewel', { line: 'Jewel Changi Airport' }],
    ['tampines mrt', { line: 'Tampines Station' }],
    ['plaza singapra', { line: 'Plaza Singapura' }],
    ['vivoc', { line: 'VivoCity' }],
  ])('finds "%s" first', (text, place) => {
    expect(geo.search(text)[0]).toMatchObject({ ...place, approximate: false });
  });

  it('finds every postal code, each at a point of its own', () => {
    const codes = [...new Set(pack.addresses.flatMap(({ postalCode }) => postalCode ?? []))];
    const places = codes.map((code) => geo.search(code)[0]);
    expect(
      codes.filter((code, at) => places[at].postalCode !== code || places[at].approximate),
    ).toEqual([]);
    const points = new Set(places.map(({ lat, lng }) => `${lat.toFixed(5)} ${lng.toFixed(5)}`));
    expect(points.size).toBe(codes.length);
  });
});
