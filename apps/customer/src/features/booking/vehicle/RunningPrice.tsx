import {
  changedPrice,
  formatMoney,
  priceTrip,
  VEHICLE_NAMES,
  type LatLng,
  type Offer,
  type Order,
  type OrderType,
  type RateCard,
} from '@hantar/core';
import type { ReactElement } from 'react';
import { joinParts } from '../../../components/captions.ts';
import { useMeta } from '../../../services/data/meta.ts';
import { Row, Text } from '../../../ui/index.ts';
import { useAmending } from '../draft/store.ts';
import { deliveriesAmong, perDropCaption } from '../per-drop.ts';

interface RunningPriceProps {
  offer: Offer;
  type: OrderType;
  stops: readonly LatLng[];
}

function changedTotal(
  order: Order,
  card: RateCard,
  { offer, type, stops }: RunningPriceProps,
): number {
  const trip = { type, vehicle: offer.vehicle };
  const price = priceTrip(card, {
    ...trip,
    distanceKm: offer.price.distanceKm,
    drops: stops.length - 1,
    voucherValueCents: order.price.voucherCents + order.price.voucherLostCents,
  });
  return changedPrice(order, { ...trip, stops, price }).totalCents;
}

function differenceCaption(cents: number): string {
  if (cents === 0) return 'the same price';
  return cents > 0 ? `${formatMoney(cents)} more` : `${formatMoney(-cents)} back`;
}

/** The price so far, for a step's footer. */
export function RunningPrice(props: RunningPriceProps): ReactElement {
  const { offer, stops } = props;
  const { order } = useAmending();
  const card = useMeta().data?.rateCard;
  const totalCents = order && card ? changedTotal(order, card, props) : offer.price.totalCents;
  return (
    <Row justify="space-between" aria-live="polite" testID="running-price">
      <Text variant="caption" tone="strong" maxFontSizeMultiplier={1.3}>
        {joinParts(
          VEHICLE_NAMES[offer.vehicle],
          order
            ? differenceCaption(totalCents - order.totalCents)
            : perDropCaption(totalCents, deliveriesAmong(stops)),
        )}
      </Text>
      <Text variant="price" tabular maxFontSizeMultiplier={1.3}>
        {formatMoney(totalCents)}
      </Text>
    </Row>
  );
}
