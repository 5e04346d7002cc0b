import { randomUUID } from 'node:crypto';
import {
  api,
  DAY,
  HOUR,
  MINUTE,
  processorApi,
  sandboxApi,
  SECOND,
  supportPaymentsApi,
  webhookPath,
} from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import { leave, startTestDemo, submitCard } from '@hantar/testing';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { notifications } from '../../customers/notifications/tables.ts';
import { refunds } from '../../money/payments/tables.ts';
import { after } from '../../platform/clock.ts';
import { createClient } from '../../platform/http/client.ts';
import { SIGNATURE_HEADER, signNotice } from '../../money/gateways/signature.ts';

let demo, customer, support, opening;

beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true, environment: { LOG_LEVEL: 'silent' } });
  support = createClient(demo.url, demo.server.services.config.partnerKeys.support);
});
afterAll(() => demo.close());
beforeEach(async () => {
  await setFaults({});
  // Whatever earlier tests left searching or refunding ends before this one's books open.
  await demo.advance(HOUR);
  customer = await demo.signUp();
  opening = await demo.call(sandboxApi.books);
});

const setFaults = (body) => demo.call(sandboxApi.faults, { body });
const start = (order, method = 'card') =>
  customer.call(api.payments.create, { body: { orderId: order.id, method } });
const settle = (params, outcome) =>
  demo.call(sandboxApi.settlePayment, { params, body: { outcome } });
const cancel = (params) => customer.call(api.orders.cancel, { params });
const refund = (params, amountCents?) =>
  demo.call(sandboxApi.refundOrder, { params, body: { amountCents } });
const statusOf = async ({ id }) => (await customer.order(id)).status;
const vouchers = async () => (await customer.call(api.vouchers.list, { query: {} })).items;
const refusal = (code) => expect.objectContaining({ code });

/** What the gateways have charged and refunded during this test. */
async function moved() {
  const { chargedCents, refundedCents } = await demo.call(sandboxApi.books);
  return [chargedCents - opening.chargedCents, refundedCents - opening.refundedCents];
}

async function news() {
  const { db } = demo.server.services;
  const rows = await db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, customer.user.id));
  return rows.map(({ title, body }) => `${title}: ${body}`);
}

async function bookWith(number) {
  const order = await customer.book();
  await submitCard((await start(order)).sheet, number);
  await demo.advance(0);
  return customer.order(order.id);
}

