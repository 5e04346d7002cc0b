import { MINUTE } from '@hantar/core';
import type { ReactElement } from 'react';
import { DemoLabel } from '../../components/DemoLabel.tsx';
import { Page } from '../../components/Page.tsx';
import { usePullToRefresh } from '../../components/use-pull-to-refresh.ts';
import { queryClient } from '../../services/data/cache.ts';
import { useNow } from '../../services/server/clock.ts';
import { Row } from '../../ui/index.ts';
import { NotificationsButton } from '../notifications/NotificationsButton.tsx';
import { EmailReminder } from '../profile/EmailReminder.tsx';
import { PointsCard } from '../rewards/PointsCard.tsx';
import { ReferralPromise } from '../referral/ReferralPromise.tsx';
import { AddressBar } from './AddressBar.tsx';
import { BookingActions } from './BookingActions.tsx';
import { BookingShortcuts } from './BookingShortcuts.tsx';
import { greetingAt } from './greeting.ts';
import { HomeOrders } from './HomeOrders.tsx';

export function HomeScreen(): ReactElement {
  const pull = usePullToRefresh(() =>
    queryClient.refetchQueries({ queryKey: ['GET'], type: 'active' }),
  );
  return (
    <Page
      {...pull}
      root
      title={greetingAt(useNow(MINUTE))}
      caption="Where is it going today?"
      actions={<NotificationsButton />}
      offlineNote="Booking needs a connection."
    >
      <AddressBar />
      <BookingActions />
      <ReferralPromise />
      <BookingShortcuts />
      <HomeOrders />
      <PointsCard />
      <EmailReminder />
      <Row justify="center">
        <DemoLabel />
      </Row>
    </Page>
  );
}
