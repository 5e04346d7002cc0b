import {
  epochOf,
  formatCountdown,
  formatDate,
  formatTime,
  hasEnded,
  MINUTE,
  SECOND,
  type Order,
} from '@hantar/core';
import type { ReactElement } from 'react';
import { useNow } from '../../services/server/clock.ts';
import { Text } from '../../ui/index.ts';
import { NextStopEta } from '../tracking/NextStopEta.tsx';

/** The one thing to know about an order now: its deadline, slot, arrival time or date. */
export function OrderNote({ order }: { order: Order }): ReactElement {
  const now = useNow(MINUTE);
  if (order.status === 'pending_payment' && !order.isPaused) {
    return <PaymentDeadline payBy={order.payBy} />;
  }
  if (hasEnded(order.status)) {
    const at = order.endedAt ?? order.createdAt;
    return <Text variant="caption">{`${formatDate(at, now)}, ${formatTime(at)}`}</Text>;
  }
  return <NextStopEta order={order} variant="caption" align="right" />;
}

function PaymentDeadline({ payBy }: { payBy: string }): ReactElement {
  const left = epochOf(payBy) - useNow(SECOND);
  return (
    <Text variant="label" tone="amber" tabular>
      {left > 0 ? `Pay within ${formatCountdown(left)}` : 'Checking payment'}
    </Text>
  );
}