describe('paying', () => {
  test('taps, a lost reply and a restart make one charge', async () => {
    const order = await customer.book();
    await setFaults({ lostReply: 1 });
    await expect(start(order)).rejects.toEqual(refusal('unavailable'));
    await setFaults({ lostNotice: 1 });
    const [first, second] = await Promise.all([start(order), start(order)]);
    expect(second).toEqual(first);
    await submitCard(first.sheet);
    await demo.restart();

    expect(await start(order)).toMatchObject({ id: first.id, status: 'succeeded', sheet: null });
    expect(await statusOf(order)).toBe('searching');
    expect(await moved()).toEqual([order.totalCents, 0]);
  });

  test('of several sheets opened at once, only one can charge', async () => {
    const order = await customer.book();
    const attempts = await Promise.all(
      ['card', 'apple_pay', 'google_pay'].map((m) => start(order, m)),
    );
    for (const { sheet } of attempts) if (sheet) await submitCard(sheet);
    expect(await moved()).toEqual([order.totalCents, 0]);
  });

  test('an earlier attempt’s late failure does not undo a success', async () => {
    const order = await customer.book();
    const first = await start(order);
    await settle(first, 'failed');
    const second = await start(order);
    await settle(second, 'succeeded');
    await demo.drive(order.id, 'assigned');
    await settle(first, 'failed');
    await settle(second, 'failed');
    await demo.advance(16 * MINUTE);
    expect(await customer.order(order.id)).toMatchObject({
      status: 'assigned',
      payment: { id: second.id, status: 'succeeded' },
    });
  });

  test('a declined attempt can still succeed', async () => {
    const order = await customer.book();
    const attempt = await start(order);
    await submitCard(attempt.sheet, TEST_CARDS.expired);
    const checked = await customer.call(api.payments.check, { params: order });
    expect(checked.attempt).toMatchObject({ status: 'failed', decline: 'expired_card' });
    await settle(attempt, 'succeeded');
    expect(await statusOf(order)).toBe('searching');
  });

  test.each(['card', 'paynow'])('a %s payment with no webhook is reconciled', async (method) => {
    const order = await customer.book();
    await setFaults({ lostNotice: 1 });
    expect((await customer.pay(order, method)).status).toBe('pending_payment');
    await demo.advance(30 * SECOND);
    expect(await statusOf(order)).toBe('searching');
  });

  test('the quote, the QR, the charge and the refund are one amount', async () => {
    const order = await customer.book({ type: 'emergency', vehicle: 'lorry' });
    const attempt = await start(order, 'paynow');
    expect(attempt.qr.payload).toContain(`${(order.totalCents / 100).toFixed(2)}5802SG`);
    await settle(attempt, 'succeeded');
    const preview = await customer.call(api.payments.refundPreview, { params: order });
    expect(preview.amountCents).toBe(order.totalCents);
    await cancel(order);
    expect(await moved()).toEqual([order.totalCents, order.totalCents]);
  });

  test('a decline keeps the voucher on the order, until the deadline returns it', async () => {
    const { id: voucherId } = await demo.giveVoucher(customer, 500);
    const left = await customer.book({ voucherId });
    await settle(await start(left), 'failed');
    await demo.advance(15 * MINUTE);
    expect(await vouchers()).toMatchObject([{ status: 'active' }]);

    const retried = await customer.book({ voucherId });
    await settle(await start(retried), 'failed');
    await customer.pay(retried);
    expect(await moved()).toEqual([retried.priceCents - 500, 0]);
  });

  test('retries do not extend the deadline, which cancels the intent and keeps the record', async () => {
    const order = await customer.book();
    await demo.advance(15 * MINUTE - 1);
    expect((await start(order, 'paynow')).qr.expiresAt).toBe(order.payBy);
    const attempt = await start(order);
    await demo.advance(1);
    await expect(customer.order(order.id)).rejects.toEqual(refusal('not_found'));
    expect(await submitCard(attempt.sheet)).toEqual({ status: 'cancelled' });
    expect((await customer.call(api.payments.get, { params: attempt })).status).toBe('failed');
  });

  test('nobody else can pay for, check or see an order’s payment', async () => {
    const order = await customer.bookPaid();
    customer = await demo.signUp();
    const { check, receipt, refundPreview, qrImage, get } = api.payments;
    await expect(start(order)).rejects.toEqual(refusal('not_found'));
    for (const endpoint of [check, receipt, refundPreview, qrImage, get]) {
      const params = endpoint === get ? order.payment : order;
      await expect(customer.call(endpoint, { params })).rejects.toEqual(refusal('not_found'));
    }
  });
});

describe('stray money', () => {
  test('a late PayNow transfer, reported twice, is refunded once and explained', async () => {
    const order = await customer.book();
    const attempt = await start(order, 'paynow');
    await demo.advance(15.5 * MINUTE);
    await settle(attempt, 'succeeded');
    await settle(attempt, 'succeeded');
    await expect(customer.order(order.id)).rejects.toEqual(refusal('not_found'));
    expect(await moved()).toEqual([order.totalCents, order.totalCents]);
    expect((await news()).filter((text) => text.includes('no driver was sent'))).toHaveLength(1);
  });

  test('a second payment is refunded, and the order stays paid', async () => {
    const order = await customer.book();
    const code = await start(order, 'paynow');
    await customer.pay(order);
    await settle(code, 'succeeded');
    expect(await moved()).toEqual([2 * order.totalCents, order.totalCents]);
    expect(await customer.order(order.id)).toMatchObject({ status: 'searching', refunds: [] });
    expect((await news()).join()).toContain('already paid');
  });

  test('PayNow works while the processor is down, and a card that pays too is refunded', async () => {
    const order = await customer.book();
    const card = await start(order);
    await setFaults({ refusedCall: 1 });
    const code = await start(order, 'paynow');
    expect((await customer.call(api.payments.check, { params: order })).attempt).toEqual(code);
    await settle(code, 'succeeded');
    expect(await statusOf(order)).toBe('searching');

    await settle(card, 'succeeded');
    await setFaults({});
    await demo.advance(MINUTE);
    expect(await moved()).toEqual([2 * order.totalCents, order.totalCents]);
    const { items } = await customer.call(api.notifications.list, { query: {} });
    expect(items[0].link).toBe(`/payments/${card.id}`);
    expect(await customer.call(api.payments.get, { params: card })).toMatchObject({
      orderReference: order.reference,
      refunds: [{ reason: 'twice', status: 'done' }],
    });
  });

  test('a charge that wins the race with a cancellation is refunded', async () => {
    const order = await customer.book();
    await setFaults({ lostNotice: 1 });
    await submitCard((await start(order)).sheet);
    await cancel(order);
    expect(await moved()).toEqual([order.totalCents, order.totalCents]);
    expect(await statusOf(order)).toBe('cancelled');
    await expect(start(order)).rejects.toEqual(refusal('not_payable'));
  });
});

