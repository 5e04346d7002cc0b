import { decodeLine, metresBetween, type LatLng } from '@hantar/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createGeo, loadGeo } from '../load.ts';
import { ROAD_CLASSES, type Road } from '../pack/source.ts';
import { at, packOf, street } from '../testing/grid.ts';
import { Climber } from './climb.ts';
import { linkAt } from './network.ts';

const geoOf = (...roads: Road[]) => createGeo(packOf(roads));
const ENTERED = { optimise: false };

function lengthOf(line: string) {
  const points = decodeLine(line);
  return points.reduce((sum, point, i) => sum + metresBetween(points[i - 1] ?? point, point), 0);
}

async function metresOn(roads: Road[], from: LatLng, to: LatLng) {
  const { metres, legs } = await geoOf(...roads).plan([from, to], ENTERED);
  expect(Math.abs(lengthOf(legs[0]!.line) - metres)).toBeLessThan(5);
  return metres;
}

const near = (metres: number) => expect.closeTo(metres, -1);

const SQUARE = '0,0 1000,0 1000,1000 0,1000 0,0';

describe('a route', () => {
  it('starts and ends partway along a street, and counts the way to it', async () => {
    expect(await metresOn([street(SQUARE)], at(200, -30), at(1000, 400))).toEqual(near(1230));
    expect(await metresOn([street(SQUARE)], at(1000, 400), at(200, -30))).toEqual(near(1230));
  });

  it('goes round the block against a one-way street', async () => {
    const roads = [street(SQUARE, { oneWay: true })];
    expect(await metresOn(roads, at(200, 0), at(700, 0))).toEqual(near(500));
    expect(await metresOn(roads, at(700, 0), at(200, 0))).toEqual(near(3500));
  });

  it('takes the faster road over the shorter one', async () => {
    const roads = [
      street('0,0 1000,0', { class: 'service' }),
      street('0,0 0,1000 1000,1000 1000,0', { class: 'trunk' }),
    ];
    expect(await metresOn(roads, at(0, 0), at(1000, 0))).toEqual(near(3000));
  });

  it.each([{ class: 'motorway' }, { ramp: true }] as const)('never stops on %o', async (rules) => {
    const roads = [street('0,0 1000,0'), street('1000,0 0,100', rules)];
    expect(await metresOn(roads, at(0, 100), at(100, 0))).toEqual(near(200));
  });

  it('ignores streets that cannot be both entered and left', async () => {
    const roads = [
      street('400,200 600,200'),
      street('0,0 500,190', { oneWay: true }),
      street('0,0 1000,0'),
      street('1000,0 2000,0'),
    ];
    expect(await metresOn(roads, at(500, 200), at(2000, 0))).toEqual(near(1700));
  });

  it('is empty between equal points, however far from the road', async () => {
    expect(await metresOn([street(SQUARE)], at(500, 300), at(500, 300))).toBe(0);
  });
});

