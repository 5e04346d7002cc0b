import {
  api,
  atTimeOfDay,
  DAY,
  dispatchApi,
  epochOf,
  MINUTE,
  SECOND,
  windowOn,
} from '@hantar/core';
import { createClient } from '@hantar/server';
import { startTestDemo, STOPS, trip } from '@hantar/testing';
import { afterAll, describe, expect, it } from 'vitest';

const demo = await startTestDemo({ frozenClock: true });
const customer = await demo.signUp();
const fleet = createClient(demo.url, demo.driverKey);
afterAll(() => demo.close());

const { orchard, toaPayoh, serangoon, tampines } = STOPS;
const day = demo.clock.now().getTime() + 2 * DAY;
const at = (time) => new Date(atTimeOfDay(day, time)).toISOString();
const within = (stop, from, to) => ({ ...stop, window: windowOn(day, { from, to }) });
const from = (time, ...drops) => ({
  type: 'scheduled',
  scheduledAt: at(time),
  optimise: true,
  stops: [orchard, ...drops],
});
const quote = (changes) => customer.call(api.quotes.create, { body: trip(changes) });
const adviceFor = async (body) =>
  (await demo.call(api.estimates.create, { body })).route.betterPickup;
const linesOf = (stops) => stops.map(({ line }) => line);

describe('arrival times', () => {
  it('allow 15 minutes for a driver to come, and end where the duration does', async () => {
    const { stops, legs, durationSeconds } = await quote({});
    const [pickup, drop] = stops.map(({ arrivesAt }) => epochOf(arrivesAt));
    expect(Math.floor((pickup - demo.clock.now().getTime()) / MINUTE)).toBe(15);
    expect(durationSeconds).toBe(180 + legs[0].seconds);
    expect(drop - pickup).toBe(durationSeconds * SECOND);
  });
});

describe('windows', () => {
  it('come before distance, and an early driver waits', async () => {
    const { stops } = await quote(
      from('10:00', within(toaPayoh, '14:00', '16:00'), within(tampines, '10:00', '12:00')),
    );
    expect(linesOf(stops)).toEqual(linesOf([orchard, tampines, toaPayoh]));
    expect(stops.map(({ isLate }) => isLate)).toEqual([false, false, false]);
    expect(stops[2].arrivesAt).toBe(at('14:00'));
  });

  it('that are missed are marked, and the pickup time on offer meets them', async () => {
    const drops = [within(toaPayoh, '11:00', '12:00'), within(tampines, '09:00', '10:00')];
    const late = await quote(from('13:00', ...drops));
    expect(late.stops.map(({ isLate }) => isLate)).toEqual([false, true, true]);

    const offer = await adviceFor(from('13:00', ...drops));
    const moved = { ...from('13:00', ...drops), scheduledAt: offer.at };
    expect(offer.lateStops).toBe(0);
    expect((await quote(moved)).stops.some(({ isLate }) => isLate)).toBe(false);
    expect(await adviceFor(moved)).toBeUndefined();
  });

  it('bring the offer of a later pickup that cuts the waiting', async () => {
    expect(await adviceFor(from('09:00', within(toaPayoh, '14:00', '16:00')))).toMatchObject({
      lateStops: 0,
      waitSeconds: 0,
    });
  });

  it.each([
    [{ from: at('12:00'), to: at('10:00') }, 'cannot end before it starts'],
    [{ from: '9999-01-01T00:00:00Z' }, 'opens over a day after the pickup'],
  ])('are refused with the reason: %j', async (window, reason) => {
    await expect(quote(from('10:00', { ...toaPayoh, window }))).rejects.toThrow(reason);
  });
});

describe('a return to the pickup', () => {
  it('stays last', async () => {
    const { stops } = await quote(from('10:00', tampines, toaPayoh, orchard));
    expect(stops.at(-1).line).toBe(orchard.line);
  });

  it('keeps the order entered when it comes midway', async () => {
    const request = from('10:00', tampines, orchard, serangoon, toaPayoh);
    const { stops, optimised } = await quote(request);
    expect([linesOf(stops), optimised]).toEqual([linesOf(request.stops), false]);
  });
});

describe('what is being sent', () => {
  const parcels = [{ name: 'Cake', count: 18, sizeCm: [26, 26, 15], upright: true }];

  it('is refused for a vehicle that cannot take it', async () => {
    await expect(quote({ parcels })).rejects.toThrow('This motorcycle cannot take');
  });

  it('reaches the order and the fleet, with the windows and times', async () => {
    const drop = { ...within(toaPayoh, '14:00', '16:00'), item: '2 cakes' };
    const order = await customer.bookPaid({ ...from('13:00', drop), vehicle: 'van', parcels });
    expect(order).toMatchObject({
      parcels,
      stops: [{ arrivesAt: at('13:00') }, { arrivesAt: at('14:00'), isLate: false }],
    });

    await demo.advance(epochOf(order.matchingStartsAt) - demo.clock.now().getTime());
    const { items } = await fleet(dispatchApi.offers, { query: {} });
    expect(items).toMatchObject([{ parcels, windows: [{ seq: 1, ...drop.window }] }]);
    await demo.drive(order.id, 'assigned');
    const job = await fleet(dispatchApi.job, { params: { id: order.id } });
    expect(job.stops[1].details).toMatchObject({ item: '2 cakes', window: drop.window });
  });
});
