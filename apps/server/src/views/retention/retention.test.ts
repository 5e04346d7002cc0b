import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, DAY, HOUR } from '@hantar/core';
import { startTestDemo, TestDriver } from '@hantar/testing';
import { afterAll, expect, test } from 'vitest';
import { queueNews } from '../../customers/notifications/notify.ts';
import { proofs } from '../../delivery/tracking/tables.ts';
import { writeOperatorFiles } from '../../testing/index.ts';

const folder = await mkdtemp(join(tmpdir(), 'hantar-retention-'));
const demo = await startTestDemo({
  frozenClock: true,
  environment: await writeOperatorFiles(folder),
});
afterAll(async () => {
  await demo.close();
  await rm(folder, { recursive: true });
});

const PERIODS = { notifications: 10, photos: 20, chats: 30 };
const setPeriods = (retentionDays) =>
  demo.restart(async () => void (await writeOperatorFiles(folder, { retentionDays })));

async function deliverWithChat() {
  const customer = await demo.signUp();
  const params = await customer.bookPaid();
  const { id } = params;
  const driver = new TestDriver(demo);
  await driver.take(id);
  await driver.say(id, 'At the lobby');
  await driver.finish(id, 0);
  await driver.deliver(id, 1);

  async function kept() {
    const headers = { authorization: `Bearer ${customer.token}` };
    const found = {
      notifications: (await customer.call(api.notifications.list, { query: {} })).items.some(
        ({ orderId }) => orderId === id,
      ),
      photos: (await fetch(`${demo.url}/orders/${id}/stops/1/proof`, { headers })).ok,
      chats: (await customer.call(api.chat.messages, { params, query: {} })).items.length > 0,
    };
    return Object.keys(found).filter((what) => found[what]);
  }
  return { customer, order: await customer.order(id), kept };
}

test('nothing is deleted until the operator sets periods, and then a backlog goes at once', async () => {
  await setPeriods({});
  const { customer, order, kept } = await deliverWithChat();
  await demo.server.services.transact(async (work) => {
    const news = { title: 'Old', body: 'News', link: '/', orderId: order.id };
    for (let count = 0; count < 1100; count++) queueNews(work, customer.user.id, news);
  });
  await demo.advance(365 * DAY);
  expect(await kept()).toEqual(['notifications', 'photos', 'chats']);

  await setPeriods(PERIODS);
  await demo.advance(HOUR);
  expect(await kept()).toEqual([]);
});

test('each goes after its own period, and the order and its receipts stay', async () => {
  await setPeriods(PERIODS);
  const { customer, order, kept } = await deliverWithChat();
  const receipts = await customer.call(api.payments.receipts, { params: order });
  const seen = [];
  for (let step = 0; step < 4; step++) {
    await demo.advance(10 * DAY);
    seen.push(await kept());
  }
  expect(seen).toEqual([['notifications', 'photos', 'chats'], ['photos', 'chats'], ['chats'], []]);

  expect(await demo.server.services.db.$count(proofs)).toBe(0);
  expect(await customer.order(order.id)).toEqual({
    ...order,
    version: order.version + 1,
    stops: order.stops.map((stop) => ({ ...stop, proofPhotoUrl: null })),
  });
  expect(await customer.call(api.payments.receipts, { params: order })).toEqual(receipts);
});
