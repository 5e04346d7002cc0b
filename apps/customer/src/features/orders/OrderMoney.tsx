import { countOf, paymentName, wasPaid, type Order } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { PriceBreakdown } from '../../components/PriceBreakdown.tsx';
import { Card, MenuGroup, LinkRow } from '../../ui/index.ts';

/** What an order cost, how it was paid and what it earned. */
export function OrderMoney({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const methods = new Set([order.payments[0] ?? order.payment, ...order.payments].map(paymentName));
  return (
    <>
      <Card>
        <PriceBreakdown total price={order.price} type={order.type} />
      </Card>
      {wasPaid(order) && (
        <MenuGroup>
          {order.status === 'completed' && (
            <LinkRow icon={Sparkles} title={`${countOf(order.pointsEarned, 'point')} earned`} />
          )}
          <LinkRow
            icon={ReceiptText}
            title="Receipt"
            caption={`Paid with ${[...methods].join(' and ')}`}
            onPress={() => navigation.navigate('Receipt', { orderId: order.id })}
          />
        </MenuGroup>
      )}
    </>
  );
}