describe('notices', () => {
  function post(
    gateway,
    notice,
    { secret = `${gateway.toUpperCase()}_WEBHOOK_SECRET`, age = 0 } = {},
  ) {
    const body = JSON.stringify({ id: randomUUID(), ...notice });
    const key = demo.server.services.config.payments[secret] ?? secret;
    const headers = { [SIGNATURE_HEADER]: signNotice(key, body, after(demo.clock.now(), -age)) };
    return fetch(demo.url + webhookPath(gateway), { method: 'POST', body, headers });
  }

  async function successOf(order, method, changes = {}) {
    const { id, qr } = await start(order, method);
    const money = { id: randomUUID(), amountCents: order.totalCents, currency: 'SGD', ...changes };
    if (qr) return { type: 'credit', credit: { ...money, reference: qr.reference } };
    const rest = { status: 'succeeded', secret: '', method, card: null, decline: null };
    return { type: 'intent', intent: { ...money, ...rest, reference: id } };
  }

  test('the bank is not believed about the processor’s refund', async () => {
    const order = await bookWith(TEST_CARDS.refundsSlowly);
    const [{ id }] = (await cancel(order)).refunds;
    await demo.advance(0);
    const stored = async () =>
      (await demo.server.services.db.select().from(refunds).where(eq(refunds.id, id)))[0];
    const payout = {
      id: (await stored()).payoutId,
      reference: id,
      status: 'succeeded',
      amountCents: order.totalCents,
    };
    await post('bank', { type: 'payout', payout });
    expect((await stored()).status).toBe('pending');
    await post('processor', { type: 'payout', payout });
    expect((await stored()).status).toBe('done');
  });

  describe.each([
    ['processor', 'card', 'bank'],
    ['bank', 'paynow', 'processor'],
  ])('from the %s', (gateway, method, other) => {
    test('count only when signed by it, lately', async () => {
      const order = await customer.book();
      const notice = await successOf(order, method);
      const unsigned = { method: 'POST', body: JSON.stringify(notice) };
      expect((await fetch(demo.url + webhookPath(gateway), unsigned)).status).toBe(400);
      expect((await post(gateway, notice, { secret: 'a guess' })).status).toBe(400);
      expect((await post(gateway, notice, { age: 302 * SECOND })).status).toBe(400);
      await post(other, notice);
      expect(await statusOf(order)).toBe('pending_payment');
      await post(gateway, notice, { age: 299 * SECOND });
      expect(await statusOf(order)).toBe('searching');
    });

    test.each([{ amountCents: 100 }, { amountCents: 99_999 }, { currency: 'MYR' }])(
      'of %j are refunded, and leave the order to be paid',
      async (changes) => {
        const order = await customer.book();
        await post(gateway, await successOf(order, method, changes));
        expect(await statusOf(order)).toBe('pending_payment');
        expect((await news()).join()).toContain('was not the amount due');
        expect((await customer.pay(order, method)).status).toBe('searching');
      },
    );
  });
});

