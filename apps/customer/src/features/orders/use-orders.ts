import { api, type Order, type OrderTab } from '@hantar/core';
import { usePagedApi, type PagedResult } from '../../services/data/queries.ts';

/** One tab's orders, newest first, kept live and on the device. */
export function useOrders(tab: OrderTab): PagedResult<Order> {
  return usePagedApi(api.orders.list, { query: { tab } });
}
