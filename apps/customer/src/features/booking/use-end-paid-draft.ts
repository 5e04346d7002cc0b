import { isSamePoint, wasPaid, type Order } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { watchOrders } from '../../services/data/orders.ts';
import { EMPTY_DRAFT } from './draft/draft.ts';
import { useDraft } from './draft/store.ts';
import { useHeldQuote } from './quote/held-quote.ts';

const STEPS = ['Stops', 'Vehicle', 'Quote'];

/** A draft that has none of the order's drop-offs left has become another booking. */
function isDraftOf({ quoteId, stops: [, ...drops] }: Order): boolean {
  return (
    quoteId === useHeldQuote.getState().held?.quote.id &&
    useDraft.getState().drops.some((drop) => drops.some((booked) => isSamePoint(drop, booked)))
  );
}

/** Ends the draft once its order is paid, on whichever screen that is heard. */
export function useEndPaidDraft(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      watchOrders((orders) => {
        const paid = orders.find((order) => wasPaid(order) && isDraftOf(order));
        if (!paid) return;
        useDraft.setState(EMPTY_DRAFT);
        useHeldQuote.setState({ held: null });

        // A step of the booking would now be empty, so it gives way to the confirmation.
        const open: string[] = navigation.getState()?.routes.map(({ name }) => name) ?? [];
        if (!open.includes('Payment') && open.some((name) => STEPS.includes(name))) {
          navigation.navigate('Payment', { orderId: paid.id });
        }
      }),
    [navigation],
  );
}
