import type { Place } from '@hantar/core';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement, type ReactNode } from 'react';
import { MenuGroup, LinkRow, Pill, Text } from '../../ui/index.ts';
import { PlacePicker, type PickedPlace } from './PlacePicker.tsx';

interface PlaceChoiceProps {
  /** What the place is for, such as "Pickup". */
  title: string;
  place: Place;
  leading: ReactNode;
  onChange: (place: PickedPlace) => void;
}

/** A chosen place, with a way to choose another and a way to move its pin. */
export function PlaceChoice({ title, place, leading, onChange }: PlaceChoiceProps): ReactElement {
  const [picking, setPicking] = useState<'address' | 'pin' | null>(null);
  return (
    <>
      <MenuGroup>
        <LinkRow
          leading={leading}
          title={place.line}
          caption={
            place.line.includes(place.postalCode ?? '')
              ? undefined
              : `Singapore ${place.postalCode}`
          }
          trailing={
            <Text variant="label" tone="red">
              Change
            </Text>
          }
          onPress={() => setPicking('address')}
        />
        <LinkRow
          icon={MapIcon}
          title={place.approximate ? 'Confirm the pin' : 'Adjust the pin'}
          trailing={place.approximate ? <Pill label="Approximate" tone="amber" /> : undefined}
          onPress={() => setPicking('pin')}
        />
      </MenuGroup>
      <PlacePicker
        visible={picking !== null}
        title={title}
        pinOf={picking === 'pin' ? place : undefined}
        onPick={(picked) => {
          setPicking(null);
          onChange(picked);
        }}
        onClose={() => setPicking(null)}
      />
    </>
  );
}
