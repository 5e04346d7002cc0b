import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cheapestFit, offersFor } from './offers.ts';
import { packsInto } from './packing.ts';
import { SAMPLE_RATE_CARD } from './rate-card.ts';

const TRIP = { type: 'now', distanceKm: 10, drops: 1 };

function fitFor(parcel, card = SAMPLE_RATE_CARD) {
  return cheapestFit(offersFor(card, TRIP, [{ count: 1, ...parcel }]))?.vehicle;
}

test.each([
  [{}, 'motorcycle'],
  [{ weightKg: 8, sizeCm: [40, 25, 25] }, 'motorcycle'],
  [{ weightKg: 8.001 }, 'car'],
  [{ sizeCm: [26, 26, 26] }, 'car'],
  [{ weightKg: 1, sizeCm: [5, 111, 5] }, 'van'],
  [{ weightKg: 1200 }, 'lorry'],
  [{ weightKg: 1201 }, undefined],
  [{ sizeCm: [171, 171, 10] }, undefined],
])('the cheapest fit for %j is %s', (parcel, vehicle) => {
  expect(fitFor(parcel)).toBe(vehicle);
});

test.each([
  [290, 140, 170],
  [290, 170, 140],
  [140, 290, 170],
  [140, 170, 290],
  [170, 290, 140],
  [170, 140, 290],
])('a parcel fits whichever way it is measured: %d × %d × %d', (...sizeCm) => {
  expect(fitFor({ sizeCm })).toBe('lorry');
});

test('each vehicle that cannot take the parcel says why', () => {
  const offers = offersFor(SAMPLE_RATE_CARD, TRIP, [
    { count: 1, weightKg: 12, sizeCm: [100, 30, 30] },
  ]);
  expect(offers.map(({ misfit }) => misfit)).toEqual([
    'Too big and heavy: takes 40 × 25 × 25 cm · 8 kg',
    'Too big: takes 70 × 50 × 50 cm',
    undefined,
    undefined,
    undefined,
  ]);
});

test('a larger vehicle is the cheapest fit when the rate card makes it so', () => {
  const card = structuredClone(SAMPLE_RATE_CARD);
  card.vehicles.van.baseCents = 0;
  expect(fitFor({ weightKg: 12 }, card)).toBe('van');
});

const CAKE = { sizeCm: [26, 26, 15], weightKg: 1.5, upright: true };

test.each([
  ['80 small things that weigh exactly the limit', { count: 80, weightKg: 0.1 }, 'motorcycle'],
  ['a tall box on its side', { sizeCm: [20, 20, 40] }, 'motorcycle'],
  ['a tall box upright', { sizeCm: [20, 20, 40], upright: true }, 'car'],
  ['18 cakes in stacks', { ...CAKE, count: 18 }, 'mpv'],
  ['12 cakes side by side', { ...CAKE, count: 12, nothingOnTop: true }, 'mpv'],
  ['18 cakes side by side', { ...CAKE, count: 18, nothingOnTop: true }, 'van'],
  ['3 cakes, two high', { ...CAKE, count: 3, nothingOnTop: true, stacksTo: 2 }, 'car'],
  ['5 cakes, two high', { ...CAKE, count: 5, nothingOnTop: true, stacksTo: 2 }, 'mpv'],
])('the vehicle is chosen for %s', (_, parcel, vehicle) => {
  expect(fitFor(parcel)).toBe(vehicle);
});

test('a delicate pile carries only its own kind', () => {
  const cakes = (count) => ({ ...CAKE, count, nothingOnTop: true, stacksTo: 2 });
  expect(packsInto([26, 26, 50], [cakes(2)])).toBe(true);
  expect(packsInto([26, 26, 50], [cakes(1), { sizeCm: [5, 5, 5], count: 1 }])).toBe(false);
});

test('things that each fit may not fit together, and a mattress stands beside a sofa', () => {
  const lorry = SAMPLE_RATE_CARD.vehicles.lorry.maxSizeCm;
  const one = (...sizeCm) => ({ sizeCm, count: 1 });
  expect(packsInto(lorry, [one(200, 90, 85), one(190, 152, 25)])).toBe(true);
  expect(packsInto(lorry, [one(200, 100, 100), one(190, 100, 100)])).toBe(false);
});

test('a load that fits takes no more room than the hold has, and a plain grid always fits', () => {
  const size = (max) => fc.tuple(...Array(3).fill(fc.integer({ min: 1, max })));
  const flags = { upright: fc.boolean(), nothingOnTop: fc.boolean() };
  const boxes = fc.record({ sizeCm: size(60), count: fc.integer({ min: 1, max: 40 }), ...flags });
  const volume = ([a, b, c]) => a * b * c;
  const property = fc.property(size(200), fc.array(boxes, { minLength: 1 }), (hold, cargo) => {
    const taken = cargo.reduce((sum, { sizeCm, count }) => sum + volume(sizeCm) * count, 0);
    expect(packsInto(hold, cargo) && taken > volume(hold)).toBe(false);

    const [{ sizeCm }] = cargo;
    const count = volume(hold.map((side, axis) => Math.floor(side / sizeCm[axis])));
    expect(packsInto(hold, [{ sizeCm, count: Math.max(0, count - 1), upright: true }])).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
