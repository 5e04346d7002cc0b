import { countOf, formatDateTime, formatParcels, wasPaid, type Order } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { joinParts } from '../../components/captions.ts';
import { useRecentOrders } from '../../services/data/orders.ts';
import { useOnline } from '../../services/server/connection.ts';
import { LinkRow, MenuGroup } from '../../ui/index.ts';
import { useDraft } from '../booking/draft/store.ts';
import { deliveriesAmong } from '../booking/per-drop.ts';
import { rebookingOf, useSkipToStep, useStartBooking } from '../booking/start-booking.ts';

/** The booking in hand or else the last one again, and the calculator. */
export function BookingShortcuts(): ReactElement {
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const online = useOnline();
  const from = useDraft((draft) => draft.pickup?.line);
  const drops = useDraft((draft) => draft.drops.length);
  const last = useRecentOrders().data?.items.find(wasPaid);
  const hasDraft = Boolean(from) || drops > 0;
  return (
    <MenuGroup>
      {hasDraft && (
        <LinkRow
          icon={PencilLine}
          title="Continue your booking"
          caption={joinParts(from && `From ${from}`, drops > 0 && countOf(drops, 'drop-off'))}
          disabled={!online}
          onPress={() => startBooking({})}
        />
      )}
      {!hasDraft && last && <BookAgain order={last} disabled={!online} />}
      <LinkRow
        icon={Calculator}
        title="Check a price"
        onPress={() => navigation.navigate('Calculator')}
      />
    </MenuGroup>
  );
}

function BookAgain({ order, disabled }: { order: Order; disabled: boolean }): ReactElement {
  const skipTo = useSkipToStep();
  const { scheduledAt } = rebookingOf(order);
  const deliveries = deliveriesAmong(order.stops);
  return (
    <LinkRow
      icon={Repeat}
      title="Book again"
      caption={joinParts(
        deliveries > 1 ? countOf(deliveries, 'drop-off') : `To ${order.stops[1]?.line}`,
        formatParcels(order.parcels),
        scheduledAt ? formatDateTime(scheduledAt) : null,
      )}
      disabled={disabled}
      onPress={() => skipTo('Quote', rebookingOf(order))}
    />
  );
}
