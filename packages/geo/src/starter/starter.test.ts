import { metresBetween } from '@hantar/core';
import { describe, expect, it } from 'vitest';
import { whyOffLand } from '../coverage.ts';
import { starterNames, starterSource } from './index.ts';
import { joinLines } from './junctions.ts';
import { readLine, readPoint } from './table.ts';

const { land, roads, places: drawn, sectors } = starterSource();
const { streets, places: undrawn } = starterNames();
const places = [...drawn, ...undrawn];

describe('the starter map', () => {
  it('keeps every place, sector and road on land, but for the bridge to Jurong Island', () => {
    const ashore = roads.filter(({ name }) => name !== 'Jurong Island Highway');
    const points = [...places, ...streets, ...sectors, ...ashore.flatMap((road) => road.points)];
    expect(points.filter((point) => whyOffLand(land, point))).toEqual([]);
  });

  it('connects every road to every other', () => {
    const reached = new Set(roads.slice(0, 1));
    for (const road of reached) {
      const nodes = new Set(road.points.map(({ node }) => node));
      for (const other of roads) {
        if (other.points.some(({ node }) => nodes.has(node))) reached.add(other);
      }
    }
    expect(roads.filter((road) => !reached.has(road)).map(({ name }) => name)).toEqual([]);
  });

  it('has a centre for every postal sector', () => {
    const inUse = Array.from({ length: 82 }, (_, index) => String(index + 1).padStart(2, '0'));
    expect(sectors.map(({ prefix }) => prefix)).toEqual([
      ...inUse.filter((prefix) => prefix !== '74'),
      '91',
    ]);
  });

  it('names each place once', () => {
    expect(new Set(places.map(({ name }) => name)).size).toBe(places.length);
  });

  it('puts each postal code in the region of its sector', () => {
    const strays = places.filter(
      (place) =>
        place.postalCode &&
        !sectors.some(
          (sector) =>
            place.postalCode?.startsWith(sector.prefix) && metresBetween(place, sector) < 6000,
        ),
    );
    expect(strays).toEqual([]);
  });
});

describe('drawing roads', () => {
  function sharedNodes(...lines: string[]) {
    const [first = [], second = []] = joinLines(lines.map(readLine));
    return first.filter((node) => second.includes(node));
  }

  it('joins lines where they cross', () => {
    const shared = sharedNodes('3000,8000 3000,8200', '2900,8130 3100,8130');
    expect(shared).toHaveLength(1);
    expect(shared[0]).toMatchObject({
      lat: expect.closeTo(1.3, 6),
      lng: expect.closeTo(103.813, 6),
    });
  });

  it('carries a line on to the one it stops just short of', () => {
    expect(sharedNodes('3000,8000 3000,8200', '2900,8130 2990,8130')).toHaveLength(1);
  });

  it('leaves a dead end that is far from other lines', () => {
    expect(sharedNodes('3000,8000 3000,8200', '2900,8130 2950,8130')).toEqual([]);
  });

  it('names a malformed position', () => {
    expect(() => readPoint('304,8318')).toThrow('"304,8318"');
  });
});
