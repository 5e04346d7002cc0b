import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { api, pointBetween, SOCKET_SIGNED_OUT, type Endpoint, sandboxApi } from '@hantar/core';
import {
  linkTo,
  startCluster,
  STOPS,
  submitCard,
  TestCustomer,
  TestDriver,
  type Cluster,
} from '@hantar/testing';
import { execa } from 'execa';
import getPort from 'get-port';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createClient } from './platform/http/client.ts';
import { SERVICE_RESTART } from './platform/sockets.ts';
import { startProduction } from './production.ts';
import { createPostgresDatabase } from './testing/index.ts';

const postgresUrl = process.env.TEST_DATABASE_URL!;

let cluster: Cluster;
beforeAll(async () => {
  cluster = await startCluster({ postgresUrl, servers: 2 });
});
afterAll(() => cluster.close());

/** One more server, in this process, with settings of its own. */
async function addServer(settings: Record<string, string>) {
  const server = await startProduction({ ...cluster.settings, LOG_LEVEL: 'silent', ...settings });
  onTestFinished(server.close);
  return { ...server, driverKey: cluster.driverKey };
}

const statusOf = async (url: string, options?: RequestInit) => (await fetch(url, options)).status;

describe('production', () => {
  test('has no sandbox, demo label, test bank or public metrics', async () => {
    for (const { method, path } of Object.values<Endpoint>(sandboxApi)) {
      const url = cluster.url + path.replace(':id', randomUUID());
      expect(await statusOf(url, { method }), path).toBe(404);
    }
    expect(await statusOf(`${cluster.url}/payer/ping`, { method: 'POST' })).toBe(404);
    expect(await statusOf(`${cluster.url}/metrics`)).toBe(404);
    expect(await (await fetch(`${cluster.url}/openapi.json`)).text()).not.toContain('/sandbox');

    const customer = await cluster.signUp();
    expect(await customer.call(api.meta.get)).toMatchObject({ mode: 'production' });
    const body = { orderId: (await customer.book()).id, method: 'paynow' } as const;
    expect((await customer.call(api.payments.create, { body })).qr!.testBankUrl).toBeNull();
  });

  test('imports nothing from the stand-ins or the tests', async () => {
    const { build } = await import('esbuild');
    const { metafile } = await build({
      entryPoints: ['apps/server/src/main.ts'],
      bundle: true,
      platform: 'node',
      format: 'esm',
      packages: 'external',
      write: false,
      metafile: true,
    });
    const imported = Object.values(metafile.inputs).flatMap(({ imports }) =>
      imports.map(({ path }) => path),
    );
    expect(imported).toContain('apps/server/src/server.ts');
    expect(imported.filter((path) => /stand-ins|testing/.test(path))).toEqual([]);
  });

  test('serves metrics on a port of their own, by route and not by URL', async () => {
    const port = await getPort({ host: '127.0.0.1' });
    const customer = await cluster.signUp((await addServer({ METRICS_PORT: String(port) })).url);
    await customer.connect();
    const { id } = await customer.book();
    await customer.order(id);

    const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
    expect(metrics.split('\n')).toEqual(
      expect.arrayContaining([
        'hantar_request_seconds_count{method="GET",route="/orders/:id",status="200"} 1',
        'hantar_sockets 1',
        'hantar_database_up 1',
        'hantar_timers_dead 0',
      ]),
    );
    expect(metrics).toMatch(/^hantar_timers_overdue_seconds [\d.]+$/m);
    expect(metrics).not.toContain(id);
  });
});

describe('two servers', () => {
  test('a driver’s reports and photo to one reach a customer on the other', async () => {
    const [near, far] = cluster.servers;
    const customer = await cluster.signUp(near.url);
    const socket = await customer.connect();
    const { id } = await customer.book();
    const { sheet } = await customer.call(api.payments.create, {
      body: { orderId: id, method: 'card' },
    });
    await submitCard(sheet!);
    await socket.waitFor('order:status', ({ order }) => order.status === 'searching');

    const driver = new TestDriver(far);
    await driver.take(id);
    await driver.report(id, STOPS.serangoon);
    expect(await socket.waitFor('driver:location')).toMatchObject({ lat: STOPS.serangoon.lat });

    const newcomer = new TestCustomer((await addServer({})).url, customer);
    await expect
      .poll(() => newcomer.call(api.tracking.snapshot, { params: { id } }))
      .toMatchObject({ location: { lat: STOPS.serangoon.lat } });

    await driver.finish(id, 0);
    await driver.deliver(id, 1);
    const { order } = await socket.waitFor(
      'order:status',
      ({ order }) => order.status === 'completed',
    );
    const photo = await fetch(near.url + order.stops[1].proofPhotoUrl, {
      headers: { authorization: `Bearer ${customer.token}` },
    });
    expect(photo.headers.get('content-type')).toBe('image/jpeg');
  });

  test('guesses from one address count together', async () => {
    const settings = { RATE_LIMIT_SCALE: '1', TRUSTED_PROXIES: '127.0.0.1' };
    const servers = [await addServer(settings), await addServer(settings)];
    const headers = { 'x-forwarded-for': '192.0.2.1', 'content-type': 'application/json' };
    async function refusedOf(tries: number, path: string, options?: RequestInit) {
      const statuses = await Promise.all(
        Array.from({ length: tries }, (_, index) =>
          statusOf(servers[index % 2].url + path, { headers, ...options }),
        ),
      );
      return statuses.filter((status) => status === 429).length;
    }

    expect(await refusedOf(24, `${api.referrals.check.path}?referralCode=AAAAAAAA`)).toBe(4);
    const body = JSON.stringify({ email: 'nobody@example.com', password: 'a wrong guess' });
    expect(await refusedOf(12, api.auth.signIn.path, { method: 'POST', body })).toBe(2);
  });

  test('a 24-stop order, a long message in Chinese and a sign-out all cross', async () => {
    const [near, far] = cluster.servers;
    const customer = await cluster.signUp(near.url);
    const [nearSocket, farSocket] = [await customer.connect(), await customer.connect(far.url)];

    const stops = Array.from({ length: 24 }, (_, index) => ({
      ...STOPS.orchard,
      ...pointBetween(STOPS.orchard, STOPS.angMoKio, index / 23),
    }));
    const { id } = await customer.bookPaid({ stops });
    await new TestDriver(near).take(id);
    const { order } = await farSocket.waitFor(
      'order:status',
      ({ order }) => order.status === 'assigned',
    );
    expect(order.stops).toHaveLength(24);

    const text = '请把包裹放在门口谢谢'.repeat(100);
    await nearSocket.say('support', text);
    await farSocket.waitFor('chat:message', ({ message }) => message.body === text);

    await customer.call(api.auth.signOut);
    expect(await farSocket.closed).toBe(SOCKET_SIGNED_OUT);
  });
});

