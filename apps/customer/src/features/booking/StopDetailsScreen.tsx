import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { EmptyState } from '../../ui/index.ts';
import { useDraftWhileFocused } from './draft/store.ts';
import { StopForm } from './stops/StopForm.tsx';
import { useDraftRoute } from './use-draft-route.ts';

export function StopDetailsScreen({ navigation, route }: ScreenProps<'StopDetails'>): ReactElement {
  const draft = useDraftWhileFocused();
  const stops = [draft.pickup, ...useDraftRoute(draft).drops];
  const seq = stops.findIndex((stop) => stop?.id === route.params.stopId);
  const stop = stops[seq];
  const isOverVehicle = navigation.getState().routes.some(({ name }) => name === 'Vehicle');
  const leave = (): void => navigation.popTo(isOverVehicle ? 'Vehicle' : 'Stops');

  if (stop) {
    const done = { label: 'Done', onPress: leave };
    return <StopForm stop={stop} seq={seq} done={done} onBack={leave} onRemove={leave} />;
  }
  return (
    <Page title="Stop" onBack={leave}>
      <EmptyState
        icon={MapPinOff}
        title="This stop is not in your booking"
        action={{ label: 'Go to stops', onPress: leave }}
      />
    </Page>
  );
}
