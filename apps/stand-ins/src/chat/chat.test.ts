import { api } from '@hantar/core';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { startTestDemo, TestDriver } from '@hantar/testing';

const demo = await startTestDemo();
afterAll(() => demo.close());

const threadOf = async (customer, id) =>
  (await customer.call(api.chat.messages, { params: { id }, query: {} })).items.reverse();

describe('the chat stand-ins', () => {
  it('read and answer each message once, say what they are, and leave other drivers alone', async () => {
    const customer = await demo.signUp();
    const socket = await customer.connect();
    const [own, others] = [await customer.bookPaid(), await customer.bookPaid()];
    await demo.drive(own.id, 'picked_up');
    await new TestDriver(demo).take(others.id);

    await socket.say(others.id, 'Hello');
    await socket.say(own.id, 'Gate B');
    await socket.say('support', 'Help');
    await demo.restart();

    const answers = { [own.id]: /to drop-off 1.*stand-in driver/, support: /stand-in for support/ };
    for (const [id, answer] of Object.entries(answers)) {
      const answered = [{ read: true }, { body: expect.stringMatching(answer) }];
      await vi.waitFor(
        async () => expect(await threadOf(customer, id)).toMatchObject(answered),
        30_000,
      );
    }
    expect(await threadOf(customer, others.id)).toMatchObject([{ read: false }]);
  });
});
