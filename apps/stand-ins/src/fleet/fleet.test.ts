import { api, metresBetween, sandboxApi, SEARCH_LIMIT, SECOND, VEHICLES } from '@hantar/core';
import { createClient } from '@hantar/server';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestDemo, STOPS, type TestDemo } from '@hantar/testing';
import { Autopilot } from './autopilot.ts';
import { DriverApp } from './driver-app.ts';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterAll(() => demo.close());

function newAutopilot() {
  const call = createClient(demo.url, demo.server.services.config.partnerKeys.driver);
  return new Autopilot(new DriverApp(call), demo.clock);
}

async function play(autopilot: Autopilot, seconds: number) {
  await demo.advance(seconds * SECOND);
  await autopilot.tick();
}

const mishap = (id: string, mishap: string, on = demo) =>
  on.call(sandboxApi.playMishap, { params: { id }, body: { mishap } });

it('delivers once when told to by many calls at the same moment, and refuses none', async () => {
  const customer = await demo.signUp();
  const { id } = await customer.bookPaid();
  await Promise.all(Array.from({ length: 8 }, () => demo.drive(id, 'completed')));
  const { timeline } = await customer.order(id);
  expect(timeline.filter(({ move }) => move === 'complete')).toHaveLength(1);
});

describe('automatic drivers', () => {
  it('accept after a few seconds, leave 30 before pickup, and deliver 4 km in about a minute', async () => {
    const customer = await demo.signUp();
    const { id } = await customer.bookPaid();
    const autopilot = newAutopilot();
    for (let second = 0; second < 130; second += 2) await play(autopilot, 2);

    const { timeline, stops, status } = await customer.order(id);
    const at = Object.fromEntries(timeline.map(({ move, at }) => [move, Date.parse(at) / SECOND]));
    expect(status).toBe('completed');
    expect(at.assign - at.pay).toBe(4);
    expect(at.pick_up - at.assign).toBeGreaterThanOrEqual(30);
    expect(at.complete - at.pick_up).toBeGreaterThan(40);
    expect(stops[1].proofPhotoUrl).not.toBeNull();
  });

  it('carry on from the same spot after a restart, and let a cancelled job go', async () => {
    const customer = await demo.signUp();
    const { id } = await customer.bookPaid();
    const cancelled = await customer.bookPaid();
    const where = async () =>
      (await customer.call(api.tracking.snapshot, { params: { id } })).location;
    const autopilot = newAutopilot();
    await play(autopilot, 4);
    const start = await where();
    await customer.call(api.orders.cancel, { params: { id: cancelled.id } });
    await play(autopilot, 14);
    await expect.poll(async () => metresBetween(start, await where())).toBeGreaterThan(200);
    const before = await where();

    await demo.restart();
    await newAutopilot().tick();
    expect(await where()).toEqual(before);
    expect((await customer.order(cancelled.id)).status).toBe('cancelled');
  });

  it('follow a change to a job that they hold', async () => {
    const customer = await demo.signUp();
    const order = await customer.bookPaid({ stops: [STOPS.orchard, STOPS.tampines] });
    const autopilot = newAutopilot();
    await play(autopilot, 4);
    await customer.change(order, { stops: [order.stops[0], STOPS.toaPayoh] });
    for (let second = 0; second < 180; second += 15) await play(autopilot, 15);

    expect(await customer.order(order.id)).toMatchObject({
      status: 'completed',
      stops: [{}, { line: STOPS.toaPayoh.line }],
    });
  });

  it('run by themselves, and still obey the sandbox', async ({ onTestFinished }) => {
    const auto = await startTestDemo({ environment: { STAND_INS: 'auto' } });
    onTestFinished(() => auto.close());
    const customer = await auto.signUp();
    const socket = await customer.connect();
    const ignored = await customer.bookPaid();
    await mishap(ignored.id, 'no_driver', auto);
    const { id } = await customer.bookPaid();
    await auto.advance(5 * SECOND);
    await socket.waitFor('driver:location', ({ orderId }) => orderId === id);

    await auto.drive(id, 'completed');
    expect((await customer.order(id)).status).toBe('completed');
    expect((await customer.order(ignored.id)).status).toBe('searching');
  });
});

describe('the sandbox', () => {
  it('has a driver for each vehicle', async () => {
    const customer = await demo.signUp();
    for (const vehicle of VEHICLES) {
      const { id } = await customer.bookPaid({ vehicle });
      await demo.drive(id, 'picked_up');
      await demo.drive(id, 'assigned');
      expect(await customer.order(id)).toMatchObject({ status: 'picked_up', driver: { vehicle } });
    }
  });

  it('says why it cannot drive an unpaid or cancelled order', async () => {
    const customer = await demo.signUp();
    await expect(demo.drive((await customer.book()).id, 'assigned')).rejects.toThrow(
      'not been paid',
    );
    const { id } = await customer.bookPaid();
    await customer.call(api.orders.cancel, { params: { id } });
    await expect(demo.drive(id, 'completed')).rejects.toThrow('cancelled');
  });

  it.each([
    [['drop_out'], ['assign', 'drop_out', 'find_no_driver']],
    [['no_driver'], ['find_no_driver']],
    [
      ['failed_drop', 'failed_drop'],
      ['assign', 'pick_up', 'depart', 'fail_every_drop'],
    ],
    [
      ['vanish', 'write_off'],
      ['assign', 'lose_driver'],
    ],
  ])('plays %j', async (mishaps, moves) => {
    const customer = await demo.signUp();
    const { id } = await customer.bookPaid({
      stops: [STOPS.orchard, STOPS.toaPayoh, STOPS.serangoon],
    });
    for (const each of mishaps) await mishap(id, each);
    await demo.advance(SEARCH_LIMIT);
    expect((await customer.order(id)).timeline.map(({ move }) => move)).toEqual(['pay', ...moves]);
  });
});
