import { changeProblem, changeScope, type Features, type Order } from '@hantar/core';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSyncExternalStore, type ReactElement } from 'react';
import type { ChangeSteps, ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { STACK_OPTIONS } from '../../components/stack-options.ts';
import { useMeta } from '../../services/data/meta.ts';
import { useOrder } from '../../services/data/orders.ts';
import { serverNow } from '../../services/server/clock.ts';
import { DraftContext } from '../booking/draft/store.ts';
import { AmendingProvider } from './AmendingProvider.tsx';
import { wantedOf } from './plan.ts';
import { ReviewStep } from './ReviewStep.tsx';
import { StopsStep } from './StopsStep.tsx';
import { StopStep } from './StopStep.tsx';
import { useChangeDraft } from './store.ts';
import { TooLate } from './TooLate.tsx';
import { VehicleStep } from './VehicleStep.tsx';

const Steps = createNativeStackNavigator<ChangeSteps>();

export function ChangeOrderScreen({ route, navigation }: ScreenProps<'ChangeOrder'>): ReactElement {
  const { orderId } = route.params;
  const order = useOrder(orderId);
  const meta = useMeta();
  const leave = (): void => navigation.popTo('Tracking', { orderId });
  const review = (): void =>
    navigation.replace('ChangeOrder', { orderId, screen: 'Review', initial: false });

  if (order.data && meta.data) {
    return (
      <ChangeFlow order={order.data} fleet={meta.data.features} onReview={review} onLeave={leave} />
    );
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
  onReview: () => void;
  onLeave: () => void;
}

/** The booking's steps over a draft of this order, for as long as the order allows that draft. */
function ChangeFlow({ order, fleet, onReview, onLeave }: ChangeFlowProps): ReactElement {
  const store = useChangeDraft(order);
  const amending = { order, scope: changeScope(order.status, fleet) };
  const problem = useSyncExternalStore(
    store.subscribe,
    () => changeProblem(order, wantedOf(order, store.getState(), serverNow()), fleet)?.message,
  );

  if (problem) {
    return (
      <TooLate
        {...amending}
        store={store}
        problem={problem}
        onReview={onReview}
        onLeave={onLeave}
      />
    );
  }

  return (
    <DraftContext value={store}>
      <AmendingProvider {...amending}>
        <Steps.Navigator screenOptions={{ ...STACK_OPTIONS, title: 'Change order' }}>
          <Steps.Screen name="Stops">
            {(step) => <StopsStep {...step} {...amending} onLeave={onLeave} />}
          </Steps.Screen>
          <Steps.Screen name="StopDetails">
            {(step) => <StopStep {...step} {...amending} />}
          </Steps.Screen>
          <Steps.Screen name="Vehicle">
            {(step) => <VehicleStep {...step} {...amending} />}
          </Steps.Screen>
          <Steps.Screen name="Review">
            {(step) => <ReviewStep {...step} order={order} onLeave={onLeave} />}
          </Steps.Screen>
        </Steps.Navigator>
      </AmendingProvider>
    </DraftContext>
  );
}
