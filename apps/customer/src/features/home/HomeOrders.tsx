import { epochOf, hasEnded, type Order } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { OrderCard } from '../../components/OrderCard.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useShowTab } from '../../components/use-show-tab.ts';
import { Card, IconBadge, ListRow, BlockHeading } from '../../ui/index.ts';
import { OrderNote } from '../orders/OrderNote.tsx';
import { useOrders } from '../orders/use-orders.ts';

const MOST_SHOWN = 5;

/** Unpaid orders come first, since they are about to lapse, and then whichever is due soonest. */
function byUrgency(a: Order, b: Order): number {
  const isUnpaid = (order: Order): number => Number(order.status === 'pending_payment');
  const dueAt = (order: Order): number => epochOf(order.scheduledAt ?? order.createdAt);
  return isUnpaid(b) - isUnpaid(a) || dueAt(a) - dueAt(b);
}

/** The orders under way and those to come or, with none of either, the last one. */
export function HomeOrders(): ReactElement {
  const navigation = useNavigation();
  const showTab = useShowTab();
  const active = useOrders('active');
  const scheduled = useOrders('scheduled');
  const last = useOrders('past').data?.[0];
  // An order that is moving from one list to the other can be in both for a moment.
  const listed = [...(scheduled.data ?? []), ...(active.data ?? [])];
  const current = [...new Map(listed.map((order) => [order.id, order])).values()].sort(byUrgency);
  const showsLast = last && active.data && current.length === 0;
  const shown = showsLast ? [last] : current.slice(0, MOST_SHOWN);

  function open({ id: orderId, status }: Order): void {
    if (status === 'pending_payment') navigation.navigate('Payment', { orderId });
    else navigation.navigate(hasEnded(status) ? 'OrderDetail' : 'Tracking', { orderId });
  }

  return (
    <>
      <BlockHeading
        title={showsLast ? 'Your last order' : 'Active orders'}
        action={{
          label: 'See all',
          onPress: () => showTab('Orders'),
        }}
      />
      <QueryState query={{ ...active, data: active.data && shown }} empty={<NoOrders />}>
        {(orders) =>
          orders.map((order) => (
            <OrderCard key={order.id} order={order} onPress={() => open(order)}>
              <OrderNote order={order} />
            </OrderCard>
          ))
        }
      </QueryState>
    </>
  );
}

function NoOrders(): ReactElement {
  return (
    <Card variant="inset">
      <ListRow
        leading={<IconBadge icon={Package} />}
        title="Nothing on the way"
        caption="Book a delivery, and watch it here."
      />
    </Card>
  );
}
