import fc from 'fast-check';
import polyline from 'google-polyline';
import { expect, test } from 'vitest';
import { decodeLine, encodeLine } from './polyline.ts';

const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });

test('a line is encoded as the library would, anywhere on Earth', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(degrees(90), degrees(180))), (pairs) => {
      expect(encodeLine(pairs.map(([lat, lng]) => ({ lat, lng })))).toBe(polyline.encode(pairs));
    }),
  );
});

test('a line of 100,000 points reads back whole', () => {
  const points = Array.from({ length: 100_000 }, (_, i) => ({ lat: i % 2, lng: 100 + (i % 5) }));
  expect(decodeLine(encodeLine(points))).toEqual(points);
});
