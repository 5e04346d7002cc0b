import { api } from '@hantar/core';
import { startTestDemo } from '@hantar/testing';
import { afterAll, describe, expect, it } from 'vitest';

const demo = await startTestDemo();
afterAll(() => demo.close());

const listOf = (customer, query = {}) => customer.call(api.notifications.list, { query });
const unreadOf = async (customer) => (await customer.call(api.notifications.unread)).count;

describe('notifications', () => {
  it('are pushed, listed newest first and read on every device', async () => {
    const customer = await demo.signUp();
    const socket = await customer.connect();
    const { id } = await customer.bookPaid();
    await demo.drive(id, 'assigned');
    await customer.call(api.orders.cancel, { params: { id } });
    await socket.flush();

    const first = await listOf(customer, { limit: 2 });
    const rest = await listOf(customer, { cursor: first.nextCursor });
    const all = [...first.items, ...rest.items];
    expect(all.at(-1)).toEqual((await socket.waitFor('notification')).notification);
    expect(all.filter(({ link }) => link === `/track/${id}`)).toMatchObject([
      { title: 'Order cancelled', orderId: id, read: false },
      { title: 'Driver on the way' },
      { title: 'Booking confirmed' },
    ]);

    const params = { id: all.at(-1).id };
    await customer.call(api.notifications.markRead, { params });
    await customer.call(api.notifications.markRead, { params });
    await socket.waitFor('stale', ({ topics }) => topics.includes('notifications'));
    const { items } = await listOf(customer);
    expect(items.filter(({ read }) => read)).toMatchObject([params]);
  });

  it('are counted and marked for their owner alone', async () => {
    const [customer, other] = await Promise.all([demo.signUp(), demo.signUp()]);
    await demo.drive((await customer.bookPaid()).id, 'assigned');
    const { items } = await listOf(customer);

    const read = other.call(api.notifications.markRead, { params: { id: items[0].id } });
    await expect(read).rejects.toMatchObject({ code: 'not_found' });
    await other.call(api.notifications.markAllRead);
    expect((await listOf(other)).items).toEqual([]);
    expect(await unreadOf(customer)).toBe(2);

    await customer.call(api.notifications.markAllRead);
    expect(await unreadOf(customer)).toBe(0);
  });
});
