import { api } from '@hantar/core';
import { startTestDemo, submitCard } from '@hantar/testing';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

/** What a server sends by the clock, whether or not anyone books: its bus's batches and its poll for timers. */
const BACKGROUND = /pg_notify|skip locked|clock_timestamp/;

test('a booking, from its quote to the news that it is paid, takes 17 statements', async () => {
  const demo = await startTestDemo({ frozenClock: true });
  onTestFinished(() => demo.close());
  const customer = await demo.signUp();
  const socket = await customer.connect();
  await demo.advance(0);

  const query = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => query.mockRestore());
  const { id: orderId } = await customer.book();
  const { sheet } = await customer.call(api.payments.create, { body: { orderId, method: 'card' } });
  await submitCard(sheet);
  await socket.waitFor('order:status', ({ order }) => order.status === 'searching');

  const sent = query.mock.calls.map(([statement]) => statement.text ?? statement);
  expect(sent.filter((text) => !BACKGROUND.test(text))).toHaveLength(17);
});
