import { SECOND, STATUS_NAMES, tabOf, type Order, type OrderStatus } from '@hantar/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useNow } from '../services/server/clock.ts';
import type { Tone } from '../theme/index.ts';
import { Pill } from '../ui/index.ts';

const TONES: Record<OrderStatus, Tone> = {
  pending_payment: 'amber',
  searching: 'blue',
  assigned: 'green',
  picked_up: 'red',
  in_transit: 'red',
  completed: 'neutral',
  cancelled: 'neutral',
  failed: 'red',
};

export function OrderStatusPill({ order }: { order: Order }): ReactElement {
  const isScheduled = tabOf(order, useNow(10 * SECOND)) === 'scheduled';
  const hasFailed = order.status === 'failed';
  return (
    <Pill
      testID="order-status"
      label={isScheduled ? 'Scheduled' : STATUS_NAMES[order.status]}
      tone={TONES[order.status]}
      dot={!hasFailed}
      icon={hasFailed ? TriangleAlert : undefined}
    />
  );
}
