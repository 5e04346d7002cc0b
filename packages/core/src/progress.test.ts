import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metresBetween } from './geometry.ts';
import { measureLine, pointAlong, progressAlong, sliceLine } from './progress.ts';

const at = (east, north) => ({ lat: 1.3 + north / 111_195, lng: 103.8 + east / 111_166 });
const corner = measureLine([at(0, 0), at(1000, 0), at(1000, 0), at(1000, 500)]);

describe('progress along a line', () => {
  it('gives the point and heading at a distance, within the ends', () => {
    expect(corner.metres).toBeCloseTo(1500, 0);
    expect(metresBetween(pointAlong(corner, 1200), at(1000, 200))).toBeLessThan(1);
    expect(pointAlong(corner, 400).heading).toBeCloseTo(90);
    expect(pointAlong(corner, -5)).toMatchObject(at(0, 0));
    expect(pointAlong(corner, 9000)).toEqual({ ...at(1000, 500), heading: 0 });
  });

  it('projects a point that is beside the line', () => {
    const progress = progressAlong(corner, at(300, 40));
    expect(progress.travelledMetres).toBeCloseTo(300, 0);
    expect(progress.remainingMetres).toBeCloseTo(1200, 0);
    expect(progress.offMetres).toBeCloseTo(40, 0);
  });

  it('tells the way out from the way back on one road', () => {
    const outAndBack = measureLine([at(0, 0), at(1000, 0), at(1000, 6), at(0, 6)]);
    expect(progressAlong(outAndBack, at(200, 5)).travelledMetres).toBeCloseTo(200, 0);
    expect(progressAlong(outAndBack, at(200, 1), 1000).travelledMetres).toBeCloseTo(1806, 0);
  });

  it('keeps the corners inside a slice', () => {
    const slice = sliceLine(corner, 900, 1100);
    expect(slice).toHaveLength(3);
    expect(measureLine(slice).metres).toBeCloseTo(200, 0);
  });

  it('treats a single point as a line of no length, and refuses an empty one', () => {
    const dot = measureLine([at(0, 0)]);
    expect(pointAlong(dot, 10)).toMatchObject(at(0, 0));
    expect(progressAlong(dot, at(30, 0))).toMatchObject({ travelledMetres: 0, remainingMetres: 0 });
    expect(() => measureLine([])).toThrow('at least one point');
  });

  it('never goes backwards or past the end', () => {
    const point = fc.tuple(fc.nat(3000), fc.nat(3000)).map(([east, north]) => at(east, north));
    const property = fc.property(
      fc.array(point, { minLength: 1 }),
      fc.array(point),
      (way, fixes) => {
        const line = measureLine(way);
        let last = 0;
        for (const fix of fixes) {
          const { travelledMetres, remainingMetres } = progressAlong(line, fix, last);
          expect(travelledMetres).toBeGreaterThanOrEqual(last);
          expect(remainingMetres).toBeGreaterThanOrEqual(0);
          last = travelledMetres;
        }
      },
    );
    fc.assert(property, { seed: 7 });
  });
});
