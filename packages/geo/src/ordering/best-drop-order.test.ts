import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { lateSeconds, orderCases } from '../testing/order-cases.ts';
import { bestDropOrder, pathMetres } from './best-drop-order.ts';
import { exactOrder } from './exact.ts';

function matrices(min: number, max: number, metres = fc.nat(50_000)) {
  return fc.integer({ min, max }).chain((size) => {
    const exactly = { minLength: size, maxLength: size };
    return fc.array(fc.array(metres, exactly), exactly);
  });
}

function shortestByTryingAll(metres: number[][], from: number, left: number[]): number {
  if (left.length === 0) return 0;
  const via = (next: number) =>
    metres[from]![next]! +
    shortestByTryingAll(
      metres,
      next,
      left.filter((drop) => drop !== next),
    );
  return Math.min(...left.map(via));
}

describe('bestDropOrder', () => {
  it('is optimal up to 8 drops', () => {
    fc.assert(
      fc.property(matrices(1, 9), (metres) => {
        const drops = [...metres.keys()].slice(1);
        expect(pathMetres(metres, bestDropOrder(metres))).toBe(
          shortestByTryingAll(metres, 0, drops),
        );
      }),
    );
  });

  it('finds 95% of the optima on sizes that it searches', () => {
    const solved = fc
      .sample(matrices(14, 16), 100)
      .filter(
        (metres) =>
          pathMetres(metres, bestDropOrder(metres)) ===
          pathMetres(metres, exactOrder(metres.map((row) => row.with(0, 0)))),
      );
    expect(solved.length).toBeGreaterThanOrEqual(95);
  });

  it('visits each stop once from the pickup, repeatably, and never by a longer way', () => {
    const withTies = fc.oneof(fc.nat(2), fc.double({ min: 0, max: 1e9, noNaN: true }));
    fc.assert(
      fc.property(matrices(1, 30, withTies), (metres) => {
        const entered = [...metres.keys()];
        const order = bestDropOrder(metres);
        expect(order[0]).toBe(0);
        expect(order.toSorted((a, b) => a - b)).toEqual(entered);
        expect(bestDropOrder(metres)).toEqual(order);
        expect(pathMetres(metres, order)).toBeLessThanOrEqual(pathMetres(metres, entered));
      }),
      { numRuns: 40 },
    );
  });

  it.each([0, 5, 25])('keeps the entered order of %i stops when no other is shorter', (length) => {
    const metres = Array.from({ length }, () => Array.from({ length }, () => 700));
    expect(bestDropOrder(metres)).toEqual([...metres.keys()]);
  });

  it('refuses a matrix that is ragged or has gaps', () => {
    expect(() => bestDropOrder([[0, 1], [1]])).toThrow('square matrix');
    expect(() =>
      bestDropOrder([
        [0, NaN],
        [1, 0],
      ]),
    ).toThrow('finite numbers');
  });

  const cases = [...orderCases('cases.json'), ...orderCases('tsplib.json')];
  it.skipIf(cases.length === 0)(
    'finds 95% of proven optima (skipped unless ROUTE_CASES names their folder)',
    () => {
      const solved = cases.filter(
        ({ matrix, optimum }) => pathMetres(matrix, bestDropOrder(matrix)) === optimum,
      );
      expect(solved.length / cases.length).toBeGreaterThanOrEqual(0.95);
    },
  );
});

function everyOrder(drops: number[]): number[][] {
  if (drops.length === 0) return [[]];
  return drops.flatMap((drop, i) =>
    everyOrder(drops.toSpliced(i, 1)).map((rest) => [drop, ...rest]),
  );
}

/** Stops on a grid of streets, some with a window that may be open-ended or impossible. */
function timedTrips(minLength: number, maxLength: number) {
  const window = fc
    .tuple(fc.nat(9000), fc.oneof(fc.nat(5000), fc.constant(Infinity)))
    .map(([from, length]) => [from, from + length] as const);
  const stop = fc.record({ x: fc.nat(20_000), y: fc.nat(20_000), window: fc.option(window) });
  return fc
    .tuple(fc.array(stop, { minLength, maxLength, size: 'max' }), fc.boolean())
    .map(([stops, keepLast]) => {
      const metres = stops.map((a) => stops.map((b) => Math.abs(a.x - b.x) + Math.abs(a.y - b.y)));
      const seconds = metres.map((row) => row.map((way) => 180 + Math.round(way / 10)));
      return { metres, seconds, windows: stops.map(({ window }) => window), keepLast };
    });
}

describe('bestDropOrder with limits', () => {
  const rank = (trip, order) => lateSeconds(trip, order) * 1e7 + pathMetres(trip.metres, order);

  it('is least late, and then shortest, on small trips', () => {
    fc.assert(
      fc.property(timedTrips(2, 7), (trip) => {
        const drops = [...trip.metres.keys()].slice(1);
        const allowed = everyOrder(drops).filter(
          (order) => !trip.keepLast || order.at(-1) === drops.length,
        );
        expect(rank(trip, bestDropOrder(trip.metres, trip))).toBe(
          Math.min(...allowed.map((order) => rank(trip, [0, ...order]))),
        );
      }),
    );
  });

  it('counts the way to a return, on sizes that it searches', () => {
    const solved = fc.sample(matrices(15, 16), 100).filter((metres) => {
      const last = metres.length - 1;
      const roundTrip = metres.slice(0, last).map((row) => row.slice(0, last).with(0, row[last]));
      const order = bestDropOrder(metres, { seconds: metres, windows: [], keepLast: true });
      return pathMetres(metres, order) === pathMetres(metres, [...exactOrder(roundTrip), last]);
    });
    expect(solved.length).toBeGreaterThanOrEqual(95);
  });

  it('keeps a return last, repeats itself, and is never worse than the entered order', () => {
    fc.assert(
      fc.property(timedTrips(2, 25), (trip) => {
        const entered = [...trip.metres.keys()];
        const order = bestDropOrder(trip.metres, trip);
        expect(order[0]).toBe(0);
        expect(order.toSorted((a, b) => a - b)).toEqual(entered);
        if (trip.keepLast) expect(order.at(-1)).toBe(entered.at(-1));
        expect(bestDropOrder(trip.metres, trip)).toEqual(order);
        expect(rank(trip, order)).toBeLessThanOrEqual(rank(trip, entered));
      }),
      { numRuns: 30 },
    );
  });

  const cases = [...orderCases('windows.json'), ...orderCases('windows-published.json')];
  it.skipIf(cases.length === 0)(
    'keeps every window and finds 95% of proven optima (skipped unless ROUTE_CASES names their folder)',
    () => {
      const solved = cases.filter((trip) => {
        const order = bestDropOrder(trip.metres, trip);
        expect(lateSeconds(trip, order), trip.name).toBe(0);
        return pathMetres(trip.metres, order) === trip.optimum;
      });
      expect(solved.length / cases.length).toBeGreaterThanOrEqual(0.95);
    },
  );
});
