import { api, epochOf, hasEnded, isRefusal, SECOND } from '@hantar/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useOrder, useRecentOrders } from '../../services/data/orders.ts';
import { useNow } from '../../services/server/clock.ts';
import { useApi } from '../../services/data/queries.ts';
import { EmptyState } from '../../ui/index.ts';
import { BookingCheckout } from './BookingCheckout.tsx';
import { Confirmation } from './Confirmation.tsx';
import { Overdue } from './Overdue.tsx';

const TITLE = 'Payment';

/** Pays for a quote, which makes it an order, or for an order that was left unpaid. */
export function PaymentScreen({ route, navigation }: ScreenProps<'Payment'>): ReactElement {
  const { quoteId, orderId } = route.params ?? {};
  const now = useNow(SECOND);
  const quote = useApi(api.quotes.get, quoteId && !orderId ? { params: { id: quoteId } } : null);
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;
  const source = orderId ? orderQuery : quote;

  // An earlier visit may have booked this quote, even if its reply never came.
  const bookedId = useRecentOrders().data?.items.find((it) => it.quoteId === quoteId)?.id;
  useEffect(() => {
    if (bookedId && !orderId) navigation.setParams({ orderId: bookedId });
  }, [bookedId, orderId, navigation]);

  if (order && hasEnded(order.status)) {
    const view = (): void => navigation.replace('OrderDetail', { orderId: order.id });
    return (
      <Page title={TITLE}>
        <EmptyState
          icon={CircleX}
          title="This order has ended"
          message="There is nothing to pay."
          action={{ label: 'View the order', onPress: view }}
        />
      </Page>
    );
  }
  if (order && order.status !== 'pending_payment') return <Confirmation order={order} />;

  const terms = source.data;
  const deadline = order?.payBy ?? quote.data?.expiresAt;
  // The last tick can be older than a new order, which must not show more time than it has.
  const since = order ? Math.max(now, epochOf(order.createdAt)) : now;
  const leftMs = deadline ? epochOf(deadline) - since : Infinity;
  const requote = (): void => navigation.popTo('Quote');

  const isGone = isRefusal(source.error, 'not_found');
  if (order && leftMs <= 0 && !isGone) return <Overdue />;
  if (leftMs <= 0 || isGone || !(quoteId ?? orderId)) {
    return (
      <Page title={TITLE}>
        <EmptyState
          icon={TimerOff}
          title={orderId ? 'The time to pay ran out' : 'This quote has expired'}
          message={
            orderId
              ? 'An unpaid order is kept for 15 minutes. Any money that arrives late is refunded in full.'
              : 'A price is held for 10 minutes. Your stops are saved.'
          }
          action={{ label: 'Get a new quote', onPress: requote }}
        />
      </Page>
    );
  }

  if (!terms) {
    return (
      <Page title={TITLE}>
        <QueryState<unknown> query={source}>{() => null}</QueryState>
      </Page>
    );
  }

  return (
    <BookingCheckout
      order={order}
      trip={terms}
      leftMs={leftMs}
      isBookingStep={quoteId !== undefined}
      onOrdered={({ id }) => navigation.setParams({ orderId: id })}
      onRequote={requote}
    />
  );
}
