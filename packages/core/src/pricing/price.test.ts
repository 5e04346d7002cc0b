import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ORDER_TYPES } from '../orders/schedule.ts';
import { billableKm } from './distance.ts';
import { priceLines } from './price-lines.ts';
import { priceTrip } from './price.ts';
import { SAMPLE_RATE_CARD } from './rate-card.ts';
import { VEHICLES } from './vehicles.ts';

const motorcycle = (distanceKm: number, voucherValueCents?: number) =>
  priceTrip(SAMPLE_RATE_CARD, {
    type: 'now',
    vehicle: 'motorcycle',
    distanceKm,
    drops: 1,
    voucherValueCents,
  });

describe('a price', () => {
  it.each([
    ['motorcycle', 10, 1, 'emergency', [500, 600, 0, 550, 1650]],
    ['motorcycle', 5.2, 1, 'now', [500, 312, 0, 0, 812]],
    ['car', 23.5, 3, 'now', [800, 1880, 600, 0, 3280]],
    ['van', 62, 18, 'now', [2500, 9300, 5100, 0, 16900]],
    ['lorry', 7.3, 1, 'emergency', [4500, 1825, 0, 3163, 9488]],
  ] as const)(
    'is right for a %s over %d km to %d drops, %s',
    (vehicle, distanceKm, drops, type, cents) => {
      const price = priceTrip(SAMPLE_RATE_CARD, { vehicle, distanceKm, drops, type });
      const { baseCents, distanceCents, stopsCents, emergencyCents, totalCents } = price;
      expect([baseCents, distanceCents, stopsCents, emergencyCents, totalCents]).toEqual(cents);
    },
  );

  it('always has whole lines that sum to a total that can be charged', () => {
    const cents = fc.nat(5000);
    const rates = fc.record({
      baseCents: cents,
      perKmCents: cents,
      extraStopCents: cents,
      scheduledSlotCents: cents,
    });
    const trips = fc.record({
      type: fc.constantFrom(...ORDER_TYPES),
      vehicle: fc.constantFrom(...VEHICLES),
      distanceKm: fc.double({ min: 0, max: 500, noNaN: true }),
      drops: fc.integer({ min: 1, max: 24 }),
      voucherValueCents: fc.nat(20_000),
    });
    fc.assert(
      fc.property(rates, trips, ({ baseCents, perKmCents, ...fees }, trip) => {
        const card = { ...structuredClone(SAMPLE_RATE_CARD), ...fees };
        Object.assign(card.vehicles[trip.vehicle], { baseCents, perKmCents });
        const price = priceTrip(card, trip);
        const lines = priceLines(price, trip.type).map((line) => line.cents);

        expect(lines.every(Number.isInteger)).toBe(true);
        expect(lines.reduce((sum, line) => sum + line)).toBe(price.totalCents);
        expect(price.priceCents - price.discountCents).toBe(price.totalCents);
        expect(price.totalCents === 0 || price.totalCents >= 50).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });

  it('caps a voucher at the price, and says how much is lost', () => {
    expect(motorcycle(5, 1000)).toMatchObject({
      voucherCents: 800,
      voucherLostCents: 200,
      totalCents: 0,
    });
  });

  it('waives a remainder too small to charge, on its own line', () => {
    const price = motorcycle(8.8, 1000);
    expect(price).toMatchObject({ waivedCents: 28, discountCents: 1028, totalCents: 0 });
    expect(priceLines(price, 'now').at(-1)).toMatchObject({ kind: 'waived', amount: '−S$0.28' });
  });

  it('calls the slot of a scheduled trip free, and leaves it blank otherwise', () => {
    const slot = (type) =>
      priceLines(motorcycle(5), type).find(({ kind }) => kind === 'slot')?.amount;
    expect([slot('scheduled'), slot('now')]).toEqual(['Free', '–']);
  });
});

describe('a distance', () => {
  it('rounds half up to 0.1 km at every metre, and is never 0', () => {
    for (let metres = 0; metres <= 100_000; metres += 1) {
      const tenths = Math.max(1, Math.floor((metres + 50) / 100));
      if (billableKm(metres / 1000) !== tenths / 10) expect.fail(`${metres} m`);
    }
    expect(billableKm(1.15)).toBe(1.2);
  });
});
