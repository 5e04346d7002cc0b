import {
  api,
  DAY,
  MAX_DROPS,
  offersFor,
  ORDER_TYPES,
  pointBetween,
  priceLines,
  readDistance,
  repeatedStops,
  sandboxApi,
  VEHICLES,
} from '@hantar/core';
import { startTestDemo, STOPS, type TestCustomer, type TestDemo } from '@hantar/testing';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { giveVoucher } from '../../testing/index.ts';

let demo: TestDemo;
let customer: TestCustomer;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
  customer = await demo.signUp();
});
afterAll(() => demo.close());

const stopAt = (point) => ({ ...STOPS.orchard, ...point });
const totalFor = (estimate, vehicle) =>
  estimate.items.find((item) => item.vehicle === vehicle).totalCents;

/** Takes one trip from the calculator to the processor's books, noting the total at each step. */
async function totalsAlong({ type, vehicle, stops, optimise, voucherValueCents, method }) {
  const { rateCard } = await demo.call(api.meta.get);
  const byRoute = await demo.call(api.estimates.create, { body: { type, stops, optimise } });
  const distanceKm = readDistance(`${byRoute.route.distanceKm} km`).value;
  const trip = { type, distanceKm, drops: stops.length - 1 };
  const byDistance = await demo.call(api.estimates.create, { body: trip });
  const calculate = (changes) =>
    offersFor(rateCard, { ...trip, ...changes }).find((offer) => offer.vehicle === vehicle).price;
  const shown = calculate({ voucherValueCents });

  const voucher =
    voucherValueCents &&
    (await giveVoucher(demo.server.services, customer.user.id, voucherValueCents));
  const scheduledAt =
    type === 'scheduled' ? new Date(demo.clock.now().getTime() + DAY).toISOString() : undefined;
  const body = { type, vehicle, stops, optimise, scheduledAt, voucherId: voucher?.id };
  const quote = await customer.call(api.quotes.create, { body });
  const before = await demo.call(sandboxApi.books);
  const order = await customer.call(api.orders.create, { body: { quoteId: quote.id } });
  if (order.totalCents > 0) await customer.pay(order, method);
  const after = await demo.call(sandboxApi.books);

  return {
    listed: [
      calculate().totalCents,
      totalFor(byRoute, vehicle),
      totalFor(byDistance, vehicle),
      quote.priceCents,
    ],
    payable: [
      shown.totalCents,
      priceLines(shown, type).reduce((sum, line) => sum + line.cents, 0),
      quote.totalCents,
      order.totalCents,
      after.chargedCents - before.chargedCents,
    ],
  };
}

it('finds one total in the calculator, the estimate, the quote, the order and the charge', async () => {
  const between = (min, max) => fc.integer({ min, max }).map((units) => units / 1e5);
  const point = fc
    .record({ lat: between(130_000, 140_000), lng: between(10_372_000, 10_394_000) })
    .filter((at) => !demo.server.services.geo.whyUnserved(at));
  const stopsUpTo = (drops) =>
    fc.array(point.map(stopAt), { minLength: 2, maxLength: drops + 1, size: 'max' });
  const trips = fc.record({
    type: fc.constantFrom(...ORDER_TYPES),
    vehicle: fc.constantFrom(...VEHICLES),
    stops: fc
      .oneof(stopsUpTo(1), stopsUpTo(MAX_DROPS))
      .filter((stops) => repeatedStops(stops).length === 0),
    optimise: fc.boolean(),
    voucherValueCents: fc.constantFrom(undefined, undefined, 300, 1000, 5000),
    method: fc.constantFrom('card', 'google_pay', 'apple_pay', 'paynow'),
  });

  await fc.assert(
    fc.asyncProperty(trips, async (trip) => {
      const { listed, payable } = await totalsAlong(trip);
      expect(listed).toEqual(listed.map(() => listed[0]));
      expect(payable).toEqual(payable.map(() => payable[0]));
    }),
    { numRuns: 60, endOnFailure: true },
  );
});

/** Walks away from the pickup until the road is this long. */
async function stopsApart(km) {
  for (const towards of [STOPS.tampines, STOPS.angMoKio, STOPS.serangoon]) {
    for (let share = 0.2; share <= 1; share += 0.005) {
      const stops = [STOPS.orchard, stopAt(pointBetween(STOPS.orchard, towards, share))];
      const { distanceKm } = await demo.call(api.estimates.create, {
        body: { type: 'now', stops },
      });
      if (distanceKm === km) return stops;
      if (distanceKm > km + 1) break;
    }
  }
  throw new Error(`No trip of ${km} km was found.`);
}

it.each([
  { type: 'emergency', vehicle: 'lorry', km: 7.3, cents: 9488 },
  { type: 'now', vehicle: 'motorcycle', km: 5.2, cents: 812 },
])(
  'charges the $cents¢ that it shows for a $vehicle over $km km',
  async ({ km, cents, ...trip }) => {
    const { listed, payable } = await totalsAlong({ ...trip, stops: await stopsApart(km) });
    expect(new Set([...listed, ...payable])).toEqual(new Set([cents]));
  },
);
