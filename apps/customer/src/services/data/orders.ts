import { api, orderSchema, type Order } from '@hantar/core';
import { replaceEqualDeep, type UseQueryResult } from '@tanstack/react-query';
import {
  cachedItems,
  endpointKey,
  queryClient,
  refresh,
  setCached,
  updateCachedItems,
} from './cache.ts';
import { useApi } from './queries.ts';

const versioned = orderSchema.pick({ version: true });

function versionOf(order: unknown): number {
  return versioned.safeParse(order).data?.version ?? 0;
}

// The socket and HTTP race each other, so a copy may arrive after a newer one.
queryClient.setQueryDefaults(endpointKey(api.orders.get), {
  structuralSharing: (held, arrived) =>
    versionOf(arrived) < versionOf(held) ? held : replaceEqualDeep(held, arrived),
});

queryClient.setQueryDefaults(endpointKey(api.orders.route), { staleTime: 'static' });

/** Shows this copy of an order on every screen, unless a newer one is already there. */
export function storeOrder(order: Order): void {
  setCached(api.orders.get, { params: { id: order.id } }, order);
  updateCachedItems(api.orders.list, (listed) =>
    listed.id === order.id && listed.version <= order.version ? order : listed,
  );
  // Only the server knows which lists the order now belongs to, and where.
  refresh(api.orders.list);
}

/** An order, kept live. One that was seen in a list shows at once, also offline. */
export function useOrder(id: string): UseQueryResult<Order> {
  return useApi(
    api.orders.get,
    { params: { id } },
    {
      initialData: () =>
        cachedItems(api.orders.list)
          .filter((order) => order.id === id)
          .sort((a, b) => b.version - a.version)[0],
      initialDataUpdatedAt: 0,
    },
  );
}
