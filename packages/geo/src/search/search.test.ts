import { metresBetween } from '@hantar/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadGeo } from '../load.ts';
import { starterSource } from '../starter/index.ts';
import { createGazetteer } from './index.ts';
import { titleCase } from './title-case.ts';

// An invented town on real road names.
const at = (north, east) => ({ lat: 1.3 + north / 1e4, lng: 103.8 + east / 1e4 });
const address = (postalCode, block, road, point, building) => ({
  postalCode,
  block,
  road,
  building,
  ...point,
});
const full = createGazetteer({
  kind: 'full',
  addresses: [
    address('560011', '11', 'ANG MO KIO AVENUE 6', at(0, 0)),
    address('561011', '11A', 'ANG MO KIO AVENUE 6', at(0, 10)),
    address('560003', '3', 'ANG MO KIO AVENUE 6', at(0, 20)),
    address('560006', '6', 'ANG MO KIO AVENUE 3', at(50, 0)),
    address('310077', '77', 'LORONG 6 TOA PAYOH', at(100, 0)),
    address('310078', '78', 'LORONG 6 TOA PAYOH', at(100, 0)),
    address('041234', '46-1', "SAINT ANDREW'S ROAD", at(200, 0)),
    address('231111', '9', 'HOLLAND DRIVE', at(300, 0), 'SOME BANK LOTUS GALLERIA'),
    address('232222', '5', 'HOLLAND GROVE DRIVE', at(350, 0), 'THE FERN SUITES'),
  ],
  places: [
    { name: 'Lotus Galleria', kind: 'mall', ...at(301, 1) },
    { name: 'Lotus', kind: 'other', ...at(500, 0) },
    { name: 'Kopi Stop', kind: 'other', ...at(3, 3) },
    { name: 'Kopi Stop', kind: 'other', ...at(103, 3) },
    { name: 'Toa Payoh', kind: 'town', ...at(110, 0) },
    { name: 'Toa Payoh', kind: 'station', ...at(130, 30) },
  ],
  sectors: [{ prefix: '56', ...at(20, 0) }],
  roadNames: [{ name: 'Empty Lane', ...at(600, 0) }],
});
const starter = await loadGeo();

