import { quoteSchema, type Quote } from '@hantar/core';
import { z } from 'zod';
import { createStoredStore } from '../../../services/session/stored-store.ts';

const heldSchema = z.object({
  /** The request that the quote answers, as JSON. Any other request needs its own quote. */
  request: z.string(),
  quote: quoteSchema,
  /** The total that the customer was first shown for this request, or has accepted since. */
  agreedCents: z.int(),
});
export type HeldQuote = z.infer<typeof heldSchema>;

/**
 * The draft's latest quote. A quote books at most one order, so keeping it across a restart is what
 * stops a retried payment from making a second one.
 */
export const useHeldQuote = createStoredStore({
  name: 'booking-quote',
  scope: 'user',
  schema: z.object({ held: heldSchema.nullable() }),
  initial: { held: null },
});

export function holdQuote(request: string, quote: Quote): void {
  useHeldQuote.setState(({ held }) => {
    const agreedCents = held?.request === request ? held.agreedCents : quote.totalCents;
    return { held: { request, quote, agreedCents } };
  });
}

export function acceptNewPrice(): void {
  useHeldQuote.setState(({ held }) => ({
    held: held && { ...held, agreedCents: held.quote.totalCents },
  }));
}
