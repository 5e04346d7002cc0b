import { wasPaid } from '@hantar/core';
import type { ReactElement } from 'react';
import { PaymentScreen as Payment } from '../../features/payment/PaymentScreen.tsx';
import { TrackingAhead } from '../../features/tracking/TrackingAhead.tsx';
import { useOrder } from '../../services/data/orders.ts';
import type { ScreenProps } from '../routes.ts';

/** Gets Tracking ready while the confirmation shows. Payment itself cannot import it. */
export function PaymentScreen(props: ScreenProps<'Payment'>): ReactElement {
  const order = useOrder(props.route.params?.orderId).data;
  return (
    <>
      <Payment {...props} />
      {order && wasPaid(order) && <TrackingAhead order={order} />}
    </>
  );
}
