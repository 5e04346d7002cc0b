import { api, dispatchApi, HOUR, MAX_PROOF_BYTES, MINUTE, SEARCH_LIMIT } from '@hantar/core';
import { createClient } from '@hantar/stand-ins';
import { startTestDemo, STOPS, TestDriver, type TestDemo } from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterAll(() => demo.close());

const THREE_DROPS = [STOPS.orchard, STOPS.toaPayoh, STOPS.serangoon, STOPS.angMoKio];
const fromNow = (milliseconds: number) => new Date(demo.clock.now().getTime() + milliseconds);

async function paidOrder(changes = {}) {
  const customer = await demo.signUp();
  const { id } = await customer.bookPaid(changes);
  const order = () => customer.order(id);
  const moves = async () => (await order()).timeline.map(({ move }) => move);
  return { customer, id, order, moves, driver: new TestDriver(demo) };
}

async function pickedUp(changes = {}) {
  const job = await paidOrder(changes);
  await job.driver.take(job.id);
  await job.driver.finish(job.id, 0);
  return job;
}

async function offered(vehicle?: 'van') {
  const { items } = await new TestDriver(demo).call(dispatchApi.offers, { query: { vehicle } });
  return items.map(({ id }) => id);
}

describe('matching', () => {
  it('offers emergencies first, then the longest waiting, for the vehicle asked', async () => {
    const first = await paidOrder({ vehicle: 'van' });
    const second = await paidOrder({ vehicle: 'van' });
    const urgent = await paidOrder({ vehicle: 'van', type: 'emergency' });
    await paidOrder({ vehicle: 'car' });
    await first.customer.book({ vehicle: 'van' });

    expect(await offered('van')).toEqual([urgent.id, first.id, second.id]);
    await expect(first.driver.take(first.id)).rejects.toMatchObject({ field: 'vehicle' });
  });

  it('shows addresses and contacts only while a driver holds the job', async () => {
    const { id, driver } = await paidOrder();
    const seen = async () =>
      JSON.stringify([
        await driver.call(dispatchApi.offers, { query: {} }),
        await driver.call(dispatchApi.job, { params: { id } }),
      ]);
    expect(await seen()).not.toMatch(/Contact|8123|ION/);
    await driver.take(id);
    expect(await seen()).toContain('+6581234501');
    await driver.finish(id, 0);
    await driver.deliver(id, 1);
    expect(await seen()).not.toMatch(/Contact|\+658123|ION/);
  });

  it('opens a scheduled job 30 minutes before its slot, and holds the pickup until the slot', async () => {
    const slot = fromNow(2 * HOUR);
    const { id, driver } = await paidOrder({ type: 'scheduled', scheduledAt: slot.toISOString() });
    await demo.jumpTo(slot.getTime() - 30 * MINUTE - 1);
    expect(await offered()).not.toContain(id);
    await expect(demo.drive(id, 'assigned')).rejects.toMatchObject({ code: 'too_early' });

    await demo.advance(1);
    expect(await offered()).toContain(id);
    await driver.take(id);
    await demo.jumpTo(slot.getTime() - 1);
    await expect(driver.finish(id, 0)).rejects.toMatchObject({ code: 'too_early' });
    await demo.advance(1);
    expect(await driver.finish(id, 0)).toMatchObject({ status: 'picked_up' });
  });

  it('fails and refunds an order that finds no driver in 10 minutes, even across a restart', async () => {
    const { order } = await paidOrder();
    await demo.restart();
    await demo.advance(SEARCH_LIMIT - 1);
    expect((await order()).status).toBe('searching');
    await demo.advance(1);
    const { status, refunds, totalCents } = await order();
    expect(status).toBe('failed');
    expect(refunds).toMatchObject([{ amountCents: totalCents }]);
  });

  it('refuses a driver after the limit, although the timer has not run', async () => {
    const { id, driver, moves } = await paidOrder();
    await demo.clock.moveTo(fromNow(SEARCH_LIMIT));
    await expect(driver.take(id)).rejects.toMatchObject({ code: 'job_gone' });
    expect(await moves()).not.toContain('assign');
  });

  it('gives a job to one of several drivers who take it at once', async () => {
    const { id, order, moves } = await paidOrder();
    const drivers = Array.from({ length: 5 }, () => new TestDriver(demo));
    const results = await Promise.allSettled(drivers.map((driver) => driver.take(id)));
    const winners = drivers.filter((_, index) => results[index].status === 'fulfilled');
    expect(winners.map(({ driverId }) => driverId)).toEqual([(await order()).driverId]);
    expect(await moves()).toEqual(['pay', 'assign']);
  });

  it('lets only one of a cancellation and a pickup happen', async () => {
    for (let round = 0; round < 5; round++) {
      const { id, customer, driver, order } = await paidOrder();
      await driver.take(id);
      const [cancel, pickup] = await Promise.allSettled([
        customer.call(api.orders.cancel, { params: { id } }),
        driver.finish(id, 0),
      ]);
      const { status, refunds } = await order();
      expect([cancel.status, pickup.status, status, refunds.length]).toBeOneOf([
        ['fulfilled', 'rejected', 'cancelled', 1],
        ['rejected', 'fulfilled', 'picked_up', 0],
      ]);
    }
  });

  it('searches for a fresh 10 minutes when a driver drops out', async () => {
    const { id, driver, order, moves } = await paidOrder();
    await demo.advance(9 * MINUTE);
    await driver.take(id);
    await driver.arrive(id, 0);
    await driver.dropOut(id);
    await driver.dropOut(id);
    await expect(driver.finish(id, 0)).rejects.toMatchObject({ code: 'job_gone' });

    await demo.advance(SEARCH_LIMIT - 1);
    const searching = await order();
    expect(searching).toMatchObject({ status: 'searching', driver: null });
    expect(searching.stops[0].status).toBe('pending');
    await demo.advance(1);
    expect(await moves()).toEqual(['pay', 'assign', 'drop_out', 'find_no_driver']);
  });
});

