import { expect, test } from 'vitest';
import { cheapestFit, offersFor } from './offers.ts';
import { SAMPLE_RATE_CARD } from './rate-card.ts';

const TRIP = { type: 'now', distanceKm: 10, drops: 1 };

function fitFor(parcel, card = SAMPLE_RATE_CARD) {
  return cheapestFit(offersFor(card, TRIP, parcel))?.vehicle;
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
  const offers = offersFor(SAMPLE_RATE_CARD, TRIP, { weightKg: 12, sizeCm: [100, 30, 30] });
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
