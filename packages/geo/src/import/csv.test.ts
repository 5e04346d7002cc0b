import { describe, expect, it } from 'vitest';
import { readAddresses, readPlaces } from './csv.ts';
import { SINGAPORE } from './region.ts';

const file = (text: string | Buffer) => ({ name: 'list.csv', bytes: Buffer.from(text) });
const addressesIn = (text: string | Buffer) => readAddresses(file(text), SINGAPORE);

const HEADER = 'postal,block,road,lat,lng\n';
const ROW = '048583,1,Test Quay,1.28,103.85\n';

describe('an address list', () => {
  it.each([
    ['plain', HEADER + ROW],
    [
      'with other titles in another order',
      'LONGITUDE,Road Name,BLK_NO,Latitude (WGS84),postalCode\n103.85,Test Quay,1,1.28,048583',
    ],
    [
      'with semicolons and decimal commas',
      'zip;blk;street;lat;lon\r\n048583;1;Test Quay;1,28;103,85\r\n',
    ],
    ['with tabs and a byte-order mark', `\uFEFF${(HEADER + ROW).replaceAll(',', '\t')}`],
    ['with a title and blank rows', `Addresses, 2024\n\n${HEADER}\n${ROW},,,,\n`],
    ['with padding and a lost leading zero', `${HEADER} 48583 , 1 ,Test  Quay , 1.28 ,103.85\n`],
    [
      'with grid coordinates and NIL',
      'X,Y,POSTAL,BLK_NO,ROAD_NAME,BUILDING,LATITUDE,LONGTITUDE\n3e4,3e4,048583,1,Test Quay,NIL,1.28,103.85\n',
    ],
    [
      'with the whole address in one column',
      'address,lat,lng\n"1 Test Quay, Singapore 048583",1.28,103.85\n',
    ],
  ])('reads the same %s', (_, text) => {
    expect(addressesIn(text).items).toEqual([
      { postalCode: '048583', block: '1', road: 'Test Quay', lat: 1.28, lng: 103.85 },
    ]);
  });

  it('says which rows it skipped, and why', () => {
    const { items, skipped } = addressesIn(
      `${HEADER}${ROW}${ROW}048583,1,Test Quay,,
123,1,Test Quay,1.28,103.85
080000,1,Jalan Ujian,1.49,103.75
048583,1,Test Quay,103.85,1.28
048583,1,Test, Quay,1.28,103.85
`,
    );
    expect(items).toHaveLength(1);
    expect(skipped.lines().sort()).toEqual([
      '1 outside Singapore (first: row 6)',
      '1 that repeat an earlier row (first: row 3)',
      '1 whose postal code is not six digits (first: row 5)',
      '1 with latitude and longitude swapped (first: row 7)',
      '1 with more cells than the header (first: row 8)',
      '1 with no position in decimal degrees (first: row 4)',
    ]);
  });

  it.each([
    ['postal,road,lat\n048583,Test Quay,1.28\n', 'no column titled "longitude"'],
    [HEADER, 'only a header'],
    [`${HEADER}048583,1,Test Quay,103.85,1.28\n`, 'latitude and longitude swapped'],
    [`${HEADER}${ROW}048584,2,Te`, 'ends partway through row 3'],
    [`${HEADER}${ROW}048584,2,"Test`, 'truncated or damaged at row 3'],
    [Buffer.from(`${HEADER}048583,1,Café Quay,1.28,103.85\n`, 'latin1'), 'not UTF-8'],
  ])('names the cause when it refuses a file: %#', (text, cause) => {
    expect(() => addressesIn(text)).toThrow(cause);
  });
});

describe('a list of places', () => {
  it('takes the kind from the most specific category', () => {
    const text = `name,class,subclass,lat,lng
Test General,hospital,hospital,1.3,103.8
Test Clinic,hospital,clinic,1.3,103.8
Test Town,place,suburb,1.3,103.8
Test Mall,Mall,,1.3,103.8
`;
    const kinds = readPlaces(file(text), SINGAPORE).items.map(({ kind }) => kind);
    expect(kinds).toEqual(['hospital', 'other', 'town', 'mall']);
  });
});
