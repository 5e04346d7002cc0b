import { api, type InputOf, type Order, type Page } from '@hantar/core';
import { replaceEqualDeep, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { onUserChange } from '../session/session.ts';
import {
  endpointKey,
  isKeyOf,
  itemsIn,
  queryClient,
  refresh,
  setCached,
  type CachedList,
} from './cache.ts';
import { useApi, usePagedApi, type PagedResult } from './queries.ts';

const RECENT_ORDERS = 10;
const LISTS = [api.orders.list, api.bookkeeping.search];

/**
 * The one copy of each order that screens show: the newest that any reply or event has carried.
 * Queries say only which orders to show, and whether they could be fetched.
 */
const useOrderBook = create<Record<string, Order>>(() => ({}));

function hear(orders: readonly Order[]): void {
  const book = useOrderBook.getState();
  const news = orders
    // The socket and HTTP race each other, so a copy may arrive after a newer one.
    .filter(({ id, version }) => version >= (book[id]?.version ?? 0))
    .map((order) => replaceEqualDeep(book[order.id], order))
    .filter((order) => order !== book[order.id]);
  if (news.length > 0) useOrderBook.setState(Object.fromEntries(news.map((it) => [it.id, it])));
  if (news.some(({ id, revision }) => revision > (book[id]?.revision ?? revision))) {
    refresh(api.orders.route, api.tracking.snapshot, api.tracking.links);
  }
}

queryClient.setQueryDefaults(endpointKey(api.orders.route), { staleTime: Infinity });

onUserChange(() => useOrderBook.setState({}, true));

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  const { queryKey, state } = event.query;
  if (isKeyOf(api.orders.get, queryKey)) hear([state.data as Order]);
  if (LISTS.some((list) => isKeyOf(list, queryKey))) hear(itemsIn(state.data as CachedList<Order>));
});

/** Takes in an order that the socket or a change brought, and keeps it for offline use. */
export function storeOrder(order: Order): void {
  hear([order]);
  setCached(api.orders.get, { params: { id: order.id } }, newestCopyOf(order));
  // Only the server knows which lists the order now belongs to, and what money has moved.
  refresh(api.orders.list, api.payments.refundPreview, api.payments.receipts);
}

function newestCopyOf(order: Order, book = useOrderBook.getState()): Order {
  return book[order.id] ?? order;
}

/** Gives every known order now and after each change, until the returned function is called. */
export function watchOrders(listener: (orders: Order[]) => void): () => void {
  listener(Object.values(useOrderBook.getState()));
  return useOrderBook.subscribe((book) => listener(Object.values(book)));
}

type Fetching<Data> = Omit<UseQueryResult<Data>, 'data'> & { data: Data | undefined };

/** An order, kept live. One that was seen anywhere shows at once, also offline. */
export function useOrder(id: string | undefined): Fetching<Order> {
  const query = useApi(api.orders.get, id ? { params: { id } } : null);
  return { ...query, data: useOrderBook((book) => (id ? book[id] : undefined)) };
}

function useNewestCopies(orders: Order[] | undefined): Order[] | undefined {
  return useOrderBook(useShallow((book) => orders?.map((order) => newestCopyOf(order, book))));
}

export type OrderList = Omit<PagedResult<Order>, 'data'> & { data: Order[] | undefined };

/** A list of orders, newest first and kept live. */
export function useOrderList(query: InputOf<typeof api.orders.list>['query']): OrderList {
  const list = usePagedApi(api.orders.list, { query });
  return { ...list, data: useNewestCopies(list.data) };
}

export function useOrderSearch(q: string): OrderList {
  const list = usePagedApi(api.bookkeeping.search, { query: { q } });
  return { ...list, data: useNewestCopies(list.data) };
}

export function useRecentOrders(): Fetching<Pick<Page<Order>, 'items'>> {
  const query = useApi(api.orders.list, { query: { limit: RECENT_ORDERS } });
  const items = useNewestCopies(query.data?.items);
  return { ...query, data: useMemo(() => items && { items }, [items]) };
}
