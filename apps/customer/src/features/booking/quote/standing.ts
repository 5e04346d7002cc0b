import { epochOf, type Order, type Quote } from '@hantar/core';

/** What can still be done with a quote. */
export type Standing =
  /** It can be paid until then. */
  | { kind: 'open'; until: number }
  | { kind: 'paid' }
  /** Only a new quote can be booked. */
  | { kind: 'lapsed' };

/** An unpaid order holds its quote's price for the whole payment window. */
export function standingOf(quote: Quote, orders: readonly Order[], now: number): Standing {
  const order = orders.find(({ quoteId }) => quoteId === quote.id);
  if (order?.status === 'cancelled' || order?.status === 'failed') return { kind: 'lapsed' };
  if (order && order.status !== 'pending_payment') return { kind: 'paid' };
  const until = epochOf(order?.payBy ?? quote.expiresAt);
  return now < until ? { kind: 'open', until } : { kind: 'lapsed' };
}
