import { randomUUID } from 'node:crypto';
import {
  api,
  dispatchApi,
  driverChatApi,
  MAX_MESSAGE_LENGTH,
  MAX_MESSAGES_PER_MINUTE,
  MINUTE,
  SOCKET_SIGNED_OUT,
  supportChatApi,
} from '@hantar/core';
import { startTestDemo, STOPS, TestDriver } from '@hantar/testing';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { notifications } from '../../customers/notifications/tables.ts';
import { createClient } from '../../platform/http/client.ts';
import { messages } from './tables.ts';

const demo = await startTestDemo({ frozenClock: true });
afterAll(() => demo.close());
const support = createClient(demo.url, demo.server.services.config.partnerKeys.support);

/** A driver from outside the demo's fleet, so that nobody answers unless the test does. */
async function underWay() {
  const customer = await demo.signUp();
  const { id } = await customer.bookPaid();
  const driver = new TestDriver(demo);
  await driver.take(id);
  return { customer, id, driver, socket: await customer.connect() };
}

async function bodiesIn(customer, id) {
  const { items } = await customer.call(api.chat.messages, { params: { id }, query: {} });
  return items.map(({ body }) => body).reverse();
}

describe('a driver thread', () => {
  it('carries messages both ways, to every device, and keeps them', async () => {
    const { customer, id, driver, socket } = await underWay();
    const tablet = await customer.connect();

    const asked = await socket.say(id, '  Gate B <b>please</b>\n');
    expect(asked).toMatchObject({ threadId: id, senderRole: 'customer', read: false });
    const inbox = () => driver.call(driverChatApi.inbox, { query: {} });
    expect((await inbox()).items).toContainEqual({ ...asked, driverId: driver.driverId });

    await driver.call(driverChatApi.markRead, { body: { ids: [asked.id] } });
    expect((await inbox()).items.map((message) => message.id)).not.toContain(asked.id);
    const answered = await driver.say(id, 'On my way');
    await tablet.waitFor('chat:message', ({ message }) => message.id === answered.id);

    expect(tablet.received('chat:message').map(({ message }) => message)).toEqual([
      asked,
      answered,
    ]);
    expect(await bodiesIn(customer, id)).toEqual(['Gate B <b>please</b>', 'On my way']);
    const thread = { params: { id }, query: {} };
    const { items } = await driver.call(driverChatApi.messages, thread);
    expect(items).toEqual([answered, { ...asked, read: true }]);
    expect((await support(supportChatApi.orderMessages, thread)).items).toEqual(items);
  });

  it('keeps each driver’s messages under their own name', async () => {
    const { customer, id, driver } = await underWay();
    await driver.say(id, 'Flat tyre, sorry');
    await driver.dropOut(id);
    const next = new TestDriver(demo);
    const details = { name: 'Second Driver', plate: 'FBB 22 T', vehicle: 'motorcycle' };
    await next.call(dispatchApi.take, {
      params: { id },
      body: { driverId: next.driverId, ...details },
    });
    expect(await next.say(id, 'On my way')).toMatchObject({ driverName: 'Second Driver' });

    const { items } = await customer.call(api.chat.messages, { params: { id }, query: {} });
    expect(items.map(({ driverName }) => driverName)).toEqual(['Second Driver', 'Test Driver']);
  });

  it('refuses a message with nothing to see, and leaves joined emoji whole', async () => {
    const { customer, id, driver } = await underWay();
    for (const unseen of ['\u200B', ' \u2060\n\u200E', '\u3164', '\u2800']) {
      await expect(driver.say(id, unseen)).rejects.toThrow('Enter a message.');
    }
    await driver.say(id, '👩\u200D🍳');
    expect(await bodiesIn(customer, id)).toEqual(['👩\u200D🍳']);
  });

  it('stores a repeated message once, and equal words each time', async () => {
    const { customer, id, driver, socket } = await underWay();
    const tablet = await customer.connect();
    const clientId = randomUUID();

    const [first, again] = await Promise.all([
      socket.say(id, 'ok', clientId),
      tablet.say(id, 'ok', clientId),
    ]);
    expect(again).toEqual(first);
    await socket.say(id, 'ok');
    expect(await driver.say(id, 'Yes', clientId)).toEqual(await driver.say(id, 'Yes', clientId));

    await customer.call(api.orders.cancel, { params: { id } });
    expect(await socket.say(id, 'ok', clientId)).toEqual(first);
    expect(await bodiesIn(customer, id)).toEqual(['ok', 'ok', 'Yes']);
  });

  it('is open only while a driver holds the order, and only to that driver', async () => {
    const { customer, id, driver, socket } = await underWay();
    const closed = { code: 'thread_closed' };
    await socket.say(id, 'Gate B');

    await driver.dropOut(id);
    await expect(socket.say(id, 'Hello?')).rejects.toMatchObject(closed);
    const next = new TestDriver(demo);
    await next.take(id);
    await expect(driver.say(id, 'Sorry')).rejects.toMatchObject({ code: 'job_gone' });
    await next.say(id, 'I have it now');

    await next.finish(id, 0);
    await next.deliver(id, 1);
    await expect(socket.say(id, 'Thanks')).rejects.toMatchObject(closed);
    await expect(next.say(id, 'Bye')).rejects.toMatchObject(closed);
    const history = next.call(driverChatApi.messages, { params: { id }, query: {} });
    await expect(history).rejects.toMatchObject(closed);
    expect(await bodiesIn(customer, id)).toEqual(['Gate B', 'I have it now']);
  });

  it('takes 1,000 characters, and refuses more or none', async () => {
    const { id, socket } = await underWay();
    const longest = '快'.repeat(MAX_MESSAGE_LENGTH);
    expect((await socket.say(id, longest)).body).toBe(longest);
    await expect(socket.say(id, `${longest}!`)).rejects.toThrow(
      'Keep a message to 1000 characters.',
    );
    await expect(socket.say(id, ' \n\0')).rejects.toThrow('Enter a message.');
    await expect(socket.say('sales', 'Hello')).rejects.toMatchObject({ code: 'invalid' });
  });

  it('pages its history', async () => {
    const { customer, id, socket } = await underWay();
    for (const body of ['1', '2', '3']) await socket.say(id, body);
    const page = (cursor) =>
      customer.call(api.chat.messages, { params: { id }, query: { limit: 2, cursor } });

    const first = await page(undefined);
    const second = await page(first.nextCursor);
    expect([...first.items, ...second.items].map(({ body }) => body)).toEqual(['3', '2', '1']);
    expect(second.nextCursor).toBeNull();
  });

  it('counts what is unread, behind one notification, until a device has read it all', async () => {
    const { customer, id, driver, socket } = await underWay();
    const unread = async () => (await customer.call(api.chat.unread)).items;
    const read = (messageId) =>
      customer.call(api.chat.markRead, { params: { id }, body: { messageId } });
    async function news() {
      const { items } = await customer.call(api.notifications.list, { query: {} });
      return items.filter(({ link }) => link === `/chat/${id}`).map(({ body }) => body);
    }

    const first = await driver.say(id, 'Here');
    const second = await driver.say(id, 'Where are you?');
    expect(await unread()).toEqual([{ threadId: id, count: 2 }]);

    await read(first.id);
    await socket.waitFor('stale', ({ topics }) => topics.includes('chat'));
    expect(await unread()).toEqual([{ threadId: id, count: 1 }]);
    expect(await news()).toEqual(['Where are you?']);

    await read(second.id);
    expect([await unread(), await news()]).toEqual([[], []]);
  });
});

