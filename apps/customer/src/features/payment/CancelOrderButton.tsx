import { canMove, hasEnded, type Order } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../services/server/connection.ts';
import { Button, Stack, Text } from '../../ui/index.ts';
import { CancelOrderDialog } from './CancelOrderDialog.tsx';

/** Disabled, with the reason, after pickup. Gone once the order has ended. */
export function CancelOrderButton({ order }: { order: Order }): ReactElement | null {
  const online = useOnline();
  const [isAsking, setAsking] = useState(false);
  if (hasEnded(order.status)) return null;

  const canCancel = canMove(order.status, 'cancel');
  return (
    <Stack gap="xs">
      <Button
        label="Cancel order"
        variant={order.status === 'pending_payment' ? 'link' : 'danger'}
        disabled={!canCancel || !online}
        onPress={() => setAsking(true)}
      />
      {!canCancel && (
        <Text variant="small" align="center">
          An order cannot be cancelled after pickup.
        </Text>
      )}
      {isAsking && <CancelOrderDialog order={order} onClose={() => setAsking(false)} />}
    </Stack>
  );
}