describe('on random street grids', () => {
  const SIDE = 6;
  const rules = fc.record({
    class: fc.constantFrom(...ROAD_CLASSES),
    oneWay: fc.boolean(),
    flip: fc.boolean(),
  });
  const blocks = 2 * SIDE * SIDE;
  const grids = fc.array(rules, { minLength: blocks, maxLength: blocks }).map((all) =>
    packOf(
      all.map(({ flip, ...rest }, i) => {
        const [east, north] = [((i >> 1) % SIDE) * 300, Math.floor(i / 2 / SIDE) * 200];
        const ends = [[east, north], i % 2 ? [east + 300, north] : [east, north + 200]];
        return street((flip ? ends.reverse() : ends).join(' '), rest);
      }),
    ),
  );
  const points = fc.tuple(fc.nat(1800), fc.nat(1200)).map(([east, north]) => at(east, north));

  it('finds the same times between junctions as Floyd and Warshall', () => {
    fc.assert(
      fc.property(grids, ({ network, hierarchy: { numbering, leaving, arriving } }) => {
        const junctions = [...new Set([...network.from, ...network.to])];
        const best = Array.from({ length: network.junctionCount }, (_, a) =>
          Array.from({ length: network.junctionCount }, (_, b) => (a === b ? 0 : Infinity)),
        );
        for (let link = 0; link < network.linkCount; link++) {
          const { from, to, oneWay, seconds } = linkAt(network, link);
          best[from]![to] = seconds;
          if (!oneWay) best[to]![from] = seconds;
        }
        for (const via of junctions)
          for (const a of junctions)
            for (const b of junctions)
              best[a]![b] = Math.min(best[a]![b]!, best[a]![via]! + best[via]![b]!);

        const outward = new Climber(leaving, arriving);
        const inward = new Climber(arriving, leaving);
        const seed = (junction: number) => [
          { junction: numbering[junction], seconds: 0, metres: 0 },
        ];
        const wrong = junctions.flatMap((a) =>
          junctions.filter((b) => {
            const [summit] = outward.summits(outward.climb(seed(a)), [inward.climb(seed(b))]);
            return Math.abs(summit.seconds - best[a]![b]!) > 1e-6;
          }),
        );
        expect(wrong).toEqual([]);
      }),
      { numRuns: 30 },
    );
  });

  it('draws each leg from stop to stop, and optimises to no longer a trip', async () => {
    const trips = fc.array(points, { minLength: 2, maxLength: 25, size: 'max' });
    await fc.assert(
      fc.asyncProperty(grids, trips, async (pack, stops) => {
        const geo = createGeo(pack);
        const trip = await geo.plan(stops, { optimise: true });
        expect(trip.order[0]).toBe(0);
        expect(trip.order.toSorted((a, b) => a - b)).toEqual([...stops.keys()]);
        expect(trip.metres).toBeLessThanOrEqual(trip.enteredMetres);
        expect(trip.enteredMetres).toBe((await geo.plan(stops, ENTERED)).metres);
        trip.legs.forEach(({ line, metres }, i) => {
          expect(metresBetween(decodeLine(line)[0]!, stops[trip.order[i]!]!)).toBeLessThan(1);
          expect(metresBetween(decodeLine(line).at(-1)!, stops[trip.order[i + 1]!]!)).toBeLessThan(
            1,
          );
          expect(Math.abs(lengthOf(line) - metres)).toBeLessThan(10);
        });
      }),
      { numRuns: 30 },
    );
  });
});

describe('planning a trip', () => {
  const geo = geoOf(street('0,0 4000,0'));
  const zigzag = [0, 3000, 1000, 4000, 2000].map((east) => at(east, 0));

  it('reorders the drops only when asked, and tells what that saved', async () => {
    expect(await geo.plan(zigzag, ENTERED)).toMatchObject({ order: [0, 1, 2, 3, 4] });
    expect(await geo.plan(zigzag, { optimise: true })).toMatchObject({
      order: [0, 2, 4, 1, 3],
      metres: near(4000),
      enteredMetres: near(10_000),
    });
  });

  it('lets other work run before it finishes', async () => {
    const events: string[] = [];
    setImmediate(() => events.push('other work'));
    await geo.plan(zigzag, { optimise: true });
    expect(events).toEqual(['other work']);
  });

  it('gives trips planned at once the results that they have alone', async () => {
    const plan = (stops: LatLng[]) => geo.plan(stops, { optimise: true });
    const alone = [await plan(zigzag), await plan(zigzag.toReversed())];
    expect(await Promise.all([plan(zigzag), plan(zigzag.toReversed())])).toEqual(alone);
  });

  it('refuses a stop over 500 m from a road on a full pack only', async () => {
    expect(geo.whyUnserved(at(2000, 490))).toBeNull();
    expect(geo.whyUnserved(at(2000, 510))).toBe('no_road');
    const inTheForest = { lat: 1.36, lng: 103.8 };
    expect((await loadGeo()).whyUnserved(inTheForest)).toBeNull();
  });

  it('refuses Ubin and Tekong, but not Sentosa or the Changi shore', async () => {
    const { whyUnserved } = await loadGeo();
    expect(whyUnserved({ lat: 1.403, lng: 103.97 })).toBe('island');
    expect(whyUnserved({ lat: 1.41, lng: 104.05 })).toBe('island');
    expect(whyUnserved({ lat: 1.25, lng: 103.83 })).toBeNull();
    expect(whyUnserved({ lat: 1.3915, lng: 103.9875 })).toBeNull();
  });
});
