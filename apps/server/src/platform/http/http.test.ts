import { api, SOCKET_SIGNED_OUT } from '@hantar/core';
import {
  startTestDemo,
  STOPS,
  submitCard,
  TEST_PASSWORD,
  TestDriver,
  TestSocket,
  type TestDemo,
} from '@hantar/testing';
import { once } from 'node:events';
import { gunzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { InjectOptions } from 'fastify';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../config.ts';
import { createLog } from '../log.ts';
import { POLICY_VIOLATION, TRY_AGAIN_LATER } from '../sockets.ts';

// Injected requests can name any caller without a connection being made.
const PROXY = '10.0.0.5';
const logged: string[] = [];

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({
    frozenClock: true,
    environment: { RATE_LIMIT_SCALE: '1', TRUSTED_PROXIES: '10.0.0.0/24, ::2' },
    log: createLog(readConfig({ LOG_LEVEL: 'debug' }), { write: (line) => logged.push(line) }),
  });
});
afterAll(() => demo.close());

const inject = (options: InjectOptions) => demo.server.router.app.inject(options);

test('a large reply is compressed for a caller that takes gzip, and a small one is not', async () => {
  const customer = await demo.signUp();
  const authorization = `Bearer ${customer.token}`;
  const list = (accepted: string) =>
    inject({ url: '/orders', headers: { authorization, 'accept-encoding': accepted } });
  expect((await list('gzip')).headers).not.toHaveProperty('content-encoding');

  for (let made = 0; made < 8; made++) await customer.bookPaid();
  const [packed, plain] = [await list('br, gzip'), await list('identity')];
  expect(packed.headers['content-encoding']).toBe('gzip');
  expect(gunzipSync(packed.rawPayload).toString()).toBe(plain.body);
});

describe('the limit on an address', () => {
  /** How many of 25 guesses at a referral code are refused. Twenty are allowed. */
  async function refusedOf(caller: (attempt: number) => InjectOptions) {
    const url = `${api.referrals.check.path}?referralCode=AAAAAAAA`;
    const replies = [];
    for (let attempt = 0; attempt < 25; attempt++) {
      replies.push(await inject({ url, ...caller(attempt) }));
    }
    return replies.filter(({ statusCode }) => statusCode === 429);
  }
  const from = (remoteAddress: string, forwardedFor: string) => ({
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });

  test('cannot be dodged by forging a header, and says how long to wait', async () => {
    const refused = await refusedOf((attempt) => from('192.0.2.1', `198.51.100.${attempt}`));
    expect(refused).toHaveLength(5);
    expect(refused[0].json().message).toMatch(/Try again in 1 min/);
  });

  test('tells apart the callers behind a trusted proxy', async () => {
    expect(await refusedOf((attempt) => from(PROXY, `198.51.100.${attempt}`))).toHaveLength(0);
  });

  test('believes only what the trusted proxy added', async () => {
    const refused = await refusedOf((attempt) => from(PROXY, `203.0.113.${attempt}, 192.0.2.2`));
    expect(refused).toHaveLength(5);
  });
});

describe('callers who share an address', () => {
  /** How many of `count` requests, made one after another, are refused as too many. */
  async function refusedOf(count: number, options: (index: number) => InjectOptions) {
    let refused = 0;
    for (let index = 0; index < count; index++) {
      const { statusCode } = await inject({ remoteAddress: '192.0.2.3', ...options(index) });
      if (statusCode === 429) refused++;
    }
    return refused;
  }
  const as = (token: string) => ({ headers: { authorization: `Bearer ${token}` } });

  test('have a limit for each account and each link, and one for all the rest', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    const [greedy, neighbour, newcomer] = await Promise.all([1, 2, 3].map(() => demo.signUp()));
    const { id } = await neighbour.bookPaid({
      stops: [STOPS.orchard, STOPS.toaPayoh, STOPS.angMoKio],
    });
    const { items } = await neighbour.call(api.tracking.links, { params: { id } });
    const [link, otherLink] = items.map(({ url }) => new URL(url).pathname);
    await Promise.all([greedy.me(), inject({ url: link }), inject({ url: otherLink })]);

    expect(await refusedOf(1201, () => ({ url: '/meta', ...as(greedy.token) }))).toBe(1);
    expect(await refusedOf(1201, () => ({ url: `${link}/proof` }))).toBe(1);
    expect(await refusedOf(12_001, () => ({ url: '/r/page.css' }))).toBe(1);
    expect(await refusedOf(1, () => ({ url: '/me', ...as(newcomer.token) }))).toBe(0);
    expect(await refusedOf(1, () => ({ url: '/me', ...as(neighbour.token) }))).toBe(0);
    for (const url of [otherLink, '/health', '/health/live']) {
      expect(await refusedOf(1, () => ({ url })), url).toBe(0);
    }
    const { headers } = await inject({ url: '/me', ...as(greedy.token) });
    expect(Number(headers['retry-after']), 'from another address').toBeGreaterThan(0);
  });

  test('gain no limit of their own by making tokens up', async () => {
    const signIn = { method: 'POST', url: api.auth.signIn.path } as const;
    expect(await refusedOf(301, (index) => ({ ...signIn, ...as(`made-up-${index}`) }))).toBe(1);
  });

  test.each<[string, InjectOptions]>([
    ['searches', { url: '/places?q=block+1+ang+mo+kio+avenue' }],
  ])('are served while one of them floods the server with %s', async (_, costly) => {
    const [flooder, neighbour] = [await demo.signUp(), await demo.signUp()];
    await Promise.all([flooder.me(), neighbour.me()]);
    const served: string[] = [];
    const statuses = await Promise.all(
      [...Array(100).fill(flooder), neighbour].map(async ({ token }) => {
        const { statusCode } = await inject({ ...costly, ...as(token) });
        if (statusCode === 200) served.push(token);
        return statusCode;
      }),
    );
    expect(served.slice(0, 2)).toContain(neighbour.token);
    expect(statuses.slice(64, 100)).toEqual(Array(36).fill(429));
  });
});

