import { once } from 'node:events';
import { createServer } from 'node:http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { setNetwork } from '../../../testing/network.js';
import { signOut } from '../data/account.ts';
import { watchConnection } from './connection.ts';
import { retryRevocations, revoke } from './revocations.ts';
import { beginSession, restoreSession, useSession } from '../session/session.ts';
import { readToken } from '../device/token';

const PATIENCE = { timeout: 20_000 };
let status;
let revoked;
let stopWatching;

const server = createServer((request, response) => {
  if (status === 200) revoked.push(request.headers.authorization);
  response.writeHead(status).end('{}');
});
const expectPending = (tokens) =>
  waitFor(async () => expect(await readToken('to-revoke')).toBe(tokens), PATIENCE);

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => server.close());

beforeEach(async () => {
  [status, revoked] = [200, []];
  stopWatching = watchConnection(() => undefined);
  setNetwork(true);
  await restoreSession();
  beginSession('aisha', 'first');
});
afterEach(() => stopWatching());

test('tokens that signed out offline are revoked later, and the new session is not', async () => {
  setNetwork(false);
  signOut();
  beginSession('ben', 'second');
  signOut();
  beginSession('chen', 'third');
  await expectPending('first second');

  setNetwork(true);
  retryRevocations();
  await expectPending(null);
  expect(revoked.sort()).toEqual(['Bearer first', 'Bearer second']);
  expect(useSession.getState().token).toBe('third');
});

test.each([
  [500, 'old'],
  [401, null],
])('after a %d, the token left to revoke is %s', async (answer, left) => {
  status = answer;
  await revoke('old');
  expect(await readToken('to-revoke')).toBe(left);
  expect(useSession.getState().token).toBe('first');
});

test('a reinstall revokes the token that the keychain kept', async () => {
  await AsyncStorage.clear();
  await restoreSession(revoke);
  await waitFor(() => expect(revoked).toEqual(['Bearer first']), PATIENCE);
  await expectPending(null);
});