describe('refunds', () => {
  const refundsOf = async ({ id }) => (await customer.order(id)).refunds;

  test('cancelling twice at once, through lost replies, refunds once', async () => {
    const order = await customer.bookPaid();
    await setFaults({ lostReply: 1 });
    await Promise.all([cancel(order), cancel(order)]);
    await setFaults({});
    expect(await refundsOf(order)).toMatchObject([{ status: 'pending' }]);
    await demo.advance(MINUTE);
    expect((await customer.order(order.id)).payment.status).toBe('refunded');
    expect(await moved()).toEqual([order.totalCents, order.totalCents]);
  });

  test('an order that finds no driver is refunded', async () => {
    const order = await customer.bookPaid();
    await demo.advance(10 * MINUTE);
    expect(await refundsOf(order)).toMatchObject([{ status: 'done', reason: 'no_driver' }]);
  });

  test('support refunds an ended order in parts, never beyond what was paid', async () => {
    const order = await customer.bookPaid();
    await expect(refund(order)).rejects.toEqual(refusal('not_refundable'));
    await demo.drive(order.id, 'completed');
    const part = { params: order, body: { key: 'ticket 7', amountCents: 200 } };
    await Promise.all([1, 2].map(() => support(supportPaymentsApi.refund, part)));
    expect(await moved()).toEqual([order.totalCents, 200]);
    expect((await customer.order(order.id)).payment.status).toBe('succeeded');

    await expect(refund(order, order.totalCents - 199)).rejects.toEqual(refusal('not_refundable'));
    await refund(order);
    await expect(refund(order)).rejects.toEqual(refusal('not_refundable'));
    expect(await moved()).toEqual([order.totalCents, order.totalCents]);
    expect((await customer.order(order.id)).payment.status).toBe('refunded');
  });

  test('a total of 0 skips the processor, and its refund returns the voucher', async () => {
    const { id: voucherId } = await demo.giveVoucher(customer, 1000);
    const order = await customer.bookPaid({ voucherId });
    await expect(start(order)).rejects.toEqual(refusal('not_payable'));
    await demo.drive(order.id, 'completed');
    await refund(order);
    expect(await vouchers()).toMatchObject([{ id: voucherId, status: 'active' }]);
    expect(await moved()).toEqual([0, 0]);
  });

  test('a refund that bounces is retried, and then passed to support', async () => {
    const order = await bookWith(TEST_CARDS.refundFails);
    await cancel(order);
    await demo.advance(0);
    const statuses = [];
    for (let step = 0; step < 4; step++) {
      statuses.push((await refundsOf(order))[0].status);
      await demo.advance(2 * MINUTE);
    }
    expect(statuses).toEqual(['done', 'pending', 'pending', 'failed']);
    expect((await customer.order(order.id)).payment.status).toBe('succeeded');
    expect((await news()).join()).toContain('passed to support');

    const [params] = (await support(supportPaymentsApi.failedRefunds, { query: {} })).items;
    expect(params.orderId).toBe(order.id);
    await support(supportPaymentsApi.resolveRefund, { params, body: { action: 'mark_done' } });
    expect((await customer.order(order.id)).payment.status).toBe('refunded');
  });

  test('a bounce with no webhook is found a day later', async () => {
    const order = await bookWith(TEST_CARDS.refundFails);
    await setFaults({ lostNotice: 1 });
    await cancel(order);
    await demo.advance(5 * MINUTE);
    await demo.advance(DAY);
    expect(await refundsOf(order)).toMatchObject([{ status: 'pending' }]);
  });

  test('support’s retry of a refund whose replies were all lost pays nothing more', async () => {
    const order = await customer.bookPaid();
    await setFaults({ lostReply: 1 });
    await cancel(order);
    await demo.advance(12 * HOUR);
    const [params] = await refundsOf(order);
    expect(params.status).toBe('failed');
    await setFaults({});
    await support(supportPaymentsApi.resolveRefund, { params, body: { action: 'retry' } });
    expect(await moved()).toEqual([order.totalCents, order.totalCents]);
    expect(await refundsOf(order)).toMatchObject([{ status: 'done' }]);
  });

  test('a slow refund holds up deleting the account, which then removes saved cards', async () => {
    await submitCard(await customer.call(api.cards.add), TEST_CARDS.succeeds, true);
    const order = await bookWith(TEST_CARDS.refundsSlowly);
    await cancel(order);
    await expect(leave(customer)).rejects.toEqual(refusal('refund_pending'));
    await demo.advance(5 * MINUTE);
    const { PROCESSOR_URL, PROCESSOR_KEY } = demo.server.services.config.payments;
    const processor = createClient(PROCESSOR_URL, PROCESSOR_KEY);
    const cards = () => processor(processorApi.listCards, { params: customer.user });
    expect(await cards()).toHaveLength(1);

    await leave(customer);
    await demo.advance(0);
    expect(await cards()).toEqual([]);
    expect((await support(supportPaymentsApi.get, { params: order.payment })).card).toBeNull();
  });
});

test('each paid order has a receipt number of its own, which stays', async () => {
  const receiptOf = (params) => customer.call(api.payments.receipt, { params });
  await expect(receiptOf(await customer.book())).rejects.toEqual(refusal('not_found'));
  const orders = await Promise.all([customer.bookPaid(), customer.bookPaid()]);
  const [first, second] = await Promise.all(orders.map(receiptOf));
  expect(first.number).not.toBe(second.number);
  await cancel(orders[0]);
  expect(await receiptOf(orders[0])).toEqual({ ...first, gst: null });
});
