import { formatCode, formatDateTime, formatMoney, paymentName, type Order } from '@hantar/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useCallback, type ReactElement } from 'react';
import { Button, Card, Footer, haptic, IconBadge, Screen, Stack, Text } from '../../ui/index.ts';

const SHOWN_FOR_MS = 2000;

/** Says that the order is paid, and moves on to Tracking with only Home behind it. */
export function Confirmation({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const { id: orderId, payment, scheduledAt } = order;

  const track = useCallback(() => {
    const routes = [{ name: 'Tabs' } as const, { name: 'Tracking', params: { orderId } } as const];
    navigation.reset({ index: 1, routes });
  }, [navigation, orderId]);

  useFocusEffect(
    useCallback(() => {
      haptic('success');
      const timer = setTimeout(track, SHOWN_FOR_MS);
      return () => clearTimeout(timer);
    }, [track]),
  );

  return (
    <Screen
      footer={
        <Footer>
          <Button label="Track delivery" onPress={track} />
        </Footer>
      }
    >
      <Stack grow align="center" justify="center" gap="lg" role="status">
        <IconBadge icon={Check} tone="green" size={96} round filled />
        <Text variant="pageTitle" heading={1} align="center">
          Booking confirmed
        </Text>
        <Text tone="secondary" align="center">
          {payment
            ? `${formatMoney(payment.amountCents)} paid with ${paymentName(payment)}.`
            : 'Your voucher covered it.'}
          {'\n'}
          {scheduledAt
            ? `Pickup is on ${formatDateTime(scheduledAt)}.`
            : 'We are finding a driver.'}
        </Text>
        <Card variant="inset" gap="xxs">
          <Text variant="overline" align="center">
            Order
          </Text>
          <Text variant="code" align="center">
            {formatCode(order.reference)}
          </Text>
        </Card>
      </Stack>
    </Screen>
  );
}
