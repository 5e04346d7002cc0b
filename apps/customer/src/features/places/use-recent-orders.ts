import { api, type Order, type Page } from '@hantar/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../services/data/queries.ts';

const RECENT_ORDERS = 10;

export function useRecentOrders(): UseQueryResult<Page<Order>> {
  return useApi(api.orders.list, { query: { limit: RECENT_ORDERS } });
}
