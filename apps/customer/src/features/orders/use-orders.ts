import type { OrderTab } from '@hantar/core';
import { useOrderList, type OrderList } from '../../services/data/orders.ts';

/** One tab's orders, newest first, kept live and on the device. */
export function useOrders(tab: OrderTab): OrderList {
  return useOrderList({ tab });
}
