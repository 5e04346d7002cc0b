import { formatMoney, type Order } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { useRecentOrders } from '../../services/data/orders.ts';
import { Banner } from '../../ui/index.ts';
import { CancelOrderDialog } from './CancelOrderDialog.tsx';

function describe({ totalCents, stops, voucherId }: Order): string {
  const order = `Your ${formatMoney(totalCents)} order to ${stops.at(-1)?.line}`;
  return voucherId
    ? `${order} is holding your voucher. Cancel it to get the voucher back.`
    : `${order} will lapse by itself, at no charge.`;
}

/** Points out an unpaid order of another quote, such as a booking that has since been changed. */
export function EarlierOrderNotice({ quoteId }: { quoteId: string }): ReactElement | null {
  const [isAsking, setAsking] = useState(false);
  const earlier = useRecentOrders().data?.items.find(
    (order) => order.status === 'pending_payment' && order.quoteId !== quoteId,
  );
  if (!earlier) return null;
  return (
    <>
      <Banner
        kind="info"
        title="An earlier order is unpaid"
        message={describe(earlier)}
        action={{ label: 'Cancel it', onPress: () => setAsking(true) }}
      />
      {isAsking && <CancelOrderDialog order={earlier} onClose={() => setAsking(false)} />}
    </>
  );
}
