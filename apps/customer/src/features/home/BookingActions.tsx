import { DAY, MAX_DROPS, SLOT_HORIZON } from '@hantar/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useOnline } from '../../services/server/connection.ts';
import { useMeta } from '../../services/data/meta.ts';
import { iconSize } from '../../theme/index.ts';
import { ActionTile, Hero, Icon, Row, Text } from '../../ui/index.ts';
import { useStartBooking } from '../booking/start-booking.ts';

/** The ways into a booking. */
export function BookingActions(): ReactElement {
  const disabled = !useOnline();
  const startBooking = useStartBooking();
  const percent = useMeta().data?.rateCard.emergencyPercent;
  return (
    <>
      <Hero
        primary
        art={Truck}
        label="Book now"
        disabled={disabled}
        onPress={() => startBooking({ type: 'now' })}
      >
        <Text variant="overline" tone="neutral">
          Up to {MAX_DROPS} drop-offs
        </Text>
        <Text variant="title">{'Send a parcel\nacross Singapore'}</Text>
        <Row gap="xs">
          <Text variant="control">Book now</Text>
          <Icon icon={ArrowRight} size={iconSize.inline} />
        </Row>
      </Hero>
      <Row stacks>
        <ActionTile
          icon={CalendarClock}
          title="Schedule"
          caption={`Up to ${SLOT_HORIZON / DAY} days ahead`}
          disabled={disabled}
          onPress={() => startBooking({ type: 'scheduled' })}
        />
        <ActionTile
          icon={Zap}
          tone="orange"
          title="Emergency"
          caption={percent ? `Matched first, +${percent}%` : 'Matched first'}
          disabled={disabled}
          onPress={() => startBooking({ type: 'emergency' })}
        />
      </Row>
    </>
  );
}
