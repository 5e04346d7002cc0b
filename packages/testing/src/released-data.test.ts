// Starts today's demo on the data that each release left, with that release's own replies beside it.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { api, DAY, HOUR, sandboxApi } from '@hantar/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestDemo, TEST_PASSWORD, TestCustomer } from './index.ts';

const MIGRATIONS = join(import.meta.dirname, '../../../apps/server/migrations');

describe.each([
  ['0.1.0', '0000_initial.sql'],
  ['0.2.0', '0001_accounts_chat_operations.sql'],
])('on the data of %s', (release, migration) => {
  const savedData = join(import.meta.dirname, '../releases', release);
  const read = (name) => readFileSync(join(savedData, name), 'utf8');
  const { customers, orders, recipientLink } = JSON.parse(read('replies.json'));

  let demo, aisha, mei;
  beforeAll(async () => {
    demo = await startTestDemo({ savedData, frozenClock: true });
    [aisha, mei] = [customers.aisha, customers.mei].map(
      ({ token, replies }) => new TestCustomer(demo.url, { token, user: replies['/me'] }),
    );
  });
  afterAll(() => demo.close());

  test('the released migration is unchanged', () => {
    const hash = createHash('sha256')
      .update(readFileSync(join(MIGRATIONS, migration)))
      .digest('hex');
    expect(read('database.sql')).toContain(`, '${hash}',`);
  });

  test('old sessions get every field that the release gave them', async () => {
    for (const { token, replies } of Object.values(customers)) {
      for (const [path, released] of Object.entries(replies)) {
        const reply = await fetch(demo.url + path, {
          headers: { authorization: `Bearer ${token}` },
        });
        expect(await reply.json(), path).toMatchObject(released);
      }
    }
  });

  test('passwords, recipient links and notifications are kept', async () => {
    const body = { email: 'aisha@example.com', password: TEST_PASSWORD };
    expect((await demo.call(api.auth.signIn, { body })).user.id).toBe(aisha.user.id);
    expect(await (await fetch(demo.url + recipientLink)).text()).toContain('Toa Payoh Central');
    const { items } = await aisha.call(api.notifications.list, { query: {} });
    expect(items.at(-1)).toMatchObject({ title: 'Ben joined with your code', read: false });
  });

  test('what the release began can be finished, and its timers fire', async () => {
    await demo.drive(orders.underWay, 'completed');
    expect(await aisha.order(orders.underWay)).toMatchObject({
      status: 'completed',
      pointsEarned: 8,
    });

    const [voucher] = customers.aisha.replies['/vouchers'].items;
    const discounted = await aisha.bookPaid({ voucherId: voucher.id });
    expect(discounted).toMatchObject({ status: 'searching', discountCents: voucher.valueCents });
    await demo.drive(discounted.id, 'completed');

    await demo.drive((await mei.bookPaid({ vehicle: 'van' })).id, 'completed');
    expect(await mei.call(api.referrals.status)).toMatchObject({
      invitation: { status: 'rewarded' },
    });

    await demo.advance(HOUR);
    await expect(aisha.order(orders.unpaid)).rejects.toMatchObject({ code: 'not_found' });
    expect((await aisha.order(orders.searching)).refunds).toHaveLength(1);
    await aisha.call(api.orders.cancel, { params: { id: orders.scheduled } });

    await demo.advance(10 * DAY);
    const { items } = await aisha.call(api.points.list, { query: {} });
    expect(items.filter(({ reason }) => reason === 'birthday')).toHaveLength(1);
    const refunded = await Promise.all(
      [orders.cancelled, orders.searching, orders.scheduled].map((id) => aisha.order(id)),
    );
    expect(refunded.map(({ payment }) => payment.status)).toEqual(Array(3).fill('refunded'));
    expect((await demo.call(sandboxApi.books)).refundedCents).toBe(
      refunded.reduce((sum, { totalCents }) => sum + totalCents, 0),
    );
  });
});
