import { api } from '@hantar/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createElement } from 'react';
import { request } from '../server/api.ts';
import { queryClient, setCached } from './cache.ts';
import { holdFirstReads, LONGEST_HOLD_MS } from './first-reads.ts';
import { applyLiveUpdates } from './live-updates.ts';
import { useApi } from './queries.ts';
import { beginSession, endSession, restoreSession } from '../session/session.ts';

const mockListeners = new Map();
jest.mock('../server/api.ts', () => ({ request: jest.fn(async () => ({})) }));
jest.mock('../server/socket.ts', () => ({
  onEvent(type, handle) {
    mockListeners.set(type, handle);
    return () => mockListeners.delete(type);
  },
}));

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const asked = () => request.mock.calls.map(([{ path }]) => path).sort();
async function connect() {
  mockListeners.get('ready')({ now: Date.now() });
  await wait(0);
}

let stops;
beforeEach(async () => {
  await restoreSession();
  jest.useFakeTimers();
  request.mockClear();
  stops = [holdFirstReads(), applyLiveUpdates()];
  beginSession('aisha', 'secret');
  // As from the reply to signing in, which is older than the socket.
  setCached(api.me.get, {}, {});
  const { unmount } = renderHook(() => [useApi(api.me.get), useApi(api.addresses.list)], {
    wrapper: ({ children }) =>
      createElement(QueryClientProvider, { client: queryClient }, children),
  });
  stops.push(unmount);
});
afterEach(() => {
  stops.forEach((stop) => stop());
  endSession();
  queryClient.clear();
  jest.useRealTimers();
});

test('the first reads wait for the socket and are made once, and again on a new socket', async () => {
  await wait(LONGEST_HOLD_MS - 1);
  expect(asked()).toEqual([]);
  await connect();
  expect(asked()).toEqual(['/addresses', '/me']);
  await connect();
  expect(asked()).toEqual(['/addresses', '/addresses', '/me', '/me']);
});

test('reads that gave up on a slow socket are made again once it is ready', async () => {
  await wait(LONGEST_HOLD_MS);
  expect(asked()).toEqual(['/addresses']);
  await connect();
  expect(asked()).toEqual(['/addresses', '/addresses', '/me']);
});
