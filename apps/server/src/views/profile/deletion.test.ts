import { randomUUID } from 'node:crypto';
import {
  api,
  DAY,
  dispatchApi,
  formatCode,
  HOUR,
  MINUTE,
  PAYMENT_WINDOW,
  processorApi,
  sandboxApi,
  SOCKET_SIGNED_OUT,
  supportBirthdayApi,
  supportChatApi,
  supportPaymentsApi,
  supportRewardsApi,
} from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import {
  asSupport,
  deliver,
  leave,
  refund,
  requestCode,
  requestResetToken,
  startTestDemo,
  STOPS,
  submitCard,
  TEST_PASSWORD,
  TestDriver,
  trip,
  type TestCustomer,
} from '@hantar/testing';
import { afterAll, describe, expect, test } from 'vitest';
import { createClient } from '../../platform/http/client.ts';
import { everyRow } from '../../testing/rows.ts';

const demo = await startTestDemo({ frozenClock: true });
afterAll(() => demo.close());

const { db, config } = demo.server.services;
const support = asSupport(demo);
const processor = createClient(config.payments.PROCESSOR_URL, config.payments.PROCESSOR_KEY);

const blockOf = async ({ call }: TestCustomer) => (await call(api.me.deletionCheck)).block;
const outcomeOf = (call: Promise<unknown>) =>
  call.then(
    () => 'done',
    ({ code }) => code,
  );

async function tablesHolding(text: string) {
  const rows = await everyRow(db);
  const holders = rows.filter((row) => row.text.toLowerCase().includes(text.toLowerCase()));
  return [...new Set(holders.map(({ table }) => table))];
}

async function payByCard({ call }: TestCustomer, orderId: string, number: string) {
  const { sheet } = await call(api.payments.create, { body: { orderId, method: 'card' } });
  await submitCard(sheet, number, true);
  await call(api.payments.check, { params: { id: orderId } });
}

