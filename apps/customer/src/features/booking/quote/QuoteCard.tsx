import {
  formatDateTime,
  formatDuration,
  formatParcels,
  isRoundTrip,
  ORDER_TYPE_NAMES,
  SECOND,
  VEHICLE_NAMES,
  type Arrival,
  type Quote,
} from '@hantar/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { PriceBreakdown } from '../../../components/PriceBreakdown.tsx';
import { iconSize } from '../../../theme/index.ts';
import {
  Card,
  Divider,
  Icon,
  Pill,
  Row,
  Stack,
  Text,
  type IconComponent,
} from '../../../ui/index.ts';
import { ApproximateNote } from '../ApproximateNote.tsx';
import { joinParts, tripCaption } from '../../../components/captions.ts';
import { deliveriesAmong, perDropCaption } from '../per-drop.ts';
import { TimesNote } from '../time/TimesNote.tsx';
import { QuoteStops } from './QuoteStops.tsx';

interface QuoteCardProps {
  quote: Quote;
  arrivals: Arrival[];
  /** How much longer the price is held. */
  leftMs: number;
}

export function QuoteCard({ quote, arrivals, leftMs }: QuoteCardProps): ReactElement {
  const { vehicle, type, scheduledAt, optimised, stops, parcels, price } = quote;
  const perDrop = perDropCaption(price.totalCents, deliveriesAmong(stops));
  return (
    <Card gap="md" testID="quote">
      <Row justify="space-between" wrap>
        <Text variant="overline" heading>
          {joinParts(VEHICLE_NAMES[vehicle], ORDER_TYPE_NAMES[type])}
        </Text>
        <Pill dot tone="amber" label={`Held for ${formatDuration(leftMs / SECOND)}`} />
      </Row>
      <QuoteStops stops={stops} arrivals={arrivals} />
      <Stack gap="xs">
        <Fact
          icon={Route}
          text={joinParts(
            isRoundTrip(stops) && 'Round trip',
            tripCaption(quote),
            optimised && 'Optimised',
          )}
        />
        {scheduledAt && (
          <Fact icon={CalendarClock} text={`Pickup ${formatDateTime(scheduledAt)}`} />
        )}
        {parcels.length > 0 && <Fact icon={Package} text={formatParcels(parcels)} />}
      </Stack>
      <Divider />
      <PriceBreakdown price={price} type={type} everyLine total />
      {perDrop && (
        <Text variant="label" tone="strong" align="right">
          {perDrop}
        </Text>
      )}
      <Stack gap="xs">
        <Text variant="small">All-in. This is exactly what you pay.</Text>
        <TimesNote slot={scheduledAt} />
        <ApproximateNote />
      </Stack>
    </Card>
  );
}

function Fact({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <Row gap="sm">
      <Icon icon={icon} size={iconSize.inline} tone="secondary" />
      <Text variant="caption" tone="strong">
        {text}
      </Text>
    </Row>
  );
}
