import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatSize, formatWeight } from '../pricing/parcel.ts';
import { readDistance, readSize, readWeight } from './measures.ts';

describe('a weight', () => {
  test.each([
    ['12kg', 12],
    ['1.5', 1.5],
    ['1,5 kg', 1.5],
    ['0,250', 0.25],
    ['.5 KG', 0.5],
    ['800g', 0.8],
    ['1,200 kg', 1200],
    ['1,200.5', 1200.5],
    ['8,000 g', 8],
    [' 3  kilos ', 3],
    ['１２ｋｇ', 12],
    ['12 kg.', 12],
    ['1.2t', 1200],
    ['10 lbs', 4.5359237],
    ['12.', 12],
  ])('"%s" is %d kg', (text, value) => {
    expect(readWeight(text)).toEqual({ value });
  });

  test.each([
    ['1,2345', /not a clear number/],
    ['1.200,5', /not a clear number/],
    ['1.2.3', /not a clear number/],
    ['10-12 kg', /one weight/],
    ['1 200', /one weight/],
    ['1e3', /one weight/],
    ['heavy', /one weight/],
    ['12 cm', /kg, g or lb, not “cm”/],
    ['0', /more than 0/],
    ['-5', /more than 0/],
    ['9'.repeat(400), /at most 100,000 kg/],
  ])('"%s" gets a message', (text, message) => {
    expect(readWeight(text)).toEqual({ problem: expect.stringMatching(message) });
  });
});

describe('a size', () => {
  test.each([
    '40x25x25',
    '40 × 25 × 25 cm',
    '40X25X25CM',
    '40*25*25',
    '40 by 25 by 25',
    '40 25 25',
    '40, 25, 25',
    '40cm x 25 x 25',
    '40cmx25cmx25cm',
    '0.4m x 25cm x 250mm',
    '0,4 x 0,25 x 0,25 m',
    '400 x 250 x 250 mm',
  ])('"%s" is 40 × 25 × 25 cm', (text) => {
    expect(readSize(text)).toEqual({ value: [40, 25, 25] });
  });

  test('converted sides are exact, so that a parcel at a limit still fits', () => {
    expect(readSize('1.1 x 0.8 x 0.5 m').value).toEqual([110, 80, 50]);
    expect(readSize('10" x 5" x 1"').value).toEqual([25.4, 12.7, 2.54]);
  });

  test.each([
    ['40x25', /three sides/],
    ['40x25x', /three sides/],
    ['40x25x25x10', /three sides/],
    ['1.2 x 0.8 x 0.5', /metres or centimetres/],
    ['1.2m x 25 x 25', /each side its unit/],
    ['40 x 25 x 1.2m', /each side its unit/],
    ['40 x 0 x 25', /more than 0/],
    ['40 x 25 x 25 kg', /not “kg”/],
  ])('"%s" gets a message', (text, message) => {
    expect(readSize(text)).toEqual({ problem: expect.stringMatching(message) });
  });
});

describe('a distance', () => {
  test.each([
    ['10', 10],
    ['7,3', 7.3],
    ['5.2km', 5.2],
    ['800 m', 0.8],
    ['1,500 m', 1.5],
  ])('"%s" is %d km', (text, value) => {
    expect(readDistance(text)).toEqual({ value });
  });

  test('one past the limit, or in another unit, gets a message', () => {
    expect(readDistance('1500.1').problem).toMatch(/at most 1,500 km/);
    expect(readDistance('3 miles').problem).toMatch(/km or m/);
  });
});

test('blank text is neither a value nor a mistake', () => {
  for (const read of [readDistance, readWeight, readSize]) expect(read('  ')).toEqual({});
});

test('any text gives either positive numbers or a message', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0123456789.,- xkgmc'), maxLength: 14 });
  fc.assert(
    fc.property(
      typing.filter((text) => text.trim() !== ''),
      fc.constantFrom(readDistance, readWeight, readSize),
      (text, read) => {
        const { value, problem } = read(text);
        if (problem) expect(value).toBeUndefined();
        else for (const number of [value].flat()) expect(number).toBeGreaterThan(0);
      },
    ),
    { numRuns: 2000 },
  );
});

test('a weight and a size read back as the app writes them', () => {
  const side = fc.integer({ min: 1, max: 20_000 }).map((mm) => mm / 10);
  const weight = fc.integer({ min: 1, max: 5_000_000 }).map((grams) => grams / 1000);
  fc.assert(
    fc.property(weight, fc.tuple(side, side, side), (kg, size) => {
      expect(readWeight(formatWeight(kg)).value).toBe(kg);
      expect(readSize(formatSize(size)).value).toEqual(size);
    }),
  );
});
