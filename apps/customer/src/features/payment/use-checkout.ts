import { api, SECOND, type Attempt, type Order, type PaymentMethod } from '@hantar/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { call } from '../../services/server/api.ts';
import { endpointKey, queryClient, refresh, setCached } from '../../services/data/cache.ts';
import { storeOrder } from '../../services/data/orders.ts';
import type { PaymentSheet, SheetSource } from '../../services/payments/index.ts';
import { useApi } from '../../services/data/queries.ts';

/** The socket usually brings the news first. This covers a socket that has gone quiet. */
const POLL_MS = 4 * SECOND;

export type Choice = SheetSource | { kind: 'paynow' };

interface CheckoutOptions {
  quoteId: string;
  order: Order | undefined;
  sheet: PaymentSheet;
  onOrdered: (order: Order) => void;
}

interface Checkout {
  attempt: Attempt | null;
  pay: (choice: Choice) => void;
  isBusy: boolean;
  /** The sheet has finished, and the server has not yet said what came of it. */
  isChecking: boolean;
  /** The sheet finished, yet the processor has neither taken the money nor declined. */
  wasInterrupted: boolean;
  error: Error | null;
}

function methodOf(choice: Choice): PaymentMethod {
  if (choice.kind === 'wallet') return choice.wallet;
  return choice.kind === 'paynow' ? 'paynow' : 'card';
}

/** Every step can be repeated: a quote books one order, and an order is charged once. */
export function useCheckout({ quoteId, order, sheet, onOrdered }: CheckoutOptions): Checkout {
  const [sheetFinishedAt, setSheetFinishedAt] = useState<number>();
  const check = useApi(api.payments.check, order ? { params: { id: order.id } } : null, {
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

  const { mutate, isPending, error } = useMutation({
    async mutationFn(choice: Choice) {
      setSheetFinishedAt(undefined);
      const placed = order ?? (await call(api.orders.create, { body: { quoteId } }));
      storeOrder(placed);
      onOrdered(placed);
      if (placed.status !== 'pending_payment') return;

      const body = { orderId: placed.id, method: methodOf(choice) };
      const started = await call(api.payments.create, { body });
      await queryClient.cancelQueries({ queryKey: endpointKey(api.payments.check) });
      setCached(api.payments.check, { params: { id: placed.id } }, { attempt: started });
      if (!started.sheet || choice.kind === 'paynow') return;

      const { sheet: session, amountCents } = started;
      const ending = await sheet.present({ session, amountCents, source: choice });
      if (ending === 'finished') setSheetFinishedAt(Date.now());
      refresh(api.payments.check, api.cards.list);
    },
  });

  const hasFinished = sheetFinishedAt !== undefined;
  const isChecking = hasFinished && (check.dataUpdatedAt <= sheetFinishedAt || hasMoney);
  return {
    attempt,
    pay: mutate,
    isBusy: isPending,
    isChecking,
    wasInterrupted: hasFinished && !isChecking && !attempt?.decline,
    error,
  };
}
