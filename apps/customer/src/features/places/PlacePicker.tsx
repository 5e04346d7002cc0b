import type { Place } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { PickedPlace } from './picked-place.ts';
import { PinStep, type PinStart } from './picker/PinStep.tsx';
import { SearchStep } from './picker/SearchStep.tsx';

export type { PickedPlace };

interface PlacePickerProps {
  visible: boolean;
  /** What the place is for, such as "Pickup". */
  title: string;
  /** Text to start the search with. */
  query?: string;
  /** Opens on the map, to confirm or move this place's pin. */
  pinOf?: Place;
  /** Lets an approximate place through unconfirmed, as is enough for an estimate. */
  allowApproximate?: boolean;
  /** The picker stays open until `visible` is false. */
  onPick: (place: PickedPlace) => void;
  onClose: () => void;
}

/** Finds a place by search, map pin, current location, favourite or recent stop, signed in or not. */
export function PlacePicker({ visible, ...steps }: PlacePickerProps): ReactElement | null {
  return visible ? <Steps {...steps} /> : null;
}

function Steps({
  title,
  query = '',
  pinOf,
  allowApproximate,
  onPick,
  onClose,
}: Omit<PlacePickerProps, 'visible'>): ReactElement {
  const [text, setText] = useState(query);
  const [pin, setPin] = useState<PinStart | null>(pinOf ? { place: pinOf } : null);
  const goBack = pin && !pinOf ? (): void => setPin(null) : onClose;

  function choose(place: PickedPlace): void {
    if (place.approximate && !allowApproximate) setPin({ place });
    else onPick(place);
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={goBack}>
      {pin ? (
        <PinStep start={pin} onConfirm={onPick} onBack={goBack} />
      ) : (
        <SearchStep
          title={title}
          text={text}
          onChangeText={setText}
          onChoose={choose}
          onDropPin={(point) => setPin({ point })}
          onClose={onClose}
        />
      )}
    </Modal>
  );
}
