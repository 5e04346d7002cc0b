import { api, type Order, type Quote } from '@hantar/core';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { endpointKey } from '../../services/data/cache.ts';
import { storeOrder } from '../../services/data/orders.ts';
import { call } from '../../services/server/api.ts';
import type { QuoteRequest } from '../booking/draft/checks.ts';

/** Prices a change to this revision of the order. */
export function useChangeQuote(order: Order, request: QuoteRequest | null): UseQueryResult<Quote> {
  const focused = useIsFocused();

  async function ask(body: QuoteRequest): Promise<Quote> {
    try {
      return await call(api.quotes.create, { body });
    } finally {
      // A request made in ignorance of another device's change would undo it. Hearing of that change
      // gives this query another key, so such a quote is never shown.
      storeOrder(await call(api.orders.get, { params: { id: order.id } }));
    }
  }

  return useQuery({
    queryKey: [...endpointKey(api.quotes.create), request, order.revision],
    queryFn: request && focused ? () => ask(request) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}
