import { api, HOUR } from '@hantar/core';
import { startCluster, TestCustomer, type Cluster } from '@hantar/testing';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startProduction } from '../production.ts';
import { systemClock } from './clock.ts';

let cluster: Cluster;
beforeAll(async () => {
  cluster = await startCluster({ postgresUrl: process.env.TEST_DATABASE_URL!, servers: 1 });
});
afterAll(() => cluster.close());

async function addServer(settings: Record<string, string> = {}) {
  const server = await startProduction({ ...cluster.settings, LOG_LEVEL: 'silent', ...settings });
  onTestFinished(server.close);
  return server;
}

const healthOf = async ({ url }: { url: string }) => (await fetch(`${url}/health`)).json();

test('a server whose clock is 8 hours fast changes nothing and says why, until it is set right', async () => {
  const customer = await cluster.signUp();
  const scheduledAt = new Date(Date.now() + 2 * HOUR).toISOString();
  const order = await customer.bookPaid({ type: 'scheduled', scheduledAt });
  const params = { id: order.id };

  const now = vi
    .spyOn(systemClock, 'now')
    .mockImplementation(() => new Date(Date.now() + 8 * HOUR));
  onTestFinished(() => now.mockRestore());
  const fast = await addServer();
  const there = new TestCustomer(fast.url, customer);
  expect(await healthOf(fast)).toMatchObject({ message: expect.stringMatching(/8 h ahead of/) });
  await expect(there.call(api.orders.cancel, { params })).rejects.toMatchObject({
    code: 'unavailable',
  });

  now.mockRestore();
  await expect.poll(() => healthOf(fast)).toEqual({ status: 'ok' });
  expect(await customer.order(order.id)).toEqual(order);
  expect(await there.call(api.orders.cancel, { params })).toMatchObject({ status: 'cancelled' });
});

test('a server that cannot tell whether its database was restored does not pass for healthy', async () => {
  const psql = (command: string) => execa('psql', [cluster.databaseUrl, '-c', command]);
  await psql('alter function pg_control_system rename to withheld');
  onTestFinished(
    async () => void (await psql('alter function withheld rename to pg_control_system')),
  );
  expect(await healthOf(await addServer())).toMatchObject({
    message: expect.stringContaining('refuses this server’s checks'),
  });
});

test('another SECRET is refused until the operator names the one that it replaces', async () => {
  const SECRET = 'a new secret that is long enough to pass';
  const { name, message } = await addServer({ SECRET }).catch((error) => error);
  expect(name).toBe('StartupError');
  expect(message).not.toContain(cluster.settings.SECRET);
  const [, REPLACE_SECRET] = /REPLACE_SECRET=(\w+)/.exec(message)!;

  await addServer({ SECRET, REPLACE_SECRET });
  await addServer({ SECRET });
  await expect(addServer(), 'the old one').rejects.toThrow(/SECRET is not/);
  await expect(addServer({ SECRET: `${SECRET}!`, REPLACE_SECRET })).rejects.toThrow(
    /SECRET is not/,
  );
});
