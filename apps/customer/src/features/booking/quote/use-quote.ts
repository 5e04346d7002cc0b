import { api, QUOTE_LIFE, SECOND } from '@hantar/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useRecentOrders } from '../../../services/data/orders.ts';
import { call } from '../../../services/server/api.ts';
import { endpointKey } from '../../../services/data/cache.ts';
import { serverNow, useNow } from '../../../services/server/clock.ts';
import type { QuoteRequest } from '../draft/checks.ts';
import { holdQuote, useHeldQuote, type HeldQuote } from './held-quote.ts';
import { standingOf } from './standing.ts';

export interface OpenQuote extends HeldQuote {
  leftMs: number;
}

interface QuoteState {
  /** The quote for this request, while it can be booked. */
  data: OpenQuote | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Keeps a bookable quote for the request, asking for another whenever the last one lapses. */
export function useQuote(request: QuoteRequest): QuoteState {
  // The last tick may be older than a quote that has just arrived, and would overstate its time.
  const now = Math.max(useNow(SECOND), serverNow());
  const focused = useIsFocused();
  const orders = useRecentOrders();
  const key = useMemo(() => JSON.stringify(request), [request]);
  const held = useHeldQuote((state) => (state.held?.request === key ? state.held : null));
  const standing = held && standingOf(held.quote, orders.data?.items ?? [], now);
  // A quote that looks lapsed may have been booked, which only a fresh list of orders can tell.
  const isKnownLapsed = standing?.kind === 'lapsed' && orders.isSuccess && !orders.isFetching;

  // The key ties each reply to its request, so a late one is never taken for a newer request's.
  const fresh = useQuery({
    queryKey: [...endpointKey(api.quotes.create), key, held?.quote.id],
    queryFn: () => call(api.quotes.create, { body: request }),
    enabled: focused && (!held || isKnownLapsed),
    gcTime: 0,
  });
  useEffect(() => {
    if (fresh.data) holdQuote(key, fresh.data);
  }, [key, fresh.data]);

  const source = standing?.kind === 'lapsed' && orders.isError ? orders : fresh;
  return {
    data:
      held && standing?.kind === 'open'
        ? { ...held, leftMs: Math.min(standing.until - now, QUOTE_LIFE) }
        : undefined,
    error: source.error,
    refetch: source.refetch,
  };
}
