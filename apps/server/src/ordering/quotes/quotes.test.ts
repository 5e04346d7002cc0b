import { api, DAY } from '@hantar/core';
import { startTestDemo, STOPS, trip, type TestCustomer, type TestDemo } from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let demo: TestDemo;
let customer: TestCustomer;
beforeAll(async () => {
  demo = await startTestDemo();
  customer = await demo.signUp();
});
afterAll(() => demo.close());

const quote = (changes) => customer.call(api.quotes.create, { body: trip(changes) });
const { orchard, toaPayoh, serangoon, tampines } = STOPS;

describe('a quote', () => {
  it('takes 24 drop-offs and refuses a 25th', async () => {
    const stops = Array.from({ length: 26 }, (_, index) => (index % 2 ? toaPayoh : orchard));
    expect((await quote({ stops: stops.slice(0, 25) })).price.extraStops).toBe(23);
    await expect(quote({ stops })).rejects.toThrow('at most 24 drop-offs');
  });

  it('refuses two stops in a row at one place, and allows a return trip', async () => {
    await expect(quote({ stops: [orchard, toaPayoh, toaPayoh] })).rejects.toMatchObject({
      field: 'stops.2',
      message: 'Drop-off 2 is at the same place as the stop before it.',
    });
    expect((await quote({ stops: [orchard, toaPayoh, orchard] })).stops).toHaveLength(3);
  });

  it('says which stop is at sea or abroad', async () => {
    const at = (lat, lng) => quote({ stops: [orchard, { ...toaPayoh, lat, lng }] });
    await expect(at(1.26, 103.95)).rejects.toThrow('Drop-off 1 is in the sea');
    await expect(at(1.4927, 103.7414)).rejects.toThrow('Drop-off 1 is outside Singapore');
  });

  it('names the field that is wrong', async () => {
    await expect(
      quote({ stops: [orchard, { ...toaPayoh, contactPhone: '123' }] }),
    ).rejects.toMatchObject({
      code: 'invalid',
      field: 'stops.1.contactPhone',
    });
  });

  it('moves each contact with its stop when optimising', async () => {
    const stops = [orchard, tampines, toaPayoh, serangoon];
    const [entered, optimised] = [await quote({ stops }), await quote({ stops, optimise: true })];

    expect(optimised.distanceKm).toBeLessThan(entered.distanceKm);
    expect(optimised.stops.map(({ line, contactName }) => [line, contactName])).toEqual(
      [orchard, toaPayoh, serangoon, tampines].map(({ line, contactName }) => [line, contactName]),
    );
  });

  it('has a pickup time if, and only if, it is scheduled', async () => {
    const scheduledAt = new Date(demo.clock.now().getTime() + DAY).toISOString();
    await expect(quote({ type: 'scheduled' })).rejects.toThrow('Choose a pickup time');
    await expect(quote({ type: 'emergency', scheduledAt })).rejects.toMatchObject({
      code: 'bad_schedule',
    });
  });

  it('is swept away a day after it expires', async () => {
    const { id } = await quote({});
    await demo.advance(2 * DAY);
    await expect(customer.call(api.quotes.get, { params: { id } })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('an estimate', () => {
  it('prices all five vehicles by distance, with no sign-in', async () => {
    const { items } = await demo.call(api.estimates.create, {
      body: { type: 'emergency', distanceKm: 10, drops: 1 },
    });
    expect(items.map(({ totalCents }) => totalCents)).toEqual([1650, 2400, 3600, 6000, 10_500]);
  });

  it('needs either stops or a distance', async () => {
    await expect(demo.call(api.estimates.create, { body: { type: 'now' } })).rejects.toThrow(
      'either the stops or a distance',
    );
  });
});
