import { api, formatMoney, paymentName, type Order } from '@hantar/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Fragment, type ReactElement } from 'react';
import { messageOf } from '../../services/server/failures.ts';
import { storeOrder } from '../../services/data/orders.ts';
import { useApi, useApiMutation } from '../../services/data/queries.ts';
import { Card, Dialog, SummaryLine, Text } from '../../ui/index.ts';

interface CancelOrderDialogProps {
  order: Order;
  onClose: () => void;
}

/** Shows what the server would give back, before anything is cancelled. */
export function CancelOrderDialog({ order, onClose }: CancelOrderDialogProps): ReactElement {
  const input = { params: { id: order.id } };
  const preview = useApi(api.payments.refundPreview, input, { gcTime: 0 });
  const cancel = useApiMutation(api.orders.cancel, {
    refreshes: [api.vouchers.list],
    onSuccess(cancelled) {
      storeOrder(cancelled);
      onClose();
    },
  });
  const { data } = preview;
  const error = cancel.error ?? preview.error;

  return (
    <Dialog
      visible
      danger
      icon={CircleX}
      title="Cancel this order?"
      message="Cancelling before pickup is free."
      confirmLabel="Yes, cancel order"
      cancelLabel="Keep order"
      confirmDisabled={!data}
      busy={cancel.isPending}
      error={error ? messageOf(error) : undefined}
      onConfirm={() => cancel.mutate(input)}
      onCancel={onClose}
    >
      <Card variant="inset" gap="sm">
        {!data && <Text variant="caption">Working out your refund…</Text>}
        {data?.shares.map(({ payment, amountCents }) => (
          <Fragment key={payment.id}>
            <SummaryLine label="Refund" value={formatMoney(amountCents)} tone="green" />
            <SummaryLine label="Goes back to" value={paymentName(payment)} />
          </Fragment>
        ))}
        {data?.shares.length === 0 && (
          <Text variant="caption">No money has reached us. Any that does is refunded.</Text>
        )}
        {data?.returnsVoucher && <Text variant="caption">Your voucher comes back to you.</Text>}
      </Card>
    </Dialog>
  );
}