test.each([
  ['too large', JSON.stringify({ type: 'x'.repeat(128 * 1024) }), 413, 'too_large'],
  ['not JSON', '{"type":', 400, 'invalid'],
  ['after the prototype', '{"__proto__": {"admin": true}}', 400, 'invalid'],
])('a body that is %s is refused', async (_, payload, status, code) => {
  const headers = { 'content-type': 'application/json' };
  const reply = await inject({ method: 'POST', url: '/estimates', headers, payload });
  expect([reply.statusCode, reply.json().code]).toEqual([status, code]);
});

describe('a client’s habits', () => {
  test.each<InjectOptions>([
    {},
    { headers: { 'content-type': 'application/json' } },
    { headers: { 'content-type': 'application/json' }, payload: 'null' },
    { headers: { 'content-type': 'application/x-www-form-urlencoded' } },
    { headers: { 'content-type': 'text/plain;charset=UTF-8' }, payload: '{"amountCents":null}' },
  ])('a call whose fields are all optional takes %j', async (options) => {
    const customer = await demo.signUp();
    const { id } = await customer.bookPaid();
    await demo.drive(id, 'completed');
    await inject({ method: 'POST', url: `/sandbox/orders/${id}/refund`, ...options });
    expect((await customer.order(id)).payment?.status).toBe('refunded');
  });

  test('a null leaves out an optional field, and does not excuse a required one', async () => {
    const estimate = async (payload: object) =>
      (await inject({ method: 'POST', url: '/estimates', payload })).json();
    const trip = { distanceKm: 10, drops: null, stops: null, optimise: null };
    expect((await estimate({ ...trip, type: 'emergency' })).items[0].totalCents).toBe(1650);
    expect(await estimate({ ...trip, type: null })).toMatchObject({ field: 'type' });
  });

  test('a phone number sent with the profile is refused, and not dropped in silence', async () => {
    const headers = { authorization: `Bearer ${(await demo.signUp()).token}` };
    const payload = { name: 'Mei', phone: '8123 4501' };
    const reply = await inject({ method: 'PATCH', url: '/me', headers, payload });
    expect(reply.json()).toMatchObject({ code: 'invalid', field: 'phone' });
  });
});

