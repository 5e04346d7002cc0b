import { stopName } from '@hantar/core';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import type { ChangeStepProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { EmptyState } from '../../ui/index.ts';
import { useDraftWhileFocused, type Amending } from '../booking/draft/store.ts';
import { StopForm } from '../booking/stops/StopForm.tsx';
import { useDraftRoute } from '../booking/use-draft-route.ts';

export function StopStep(props: ChangeStepProps<'StopDetails'> & Amending): ReactElement {
  const { navigation, route, order, scope } = props;
  const draft = useDraftWhileFocused();
  const { drops } = useDraftRoute({ ...draft, optimise: draft.optimise && scope !== 'contacts' });
  const stops = [draft.pickup, ...drops];
  const seq = stops.findIndex((stop) => stop?.id === route.params.stopId);
  const stop = stops[seq];
  const isReached = order.stops.some(({ id, status }) => id === stop?.id && status !== 'pending');
  const showAll = (): void => navigation.popTo('Stops');

  if (!stop || isReached) {
    return (
      <Page title={stop ? stopName(seq) : 'Stop'}>
        <EmptyState
          icon={MapPinOff}
          title={stop ? 'The driver has reached this stop' : 'This stop is not in your order'}
          message={stop ? 'It can no longer be changed. Tell them in the chat.' : undefined}
          action={{ label: 'Go to stops', onPress: showAll }}
        />
      </Page>
    );
  }

  return (
    <StopForm
      // The form starts afresh with whatever another device has changed.
      key={order.revision}
      stop={stop}
      seq={seq}
      contactOnly={scope === 'contacts' || (scope === 'drops' && seq === 0)}
      done={{ label: 'Review', onPress: () => navigation.navigate('Review') }}
      alternative={{ label: 'Change more', onPress: showAll }}
      onRemove={showAll}
    />
  );
}
