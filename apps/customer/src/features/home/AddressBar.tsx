import { isSamePoint, TOO_MANY_DROPS } from '@hantar/core';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../services/server/connection.ts';
import { makeStyles, radius, sizes, space } from '../../theme/index.ts';
import { Icon, showToast, Text, Touchable } from '../../ui/index.ts';
import { addDrops, roomIn, stopsOf } from '../booking/draft/draft.ts';
import { newDrop, newPickup } from '../booking/draft/new-stop.ts';
import { useDraft } from '../booking/draft/store.ts';
import { useSkipToStep } from '../booking/start-booking.ts';
import { PlacePicker, type PickedPlace } from '../places/PlacePicker.tsx';

/** The quickest way to a price: a drop-off, then a pickup. A booking already begun gains the drop-off. */
export function AddressBar(): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const skipTo = useSkipToStep();
  const [picking, setPicking] = useState<'drop' | 'pickup' | null>(null);

  function open(step: 'Stops' | 'Vehicle'): void {
    setPicking(null);
    skipTo(step, {});
  }

  function addDrop(place: PickedPlace): void {
    const draft = useDraft.getState();
    if (roomIn(draft) === 0) showToast({ message: TOO_MANY_DROPS });
    useDraft.setState(addDrops(draft, [newDrop(place)]));
    if (stopsOf(draft).length > 0) return open('Stops');
    useDraft.setState({ type: 'now' });
    setPicking('pickup');
  }

  function addPickup(place: PickedPlace): void {
    useDraft.setState({ pickup: newPickup(place) });
    open(useDraft.getState().drops.some((drop) => isSamePoint(drop, place)) ? 'Stops' : 'Vehicle');
  }

  return (
    <>
      <Touchable disabled={!online} onPress={() => setPicking('drop')} style={styles.bar}>
        <Icon icon={Search} tone="strong" />
        <Text variant="bodyStrong" tone="strong">
          Enter the delivery address
        </Text>
      </Touchable>
      <PlacePicker
        key={picking}
        visible={picking !== null}
        title={picking === 'pickup' ? 'Pick up from' : 'Deliver to'}
        onPick={picking === 'pickup' ? addPickup : addDrop}
        onClose={() => setPicking(null)}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.soft,
  },
}));