test('/openapi.json describes every call that the app makes, with its access', async () => {
  const { openapi, paths } = (await inject({ url: '/openapi.json' })).json();
  expect(openapi).toBe('3.1.0');
  for (const { method, path, access } of Object.values(api).flatMap(Object.values)) {
    const operation = paths[path.replaceAll(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect(operation, path).toBeDefined();
    expect(operation.security ?? [], path).toEqual(access === 'public' ? [] : [{ [access]: [] }]);
  }
});

describe('the sandbox', () => {
  const ask = (options: InjectOptions) => inject({ url: '/sandbox/processor', ...options });

  test('answers a direct caller, and its own page', async () => {
    expect((await ask({})).statusCode).toBe(200);
    const headers = { host: 'localhost:4000', origin: 'http://localhost:4000' };
    expect((await ask({ headers })).statusCode).toBe(200);
  });

  test.each<InjectOptions>([
    { remoteAddress: '192.0.2.4' },
    { remoteAddress: PROXY, headers: { 'x-forwarded-for': '127.0.0.1' } },
    { headers: { 'x-forwarded-for': '127.0.0.1' } },
    { headers: { forwarded: 'for=192.0.2.4' } },
    { headers: { via: '1.1 tunnel' } },
    { headers: { origin: 'https://example.com' } },
    { headers: { origin: 'http://localhost:9999' } },
    { headers: { 'sec-fetch-site': 'cross-site' } },
    { headers: { host: 'rebound.example.com' } },
  ])('refuses %j', async (options) => {
    expect((await ask(options)).json()).toMatchObject({ code: 'forbidden' });
  });
});

describe('a socket', () => {
  async function signIn(token: string) {
    const socket = new TestSocket(demo.url);
    await once(socket.raw, 'open');
    socket.send({ type: 'auth', token });
    return socket;
  }

  test('is refused past twenty for one account, until one closes', async () => {
    const customer = await demo.signUp();
    const sockets = await Promise.all(Array.from({ length: 20 }, () => customer.connect()));
    expect(await (await signIn(customer.token)).closed).toBe(TRY_AGAIN_LATER);
    await (await demo.signUp()).connect();

    const open = demo.server.services.sockets.size;
    sockets[0].raw.close();
    await expect.poll(() => demo.server.services.sockets.size).toBe(open - 1);
    await customer.connect();
  });

  test('is dropped when it stops reading, and the account’s others are not', async () => {
    const customer = await demo.signUp();
    const [slow, quick] = await Promise.all([customer.connect(), customer.connect()]);
    const { sockets } = demo.server.services;
    const open = sockets.size;
    slow.raw.pause();

    const event = { type: 'refused', code: 'invalid', message: 'x'.repeat(200_000) } as const;
    for (let sent = 0; sent < 250 && sockets.size === open; sent++) {
      sockets.send(customer.user.id, event);
      await quick.flush();
    }
    expect(sockets.size).toBe(open - 1);
    await quick.flush();
  });

  test('is closed for an unknown token, an oversize event or a flood', async () => {
    expect(await (await signIn('unknown')).closed).toBe(SOCKET_SIGNED_OUT);

    const customer = await demo.signUp();
    const [large, flooding] = await Promise.all([customer.connect(), customer.connect()]);
    large.send({ type: 'ping', padding: 'x'.repeat(16 * 1024) });
    for (let count = 0; count < 301; count++) flooding.send({ type: 'ping' });
    expect([await large.closed, await flooding.closed]).toEqual([1009, POLICY_VIOLATION]);
  });
});

test('a card sent to the demo’s port goes to the processor, unseen by the server', async () => {
  const customer = await demo.signUp();
  const { id: orderId } = await customer.book();
  const { sheet } = await customer.call(api.payments.create, { body: { orderId, method: 'card' } });
  const seen = logged.length;
  expect(await submitCard({ ...sheet!, url: demo.url })).toEqual({ status: 'succeeded' });
  await expect.poll(() => customer.order(orderId)).toMatchObject({ status: 'searching' });

  const routes = logged
    .slice(seen)
    .flatMap((line) => JSON.parse(line).req ?? [])
    .map(({ route }) => route);
  expect(routes).toContain('/webhooks/processor');
  expect(routes, 'a request that matched no route').not.toContain(undefined);
});

test('logs hold no personal data, even in full detail and when a query fails', async () => {
  const details = { name: 'Zubaidah Quek', email: 'zubaidah@example.com', birthday: '1987-03-14' };
  const customer = await demo.signUp(details);
  await customer.connect();
  await customer.call(api.places.search, { query: { q: 'Zubaidah Gardens' } });
  const { id } = await customer.bookPaid();
  const driver = new TestDriver(demo);
  await driver.take(id);
  await driver.report(id, STOPS.toaPayoh);
  await inject({ url: '/nowhere/zubaidah' });
  await inject({ url: '/orders/%E0zubaidah' });

  const { db } = demo.server.services;
  await db.execute(sql`alter table users add constraint broken check (false) not valid`);
  await expect(demo.signUp({ ...details, email: 'zubaidah@example.org' })).rejects.toMatchObject({
    code: 'fault',
    message: expect.not.stringContaining('users'),
  });
  await db.execute(sql`alter table users drop constraint broken`);

  const text = logged.join('').toLowerCase();
  expect(text).toContain('"route":"/orders"');
  expect(text).toContain('"code":"23514"');
  const secrets = [TEST_PASSWORD, customer.token, demo.driverKey, 'argon2'];
  for (const personal of [
    'zubaidah',
    '1987-03',
    'orchard',
    '+658123',
    '103.8474',
    '192.0.2',
    ...secrets,
  ]) {
    expect(text).not.toContain(personal.toLowerCase());
  }
});
