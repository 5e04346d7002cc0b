import { MAX_DROPS, stopName, TOO_MANY_DROPS } from '@hantar/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../app/routes.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Banner, Button, Row } from '../../ui/index.ts';
import { BookingPage } from './BookingPage.tsx';
import { canOptimise, stopsProblem } from './draft/checks.ts';
import { addDrops, roomIn, stopsOf } from './draft/draft.ts';
import { newDrop, newPickup } from './draft/new-stop.ts';
import { changeDraftWithUndo, useDraft, useDraftWhileFocused } from './draft/store.ts';
import { OptimiseSwitch } from './OptimiseSwitch.tsx';
import { WaitingRowsNotice } from './paste/WaitingRowsNotice.tsx';
import { PlacePicker, type PickedPlace } from '../places/PlacePicker.tsx';
import { RoutePreview } from './RoutePreview.tsx';
import { StepFooter } from './StepFooter.tsx';
import { RouteNotice } from './stops/RouteNotice.tsx';
import { SampleTripCard } from './stops/SampleTripCard.tsx';
import { StopList } from './stops/StopList.tsx';
import { useDragScroller } from './stops/use-drag-scroller.ts';
import { useDraftRoute } from './use-draft-route.ts';

export function StopsScreen({ navigation }: ScreenProps<'Stops'>): ReactElement {
  const draft = useDraftWhileFocused();
  const { estimate, drops } = useDraftRoute(draft);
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
    useDraft.setState((current) => (isPickup ? { pickup: stop } : addDrops(current, [stop])));
    setPicking(null);
    edit(stop.id);
  }

  function clear(): void {
    changeDraftWithUndo('Stops cleared', (current) => ({
      ...current,
      pickup: null,
      drops: [],
      plannedDrops: 1,
    }));
  }

  return (
    <BookingPage
      title="Stops"
      step={1}
      scrollControl={scrollControl}
      footer={
        <StepFooter
          label="Choose a vehicle"
          obstacle={stopsProblem(draft, drops) ?? (estimate.error && messageOf(estimate.error))}
          onPress={() => navigation.navigate('Vehicle')}
        />
      }
    >
      <RoutePreview places={places} route={estimate.data} />
      <RouteNotice draft={draft} estimate={estimate} onEdit={edit} />
      <WaitingRowsNotice onReview={() => navigation.navigate('PasteList')} />
      {canOptimise(draft) && (
        <OptimiseSwitch
          places={places}
          type={draft.type}
          vehicle={draft.vehicle}
          value={draft.optimise}
          onChange={(optimise) => useDraft.setState({ optimise })}
        />
      )}
      <StopList
        pickup={draft.pickup}
        drops={drops}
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
        <Button variant="link" label="Clear all stops" onPress={clear} />
      )}
      <PlacePicker
        visible={picking !== null}
        title={stopName(picking === 'pickup' ? 0 : drops.length + 1)}
        onPick={add}
        onClose={() => setPicking(null)}
      />
    </BookingPage>
  );
}

// On a narrow screen the two buttons stack, and their labels stay on one line.
const styles = StyleSheet.create({ add: { minWidth: 156 } });
