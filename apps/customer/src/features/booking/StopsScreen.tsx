import { MAX_DROPS, stopName, TOO_MANY_DROPS } from '@hantar/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { messageOf } from '../../services/failures.ts';
import { Banner, Button, Row } from '../../ui/index.ts';
import { ApproximateNote } from './ApproximateNote.tsx';
import { BookingPage } from './BookingPage.tsx';
import { canOptimise, stopsProblem } from './draft/checks.ts';
import { addDrops, roomIn, stopsOf } from './draft/draft.ts';
import { newDrop, newPickup } from './draft/new-stop.ts';
import { changeDraftWithUndo, useDraft } from './draft/store.ts';
import { WaitingRowsNotice } from './paste/WaitingRowsNotice.tsx';
import { PlacePicker, type PickedPlace } from './PlacePicker.tsx';
import { StepFooter } from './StepFooter.tsx';
import { OptimiseSwitch } from './stops/OptimiseSwitch.tsx';
import { RouteNotice } from './stops/RouteNotice.tsx';
import { RoutePreview } from './stops/RoutePreview.tsx';
import { SampleTripCard } from './stops/SampleTripCard.tsx';
import { StopList } from './stops/StopList.tsx';
import { useDraftRoute } from './use-draft-route.ts';

export function StopsScreen({ navigation }: ScreenProps<'Stops'>): ReactElement {
  const draft = useDraft();
  const { estimate, drops } = useDraftRoute(draft);
  const [picking, setPicking] = useState<'pickup' | 'drop' | null>(null);
  const [dragging, setDragging] = useState(false);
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
    changeDraftWithUndo('Stops cleared', (current) => ({ ...current, pickup: null, drops: [] }));
  }

  return (
    <BookingPage
      title="Stops"
      step={1}
      scrollLocked={dragging}
      footer={
        <StepFooter
          label="Choose a vehicle"
          obstacle={stopsProblem(draft, drops) ?? (estimate.error && messageOf(estimate.error))}
          onPress={() => navigation.navigate('Vehicle')}
        />
      }
    >
      <RoutePreview stops={draft.pickup ? [draft.pickup, ...drops] : []} route={estimate.data} />
      <RouteNotice draft={draft} estimate={estimate} onEdit={edit} />
      <WaitingRowsNotice onReview={() => navigation.navigate('PasteList')} />
      <StopList
        pickup={draft.pickup}
        drops={drops}
        onPick={setPicking}
        onEdit={edit}
        onDragging={setDragging}
      />
      <Row>
        <Button
          grow
          variant="outline"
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
          icon={ClipboardPaste}
          label="Paste a list"
          disabled={isFull}
          onPress={() => navigation.navigate('PasteList')}
        />
      </Row>
      {isFull && <Banner kind="info" message={`${TOO_MANY_DROPS} Remove one to add another.`} />}
      {canOptimise(draft) && <OptimiseSwitch on={draft.optimise} route={estimate.data} />}
      {estimate.data && <ApproximateNote />}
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
