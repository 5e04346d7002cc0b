import { isRoundTrip, MAX_DROPS, stopName, TOO_MANY_DROPS } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { messageOf } from '../../../services/server/failures.ts';
import { useHasTwoPanes } from '../../../theme/index.ts';
import { Banner, Button, Row, Stack, type Action } from '../../../ui/index.ts';
import { ApproximateNote } from '../ApproximateNote.tsx';
import { BookingPage } from '../BookingPage.tsx';
import { canOptimise, stopsProblem } from '../draft/checks.ts';
import {
  addDrops,
  deliveriesOf,
  returnOf,
  returnTo,
  roomIn,
  slotOf,
  stopsOf,
} from '../draft/draft.ts';
import { newDrop, newPickup } from '../draft/new-stop.ts';
import { useAmending, useDraftStore, useDraftWhileFocused } from '../draft/store.ts';
import { OptimiseSwitch } from '../OptimiseSwitch.tsx';
import { PlacePicker, type PickedPlace } from '../../places/PlacePicker.tsx';
import { RoutePreview } from '../RoutePreview.tsx';
import { StepFooter } from '../StepFooter.tsx';
import { RouteNotice } from './RouteNotice.tsx';
import { SampleTripCard } from './SampleTripCard.tsx';
import { StopList } from './StopList.tsx';
import { useDragScroller } from './use-drag-scroller.ts';
import { TimesNote } from '../time/TimesNote.tsx';
import { WindowAdvice } from '../time/WindowAdvice.tsx';
import { useDraftRoute, wishOf } from '../use-draft-route.ts';
import { RunningPrice } from '../vehicle/RunningPrice.tsx';
import { useDraftOffers } from '../vehicle/use-draft-offers.ts';

const MAP_HEIGHT = 200;

interface StopsPageProps {
  title: string;
  next: Action & { disabled?: boolean };
  /** Goes above the stops. */
  notice: ReactNode;
  /** The link that starts over. */
  reset: ReactNode;
  onPaste?: () => void;
}

/** Adds, orders and removes a draft's stops. */
export function StopsPage({ title, next, notice, reset, onPaste }: StopsPageProps): ReactElement {
  const navigation = useNavigation();
  const { scope } = useAmending();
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

  const map = { places, route: estimate.data, isLoading: estimate.isLoading };
  return (
    <BookingPage
      title={title}
      step={1}
      scrollControl={scrollControl}
      aside={<RoutePreview {...map} />}
      footer={
        <StepFooter
          {...next}
          obstacle={stopsProblem(draft, drops) ?? (estimate.error && messageOf(estimate.error))}
        >
          {offer && estimate.data && (
            <RunningPrice offer={offer} type={draft.type} stops={places} />
          )}
        </StepFooter>
      }
    >
      {!hasTwoPanes && <RoutePreview {...map} height={MAP_HEIGHT} />}
      <RouteNotice draft={draft} estimate={estimate} onEdit={edit} />
      {notice}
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
        {onPaste && (
          <Button
            grow
            variant="outline"
            style={styles.add}
            icon={ClipboardPaste}
            label="Paste a list"
            disabled={isFull}
            onPress={onPaste}
          />
        )}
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
          {reset}
        </Row>
      )}
      {estimate.data && (
        <Stack gap="xs">
          {scope === 'everything' && <TimesNote slot={slotOf(draft)} />}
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