test('afterwards no row or photo holds anything of the person, and the accounts still add up', async () => {
  const referrer = await demo.signUp();
  const details = { name: 'Zubaidah Quek', email: 'zq.bakes@example.com', birthday: '1987-09-23' };
  const customer = await demo.signUp({ ...details, referralCode: referrer.user.referralCode });
  const { call, user } = customer;
  const friend = await demo.signUp({ referralCode: user.referralCode });
  await deliver(demo, friend);
  const phone = '91827364';
  await call(api.auth.changePhone, { body: { phone, code: await requestCode(demo, phone) } });
  await demo.advance(MINUTE);
  await requestCode(demo, phone);
  await requestResetToken(demo, details.email);
  await support(supportBirthdayApi.correct, { params: user, body: { birthday: '1987-09-24' } });

  const contact = { contactName: 'Xavier Thambiah', contactPhone: '+6598761234', unit: '#17-891' };
  const home = { ...contact, line: 'Kingfisher Lodge', lat: 1.36917, lng: 103.84843 };
  const shop = {
    ...contact,
    line: 'Pandan Bakery',
    lat: 1.35073,
    lng: 103.87221,
    note: 'Gate code',
  };
  const stops = [home, shop, { ...STOPS.tampines, mergedContacts: [contact] }];
  await call(api.addresses.create, { body: { ...home, label: 'Hideaway' } });
  await call(api.quotes.create, { body: trip({ stops }) });

  const order = await customer.book({ stops });
  await payByCard(customer, order.id, TEST_CARDS.succeeds);
  const driver = new TestDriver(demo);
  const [approach, leg] = (await driver.take(order.id, STOPS.orchard)).stops.map(
    (stop) => stop.leg,
  );
  const socket = await customer.connect();
  await socket.say(order.id, 'Mind the parrot');
  await driver.say(order.id, 'Which lift lobby?');
  await socket.say('support', 'My invoice is wrong');
  const reply = { clientId: randomUUID(), body: 'Sorry about that' };
  await support(supportChatApi.send, { params: user, body: reply });
  await driver.finish(order.id, 0);
  await driver.deliver(order.id, 1);
  await driver.fail(order.id, 2, 'Guard dog in the yard');
  const [link] = (await call(api.tracking.links, { params: order })).items;
  const photo = Buffer.from(await (await fetch(`${link.url}/proof`)).arrayBuffer());

  await demo.givePoints(customer, 1000);
  const redemption = { params: { id: 'tote-bag' }, body: { address: home } };
  const sent = await call(api.rewards.redeem, redemption);
  await support(supportRewardsApi.settleShipment, { params: sent, body: { status: 'sent' } });
  await call(api.rewards.redeem, redemption);

  const traces = [
    ...[
      'Zubaidah',
      'Quek',
      'zq.bakes',
      phone,
      '1987-09-24',
      '24 Sep',
      '2027-09-24',
      '2027-09-23T16',
    ],
    ...[
      'Xavier',
      '98761234',
      '#17-891',
      'Kingfisher',
      'Pandan',
      'Hideaway',
      '1.36917',
      '103.87221',
    ],
    ...['Gate code', 'parrot', 'lift lobby', 'invoice', 'Sorry about', 'Guard dog', '"4242"'],
    ...[approach, leg].map(({ line }) => JSON.stringify(line)),
    `${order.id}/stops/1/proof`,
    link.url.split('/').at(-1),
    photo.toString('hex'),
  ];
  const found = async () => {
    const text = (await everyRow(db)).map((row) => row.text).join();
    return traces.filter((trace) => text.includes(trace));
  };
  // The friend's parcel has the same test photo and card, which would hide a failure.
  await leave(friend);
  expect(await found()).toEqual(traces);
  const books = await demo.call(sandboxApi.books);

  const headers = { authorization: `Bearer ${customer.token}` };
  expect((await fetch(`${demo.url}/me`, { method: 'DELETE', headers })).status).toBe(200);

  expect(await found()).toEqual([]);
  expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
  expect(await outcomeOf(customer.me())).toBe('signed_out');
  await demo.advance(DAY);
  expect(await processor(processorApi.listCards, { params: user })).toEqual([]);
  expect(await outcomeOf(driver.call(dispatchApi.job, { params: order }))).toBe('not_found');
  expect(await demo.call(sandboxApi.books)).toEqual(books);

  await refund(demo, order);
  expect((await demo.call(sandboxApi.books)).refundedCents).toBe(
    books.refundedCents + order.totalCents,
  );
  expect(await found()).toEqual([]);
  await demo.advance(2 * DAY);
  // A table that is new here either erases its rows or is meant to keep them.
  expect(await tablesHolding(user.id)).toEqual([
    'identity_hashes',
    'issued_receipts',
    'orders',
    'payments',
    'points_entries',
    'referrals',
    'scratch_cards',
    'shipments',
    'users',
  ]);
  expect((await demo.signUp(details)).user).toMatchObject({ pointsBalance: 0 });
});

describe('deletion waits, and says why,', () => {
  test('for an order that is unpaid, scheduled or under way', async () => {
    const customer = await demo.signUp();
    async function expectBlockedBy({ id, reference }) {
      expect(await blockOf(customer)).toMatchObject({ code: 'order_unfinished', orderId: id });
      await expect(leave(customer)).rejects.toThrow(
        `Order ${formatCode(reference)} is not finished`,
      );
    }

    await expectBlockedBy(await customer.book());
    await demo.advance(PAYMENT_WINDOW);
    const scheduledAt = new Date(demo.clock.now().getTime() + DAY).toISOString();
    const scheduled = await customer.bookPaid({ type: 'scheduled', scheduledAt });
    await expectBlockedBy(scheduled);
    await customer.call(api.orders.cancel, { params: scheduled });
    const carried = await customer.bookPaid();
    await demo.drive(carried.id, 'picked_up');
    await expectBlockedBy(carried);
    expect((await customer.order(carried.id)).stops).toHaveLength(2);

    await demo.drive(carried.id, 'completed');
    expect(await blockOf(customer)).toBeNull();
    await leave(customer);
  });

  test('for a refund that has not been sent', async () => {
    const customer = await demo.signUp();
    const order = await customer.book();
    await payByCard(customer, order.id, TEST_CARDS.refundsSlowly);
    await customer.call(api.orders.cancel, { params: order });
    expect(await blockOf(customer)).toMatchObject({ code: 'refund_pending', orderId: order.id });
    await demo.advance(HOUR);
    expect(await blockOf(customer)).toBeNull();
  });
});

