import type { Place } from '@hantar/core';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement, type ReactNode } from 'react';
import { MenuGroup, LinkRow, Pill, Text } from '../../ui/index.ts';
import { PlacePicker, type PickedPlace } from './PlacePicker.tsx';

interface PlaceChoiceProps {
  /** What the place is for, such as "Pickup". */
  title: string;
  /** Its unit comes back with it, for as long as it stays the same address. */
  place: Place;
  leading: ReactNode;
  onChange: (place: PickedPlace) => void;
}

/** A chosen place, with ways to choose another, to reword it and to move its pin. */
export function PlaceChoice({ title, place, leading, onChange }: PlaceChoiceProps): ReactElement {
  const [picking, setPicking] = useState<'address' | 'wording' | 'pin' | null>(null);
  const { line, postalCode, unit, lat, lng, approximate } = place;
  const address = { line, postalCode, unit, lat, lng, approximate };
  return (
    <>
      <MenuGroup>
        <LinkRow
          leading={leading}
          title={line}
          caption={line.includes(postalCode ?? '') ? undefined : `Singapore ${postalCode}`}
          trailing={
            <Text variant="label" tone="red">
              Change
            </Text>
          }
          onPress={() => setPicking('address')}
        />
        <LinkRow
          icon={Pencil}
          title={approximate ? 'Finish this address' : 'Edit the wording'}
          trailing={approximate ? <Pill label="Approximate" tone="amber" /> : undefined}
          onPress={() => setPicking('wording')}
        />
        {!approximate && (
          <LinkRow icon={MapIcon} title="Adjust the pin" onPress={() => setPicking('pin')} />
        )}
      </MenuGroup>
      <PlacePicker
        visible={picking !== null}
        title={title}
        pinOf={picking === 'pin' ? address : undefined}
        wordingOf={picking === 'wording' ? address : undefined}
        onPick={(picked) => {
          setPicking(null);
          onChange(picked);
        }}
        onClose={() => setPicking(null)}
      />
    </>
  );
}
