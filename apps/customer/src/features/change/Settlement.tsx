import {
  api,
  epochOf,
  formatMoney,
  isRefusal,
  SECOND,
  type Order,
  type OrderChange,
  type Quote,
} from '@hantar/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { refresh } from '../../services/data/cache.ts';
import { storeOrder } from '../../services/data/orders.ts';
import { call } from '../../services/server/api.ts';
import { serverNow, useNow } from '../../services/server/clock.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Banner } from '../../ui/index.ts';
import { BookingPage } from '../booking/BookingPage.tsx';
import { StepFooter } from '../booking/StepFooter.tsx';
import { Checkout } from '../payment/Checkout.tsx';
import { Overdue } from '../payment/Overdue.tsx';
import { ChangeSummary } from './ChangeSummary.tsx';
import { DiscardButton } from './DiscardButton.tsx';

interface SettlementProps {
  order: Order;
  quote: Quote;
  /** Once the server has it, and waits for its difference. */
  change: OrderChange | undefined;
  onSend: () => void;
  onRequote: () => void;
  onLeave: () => void;
}

/** Shows a quoted change, and takes its difference by any method or, if none is due, a tap. */
export function Settlement(props: SettlementProps): ReactElement {
  const { order, quote, change, onSend, onRequote, onLeave } = props;
  const { id: quoteId, differenceCents = 0 } = quote;
  const now = Math.max(useNow(SECOND), serverNow());

  async function send(): Promise<string | null> {
    onSend();
    try {
      const changed = await call(api.orders.change, {
        params: { id: order.id },
        body: { quoteId },
      });
      storeOrder(changed);
      const isDue = changed.changes.some(
        ({ id, status }) => id === quoteId && status === 'pending',
      );
      return isDue ? order.id : null;
    } catch (failure) {
      // It may have arrived, or been overtaken.
      refresh(api.orders.get);
      throw failure;
    }
  }
  const { mutate, isPending, error } = useMutation({ mutationFn: send });

  const leftMs = epochOf(change?.payBy ?? quote.expiresAt) - now;
  if (change && leftMs <= 0) return <Overdue />;
  const summary = <ChangeSummary order={order} quote={quote} />;
  if (differenceCents > 0) {
    return (
      <Checkout
        amountCents={differenceCents}
        order={change && order}
        place={send}
        leftMs={leftMs}
        onRequote={onRequote}
        paidWith={order.payments.at(-1)}
        summary={summary}
      >
        <DiscardButton order={order} onDone={onLeave} />
      </Checkout>
    );
  }

  const refund = formatMoney(-differenceCents);
  return (
    <BookingPage
      title="Your change"
      topKey={error?.message}
      footer={
        <StepFooter
          label={differenceCents < 0 ? `Confirm · ${refund} back` : 'Confirm the change'}
          busy={isPending}
          onPress={() => mutate()}
        />
      }
    >
      {error && (
        <Banner
          kind="error"
          message={messageOf(error)}
          action={isRefusal(error) ? { label: 'New quote', onPress: onRequote } : undefined}
        />
      )}
      {summary}
    </BookingPage>
  );
}
