import { changeProblem, changeScope, type Features, type Order } from '@hantar/core';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useSyncExternalStore, type ReactElement } from 'react';
import type { ChangeSteps, ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { STACK_OPTIONS } from '../../components/stack-options.ts';
import { useMeta } from '../../services/data/meta.ts';
import { useOrder } from '../../services/data/orders.ts';
import { serverNow } from '../../services/server/clock.ts';
import { Button, EmptyState, Footer } from '../../ui/index.ts';
import { AmendingContext, DraftContext, offerUndo } from '../booking/draft/store.ts';
import { DifferenceList } from './DifferenceList.tsx';
import { isSamePlan } from './differences.ts';
import { draftOf, wantedOf } from './plan.ts';
import { ReviewStep } from './ReviewStep.tsx';
import { StopsStep } from './StopsStep.tsx';
import { StopStep } from './StopStep.tsx';
import { discardEdits, useChangeDraft } from './store.ts';
import { VehicleStep } from './VehicleStep.tsx';

const Steps = createNativeStackNavigator<ChangeSteps>();

export function ChangeOrderScreen({ route, navigation }: ScreenProps<'ChangeOrder'>): ReactElement {
  const { orderId } = route.params;
  const order = useOrder(orderId);
  const meta = useMeta();
  const leave = (): void => navigation.popTo('Tracking', { orderId });

  if (order.data && meta.data) {
    return <ChangeFlow order={order.data} fleet={meta.data.features} onLeave={leave} />;
  }
  return (
    <Page title="Change order">
      <QueryState<unknown> query={order.data ? meta : order}>{() => null}</QueryState>
    </Page>
  );
}

interface ChangeFlowProps {
  order: Order;
  fleet: Features;
  onLeave: () => void;
}

/** The booking's steps over a draft of this order, for as long as the order allows that draft. */
function ChangeFlow({ order, fleet, onLeave }: ChangeFlowProps): ReactElement {
  const store = useChangeDraft(order);
  const amending = useMemo(
    () => ({ order, scope: changeScope(order.status, fleet) }),
    [order, fleet],
  );
  const problem = useSyncExternalStore(
    store.subscribe,
    () => changeProblem(order, wantedOf(order, store.getState(), serverNow()), fleet)?.message,
  );

  function discard(): void {
    onLeave();
    discardEdits(order.id);
  }

  function discardWithUndo(): void {
    const draft = store.getState();
    discard();
    offerUndo('Changes discarded', () => store.setState(draft));
  }

  if (problem) {
    const [before, after] = [draftOf(order), store.getState()];
    const refund =
      order.changes.at(-1)?.status === 'lapsed'
        ? ' Any money sent for the change is refunded.'
        : '';
    return (
      <Page
        title="Change order"
        onBack={discard}
        footer={
          <Footer>
            <Button label="Back to the order" onPress={discard} />
          </Footer>
        }
      >
        <EmptyState
          icon={Lock}
          tone="amber"
          title={isSamePlan(before, after) ? 'Nothing can change now' : 'Too late for this change'}
          message={problem + refund}
        />
        <DifferenceList refused before={before} after={after} />
      </Page>
    );
  }

  return (
    <DraftContext value={store}>
      <AmendingContext value={amending}>
        <Steps.Navigator screenOptions={{ ...STACK_OPTIONS, title: 'Change order' }}>
          <Steps.Screen name="Stops">
            {(step) => <StopsStep {...step} {...amending} onDiscard={discardWithUndo} />}
          </Steps.Screen>
          <Steps.Screen name="StopDetails">
            {(step) => <StopStep {...step} {...amending} />}
          </Steps.Screen>
          <Steps.Screen name="Vehicle">
            {(step) => <VehicleStep {...step} {...amending} />}
          </Steps.Screen>
          <Steps.Screen name="Review">
            {(step) => <ReviewStep {...step} order={order} onApplied={onLeave} />}
          </Steps.Screen>
        </Steps.Navigator>
      </AmendingContext>
    </DraftContext>
  );
}