describe('search', () => {
  it.each([
    ['560011', '560011'],
    ['S(560011)', '560011'],
    ['Singapore 560 011', '560011'],
    ['５６００１１', '560011'],
    ['41234', '041234'],
    ['31007', '310077'],
    ['blk 11 amk ave 6', '560011'],
    ['Blk11a,AMK ave6', '561011'],
    ['3 ang mo kio ave 6', '560003'],
    ['6 ang mo kio ave 3', '560006'],
    ['amk ave 6 blk 3', '560003'],
    ['lor 6 toa payoh 77', '310077'],
    ['toapayoh lorong 6 no. 78', '310078'],
    ['46-1 st andrews rd', '041234'],
    ['9 hollnad drive', '231111'],
    ['5 holland gro', '232222'],
    ['fern suites', '232222'],
  ])('puts the right address first for "%s"', (text, postalCode) => {
    expect(full.search(text)[0]).toMatchObject({ postalCode, approximate: false });
  });

  it.each(['#05-67', '# 5 - 67', 'unit 05-67', '05-67'])('takes %s as the unit', (unit) => {
    expect(full.search(`11 Ang Mo Kio Avenue 6 ${unit}`)[0]).toMatchObject({
      line: '11 Ang Mo Kio Avenue 6',
      unit: '#05-67',
    });
  });

  it.each([
    ['Level 3, 11 Ang Mo Kio Avenue 6', '11 Ang Mo Kio Avenue 6', 'Level 3'],
    ['ang mo kio ave 6 blk 11 level 3 unit 6', '11 Ang Mo Kio Avenue 6', 'level 3 unit 6'],
    [
      'Lotus Galleria Pte Ltd, 3 amk ave 6',
      '3 Ang Mo Kio Avenue 6, Lotus Galleria Pte Ltd',
      undefined,
    ],
    [
      '9 Holland Drive #01-22 multi storey car park',
      '9 Holland Drive, multi storey car park',
      '#01-22',
    ],
    ['Fern Tower 9 Holland Drive', '9 Holland Drive, Fern Tower', undefined],
    [
      'Ang Mo Kio Avenue 6 3 boxes 9 Holland Drive',
      '9 Holland Drive, Ang Mo Kio Avenue 6 3 boxes',
      undefined,
    ],
    ['Lotus Tower 2 Room 1804 231111', '9 Holland Drive, Lotus', 'Tower 2 Room 1804'],
    ['9B Holland Drive, Singapore 231111', '9B Holland Drive', undefined],
  ])('goes by the block and road of "%s", and keeps the rest', (text, line, unit) => {
    expect(full.search(text)[0]).toMatchObject({ line, unit, approximate: false });
    expect(full.locate(text).place).toMatchObject({ line, unit });
  });

  it('offers both readings of an address whose postal code is another’s, and says why', () => {
    const doubt = 'Postal code 560011 is for 11 Ang Mo Kio Avenue 6. Which is right?';
    expect(full.search('9 Holland Drive Level 2 560011')).toMatchObject([
      { line: '9 Holland Drive', postalCode: '231111', unit: 'Level 2', doubt },
      { line: '11 Ang Mo Kio Avenue 6', postalCode: '560011', unit: 'Level 2', doubt },
    ]);
  });

  it('keeps the typed block on a map whose addresses have none', () => {
    const addresses = [
      address('560011', '', 'ANG MO KIO AVENUE 6', at(0, 0)),
      address('561011', '', 'ANG MO KIO AVENUE 6', at(0, 10)),
      address('278111', '', 'HOLLAND DRIVE', at(300, 0)),
    ];
    const { locate } = createGazetteer({
      kind: 'full',
      addresses,
      places: [],
      sectors: [],
      roadNames: [],
    });
    expect(locate('blk 11a amk ave 6').place).toMatchObject({
      line: '11A Ang Mo Kio Avenue 6',
      postalCode: '561011',
    });
    expect(locate('9 Holland Dr 278111').place).toMatchObject({
      line: '9 Holland Drive',
      approximate: false,
    });
    expect(locate('9 Holland Dr').place).toMatchObject({
      line: '9 Holland Drive',
      approximate: true,
    });
  });

  it('puts a mall before a shop of its name, and names an address by the mall, not a tenant', () => {
    expect(full.search('lotus')[0]).toMatchObject({
      line: 'Lotus Galleria',
      detail: '9 Holland Drive',
      postalCode: '231111',
    });
    expect(full.search('231111')[0].detail).toBe('Lotus Galleria');
  });

  it('tells a station from its town, and a branch by its area', () => {
    expect(full.search('toa payoh')[0]).toMatchObject({ line: 'Toa Payoh', approximate: true });
    expect(full.search('toa payoh mrt')[0].line).toBe('Toa Payoh Station');
    expect(full.search('kopi stop toa payoh')[0]).toMatchObject(at(103, 3));
  });

  it('keeps a block that the pack lacks, on its own road', () => {
    const [first] = full.search('9 holland grove drive #02-01');
    expect(first).toMatchObject({
      line: '9 Holland Grove Drive',
      unit: '#02-01',
      approximate: true,
    });
    expect(metresBetween(first, at(350, 0))).toBeLessThan(100);
    expect(full.search('4 Empty Lane')[0]).toMatchObject({
      line: '4 Empty Lane',
      approximate: true,
    });
  });

  it('says so when a full pack lacks a postal code', () => {
    expect(full.search('999999')).toEqual([]);
    expect(full.search('569999')).toMatchObject([
      { approximate: true, doubt: expect.stringContaining('not found') },
    ]);
  });

  it('moves apart two postal codes that share a point', () => {
    const metres = metresBetween(full.search('310077')[0], full.search('310078')[0]);
    expect(metres).toBeGreaterThan(1);
    expect(metres).toBeLessThan(10);
  });

  it('gives a few finite places, or none, for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (text) => {
        const places = starter.search(text);
        expect(places.length).toBeLessThanOrEqual(8);
        expect(places.every(({ lat, lng }) => Number.isFinite(lat + lng))).toBe(true);
      }),
      { seed: 1 },
    );
    expect(['', ' #', 'the usual place', 'constructor'].flatMap(starter.search)).toEqual([]);
  });
});

