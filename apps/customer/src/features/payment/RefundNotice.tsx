import {
  paymentName,
  refundLabel,
  SUPPORT_THREAD,
  type Order,
  type Payment,
  type Refund,
} from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/index.ts';

const KINDS = { pending: 'info', done: 'success', failed: 'warning' } as const;

interface RefundBannerProps {
  refund: Refund;
  payment: Payment | null;
  /** The order to name in a message to support. */
  orderId?: string;
}

export function RefundBanner({ refund, payment, orderId }: RefundBannerProps): ReactElement {
  const navigation = useNavigation();
  const method = paymentName(payment);
  const messages = {
    pending: `We are sending it back to ${method}.`,
    done: `Sent back to ${method}. Your bank may take a few days to show it.`,
    failed: `It could not be sent to ${method}. Support will arrange another way.`,
  };
  const chat = {
    label: 'Chat',
    onPress: () => navigation.navigate('Chat', { threadId: SUPPORT_THREAD, orderId }),
  };
  return (
    <Banner
      kind={KINDS[refund.status]}
      title={refundLabel(refund)}
      message={messages[refund.status]}
      action={refund.status === 'failed' ? chat : undefined}
    />
  );
}

/** Where each of an order's refunds has got to. */
export function RefundNotice({ order }: { order: Order }): ReactElement {
  return (
    <>
      {order.refunds.map((refund) => (
        <RefundBanner
          key={refund.id}
          refund={refund}
          payment={order.payments.find(({ id }) => id === refund.paymentId) ?? order.payment}
          orderId={order.id}
        />
      ))}
    </>
  );
}
