import { canMove, hasEnded, type Order, type OrderStatus } from '@hantar/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useOnline } from '../../services/server/connection.ts';
import { Button, showToast, Stack, Text } from '../../ui/index.ts';
import { CancelOrderDialog } from './CancelOrderDialog.tsx';

/** Why the question was taken away before the customer had answered it. */
function whyTooLate(status: OrderStatus): string | null {
  if (canMove(status, 'cancel') || status === 'cancelled') return null;
  return hasEnded(status)
    ? 'This order has just ended, so there is nothing to cancel.'
    : 'The driver has just picked up, so this order can no longer be cancelled.';
}

/** Disabled, with the reason, after pickup. Gone once the order has ended, or while it is paused. */
export function CancelOrderButton({ order }: { order: Order }): ReactElement | null {
  const online = useOnline();
  const [isAsking, setAsking] = useState(false);
  const tooLate = isAsking ? whyTooLate(order.status) : null;
  useEffect(() => {
    if (!tooLate) return;
    showToast({ message: tooLate });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the reason is given only once
    setAsking(false);
  }, [tooLate]);
  if (hasEnded(order.status) || order.isPaused) return null;

  const canCancel = canMove(order.status, 'cancel');
  return (
    <Stack gap="none" align="center">
      <Button
        label="Cancel order"
        variant="link"
        disabled={!canCancel || !online}
        onPress={() => setAsking(true)}
      />
      {!canCancel && (
        <Text variant="small" align="center">
          An order cannot be cancelled after pickup.
        </Text>
      )}
      {isAsking && canCancel && (
        <CancelOrderDialog order={order} onClose={() => setAsking(false)} />
      )}
    </Stack>
  );
}
