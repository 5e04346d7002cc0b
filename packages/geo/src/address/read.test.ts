import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readAddress, splitAddress } from './read.ts';

describe('a written address', () => {
  it.each([
    ['61 Hua Guan Avenue Level 12 Singapore 589157', '61 Hua Guan Avenue', 'Level 12', '589157'],
    ['KK Hospital Ward 82 Bed 3, 229899', 'KK Hospital', 'Ward 82 Bed 3', '229899'],
    ['Bay Hotel Tower 2 Room 1804 018956', 'Bay Hotel', 'Tower 2 Room 1804', '018956'],
    ['7 Fern Road #11- 02/03/04 S(238859)', '7 Fern Road', '#11-02/03/04', '238859'],
    ['7 Fern Heights #A02-07 (S519292)', '7 Fern Heights', '#A02-07', '519292'],
    ['28 Bishan St 22 level 9 unit 191', '28 Bishan St 22', 'level 9 unit 191', undefined],
    ['7 Fern Road #22-04 Tower 2, 18981', '7 Fern Road', '#22-04, Tower 2', '018981'],
    ['12th floor 8 Marina Blvd, Singapore', '8 Marina Blvd', '12th floor', undefined],
    ['Acme Pte Ltd\n7 Fern Road\n０５－６７', 'Acme Pte Ltd, 7 Fern Road', '#05-67', undefined],
    ['Guoco Tower 1 Wallich Street', 'Guoco Tower 1 Wallich Street', undefined, undefined],
    ['25-27 Keong Saik Road', '25-27 Keong Saik Road', undefined, undefined],
    ['7 Fern Road, 10-12, INV 240115', '7 Fern Road, 10-12, INV 240115', undefined, undefined],
    ['gate code 123456', 'gate code 123456', undefined, undefined],
  ])('reads %j', (text, line, unit, postalCode) => {
    const postalCodes = postalCode ? [postalCode] : [];
    expect(readAddress(text)).toMatchObject({ line, unit, postalCodes });
  });

  it.each([
    ['Level 12, 8 Marina Boulevard', '8', 'Marina Boulevard'],
    ['Blk 123A, Ang Mo Kio Ave 6', '123A', 'Ang Mo Kio Ave 6'],
    ['Bishan St 22 blk 283', '283', 'Bishan St 22'],
    ['No. 5 Jalan Batu', '5', 'Jalan Batu'],
    ['190 Lorong 6 Toa Payoh', '190', 'Lorong 6 Toa Payoh'],
  ])('finds the block and road of %j', (text, block, road) => {
    expect(readAddress(text)).toMatchObject({ block, road });
  });

  it('is split into parts in the order typed', () => {
    const parts = splitAddress('Mary Tan 2 Orchard Turn #b2-15 Acme Pte Ltd S238801');
    expect(parts.map(({ kind, value }) => [kind, value])).toEqual([
      ['words', 'Mary Tan'],
      ['street', '2 Orchard Turn'],
      ['unit', '#B2-15'],
      ['premises', 'Acme Pte Ltd'],
      ['postalCode', '238801'],
    ]);
  });

  it.each([
    'Dr Tan',
    '2 pandan cakes',
    '10-12',
    'INV 240115',
    'on the way',
    '5 min walk',
    'Level 3',
  ])('is not seen in %j', (text) =>
    expect(readAddress(text)).toMatchObject({ block: undefined, road: undefined, postalCodes: [] }),
  );

  it('loses no word, in any order and with any separator', () => {
    const pieces = ['7 Fern Road', '#05-67', 'Level 3', 'Gate B', 'Acme & Co', '560123', '大厦'];
    const words = (text) => text.match(/[\p{L}\d]+/gu)?.sort() ?? [];
    fc.assert(
      fc.property(
        fc.shuffledSubarray(pieces),
        fc.constantFrom(' ', ', ', '\n', ' - ', ' / '),
        (some, separator) => {
          const { line, unit = '', postalCodes } = readAddress(some.join(separator));
          expect(words([line, unit, ...postalCodes].join(' '))).toEqual(words(some.join(' ')));
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
