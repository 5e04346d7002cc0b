import {
  countOf,
  formatMoney,
  isRoundTrip,
  refundLabel,
  refundStates,
  VEHICLE_NAMES,
  type Order,
  type Quote,
} from '@hantar/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { iconSize } from '../theme/index.ts';
import { Card, Divider, Icon, Row, Text } from '../ui/index.ts';
import { OrderStatusPill } from './OrderStatusPill.tsx';
import { TripLine } from './TripLine.tsx';

interface OrderCardProps {
  order: Order;
  onPress: () => void;
  /** What matters now, beside the price: an arrival time, a deadline or a date. */
  children?: ReactNode;
}

/** "Car, 3 drop-offs" */
export function orderTitle({ vehicle, stops }: Order | Quote): string {
  const trip = isRoundTrip(stops) ? 'round trip' : countOf(stops.length - 1, 'drop-off');
  return `${VEHICLE_NAMES[vehicle]}, ${trip}`;
}

export function OrderCard({ order, onPress, children }: OrderCardProps): ReactElement {
  // What a change gave back is already off the price.
  const refunds = order.refunds.filter((it) => it.reason !== 'change' || it.status !== 'done');
  return (
    <Card onPress={onPress} testID={`order-${order.id}`}>
      <Row stacks justify="space-between">
        <Text variant="cardTitle">{orderTitle(order)}</Text>
        <OrderStatusPill order={order} />
      </Row>
      <Row gap="xs">
        <Icon icon={MapPin} size={iconSize.inline} tone="red" />
        <TripLine stops={order.stops} />
      </Row>
      {refundStates(refunds).map((refund) => (
        <Text
          key={refund.status}
          variant="label"
          tone={refund.status === 'done' ? 'green' : 'amber'}
        >
          {refundLabel(refund)}
        </Text>
      ))}
      <Divider />
      <Row gap="sm">
        <Row grow wrap gap="xs" justify="space-between">
          <Text variant="price" tabular>
            {formatMoney(order.totalCents)}
          </Text>
          {children}
        </Row>
        <Icon icon={ChevronRight} size={iconSize.inline} />
      </Row>
    </Card>
  );
}
