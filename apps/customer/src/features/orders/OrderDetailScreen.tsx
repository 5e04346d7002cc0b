import {
  api,
  formatCode,
  formatDate,
  formatParcels,
  formatTime,
  isRefusal,
  type Order,
} from '@hantar/core';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../app/routes.ts';
import { orderTitle } from '../../components/OrderCard.tsx';
import { OrderStatusPill } from '../../components/OrderStatusPill.tsx';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { TripMap } from '../../components/TripMap.tsx';
import { usePhase } from '../../components/use-phase.ts';
import { usePullToRefresh } from '../../components/use-pull-to-refresh.ts';
import { useOrder } from '../../services/data/orders.ts';
import { useApi } from '../../services/data/queries.ts';
import { radius } from '../../theme/index.ts';
import { BlockHeading, Card, ListRow, Row, Stack, Text } from '../../ui/index.ts';
import { ChangeNotice, ChangeOrderRow } from '../change/entries.tsx';
import { OrderChats } from '../chat/OrderChats.tsx';
import { UnsentNotice } from '../chat/UnsentNotice.tsx';
import { CancelOrderButton } from '../payment/CancelOrderButton.tsx';
import { RefundNotice } from '../payment/RefundNotice.tsx';
import { DriverCard } from '../tracking/DriverCard.tsx';
import { StopProgress } from '../tracking/StopProgress.tsx';
import { Timeline } from '../tracking/Timeline.tsx';
import { OrderActions } from './OrderActions.tsx';
import { OrderMoney } from './OrderMoney.tsx';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  const query = useOrder(route.params.orderId);
  const pull = usePullToRefresh(query.refetch);
  // An unpaid order is deleted at its deadline, while a copy may still be cached.
  const order = isRefusal(query.error, 'not_found') ? undefined : query.data;
  return (
    <Page
      {...pull}
      title={order ? orderTitle(order) : 'Order'}
      caption={
        order &&
        `${formatCode(order.reference)} · ${formatDate(order.createdAt)}, ${formatTime(order.createdAt)}`
      }
      footer={order && <OrderActions order={order} />}
    >
      <QueryState query={query}>{(shown) => <OrderDetail order={shown} />}</QueryState>
    </Page>
  );
}

function OrderDetail({ order }: { order: Order }): ReactElement {
  const phase = usePhase(order);
  const legs = useApi(api.orders.route, { params: { id: order.id } }).data?.legs;
  return (
    <>
      <Row stacks align="flex-start">
        <Stack grow gap="none">
          <Text variant="cardTitle">{phase.title}</Text>
          <Text variant="caption">{phase.detail}</Text>
        </Stack>
        <OrderStatusPill order={order} />
      </Row>
      <ChangeNotice order={order} />
      <UnsentNotice threadId={order.id} />
      <RefundNotice order={order} />
      <TripMap stops={order.stops} legs={legs} style={styles.map} />
      <ChangeOrderRow order={order} />
      <StopProgress inFull order={order} />
      {order.parcels.length > 0 && (
        <Card variant="inset" padding="md">
          <ListRow icon={Package} title={formatParcels(order.parcels)} />
        </Card>
      )}
      {order.driver && <DriverCard driver={order.driver} />}
      <BlockHeading title="Price" />
      <OrderMoney order={order} />
      {order.timeline.length > 0 && <BlockHeading title="Timeline" />}
      <Timeline order={order} />
      <OrderChats order={order} />
      <CancelOrderButton order={order} />
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 200, borderRadius: radius.map } });
