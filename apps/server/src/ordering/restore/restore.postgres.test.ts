import { api, DAY, dispatchApi, HOUR, MINUTE, sandboxApi, supportOrdersApi } from '@hantar/core';
import { asSupport, balanceOf, refund, startTestDemo, TestDriver } from '@hantar/testing';
import { execa } from 'execa';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { readMarker, setMarker } from '../../platform/markers.ts';

/** The demo keeps its clock in the database, but no restore turns a real clock back. */
const CLOCK = 'demo_clock_offset';

let demo, customer, support;
beforeEach(async () => {
  demo = await startTestDemo({ frozenClock: true, environment: { LOG_LEVEL: 'silent' } });
  customer = await demo.signUp();
  support = asSupport(demo);
});
afterEach(() => demo.close());

/** Dumps the database. The result restores it 20 minutes later, and leaves the gateways' books alone. */
async function backUp() {
  const url = demo.server.services.config.databaseUrl;
  const dump = await execa('pg_dump', ['--format=custom', url], {
    encoding: 'buffer',
    stripFinalNewline: false,
  });
  return async () => {
    await demo.advance(20 * MINUTE);
    const { db } = demo.server.services;
    const lead = await readMarker(db, CLOCK);
    await demo.restart(async () => {
      await execa('psql', [url, '-c', 'drop schema public, drizzle cascade; create schema public']);
      await execa('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${url}`], {
        input: dump.stdout,
      });
      await setMarker(db, CLOCK, lead!);
    });
    await demo.advance(0);
  };
}

const books = () => demo.call(sandboxApi.books);
const cancel = (params) => customer.call(api.orders.cancel, { params });
const start = ({ id }, method) =>
  customer.call(api.payments.create, { body: { orderId: id, method } });
const settle = (params, outcome) =>
  support(supportOrdersApi.settlePaused, { params, body: { outcome } });
const idsOf = (orders) => orders.map(({ id }) => id).sort();
const paused = async () => idsOf((await support(supportOrdersApi.paused, { query: {} })).items);
const offered = async () =>
  idsOf((await new TestDriver(demo).call(dispatchApi.offers, { query: {} })).items);
const tomorrow = () => ({
  type: 'scheduled',
  scheduledAt: new Date(+demo.clock.now() + DAY).toISOString(),
});

test('orders delivered since the backup are neither refunded nor offered, however they were paid', async () => {
  const [paid, byCard, byPayNow] = [
    await customer.bookPaid(),
    await customer.book(),
    await customer.book(),
  ];
  await start(byCard, 'card');
  await start(byPayNow, 'paynow');
  const restore = await backUp();
  await customer.pay(byCard);
  await customer.pay(byPayNow, 'paynow');
  const all = [paid, byCard, byPayNow];
  for (const { id } of all) await demo.drive(id, 'completed');
  await refund(demo, paid, 300);
  const [before, points] = [await books(), await balanceOf(customer)];
  const { version } = await customer.order(paid.id);

  await restore();
  expect(await offered()).toEqual([]);
  await demo.advance(2 * DAY);
  expect(await paused()).toEqual(idsOf(all));
  expect((await customer.order(paid.id)).version).toBeGreaterThan(version);
  await expect(cancel(paid)).rejects.toThrow(/paused/);
  const { items: news } = await customer.call(api.notifications.list, { query: {} });
  expect(news.filter(({ title }) => title === 'We are checking your order')).toHaveLength(3);

  for (const order of [...all, paid]) {
    expect(await settle(order, 'delivered')).toMatchObject({
      status: 'completed',
      stops: [{ status: 'done' }, { status: 'done' }],
    });
  }
  await expect(settle(paid, 'cancel')).rejects.toThrow(/not paused/);
  expect([await paused(), await books(), await balanceOf(customer)]).toEqual([[], before, points]);
});

test('refunds made since the backup are recorded, and none is paid again', async () => {
  const [scheduled, unpaid, ended] = [
    await customer.bookPaid(tomorrow()),
    await customer.book(),
    await customer.bookPaid(),
  ];
  await start(unpaid, 'paynow');
  await demo.drive(ended.id, 'completed');
  const abandoned = await customer.book();
  const code = await start(abandoned, 'paynow');
  await cancel(abandoned);
  const restore = await backUp();
  await cancel(scheduled);
  await cancel(await customer.pay(unpaid, 'paynow'));
  await refund(demo, ended, 200);
  await demo.call(sandboxApi.settlePayment, { params: code, body: { outcome: 'succeeded' } });
  const before = await books();

  await restore();
  await refund(demo, ended, 200);
  await demo.advance(HOUR);
  const refunds = [{ status: 'done' }];
  expect(await customer.order(scheduled.id)).toMatchObject({ status: 'cancelled', refunds });
  expect(await customer.order(unpaid.id)).toMatchObject({ status: 'cancelled', refunds });
  expect(await customer.order(ended.id)).toMatchObject({ refunds });
  expect(await customer.call(api.payments.get, { params: code })).toMatchObject({ refunds });
  expect([await paused(), await books()]).toEqual([[], before]);
});

test('new bookings, orders for later and drivers on the road go on with no word from support', async () => {
  const [later, unpaid, carried] = [
    await customer.bookPaid(tomorrow()),
    await customer.book(),
    await customer.bookPaid(),
  ];
  await start(unpaid, 'card');
  const driver = new TestDriver(demo);
  await driver.take(carried.id);
  const restore = await backUp();

  await restore();
  await driver.finish(carried.id, 0);
  await driver.deliver(carried.id, 1);
  await demo.drive((await customer.bookPaid()).id, 'completed');
  expect(await paused()).toEqual([]);
  await expect(customer.order(unpaid.id)).rejects.toMatchObject({ code: 'not_found' });
  await demo.jumpTo(later.matchingStartsAt);
  expect(await offered()).toEqual([later.id]);
});

test('support can cancel a paused order, or resume it with a search of full length', async () => {
  const [cancelled, resumed] = [await customer.bookPaid(), await customer.bookPaid()];
  const restore = await backUp();
  for (const { id } of [cancelled, resumed]) await new TestDriver(demo).take(id);

  await restore();
  await settle(cancelled, 'cancel');
  await settle(resumed, 'resume');
  await demo.advance(9 * MINUTE);
  expect([await offered(), (await books()).refundedCents]).toEqual([
    [resumed.id],
    cancelled.totalCents,
  ]);
  await demo.advance(MINUTE);
  expect(await customer.order(resumed.id)).toMatchObject({
    refunds: [{ reason: 'no_driver', status: 'done' }],
  });
});

test('no receipt number repeats, even if one backup is restored twice', async () => {
  const nextNumber = async () =>
    (await customer.call(api.payments.receipt, { params: await customer.bookPaid() })).number;
  const numbers = [await nextNumber()];
  const restore = await backUp();
  for (let round = 0; round < 2; round++) {
    numbers.push(await nextNumber(), await nextNumber());
    await restore();
  }
  numbers.push(await nextNumber());
  expect(new Set(numbers).size).toBe(6);
});
