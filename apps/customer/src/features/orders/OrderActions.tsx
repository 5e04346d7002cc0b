import { formatMoney, hasEnded, type Order } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOnline } from '../../services/server/connection.ts';
import { Button, Footer, Row } from '../../ui/index.ts';
import { rebookingOf, useStartBooking } from '../booking/start-booking.ts';

/** The next step for an order: pay for it, follow it, keep its receipt, or book it again. */
export function OrderActions({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const offline = !useOnline();
  const orderId = order.id;

  if (order.status === 'pending_payment' && !order.isPaused) {
    return (
      <Footer>
        <Button
          label={`Pay ${formatMoney(order.totalCents)}`}
          disabled={offline}
          onPress={() => navigation.navigate('Payment', { orderId })}
        />
      </Footer>
    );
  }

  const isOver = hasEnded(order.status);
  return (
    <Footer>
      <Row>
        {order.status === 'completed' && (
          <Button
            grow
            variant="outline"
            label="Receipt"
            onPress={() => navigation.navigate('Receipt', { orderId })}
          />
        )}
        <Button
          grow
          label="Book again"
          variant={isOver ? 'primary' : 'outline'}
          disabled={offline}
          onPress={() => startBooking(rebookingOf(order))}
        />
        {!isOver && (
          <Button grow label="Track" onPress={() => navigation.navigate('Tracking', { orderId })} />
        )}
      </Row>
    </Footer>
  );
}
