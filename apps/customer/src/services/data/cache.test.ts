import { randomUUID } from 'node:crypto';
import { api } from '@hantar/core';
import released from '@hantar/testing/releases/0.2.0/device.json';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { getCached, keyOf, PAGED, queryClient, refresh, refreshPaths, setCached } from './cache.ts';
import { keepCachePerUser } from './offline-cache.ts';
import { storeOrder, watchOrders } from './orders.ts';
import { beginSession, endSession, expireSession, restoreSession } from '../session/session.ts';

const user = {
  id: randomUUID(),
  name: 'Aisha Rahman',
  email: 'aisha@example.com',
  phone: null,
  birthday: null,
  tier: 'Bronze',
  pointsBalance: 0,
  lifetimePoints: 0,
  referralCode: 'K7M2QX94',
  referredBy: null,
  createdAt: '2027-01-06T00:00:00Z',
};
const ORDER_INPUT = { params: { id: 'order' } };
const order = (version) => ({ id: 'order', version });
const pagedOrdersKey = [...keyOf(api.orders.list, { query: {} }), PAGED];
const saved = async () => (await AsyncStorage.getItem(`hantar/user/${user.id}/cache`)) ?? '';
let stop;

async function saveUser() {
  setCached(api.me.get, {}, user);
  await waitFor(async () => expect(await saved()).toContain(user.name));
}

/** A query on screen whose fetches the test answers. */
function watch(queryKey) {
  const fetches = [];
  const queryFn = () => new Promise((resolve) => fetches.push(resolve));
  const observer = new QueryObserver(queryClient, { queryKey, queryFn });
  observer.subscribe(() => undefined);
  return { fetches, result: () => observer.getCurrentResult() };
}

function knownOrders() {
  const listener = jest.fn();
  watchOrders(listener)();
  return listener.mock.calls[0][0];
}

beforeEach(async () => {
  await AsyncStorage.clear();
  stop = keepCachePerUser();
  await restoreSession();
  beginSession(user.id, 'secret');
});

afterEach(() => stop());

describe('on the device', () => {
  test('a restart brings back kept replies, and the first page of a list', async () => {
    const pages = ['second', null].map((nextCursor) => ({ items: [], nextCursor }));
    queryClient.setQueryData(pagedOrdersKey, { pages, pageParams: [null, 'second'] });
    await saveUser();
    await restoreSession();
    expect(getCached(api.me.get, {})).toMatchObject(user);
    expect(queryClient.getQueryData(pagedOrdersKey).pages).toEqual([pages[0]]);
  });

  test('each reply that 0.2.0 kept comes back, and its bare receipt is made whole', async () => {
    const entries = JSON.parse(
      released[Object.keys(released).find((key) => key.endsWith('/cache'))],
    );
    const {
      key: [, , input],
      data: paid,
    } = entries.find(({ key }) => key[1] === api.orders.get.path);
    const bare = {
      number: 'R-000001',
      issuedAt: paid.createdAt,
      operatorName: 'Hantar',
      gst: null,
    };
    const receipt = { key: keyOf(api.payments.receipt, input), data: bare, updatedAt: 1 };
    await AsyncStorage.setItem(
      `hantar/user/${user.id}/cache`,
      JSON.stringify([receipt, ...entries]),
    );
    await restoreSession();

    expect(entries.filter(({ key }) => !queryClient.getQueryData(key))).toEqual([]);
    expect(knownOrders().find(({ id }) => id === paid.id)).toMatchObject(paid);
    expect(
      api.payments.receipts.reply.parse(getCached(api.payments.receipts, input)).items,
    ).toMatchObject([{ ...bare, amountCents: paid.totalCents, trip: { price: paid.price } }]);
  });

  test('unlisted endpoints and replies past the size limit are not kept', async () => {
    setCached(api.quotes.get, ORDER_INPUT, 'a quote');
    setCached(api.orders.route, ORDER_INPUT, 'a route'.repeat(200_000));
    await saveUser();
    expect(await saved()).not.toMatch(/a quote|a route/);
  });

  test('a reply that is damaged is left out', async () => {
    setCached(api.orders.get, ORDER_INPUT, order(1));
    await saveUser();
    await restoreSession();
    expect(getCached(api.orders.get, ORDER_INPUT)).toBeUndefined();
  });

  test.each([
    ['signing out', endSession],
    ['an expired session', () => expireSession('secret')],
    ['another user', () => beginSession('ben', 'other')],
  ])('%s erases the cache', async (_, leave) => {
    await saveUser();
    leave();
    expect(getCached(api.me.get, {})).toBeUndefined();
    expect(await saved()).toBe('');
  });
});

describe('live updates', () => {
  test('an older copy of an order never replaces a newer one', () => {
    const pages = [{ items: [order(1)], nextCursor: null }];
    queryClient.setQueryData(pagedOrdersKey, { pages, pageParams: [null] });
    storeOrder(order(3));
    storeOrder(order(2));
    expect(knownOrders()).toEqual([order(3)]);
  });

  test('a newer copy in a list replaces the one that its own screen fetched', () => {
    setCached(api.orders.get, ORDER_INPUT, order(1));
    setCached(api.orders.list, { query: {} }, { items: [order(2)], nextCursor: null });
    expect(knownOrders()).toEqual([order(2)]);
  });

  test('the next user knows none of the last one’s orders', () => {
    storeOrder(order(1));
    beginSession('ben', 'other');
    expect(knownOrders()).toEqual([]);
  });

  test('a slow reply does not undo what the socket brought', async () => {
    const { fetches, result } = watch(keyOf(api.orders.get, ORDER_INPUT));
    storeOrder(order(3));
    fetches[0](order(2));
    await waitFor(() => expect(result().isFetching).toBe(false));
    expect(knownOrders()).toEqual([order(3)]);
  });

  test('a refresh during a fetch keeps what the socket brought', async () => {
    const { fetches } = watch(keyOf(api.orders.get, ORDER_INPUT));
    storeOrder(order(3));
    refresh(api.orders.get);
    await waitFor(() => expect(fetches).toHaveLength(2));
    expect(knownOrders()).toEqual([order(3)]);
  });

  test('a stale path is fetched again even during its first fetch, and its neighbour is not', async () => {
    const me = watch(keyOf(api.me.get, {}));
    const meta = watch(keyOf(api.meta.get, {}));
    refreshPaths(['/me']);
    await waitFor(() => expect(me.fetches).toHaveLength(2));
    me.fetches[0]('before');
    me.fetches[1]('after');
    await waitFor(() => expect(me.result().data).toBe('after'));
    expect(meta.fetches).toHaveLength(1);
  });
});
