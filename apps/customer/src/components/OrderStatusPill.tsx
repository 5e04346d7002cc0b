import type { Order, PhaseKind } from '@hantar/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { Tone } from '../theme/index.ts';
import { Pill } from '../ui/index.ts';
import { usePhase } from './use-phase.ts';

export const PHASE_TONES: Record<PhaseKind, Tone> = {
  unpaid: 'amber',
  paused: 'amber',
  scheduled: 'blue',
  searching: 'blue',
  to_pickup: 'green',
  at_pickup: 'green',
  to_drop: 'red',
  at_drop: 'red',
  delivered: 'neutral',
  partly_delivered: 'amber',
  cancelled: 'neutral',
  no_driver: 'red',
  undelivered: 'red',
  driver_lost: 'red',
};

export function OrderStatusPill({ order }: { order: Order }): ReactElement {
  const { kind, label } = usePhase(order);
  const hasFailed = order.status === 'failed';
  return (
    <Pill
      testID="order-status"
      label={label}
      tone={PHASE_TONES[kind]}
      dot={!hasFailed}
      icon={hasFailed ? TriangleAlert : undefined}
    />
  );
}
