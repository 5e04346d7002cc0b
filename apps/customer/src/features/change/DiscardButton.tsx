import { api, type Order } from '@hantar/core';
import type { ReactElement } from 'react';
import { refresh } from '../../services/data/cache.ts';
import { storeOrder } from '../../services/data/orders.ts';
import { useApiMutation } from '../../services/data/queries.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Button, showToast } from '../../ui/index.ts';
import { discardEditsWithUndo } from './store.ts';

interface DiscardButtonProps {
  order: Order;
  onDone?: () => void;
}

/** Leaves the order as it stands: it withdraws any unpaid change, and forgets this device's edits. */
export function DiscardButton({ order, onDone }: DiscardButtonProps): ReactElement {
  function discard(message: string): void {
    onDone?.();
    discardEditsWithUndo(order.id, message);
  }

  const { mutate, isPending } = useApiMutation(api.orders.withdrawChange, {
    onSuccess(withdrawn) {
      discard('Change withdrawn');
      storeOrder(withdrawn);
    },
    onError(error) {
      // It may have arrived, or the change may have been paid.
      refresh(api.orders.get);
      showToast({ message: messageOf(error) });
    },
  });

  const unpaid = order.changes.find(({ status }) => status === 'pending');
  return unpaid ? (
    <Button
      variant="link"
      label="Withdraw this change"
      busy={isPending}
      onPress={() => mutate({ params: { id: order.id }, body: { quoteId: unpaid.id } })}
    />
  ) : (
    <Button variant="link" label="Discard changes" onPress={() => discard('Changes discarded')} />
  );
}
