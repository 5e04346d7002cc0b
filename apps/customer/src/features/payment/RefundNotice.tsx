import { paymentName, refundLabel, type Order } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/index.ts';

const KINDS = { pending: 'info', done: 'success', failed: 'warning' } as const;

/** Where each of an order's refunds has got to. */
export function RefundNotice({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const method = paymentName(order.payment);
  const messages = {
    pending: `We are sending it back to ${method}.`,
    done: `Sent back to ${method}. Your bank may take a few days to show it.`,
    failed: `It could not be sent to ${method}. Support will arrange another way.`,
  };
  const chat = {
    label: 'Chat',
    onPress: () => navigation.navigate('Chat', { threadId: 'support', orderId: order.id }),
  };
  return (
    <>
      {order.refunds.map(({ id, status, amountCents }) => (
        <Banner
          key={id}
          kind={KINDS[status]}
          title={refundLabel({ status, amountCents })}
          message={messages[status]}
          action={status === 'failed' ? chat : undefined}
        />
      ))}
    </>
  );
}
