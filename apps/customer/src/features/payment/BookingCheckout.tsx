import { api, type Billing, type Order, type Quote } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { orderTitle } from '../../components/OrderCard.tsx';
import { TripLine } from '../../components/TripLine.tsx';
import { VEHICLE_ICONS } from '../../components/vehicle-icons.ts';
import { storeOrder, useRecentOrders } from '../../services/data/orders.ts';
import { call } from '../../services/server/api.ts';
import { Card, IconBadge, Row, Stack, Text } from '../../ui/index.ts';
import { BillingRow } from './BillingRow.tsx';
import { CancelOrderButton } from './CancelOrderButton.tsx';
import { Checkout } from './Checkout.tsx';
import { EarlierOrderNotice } from './EarlierOrderNotice.tsx';

const LAST_STEP = { current: 4, total: 4 };

interface BookingCheckoutProps {
  /** Undefined until Pay is first pressed. */
  order: Order | undefined;
  trip: Order | Quote;
  leftMs: number;
  isBookingStep: boolean;
  onOrdered: (order: Order) => void;
  onRequote: () => void;
}

export function BookingCheckout(props: BookingCheckoutProps): ReactElement {
  const { order, trip, leftMs, isBookingStep, onOrdered, onRequote } = props;
  const quoteId = order?.quoteId ?? trip.id;

  const [typed, setTyped] = useState<Billing>();
  const companyName = useRecentOrders().data?.items[0]?.billing.companyName;
  const billing = order?.billing ?? typed ?? { companyName };

  async function book(chosen: Billing): Promise<Order> {
    const booked = await call(api.orders.create, { body: { quoteId, billing: chosen } });
    storeOrder(booked);
    onOrdered(booked);
    return booked;
  }

  async function place(): Promise<string | null> {
    const { id, status } = order ?? (await book(billing));
    return status === 'pending_payment' ? id : null;
  }

  async function saveBilling(chosen: Billing): Promise<void> {
    if (order) await book(chosen);
    else setTyped(chosen);
  }

  return (
    <Checkout
      amountCents={trip.totalCents}
      order={order}
      place={place}
      leftMs={leftMs}
      step={isBookingStep ? LAST_STEP : undefined}
      onRequote={onRequote}
      summary={
        <>
          <EarlierOrderNotice quoteId={quoteId} />
          <Card variant="inset">
            <Row>
              <IconBadge icon={VEHICLE_ICONS[trip.vehicle]} tone="red" />
              <Stack grow gap="none">
                <Text variant="control">{orderTitle(trip)}</Text>
                <TripLine stops={trip.stops} />
              </Stack>
            </Row>
          </Card>
        </>
      }
    >
      <BillingRow billing={billing} onSave={saveBilling} />
      {order && <CancelOrderButton order={order} />}
    </Checkout>
  );
}
