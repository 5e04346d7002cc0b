import { api, SECOND, type Attempt, type PaymentMethod } from '@hantar/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { endpointKey, queryClient, refresh, setCached } from '../../services/data/cache.ts';
import { useApi } from '../../services/data/queries.ts';
import type { PaymentSheet, SheetSource } from '../../services/payments/index.ts';
import { call } from '../../services/server/api.ts';

/** The socket usually brings the news first. This covers a socket that has gone quiet. */
export const POLL_MS = 4 * SECOND;

export type Choice = SheetSource | { kind: 'paynow' };

export interface Bill {
  /** The order to ask about, once it has money due. */
  orderId: string | undefined;
  /** Makes the money due, and gives its order's id, or null if none is. It must be safe to repeat. */
  place: () => Promise<string | null>;
}

interface Checkout {
  attempt: Attempt | null;
  pay: (choice: Choice) => void;
  isBusy: boolean;
  /** The customer has sent a payment, and the server has not yet said that it failed. */
  isChecking: boolean;
  stopChecking: () => void;
  error: Error | null;
}

function methodOf(choice: Choice): PaymentMethod {
  if (choice.kind === 'wallet') return choice.wallet;
  return choice.kind === 'paynow' ? 'paynow' : 'card';
}

/** Only the server says what became of a payment, however its sheet ended. */
export function useCheckout({ orderId, place }: Bill, sheet: PaymentSheet): Checkout {
  const check = useApi(api.payments.check, orderId ? { params: { id: orderId } } : null, {
    refetchInterval: POLL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    gcTime: 0,
  });
  const attempt = check.data?.attempt ?? null;
  const hasMoney = attempt?.status === 'succeeded' || attempt?.status === 'refunded';
  useEffect(() => {
    if (hasMoney) refresh(api.orders.get, api.orders.list, api.cards.list);
  }, [hasMoney, check.dataUpdatedAt]);

  const paying = useMutation({
    async mutationFn(choice: Choice) {
      const id = await place();
      if (!id) return null;

      const body = { orderId: id, method: methodOf(choice) };
      const started = await call(api.payments.create, { body });
      await queryClient.cancelQueries({ queryKey: endpointKey(api.payments.check) });
      setCached(api.payments.check, { params: { id } }, { attempt: started });
      if (!started.sheet || choice.kind === 'paynow') return null;

      const { sheet: session, amountCents } = started;
      return sheet
        .present({ session, amountCents, source: choice })
        .finally(() => refresh(api.payments.check, api.cards.list));
    },
  });

  return {
    attempt,
    pay: paying.mutate,
    isBusy: paying.isPending,
    isChecking: paying.data === 'finished' && attempt?.status !== 'failed',
    stopChecking: paying.reset,
    error: paying.error,
  };
}
