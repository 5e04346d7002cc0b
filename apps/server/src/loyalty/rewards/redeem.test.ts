import { randomUUID } from 'node:crypto';
import { api, DAY, epochOf, MINUTE, supportRewardsApi } from '@hantar/core';
import {
  asSupport,
  balanceOf,
  deliver,
  leave,
  ledgerOf,
  refund,
  startTestDemo,
  trip,
  type TestCustomer,
  type TestDemo,
} from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterAll(() => demo.close());

const address = {
  line: '1 Tiong Bahru Road',
  postalCode: '160001',
  contactName: 'Mei',
  contactPhone: '8123 4501',
};

async function customerWith(points: number) {
  const customer = await demo.signUp();
  await demo.givePoints(customer, points);
  return customer;
}

const redeem = (customer: TestCustomer, id: string, body = {}) =>
  customer.call(api.rewards.redeem, { params: { id }, body });

const stockOf = async (id: string) =>
  (await demo.call(api.rewards.list)).items.find((reward) => reward.id === id)!.stock!;

const settle = (id: string, status: 'sent' | 'cancelled') =>
  asSupport(demo)(supportRewardsApi.settleShipment, { params: { id }, body: { status } });

/** "ok" or the refusal's code, for each call, sorted. */
async function outcomesOf(calls: Promise<unknown>[]) {
  const outcomes = calls.map((call) => call.then(() => 'ok').catch((error) => error.code));
  return (await Promise.all(outcomes)).sort();
}

describe('redeeming', () => {
  it('gives a voucher for a call with no body, and keeps the tier', async () => {
    const customer = await customerWith(1000);
    const response = await fetch(`${demo.url}/rewards/voucher-500/redeem`, {
      method: 'POST',
      headers: { authorization: `Bearer ${customer.token}` },
    });
    const voucher = await response.json();

    expect(voucher).toMatchObject({ rewardId: 'voucher-500', valueCents: 500, status: 'active' });
    expect(epochOf(voucher.expiresAt) - demo.clock.now().getTime()).toBe(90 * DAY);
    expect(await customer.me()).toMatchObject({ pointsBalance: 500, tier: 'Silver' });
  });

  it.each(['voucher-500', 'tote-bag'])('refuses %s to a balance of 100', async (id) => {
    const customer = await customerWith(100);
    await expect(redeem(customer, id)).rejects.toMatchObject({
      code: 'not_enough_points',
      message: expect.stringContaining('400 more points'),
    });
    expect(await balanceOf(customer)).toBe(100);
  });

  it('keeps the S$2 voucher for a customer with a delivery that was not refunded', async () => {
    const customer = await customerWith(600);
    const locked = { code: 'delivery_needed' };
    await expect(redeem(customer, 'voucher-200')).rejects.toMatchObject(locked);
    const order = await deliver(demo, customer);
    expect(await redeem(customer, 'voucher-200')).toMatchObject({ valueCents: 200 });

    const [{ id }] = (await customer.call(api.scratchCards.list, { query: {} })).items;
    await customer.call(api.scratchCards.reveal, { params: { id } });
    await refund(demo, order);
    await expect(redeem(customer, 'voucher-200')).rejects.toMatchObject(locked);
  });

  it('spends once for calls with one key', async () => {
    const customer = await customerWith(1000);
    const body = { key: randomUUID() };
    const replies = await Promise.all([1, 2, 3].map(() => redeem(customer, 'voucher-300', body)));

    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    await expect(redeem(customer, 'voucher-500', body)).rejects.toMatchObject({ field: 'key' });
    expect(await balanceOf(customer)).toBe(700);
  });

  it('lets one of 20 simultaneous calls spend a balance', async () => {
    const customer = await customerWith(500);
    const calls = Array.from({ length: 20 }, () => redeem(customer, 'voucher-500'));
    expect(await outcomesOf(calls)).toEqual([...Array(19).fill('not_enough_points'), 'ok']);
    expect(await balanceOf(customer)).toBe(0);
  });

  it('gives the last item to one of 20 simultaneous customers', async () => {
    const params = { id: 'umbrella' };
    await asSupport(demo)(supportRewardsApi.setStock, { params, body: { stock: 1 } });
    const customers = await Promise.all(Array.from({ length: 20 }, () => customerWith(1200)));
    const calls = customers.map((customer) => redeem(customer, 'umbrella', { address }));

    expect(await outcomesOf(calls)).toEqual(['ok', ...Array(19).fill('out_of_stock')]);
    const balances = await Promise.all(customers.map(balanceOf));
    expect(balances.filter((balance) => balance !== 1200)).toEqual([0]);
    expect(await stockOf('umbrella')).toBe(0);
  });
});

