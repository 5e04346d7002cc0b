import { formatMoney, VEHICLE_NAMES, type LatLng, type Offer } from '@hantar/core';
import type { ReactElement } from 'react';
import { joinParts } from '../../../components/captions.ts';
import { Row, Text } from '../../../ui/index.ts';
import { deliveriesAmong, perDropCaption } from '../per-drop.ts';

/** The price so far, for a step's footer. */
export function RunningPrice({
  offer: { vehicle, price },
  stops,
}: {
  offer: Offer;
  stops: readonly LatLng[];
}): ReactElement {
  return (
    <Row justify="space-between" aria-live="polite" testID="running-price">
      <Text variant="caption" tone="strong" maxFontSizeMultiplier={1.3}>
        {joinParts(
          VEHICLE_NAMES[vehicle],
          perDropCaption(price.totalCents, deliveriesAmong(stops)),
        )}
      </Text>
      <Text variant="price" tabular maxFontSizeMultiplier={1.3}>
        {formatMoney(price.totalCents)}
      </Text>
    </Row>
  );
}