describe('the support thread', () => {
  it('names the reported order, and takes support’s answer', async () => {
    const { customer, id, socket } = await underWay();
    const params = { id: customer.user.id };
    const report = { threadId: 'support', clientId: randomUUID(), body: 'Rude', orderId: id };
    socket.send({ type: 'chat:message', ...report });
    await socket.waitFor('chat:message');

    const body = { clientId: randomUUID(), body: 'We are sorry' };
    const answer = await support(supportChatApi.send, { params, body });
    await socket.waitFor('chat:message', ({ message }) => message.id === answer.id);
    const { items } = await support(supportChatApi.messages, { params, query: {} });
    expect(items.at(-1)).toMatchObject(report);

    const toNobody = support(supportChatApi.send, { params: { id: randomUUID() }, body });
    await expect(toNobody).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('privacy', () => {
  it('gives no customer another’s message, position, status or notification', async () => {
    const { customer, id, driver, socket } = await underWay();
    const other = await demo.signUp();
    const others = await other.connect();
    const missing = { code: 'not_found' };

    await socket.say('support', 'Private');
    const { id: messageId } = await driver.say(id, 'Private');
    await driver.report(id, STOPS.angMoKio);
    await driver.finish(id, 0);
    await socket.waitFor('driver:location');
    await socket.waitFor('order:status', ({ order }) => order.status === 'picked_up');
    await others.flush();
    expect(others.events.map(({ type }) => type)).toEqual(['ready', 'pong']);

    await expect(others.say(id, 'Hello')).rejects.toMatchObject(missing);
    await expect(bodiesIn(other, id)).rejects.toMatchObject(missing);
    expect(await bodiesIn(other, 'support')).toEqual([]);
    const read = other.call(api.chat.markRead, { params: { id }, body: { messageId } });
    await expect(read).rejects.toMatchObject(missing);
    const clientId = randomUUID();
    others.send({ type: 'chat:message', threadId: 'support', clientId, body: 'Hi', orderId: id });
    expect(await others.waitFor('refused', (event) => event.clientId === clientId)).toMatchObject(
      missing,
    );

    await driver.call(driverChatApi.markRead, { body: { ids: [messageId] } });
    expect((await customer.call(api.chat.unread)).items).toContainEqual({ threadId: id, count: 1 });
    const { items } = await driver.call(driverChatApi.inbox, { query: { limit: 100 } });
    expect(items.map(({ threadId }) => threadId)).not.toContain('support');
  });

  it('erases a deleted account’s messages and notifications, and takes no more', async () => {
    const { customer, id, driver, socket } = await underWay();
    const userId = customer.user.id;
    await socket.say('support', 'My number is 8123 4501');
    await driver.say(id, 'Here');
    await driver.finish(id, 0);
    await driver.deliver(id, 1);
    await customer.call(api.me.remove);

    const body = { clientId: randomUUID(), body: 'Hello?' };
    const late = support(supportChatApi.send, { params: { id: userId }, body });
    await expect(late).rejects.toMatchObject({ code: 'not_found' });
    for (const table of [messages, notifications]) {
      expect(await demo.server.services.db.$count(table, eq(table.userId, userId))).toBe(0);
    }
  });

  it('closes a revoked token’s socket, which hears nothing more', async () => {
    const { customer, id, driver, socket } = await underWay();
    await customer.call(api.auth.signOut);
    await driver.say(id, 'Here');
    expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
    expect(socket.received('chat:message')).toEqual([]);
  });
});

describe('the limit on messages', () => {
  it('counts across a customer’s sockets, lets repeats through and lifts after a minute', async () => {
    const { customer, id, socket } = await underWay();
    const { config } = demo.server.services;
    const scale = vi.spyOn(config, 'rateLimitScale', 'get').mockReturnValue(1);
    onTestFinished(() => scale.mockRestore());
    const tablet = await customer.connect();

    const first = await socket.say(id, 'Hello');
    for (let sent = 1; sent < MAX_MESSAGES_PER_MINUTE; sent++) await tablet.say(id, 'Hello');
    await expect(socket.say('support', 'Hello')).rejects.toMatchObject({ code: 'rate_limited' });
    expect(await socket.say(id, 'Hello', first.clientId)).toEqual(first);

    await demo.advance(MINUTE);
    expect(await socket.say(id, 'Again')).toMatchObject({ body: 'Again' });
  });
});