describe('deletion in a race', () => {
  const ROUNDS = 6;

  /** Starts the calls at once, with another one first in each round. */
  async function race(round: number, calls: (() => Promise<unknown>)[]) {
    const outcomes = [];
    await Promise.all(
      calls.map(async (_, turn) => {
        const index = (turn + round) % calls.length;
        outcomes[index] = await outcomeOf(calls[index]());
      }),
    );
    return outcomes;
  }

  test('with a new order lets exactly one of them through', async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const customer = await demo.signUp();
      const { id: quoteId } = await customer.call(api.quotes.create, { body: trip() });
      const outcomes = await race(round, [
        () => leave(customer),
        () => customer.call(api.orders.create, { body: { quoteId } }),
      ]);
      expect([
        ['done', 'signed_out'],
        ['order_unfinished', 'done'],
      ]).toContainEqual(outcomes);
    }
  });

  test('with other writes leaves none of them behind', async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const customer = await demo.signUp();
      const { call, user } = customer;
      const line = randomUUID();
      const stop = { ...STOPS.orchard, line };
      const outcomes = await race(round, [
        () => leave(customer),
        () => call(api.quotes.create, { body: trip({ stops: [stop, STOPS.tampines] }) }),
        () => call(api.addresses.create, { body: { ...stop, label: 'Home' } }),
        () => call(api.me.update, { body: { name: line } }),
        () => support(supportChatApi.send, { params: user, body: { clientId: line, body: line } }),
        () => demo.call(api.auth.signIn, { body: { email: user.email, password: TEST_PASSWORD } }),
      ]);
      expect(outcomes[0]).toBe('done');
      expect(outcomes).not.toContain('fault');
      expect(await tablesHolding(line)).toEqual([]);
      expect(await tablesHolding(user.id)).not.toContain('sessions');
    }
  });

  test('with a refund by support still pays the refund', async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const customer = await demo.signUp();
      const order = await customer.bookPaid();
      await demo.drive(order.id, 'completed');
      const { payment } = await customer.order(order.id);
      const [leaving, refunding] = await race(round, [
        () => leave(customer),
        () => support(supportPaymentsApi.refund, { params: order, body: { key: randomUUID() } }),
      ]);
      expect(['done', 'refund_pending']).toContain(leaving);
      expect(refunding).toBe('done');
      await demo.advance(0);
      expect((await support(supportPaymentsApi.get, { params: payment })).status).toBe('refunded');
    }
  });

  test.each(['card', 'paynow'] as const)(
    'with %s money that lands late returns it, and keeps nothing of the payer',
    async (method) => {
      const customer = await demo.signUp();
      const order = await customer.book();
      const params = await customer.call(api.payments.create, {
        body: { orderId: order.id, method },
      });
      await customer.call(api.orders.cancel, { params: order });
      await leave(customer);

      await demo.call(sandboxApi.settlePayment, { params, body: { outcome: 'succeeded' } });
      await demo.advance(MINUTE);
      const payment = await support(supportPaymentsApi.get, { params });
      expect(payment).toMatchObject({ status: 'refunded', card: null });
      expect(await tablesHolding(customer.user.id)).not.toContain('notifications');
    },
  );
});