describe('search on the starter pack', () => {
  it.each([
    ['ion', 'ION Orchard'],
    ['nus', 'National University of Singapore (NUS)'],
    ['suss', 'Singapore University of Social Sciences (SUSS)'],
    ['jewel', 'Jewel Changi Airport'],
    ['tampines mrt', 'Tampines MRT'],
    ['vivo city', 'VivoCity'],
    ['tampnes mall', 'Tampines Mall'],
    ['238801', '2 Orchard Turn'],
  ])('finds "%s"', (text, line) => {
    expect(starter.search(text)[0]).toMatchObject({ line, approximate: false });
  });

  it('places an unknown address by its sector, road or town', () => {
    expect(starter.search('Blk 456 Some St 41 #10-123 S640456')[0]).toMatchObject({
      line: 'Blk 456 Some St 41',
      postalCode: '640456',
      unit: '#10-123',
      approximate: true,
    });
    expect(starter.search('blk 123 amk ave 6')[0].line).toBe('123 Ang Mo Kio Avenue 6');
    expect(starter.search('808 yishun st 99')[0]).toMatchObject({
      line: '808 yishun st 99',
      detail: expect.stringContaining('Yishun'),
      approximate: true,
    });
  });

  it.each([
    ['The Interlace', 'The Interlace'],
    ['Blk 88 Dawson Road', '88 Dawson Road'],
    ['88 daws', '88 Dawson Road'],
    ['toa payoh lor 6 blk 190', '190 Lorong 6 Toa Payoh'],
    ['interlace condo blk 180', 'The Interlace, blk 180'],
    ['9 Jalan Kilang Timor', '9 Jalan Kilang Timor'],
    ['normanton park', 'Normanton Park'],
    ['Queen Street', 'Queen Street'],
  ])('places "%s" roughly', (text, line) => {
    expect(starter.search(text)[0]).toMatchObject({ line, approximate: true });
  });

  it.each(['Fernleigh Park', 'Queen Lane', 'Orchard Dental, 5 Fernleigh Road', '5 Paragon Road'])(
    'offers no weak match for "%s", and keeps it once it has a postal code',
    (line) => {
      expect(starter.search(line)).toEqual([]);
      expect(starter.locate(`${line} 109684`).place).toMatchObject({ line, postalCode: '109684' });
    },
  );

  it.each(['Paragon Engineering', 'Kopi Stop opposite Tampines Mall'])(
    'is not sure of the mall in "%s"',
    (line) => expect(starter.search(line)).toMatchObject([{ line, partial: true }]),
  );

  it('names a bare postal code by its area, and asks for the rest', () => {
    expect(starter.search('109684')).toMatchObject([
      { line: 'Singapore 109684, near Telok Blangah', partial: true },
    ]);
  });

  it.each([
    ['201 Tampines St 21 640201', 'is near Jurong West, far from Tampines Street 21'],
    ['201 Tampines Unheard Road 640201', 'far from Tampines'],
    ['201 Tampines St 21 520210', 'is for block 210, not 201'],
    ['10 Marina Boulevard 018981', 'is for 8 Marina Boulevard'],
    ['2 Orchard Turn 238802', 'has postal code 238801'],
  ])('questions "%s"', (text, reason) => {
    expect(starter.locate(text)).toMatchObject({
      outcome: 'postal_code_mismatch',
      question: expect.stringContaining(reason),
    });
  });

  it.each([
    ['5 Figaro Street 649999', 'postal_code_mismatch'],
    ['5 Figaro Street 459999', 'found'],
    ['5 Tuas South Boulevard 639999', 'found'],
    ['5 Jalan Tampinis Baru 649999', 'found'],
  ])('weighs a code against its whole sector, and no look-alike: "%s" is %s', (text, outcome) => {
    expect(starter.locate(text).outcome).toBe(outcome);
  });

  it('does not take a Malaysian postal code for one that lost its zero', () => {
    expect(starter.locate('KLCC, Kuala Lumpur 50088').question).toContain('outside Singapore');
  });

  it.each(['50 Jalan Ampang, Kuala Lumpur', '12 Armenian Street, Penang', '8 Jalan Besar JB'])(
    'is not sure of a namesake of "%s"',
    (text) => {
      const { outcome, candidates } = starter.locate(text);
      expect(outcome).not.toBe('found');
      expect(candidates[0].doubt).toContain('outside Singapore');
    },
  );

  it('gives each code of a sector its own repeatable point', () => {
    const again = createGazetteer({ ...starterSource(), roadNames: [] });
    const codes = Array.from({ length: 10_000 }, (_, end) => String(230_000 + end));
    const points = codes.map((code) => starter.locate(code).place);
    const cells = points.map(({ lat, lng }) => `${lat.toFixed(5)} ${lng.toFixed(5)}`);
    expect(new Set(cells).size).toBe(codes.length);
    expect(again.search('230042')[0]).toEqual(points[42]);
  });

  it('puts every sector’s codes on land near its middle', () => {
    for (const sector of starterSource().sectors) {
      for (let end = 1; end < 10_000; end += 97) {
        const [place] = starter.search(sector.prefix + String(end).padStart(4, '0'));
        if (!place.approximate) continue;
        expect(metresBetween(place, sector)).toBeLessThan(500);
        expect(starter.whyUnserved(place)).toBeNull();
      }
    }
  });

  it('keeps two blocks on one road apart', () => {
    const [a, b] = ['123', '124'].map((block) => starter.search(`${block} amk ave 6`)[0]);
    expect(metresBetween(a, b)).toBeGreaterThan(1);
  });
});

