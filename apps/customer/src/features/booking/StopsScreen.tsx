import { isRoundTrip, MAX_DROPS, stopName, TOO_MANY_DROPS } from '@hantar/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../app/routes.ts';
import { messageOf } from '../../services/server/failures.ts';
import { useHasTwoPanes } from '../../theme/index.ts';
import { Banner, Button, Row, Stack } from '../../ui/index.ts';
import { ApproximateNote } from './ApproximateNote.tsx';
import { BookingPage } from './BookingPage.tsx';
import { canOptimise, stopsProblem } from './draft/checks.ts';
import {
  addDrops,
  deliveriesOf,
  returnOf,
  returnTo,
  roomIn,
  slotOf,
  stopsOf,
} from './draft/draft.ts';
import { newDrop, newPickup } from './draft/new-stop.ts';
import { changeDraftWithUndo, useDraftStore, useDraftWhileFocused } from './draft/store.ts';
import { OptimiseSwitch } from './OptimiseSwitch.tsx';
import { WaitingRowsNotice } from './paste/WaitingRowsNotice.tsx';
import { PlacePicker, type PickedPlace } from '../places/PlacePicker.tsx';
import { RoutePreview } from './RoutePreview.tsx';
import { StepFooter } from './StepFooter.tsx';
import { RouteNotice } from './stops/RouteNotice.tsx';
import { SampleTripCard } from './stops/SampleTripCard.tsx';
import { StopList } from './stops/StopList.tsx';
import { useDragScroller } from './stops/use-drag-scroller.ts';
import { TimesNote } from './time/TimesNote.tsx';
import { WindowAdvice } from './time/WindowAdvice.tsx';
import { useDraftRoute, wishOf } from './use-draft-route.ts';
import { RunningPrice } from './vehicle/RunningPrice.tsx';
import { useDraftOffers } from './vehicle/use-draft-offers.ts';

const MAP_HEIGHT = 200;

export function StopsScreen({ navigation }: ScreenProps<'Stops'>): ReactElement {
  const store = useDraftStore();
  const draft = useDraftWhileFocused();
  const { estimate, drops } = useDraftRoute(draft);
  const offer = useDraftOffers(draft, estimate.data)?.selected;
  const hasTwoPanes = useHasTwoPanes();
  const [picking, setPicking] = useState<'pickup' | 'drop' | null>(null);
  const { scroller, scrollControl } = useDragScroller();
  const places = draft.pickup ? stopsOf(draft) : [];
  const isFull = roomIn(draft) === 0;
  const isEmpty = stopsOf(draft).length === 0;

  const edit = useCallback(
    (stopId: string) => navigation.navigate('StopDetails', { stopId }),
    [navigation],
  );

  function add(place: PickedPlace): void {
    const isPickup = picking === 'pickup';
    const stop = isPickup ? newPickup(place) : newDrop(place);
    store.setState((current) => (isPickup ? { pickup: stop } : addDrops(current, [stop])));
    setPicking(null);
    edit(stop.id);
  }

  function addReturn(): void {
    store.setState((current) =>
      current.pickup ? addDrops(current, [newDrop(returnTo(current.pickup))]) : current,
    );
  }

  function clear(): void {
    changeDraftWithUndo(store, 'Stops cleared', (current) => ({
      ...current,
      pickup: null,
      drops: [],
      parcels: null,
      vehicle: null,
      plannedDrops: 1,
    }));
  }

  const map = { places, route: estimate.data, isLoading: estimate.isLoading };
  return (
    <BookingPage
      title="Stops"
      step={1}
      scrollControl={scrollControl}
      aside={<RoutePreview {...map} />}
      footer={
        <StepFooter
          label="Choose a vehicle"
          obstacle={stopsProblem(draft, drops) ?? (estimate.error && messageOf(estimate.error))}
          onPress={() => navigation.navigate('Vehicle')}
        >
          {offer && estimate.data && <RunningPrice offer={offer} stops={places} />}
        </StepFooter>
      }
    >
      {!hasTwoPanes && <RoutePreview {...map} height={MAP_HEIGHT} />}
      <RouteNotice draft={draft} estimate={estimate} onEdit={edit} />
      <WaitingRowsNotice onReview={() => navigation.navigate('PasteList')} />
      <WindowAdvice draft={draft} arrivals={estimate.arrivals} />
      {canOptimise(draft) && (
        <OptimiseSwitch
          wish={wishOf(draft)}
          type={draft.type}
          vehicle={offer?.vehicle}
          onChange={(optimise) => store.setState({ optimise })}
        />
      )}
      <StopList
        pickup={draft.pickup}
        drops={drops}
        back={returnOf(draft)}
        arrivals={estimate.arrivals}
        plannedDrops={draft.plannedDrops}
        onPick={setPicking}
        onEdit={edit}
        scroller={scroller}
      />
      <Row wrap stacks>
        <Button
          grow
          variant="outline"
          style={styles.add}
          icon={Plus}
          label={`Add (${drops.length} of ${MAX_DROPS})`}
          aria-label={`Add (${drops.length} of ${MAX_DROPS}) drop-offs`}
          testID="add-drop"
          disabled={isFull}
          onPress={() => setPicking('drop')}
        />
        <Button
          grow
          variant="outline"
          style={styles.add}
          icon={ClipboardPaste}
          label="Paste a list"
          disabled={isFull}
          onPress={() => navigation.navigate('PasteList')}
        />
      </Row>
      {isFull && <Banner kind="info" message={`${TOO_MANY_DROPS} Remove one to add another.`} />}
      {isEmpty ? (
        <SampleTripCard />
      ) : (
        <Row wrap justify="space-around">
          {places.length > 1 && !isRoundTrip(places) && (
            <Button
              variant="link"
              icon={Undo2}
              label="Return to pickup"
              disabled={isFull}
              onPress={addReturn}
            />
          )}
          <Button variant="link" label="Clear all stops" onPress={clear} />
        </Row>
      )}
      {estimate.data && (
        <Stack gap="xs">
          <TimesNote slot={slotOf(draft)} />
          <ApproximateNote />
        </Stack>
      )}
      <PlacePicker
        visible={picking !== null}
        title={stopName(picking === 'pickup' ? 0 : deliveriesOf(draft).length + 1)}
        onPick={add}
        onClose={() => setPicking(null)}
      />
    </BookingPage>
  );
}

// On a narrow screen the two buttons stack, and their labels stay on one line.
const styles = StyleSheet.create({ add: { minWidth: 156 } });