test('a server cut off from the database answers 503, then catches up on all that it missed', async () => {
  const link = await linkTo(cluster.databaseUrl);
  onTestFinished(link.close);
  const cutOff = await addServer({ DATABASE_URL: link.url });
  const [customer, leaver] = [await cluster.signUp(), await cluster.signUp()];
  const { id } = await customer.bookPaid();
  const socket = await customer.connect(cutOff.url);
  const leaverSocket = await leaver.connect(cutOff.url);
  const driver = new TestDriver(cutOff);
  await driver.take(id);
  expect(await driver.report(id, STOPS.serangoon)).toBe(true);

  link.cut();
  await expect.poll(() => statusOf(`${cutOff.url}/health`)).toBe(503);
  expect(await statusOf(`${cutOff.url}/health/live`)).toBe(200);
  const reply = await fetch(`${cutOff.url}/me`, {
    headers: { authorization: `Bearer ${customer.token}` },
  });
  expect([reply.status, reply.headers.get('retry-after')]).toEqual([503, '2']);
  await expect(cluster.signUp(cutOff.url)).rejects.toMatchObject({ code: 'unavailable' });

  await leaver.call(api.auth.signOut);
  await customer.call(api.orders.cancel, { params: { id } });
  await expect(driver.report(id, STOPS.tampines)).rejects.toMatchObject({ code: 'unavailable' });

  link.mend();
  expect(await leaverSocket.closed).toBe(SOCKET_SIGNED_OUT);
  await expect.poll(() => socket.received('ready').length).toBeGreaterThan(1);
  expect(await statusOf(`${cutOff.url}/health`)).toBe(200);
  expect(await driver.report(id, STOPS.tampines)).toBe(false);

  const next = await customer.bookPaid();
  await socket.waitFor('order:status', ({ order }) => order.id === next.id);
  expect(socket.received('driver:location')).toMatchObject([{ lat: STOPS.serangoon.lat }]);
});

test('a dump taken while servers run restores sessions, orders and photos', async () => {
  const customer = await cluster.signUp();
  const { id } = await customer.bookPaid();
  await cluster.sandbox(sandboxApi.driveOrder, { params: { id }, body: { status: 'completed' } });
  const order = await customer.order(id);

  const file = join(cluster.settings.DATA_DIR, 'hantar.dump');
  const empty = await createPostgresDatabase(postgresUrl);
  onTestFinished(empty.drop);
  await execa('pg_dump', ['--format=custom', `--file=${file}`, cluster.databaseUrl]);
  await execa('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${empty.url}`, file]);

  const { url } = await addServer({ DATABASE_URL: empty.url });
  const restored = new TestCustomer(url, customer);
  expect(await restored.order(id)).toEqual(order);
  expect(await restored.me()).toEqual(await customer.me());
  const headers = { authorization: `Bearer ${customer.token}` };
  expect(await statusOf(url + order.stops[1].proofPhotoUrl, { headers })).toBe(200);
  expect(await restored.book()).toMatchObject({ status: 'pending_payment' });
});

describe('stopping', () => {
  test('fails readiness first, and keeps serving for SHUTDOWN_DELAY_MS', async () => {
    const server = await addServer({ SHUTDOWN_DELAY_MS: '3000' });
    const call = createClient(server.url);
    const closing = server.close();
    const [health, meta] = await Promise.all([
      statusOf(`${server.url}/health`),
      call(api.meta.get),
    ]);
    expect([health, meta.mode]).toEqual([503, 'production']);
    await closing;
  });

  test('on SIGTERM, sends sockets elsewhere, answers the request under way and exits', async () => {
    const [leaving] = cluster.servers;
    const customer = await cluster.signUp(leaving.url);
    const socket = await customer.connect();
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const underWay = request(`${leaving.url}/estimates`, { method: 'POST', headers });
    await once(underWay, 'continue');

    leaving.stop('SIGTERM');
    expect(await socket.closed).toBe(SERVICE_RESTART);
    underWay.end(JSON.stringify({ type: 'now', distanceKm: 10, drops: 1 }));
    const [reply] = await once(underWay, 'response');
    expect(reply.resume().statusCode).toBe(200);
    expect(await leaving.ended).toBe(0);
    await customer.connect(cluster.url);
  });
});