describe('locating a written address', () => {
  it.each([
    ['11 Ang Mo Kio Ave 6', 'found'],
    ['Lotus Galleria, 9 Holland Drive 231111', 'found'],
    ['Kopi Stop 310077', 'found'],
    ['Kopi Stop', 'ambiguous'],
    ['Holland Drive', 'ambiguous'],
    ['9 Upper Holland Drive', 'address_not_found'],
    ['Blk 9 Holland Drive West', 'address_not_found'],
    ['8 Holland Drive', 'address_not_found'],
    ['8 Holland Drive 231111', 'postal_code_mismatch'],
    ['11 Ang Mo Kio Ave 6 561011', 'postal_code_mismatch'],
    ['Ang Mo Kio Ave 3 560011', 'postal_code_mismatch'],
    ['9 Unheard Road 231111', 'postal_code_mismatch'],
    ['Lotus Galleria 560011', 'postal_code_mismatch'],
    ['560011 or 231111', 'ambiguous'],
    ['9 Holland Drive 560011', 'postal_code_mismatch'],
    ['4 Empty Lane 560011', 'postal_code_mismatch'],
    ['11 Ang Mo Kio Ave 6 569999', 'unknown_postal_code'],
    ['my place', 'address_not_found'],
  ])('judges "%s" as %s', (text, outcome) => {
    expect(full.locate(text).outcome).toBe(outcome);
  });
});

describe('a dropped pin', () => {
  it('keeps its own position, and takes a postal code only from an address that it is at', () => {
    expect(full.nearest(at(1, 1))).toMatchObject({
      ...at(1, 1),
      line: '11 Ang Mo Kio Avenue 6',
      postalCode: '560011',
    });
    expect(full.nearest(at(210, 0)).line).toBe("Near 46-1 Saint Andrew's Road");
    expect(full.nearest(at(210, 0)).postalCode).toBeUndefined();
    expect(full.nearest(at(620, 0)).line).toBe('Near Empty Lane');
  });

  it('is named by its position on an empty map', () => {
    const empty = { kind: 'full', addresses: [], places: [], sectors: [], roadNames: [] };
    expect(createGazetteer(empty).nearest(at(0, 0)).line).toBe('1.30000, 103.80000');
  });
});

it.each([
  ['HDB HUB', 'HDB Hub'],
  ["ST. GEORGE'S LANE", "St. George's Lane"],
  ['CHURCH OF THE HOLY CROSS', 'Church of the Holy Cross'],
  ['TUAS SOUTH AVENUE 7A', 'Tuas South Avenue 7A'],
  ['VivoCity', 'VivoCity'],
])('writes %s as %s', (name, written) => {
  expect(titleCase(name)).toBe(written);
});
