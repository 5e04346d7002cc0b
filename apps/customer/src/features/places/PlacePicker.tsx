import { useState, type ReactElement } from 'react';
import { useMapPack } from '../../services/map/index.ts';
import { Cover } from '../../ui/index.ts';
import { isUnfinished, settled, type PickedPlace } from './picked-place.ts';
import { PinStep, WordingStep } from './picker/part.ts';
import type { PinStart } from './picker/pinned.ts';
import { SearchStep } from './picker/SearchStep.tsx';
import { wordingOfPlace, wordingOfText, type Wording } from './picker/wording.ts';

export type { PickedPlace };

interface PlacePickerProps {
  visible: boolean;
  /** What the place is for, such as "Pickup". */
  title: string;
  /** Text to start the search with. */
  query?: string;
  /** Opens on the map, to move this place's pin. */
  pinOf?: PickedPlace;
  /** Opens on this place's address and postal code, to edit them. */
  wordingOf?: PickedPlace;
  /** Lets a town or a guess through, marked approximate, as is enough for an estimate. */
  allowApproximate?: boolean;
  /** The picker stays open until `visible` is false. */
  onPick: (place: PickedPlace) => void;
  onClose: () => void;
}

type Step = { pin: PinStart } | { wording: Wording };

/** Finds a place by search, map pin, current location, favourite or recent stop, signed in or not. */
export function PlacePicker({ visible, ...steps }: PlacePickerProps): ReactElement | null {
  return visible ? <Steps {...steps} /> : null;
}

function Steps({
  title,
  query = '',
  pinOf,
  wordingOf,
  allowApproximate,
  onPick,
  onClose,
}: Omit<PlacePickerProps, 'visible'>): ReactElement {
  const hasBuildings = useMapPack()?.kind === 'full';
  const [text, setText] = useState(query);
  const [later, setLater] = useState<Step[]>([]);
  const first = pinOf
    ? { pin: { place: pinOf } }
    : wordingOf && { wording: wordingOfPlace(wordingOf) };
  const step: Step | undefined = later.at(-1) ?? first;
  const goTo = (next: Step): void => setLater([...later, next]);
  const goBack = later.length > 0 ? (): void => setLater(later.slice(0, -1)) : onClose;

  function choose(place: PickedPlace): void {
    if (!isUnfinished(place, hasBuildings)) onPick(settled(place));
    else if (allowApproximate) onPick({ ...settled(place), approximate: true });
    else goTo(place.partial ? { wording: wordingOfPlace(place) } : { pin: { place } });
  }

  return (
    <Cover label={title} onBack={goBack}>
      {!step ? (
        <SearchStep
          title={title}
          text={text}
          onChangeText={setText}
          onChoose={choose}
          onKeepText={() => goTo({ wording: wordingOfText(text) })}
          onDropPin={(point) => goTo({ pin: { point, words: text.trim() } })}
          onClose={onClose}
        />
      ) : 'pin' in step ? (
        <PinStep start={step.pin} hasBuildings={hasBuildings} onConfirm={choose} onBack={goBack} />
      ) : (
        <WordingStep key={later.length} start={step.wording} onChoose={choose} onBack={goBack} />
      )}
    </Cover>
  );
}