describe('a job', () => {
  it('changes nothing when any step is repeated', async () => {
    const { id, driver, order, moves } = await paidOrder();
    const { driverId } = driver;
    const steps = [
      () => driver.take(id),
      () => driver.arrive(id, 0),
      () => driver.finish(id, 0),
      () => driver.call(dispatchApi.depart, { params: { id }, body: { driverId } }),
      () => driver.arrive(id, 1),
      () => driver.deliver(id, 1),
    ];
    for (const step of steps) {
      await step();
      const once = await order();
      await step();
      expect(await order()).toEqual(once);
    }
    for (const late of steps.slice(1)) await late();
    expect(await moves()).toEqual(['pay', 'assign', 'pick_up', 'depart', 'complete']);
  });

  it('takes stops in order, with a photo, from its own driver', async () => {
    const { id, driver } = await pickedUp({ stops: THREE_DROPS });
    await expect(driver.arrive(id, 2)).rejects.toThrow('Drop-off 1 comes first.');
    await expect(driver.arrive(id, 9)).rejects.toMatchObject({ code: 'not_found' });
    await expect(driver.finish(id, 1)).rejects.toMatchObject({ code: 'proof_needed' });
    await expect(driver.dropOut(id)).rejects.toMatchObject({ code: 'wrong_status' });
    await expect(new TestDriver(demo).deliver(id, 1)).rejects.toMatchObject({ code: 'job_gone' });
  });

  it('goes on after a failed drop-off, and completes if any was made', async () => {
    const { id, driver, order } = await pickedUp({ stops: THREE_DROPS });
    await driver.fail(id, 1, 'Gate locked');
    await driver.deliver(id, 2);
    await driver.fail(id, 3);
    const { status, stops, refunds } = await order();
    expect([status, refunds]).toEqual(['completed', []]);
    expect(stops.map((stop) => stop.status)).toEqual(['done', 'failed', 'done', 'failed']);
    expect(stops[1].failureReason).toBe('Gate locked');
  });

  it('fails, and earns nothing, if no drop-off was made', async () => {
    const { id, driver, order } = await pickedUp();
    await driver.fail(id, 1);
    expect(await order()).toMatchObject({ status: 'failed', pointsEarned: 0, refunds: [] });
  });

  it('never revives once support has ended it', async () => {
    const { id, driver, moves } = await pickedUp();
    const support = createClient(demo.url, demo.server.services.config.partnerKeys.support);
    const input = { params: { id } };
    await expect(driver.call(dispatchApi.failOrder, input)).rejects.toMatchObject({
      code: 'bad_key',
    });
    await support(dispatchApi.failOrder, input);
    await support(dispatchApi.failOrder, input);
    await expect(driver.deliver(id, 1)).rejects.toMatchObject({ code: 'job_gone' });
    expect(await moves()).toEqual(['pay', 'assign', 'pick_up', 'lose_driver']);
  });

  it('refuses a photo that is not one, or is too large', async () => {
    const { id, driver } = await pickedUp();
    const svg = btoa('<svg xmlns="http://www.w3.org/2000/svg"></svg>');
    const huge = Buffer.alloc(MAX_PROOF_BYTES + 1).toString('base64');
    await expect(driver.upload(id, 1, svg)).rejects.toThrow('JPEG, PNG or WebP');
    await expect(driver.upload(id, 1, '')).rejects.toThrow('JPEG, PNG or WebP');
    await expect(driver.upload(id, 1, 'not base64!')).rejects.toThrow('Base64');
    await expect(driver.upload(id, 1, huge)).rejects.toMatchObject({ code: 'too_large' });
  });
});
