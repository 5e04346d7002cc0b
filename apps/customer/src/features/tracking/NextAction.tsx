import type { Order, Phase } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useOnline } from '../../services/server/connection.ts';
import { Button } from '../../ui/index.ts';
import { fillDraft, rebookingOf, useStartBooking } from '../booking/start-booking.ts';

/** The one thing to do about an order that is not moving. */
export function NextAction({ order, phase }: { order: Order; phase: Phase }): ReactElement | null {
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const online = useOnline();

  function retry(): void {
    // A slot that found no driver is now too near to book again.
    const type = order.type === 'scheduled' ? 'now' : order.type;
    fillDraft({ ...rebookingOf(order), type });
    navigation.navigate('Quote');
  }

  switch (phase.kind) {
    case 'unpaid':
      return (
        <Button
          label="Pay now"
          disabled={!online}
          onPress={() => navigation.navigate('Payment', { orderId: order.id })}
        />
      );
    case 'scheduled':
    case 'searching':
      return (
        <Button
          icon={Send}
          label={order.stops.length > 2 ? 'Tell the recipients' : 'Tell the recipient'}
          onPress={() => navigation.navigate('Recipients', { orderId: order.id })}
        />
      );
    case 'delivered':
      return (
        <Button
          variant="outline"
          icon={ReceiptText}
          label="Get the receipt"
          onPress={() => navigation.navigate('Receipt', { orderId: order.id })}
        />
      );
    case 'no_driver':
      return <Button label="Try again" disabled={!online} onPress={retry} />;
    case 'cancelled':
      return (
        <Button
          label="Book again"
          disabled={!online}
          onPress={() => startBooking(rebookingOf(order))}
        />
      );
    case 'paused':
    case 'partly_delivered':
    case 'undelivered':
    case 'driver_lost':
      return (
        <Button
          variant={phase.kind === 'partly_delivered' ? 'outline' : 'primary'}
          label="Chat with support"
          onPress={() => navigation.navigate('Chat', { threadId: 'support', orderId: order.id })}
        />
      );
    default:
      return null;
  }
}
