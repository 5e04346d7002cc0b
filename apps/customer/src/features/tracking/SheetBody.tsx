import { formatCode, hasEnded, type Order, type Phase } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { onDemand } from '../../components/on-demand.tsx';
import { useIsDemo } from '../../services/data/meta.ts';
import { LinkRow, MenuGroup } from '../../ui/index.ts';
import { ChangeNotice, ChangeOrderRow } from '../change/entries.tsx';
import { UnsentNotice } from '../chat/UnsentNotice.tsx';
import { AlertsOffer } from '../notifications/AlertsOffer.tsx';
import { CancelOrderButton } from '../payment/CancelOrderButton.tsx';
import { RefundNotice } from '../payment/RefundNotice.tsx';
import { InviteCard } from '../referral/InviteCard.tsx';
import { DriverCard } from './DriverCard.tsx';
import { EarnedRewards } from './EarnedRewards.tsx';
import { NextAction } from './NextAction.tsx';
import { SearchCountdown } from './SearchCountdown.tsx';
import { StopProgress } from './StopProgress.tsx';
import { Timeline } from './Timeline.tsx';

const DemoControls = onDemand(() => import('./DemoControls.tsx')).component('DemoControls');

export function SheetBody({ order, phase }: { order: Order; phase: Phase }): ReactElement {
  const navigation = useNavigation();
  const isDemo = useIsDemo();
  return (
    <>
      {phase.kind === 'searching' && order.matchingStartsAt && (
        <SearchCountdown startedAt={order.matchingStartsAt} />
      )}
      <ChangeNotice order={order} />
      <UnsentNotice threadId={order.id} />
      {order.status === 'completed' && <EarnedRewards order={order} />}
      <RefundNotice order={order} />
      <NextAction order={order} phase={phase} />
      {phase.kind === 'delivered' && <InviteCard />}
      {order.driver && phase.kind !== 'cancelled' && <DriverCard driver={order.driver} />}
      {order.status !== 'pending_payment' && !hasEnded(order.status) && <AlertsOffer />}
      <ChangeOrderRow order={order} />
      <StopProgress order={order} />
      <CancelOrderButton order={order} />
      {isDemo && <DemoControls order={order} phase={phase} />}
      <Timeline order={order} />
      <MenuGroup>
        <LinkRow
          title="Order details"
          value={formatCode(order.reference)}
          onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        />
      </MenuGroup>
    </>
  );
}
