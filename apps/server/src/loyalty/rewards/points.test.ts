import { api, DAY, SCRATCH_RULES_PATH, type Prize } from '@hantar/core';
import {
  balanceOf,
  deliver,
  ledgerOf,
  refund,
  startTestDemo,
  type TestCustomer,
  type TestDemo,
} from '@hantar/testing';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readFile } from '../../ordering/orders/file.ts';
import { scratchCards } from './tables.ts';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterAll(() => demo.close());

const cardsOf = async (customer: TestCustomer) =>
  (await customer.call(api.scratchCards.list, { query: {} })).items;

async function cardWith(customer: TestCustomer, prize: Prize) {
  const order = await deliver(demo, customer);
  const [{ id }] = await cardsOf(customer);
  await demo.server.services.db.update(scratchCards).set(prize).where(eq(scratchCards.id, id));
  return { order, params: { id } };
}

describe('a completed order', () => {
  it.each([
    ['Bronze', 0, 16],
    ['Silver', 1000, 20],
    ['Gold', 5000, 24],
  ])('of S$16.50 earns at the %s rate', async (tier, held, earned) => {
    const customer = await demo.signUp();
    await demo.givePoints(customer, held);
    const order = await deliver(demo, customer, 1650);

    expect(order.pointsEarned).toBe(earned);
    expect(await customer.me()).toMatchObject({ tier, pointsBalance: held + earned });
    expect((await ledgerOf(customer)).at(-1)).toMatchObject({
      delta: earned,
      reason: 'delivery',
      refId: order.id,
      detail: expect.stringContaining(`S$16.50 paid, at ${tier}`),
      link: `/orders/${order.id}`,
    });
  });

  it('earns at the tier held before it, and announces the new one live', async () => {
    const customer = await demo.signUp();
    await demo.givePoints(customer, 990);
    const socket = await customer.connect();
    await deliver(demo, customer, 4000);

    expect(await customer.me()).toMatchObject({ tier: 'Silver', lifetimePoints: 1030 });
    await socket.waitFor('notification', (e) => e.notification.title === 'Welcome to Silver');
    await socket.waitFor('stale', ({ topics }) => topics.includes('rewards'));
  });

  it('pays once when "completed" arrives three times, once after a restart', async () => {
    const referrer = await demo.signUp();
    const customer = await demo.signUp({ referralCode: referrer.user.referralCode });
    const { id } = await deliver(demo, customer, 2000);
    await demo.drive(id, 'completed');
    await demo.restart();
    await demo.server.services.transact(async (work) => {
      const file = await readFile(work.db, { id });
      await work.raise('order.moved', { ...file, move: 'complete' });
    });

    expect([await balanceOf(customer), await balanceOf(referrer)]).toEqual([320, 300]);
    expect(await cardsOf(customer)).toHaveLength(1);
    expect((await customer.order(id)).pointsEarned).toBe(20);
  });
});

describe('a refund', () => {
  it('reverses points at the original multiplier, on the amount kept', async () => {
    const customer = await demo.signUp();
    await demo.givePoints(customer, 1000);
    const order = await deliver(demo, customer, 2000);
    await demo.givePoints(customer, 5000);
    await refund(demo, order, 350);
    expect((await customer.order(order.id)).pointsEarned).toBe(20);
    await refund(demo, order, 10);
    await refund(demo, order);

    const reversals = (await ledgerOf(customer)).filter(({ reason }) => reason === 'reversal');
    expect(reversals.map(({ delta }) => delta)).toEqual([-5, -20]);
    expect(await customer.me()).toMatchObject({ pointsBalance: 6000, lifetimePoints: 6000 });
  });

  it('lowers the tier, and may leave a debt that only blocks redeeming', async () => {
    const customer = await demo.signUp();
    await demo.givePoints(customer, 990);
    const order = await deliver(demo, customer, 2000);
    const redeem = (id: string) => customer.call(api.rewards.redeem, { params: { id }, body: {} });
    await redeem('voucher-1000');
    expect((await customer.me()).tier).toBe('Silver');
    await refund(demo, order);

    expect(await customer.me()).toMatchObject({ tier: 'Bronze', pointsBalance: -10 });
    await expect(redeem('voucher-300')).rejects.toMatchObject({ code: 'not_enough_points' });
    await deliver(demo, customer, 2000);
    expect(await balanceOf(customer)).toBe(10);
  });
});

describe('a scratch card', () => {
  it('hides its prize until the reveal, and credits it once', async () => {
    const customer = await demo.signUp();
    const { params } = await cardWith(customer, { rewardType: 'points', rewardValue: 25 });
    expect(await cardsOf(customer)).toMatchObject([{ rewardType: null, rewardValue: null }]);

    const reveals = await Promise.all(
      Array.from({ length: 5 }, () => customer.call(api.scratchCards.reveal, { params })),
    );
    for (const card of reveals) expect(card).toMatchObject({ status: 'revealed', rewardValue: 25 });
    expect(await balanceOf(customer)).toBe(45);
    expect(await cardsOf(customer)).toEqual([]);
  });

  it('can hold a voucher', async () => {
    const customer = await demo.signUp();
    const { params } = await cardWith(customer, { rewardType: 'voucher', rewardValue: 500 });
    await customer.call(api.scratchCards.reveal, { params });
    await customer.call(api.scratchCards.reveal, { params });

    const { items } = await customer.call(api.vouchers.list, { query: { status: 'active' } });
    expect(items).toMatchObject([{ valueCents: 500, rewardId: null }]);
  });

  it('is voided by a full refund, and not by a partial one', async () => {
    const customer = await demo.signUp();
    const { order, params } = await cardWith(customer, { rewardType: 'points', rewardValue: 100 });
    await refund(demo, order, 1999);
    expect(await cardsOf(customer)).toHaveLength(1);
    await refund(demo, order);

    expect((await customer.call(api.scratchCards.get, { params })).status).toBe('expired');
    await expect(customer.call(api.scratchCards.reveal, { params })).rejects.toMatchObject({
      code: 'card_expired',
    });
  });

  it('is only its owner’s, and expires after 30 days', async () => {
    const [customer, stranger] = [await demo.signUp(), await demo.signUp()];
    const { params } = await cardWith(customer, { rewardType: 'points', rewardValue: 100 });
    for (const endpoint of [api.scratchCards.get, api.scratchCards.reveal]) {
      await expect(stranger.call(endpoint, { params })).rejects.toMatchObject({ status: 404 });
    }

    await demo.advance(30 * DAY - 1);
    expect(await cardsOf(customer)).toHaveLength(1);
    await demo.advance(1);
    await expect(customer.call(api.scratchCards.reveal, { params })).rejects.toMatchObject({
      code: 'card_expired',
    });
  });

  it('has its odds and rules on a public page', async () => {
    const page = await (await fetch(demo.url + SCRATCH_RULES_PATH)).text();
    expect(page).toMatch(/<td>S\$5 voucher<\/td>\s*<td>1%<\/td>/);
    expect(page).toContain('Hantar Demo organises');
    expect(page).toContain('Apple and Google are not sponsors');
  });
});