describe('merchandise', () => {
  it('needs an address', async () => {
    const customer = await customerWith(500);
    const stock = await stockOf('tote-bag');
    await expect(redeem(customer, 'tote-bag')).rejects.toMatchObject({ field: 'address' });
    expect([await balanceOf(customer), await stockOf('tote-bag')]).toEqual([500, stock]);
  });

  it.each([
    { line: 'x' },
    { line: '50 Jalan Ampang, Kuala Lumpur' },
    { line: 'Petronas Towers', lat: 3.1579, lng: 101.7116 },
    { line: 'JB Sentral', lat: 1.4629, lng: 103.7646 },
  ])('is not sent to $line', async (place) => {
    const customer = await customerWith(500);
    const body = { address: { ...address, postalCode: undefined, ...place } };
    await expect(redeem(customer, 'tote-bag', body)).rejects.toMatchObject({
      field: expect.stringMatching(/^address/),
    });
    expect(await balanceOf(customer)).toBe(500);
  });

  it('takes the corrected address of a retry or an edit, until it is sent', async () => {
    const customer = await customerWith(1000);
    const key = randomUUID();
    const to = (unit: string) => ({ key, address: { ...address, unit } });
    const { id } = await redeem(customer, 'tote-bag', to('#01-01'));
    const edit = (unit: string) =>
      customer.call(api.rewards.readdressShipment, { params: { id }, body: to(unit) });

    expect(await redeem(customer, 'tote-bag', to('#02-02'))).toMatchObject({
      id,
      address: { unit: '#02-02' },
    });
    await edit('#03-03');
    expect((await settle(id, 'sent')).address?.unit).toBe('#03-03');
    await expect(redeem(customer, 'tote-bag', to('#03-03'))).resolves.toMatchObject({ id });
    await expect(redeem(customer, 'tote-bag', to('#04-04'))).rejects.toThrow(
      /been sent to 1 Tiong/,
    );
    await expect(edit('#04-04')).rejects.toMatchObject({ code: 'wrong_status' });
    expect(await balanceOf(customer)).toBe(500);
  });

  it('is sent by support, and then cannot be cancelled', async () => {
    const customer = await customerWith(500);
    const { id } = await redeem(customer, 'tote-bag', { address });
    const pending = await asSupport(demo)(supportRewardsApi.pendingShipments, { query: {} });
    expect(pending.items[0]).toMatchObject({ id, address: { contactPhone: '+6581234501' } });

    await settle(id, 'sent');
    await expect(settle(id, 'cancelled')).rejects.toMatchObject({ code: 'wrong_status' });
    const { items } = await customer.call(api.rewards.shipments, { query: {} });
    expect(items).toMatchObject([{ id, status: 'sent' }]);
  });

  it('returns stock and points once when cancelled, without raising lifetime points', async () => {
    const customer = await customerWith(500);
    const stock = await stockOf('tote-bag');
    const { id } = await redeem(customer, 'tote-bag', { address });
    const cancel = () => customer.call(api.rewards.cancelShipment, { params: { id } });
    await Promise.all([cancel(), cancel(), settle(id, 'cancelled')]);

    expect(await stockOf('tote-bag')).toBe(stock);
    expect(await customer.me()).toMatchObject({ pointsBalance: 500, lifetimePoints: 500 });
    expect((await ledgerOf(customer)).at(-1)?.title).toBe('Points returned');
  });

  it('loses its address, and is cancelled, when the account is deleted', async () => {
    const customer = await customerWith(500);
    const stock = await stockOf('tote-bag');
    const { id } = await redeem(customer, 'tote-bag', { address });
    await leave(customer);

    expect(await settle(id, 'cancelled')).toMatchObject({ address: null });
    expect(await stockOf('tote-bag')).toBe(stock);
  });
});

describe('a voucher', () => {
  async function holder() {
    const customer = await demo.signUp();
    const { id: voucherId } = await demo.giveVoucher(customer, 500);
    const voucher = async () => (await customer.call(api.vouchers.list, { query: {} })).items[0];
    return { customer, voucherId, voucher };
  }

  it('goes to one of several orders placed at once', async () => {
    const { customer, voucherId, voucher } = await holder();
    const quotes = await Promise.all(
      [1, 2, 3].map(() => customer.call(api.quotes.create, { body: trip({ voucherId }) })),
    );
    const calls = quotes.map(({ id }) =>
      customer.call(api.orders.create, { body: { quoteId: id } }),
    );

    expect(await outcomesOf(calls)).toEqual(['ok', 'voucher_unusable', 'voucher_unusable']);
    expect((await voucher()).status).toBe('used');
  });

  it('comes back when its order is cancelled, is left unpaid or finds no driver', async () => {
    const { customer, voucherId, voucher } = await holder();
    const { id } = await customer.bookPaid({ voucherId });
    await customer.call(api.orders.cancel, { params: { id } });
    const { reference } = await customer.book({ voucherId });
    expect((await voucher()).heldFor).toMatchObject({ reference });
    await demo.advance(16 * MINUTE);
    await customer.bookPaid({ voucherId });
    expect((await voucher()).status).toBe('used');
    expect((await voucher()).heldFor).toBeUndefined();
    await demo.advance(11 * MINUTE);
    expect((await voucher()).status).toBe('active');
  });

  it('comes back with a full refund, and not with a partial one', async () => {
    const { customer, voucherId, voucher } = await holder();
    const order = await customer.bookPaid({ voucherId });
    await demo.drive(order.id, 'completed');
    await refund(demo, order, 100);
    expect((await voucher()).status).toBe('used');
    await refund(demo, order);
    expect((await voucher()).status).toBe('active');
  });

  it('that lapsed while held comes back with 7 days, once', async () => {
    const { customer, voucherId, voucher } = await holder();
    async function lapseWhileHeld() {
      await demo.jumpTo(epochOf((await voucher()).expiresAt) - MINUTE);
      const { id } = await customer.book({ voucherId });
      await demo.advance(2 * MINUTE);
      await customer.call(api.orders.cancel, { params: { id } });
    }

    await lapseWhileHeld();
    expect(epochOf((await voucher()).expiresAt) - demo.clock.now().getTime()).toBe(7 * DAY);
    await lapseWhileHeld();
    expect((await voucher()).status).toBe('expired');
    await expect(customer.book({ voucherId })).rejects.toMatchObject({ code: 'voucher_unusable' });
  });
});
