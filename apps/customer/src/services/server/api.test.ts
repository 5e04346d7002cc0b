import { once } from 'node:events';
import { createServer } from 'node:http';
import { api } from '@hantar/core';
import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { setNetwork } from '../../../testing/network.js';
import { call, tokenRefused } from './api.ts';
import { serverNow } from './clock.ts';
import { isOnline, watchConnection } from './connection.ts';
import { ConnectionFailure, UserChanged } from './failures.ts';
import { beginSession, endSession, restoreSession, useSession } from '../session/session.ts';

// Each test writes the reply itself, to play faults and orderings that the real server cannot.
const server = createServer();
const DONE = { done: true };
const DAY_MS = 86_400_000;
let stopWatching;

async function begin() {
  const arrival = once(server, 'request');
  const outcome = call(api.auth.signOut).catch((error) => error);
  const [request, response] = await arrival;
  const reply = (status, body, headers) => {
    response.writeHead(status, headers).end(JSON.stringify(body));
    return outcome;
  };
  return { request, reply, outcome };
}

const answer = async (...reply) => (await begin()).reply(...reply);

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${server.address().port}`;
  await restoreSession();
});

beforeEach(() => {
  stopWatching = watchConnection(() => undefined);
  setNetwork(true);
  beginSession('aisha', 'secret');
});

afterEach(() => stopWatching());
afterAll(() => server.close());

test('a call carries the token, and no content type without a body', async () => {
  const { request, reply } = await begin();
  expect(await reply(200, DONE)).toEqual(DONE);
  expect(request.headers.authorization).toBe('Bearer secret');
  expect(request.headers['content-type']).toBeUndefined();
});

test('a reply outside the contract is a fault', async () => {
  expect(await answer(200, { done: 'maybe' })).toBeInstanceOf(z.ZodError);
});

test('a wrong password is a refusal that leaves the session alone', async () => {
  const refusal = { code: 'wrong_credentials', message: 'Wrong password.', field: 'password' };
  expect(await answer(400, refusal)).toMatchObject({ ...refusal, name: 'Refusal', status: 400 });
  expect(useSession.getState().userId).toBe('aisha');
});

test('a refused token signs out', async () => {
  await answer(401, { code: 'signed_out', message: 'Sign in again.' });
  await waitFor(() => expect(useSession.getState()).toMatchObject({ token: null, expired: true }));
});

test('a write that revokes the token still gets its reply', async () => {
  const { reply } = await begin();
  const signedOut = tokenRefused('secret');
  expect(await reply(200, DONE)).toEqual(DONE);
  await signedOut;
  expect(useSession.getState().token).toBeNull();
});

test.each([
  [200, DONE],
  [401, { code: 'signed_out', message: 'Sign in again.' }],
])('a %i that arrives after the user changed is thrown away', async (status, body) => {
  const { reply } = await begin();
  endSession();
  beginSession('ben', 'other');
  expect(await reply(status, body)).toBeInstanceOf(UserChanged);
  expect(useSession.getState().userId).toBe('ben');
});

test('a dropped connection means offline until the server answers again', async () => {
  const { request, outcome } = await begin();
  request.socket.destroy();
  expect(await outcome).toBeInstanceOf(ConnectionFailure);
  expect(isOnline()).toBe(false);
  await answer(200, DONE);
  expect(isOnline()).toBe(true);
});

test("a proxy's error page means offline, and the server's own 503 does not", async () => {
  expect(await answer(502, 'Bad gateway')).toBeInstanceOf(ConnectionFailure);
  expect(isOnline()).toBe(false);
  expect(await answer(503, { code: 'unavailable', message: 'Later.' })).toHaveProperty('code');
  expect(isOnline()).toBe(true);
});

test('without a network a call fails unsent', async () => {
  setNetwork(false);
  await expect(call(api.auth.signOut)).rejects.toBeInstanceOf(ConnectionFailure);
});

test("the clock follows the server's, but not a cached reply's", async () => {
  const daysAhead = () => Math.round((serverNow() - Date.now()) / DAY_MS);
  await answer(200, DONE, { 'x-server-time': Date.now() + 3 * DAY_MS });
  expect(daysAhead()).toBe(3);
  await answer(200, DONE, { 'x-server-time': Date.now(), 'cache-control': 'max-age=600' });
  expect(daysAhead()).toBe(3);
});
