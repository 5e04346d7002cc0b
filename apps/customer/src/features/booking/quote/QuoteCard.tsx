import {
  formatCountdown,
  formatDateTime,
  ORDER_TYPE_NAMES,
  VEHICLE_NAMES,
  type Quote,
} from '@hantar/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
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
import { QuoteStops } from './QuoteStops.tsx';

interface QuoteCardProps {
  quote: Quote;
  /** How much longer the price is held. */
  leftMs: number;
}

export function QuoteCard({ quote, leftMs }: QuoteCardProps): ReactElement {
  const { vehicle, type, scheduledAt, optimised, stops, price } = quote;
  return (
    <Card gap="md" testID="quote">
      <Row justify="space-between" wrap>
        <Text variant="overline" heading>
          {joinParts(VEHICLE_NAMES[vehicle], ORDER_TYPE_NAMES[type])}
        </Text>
        <Pill dot tone="amber" label={`Held for ${formatCountdown(leftMs)}`} />
      </Row>
      <QuoteStops stops={stops} />
      <Stack gap="xs">
        <Fact icon={Route} text={joinParts(tripCaption(quote), optimised && 'Optimised')} />
        {scheduledAt && (
          <Fact icon={CalendarClock} text={`Pickup ${formatDateTime(scheduledAt)}`} />
        )}
      </Stack>
      <Divider />
      <PriceBreakdown price={price} type={type} everyLine total />
      <Stack gap="none">
        <Text variant="small">All-in. This is exactly what you pay.</Text>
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
