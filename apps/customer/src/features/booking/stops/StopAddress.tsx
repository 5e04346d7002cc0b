import { stopName } from '@hantar/core';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { StopBadge } from '../../../components/StopBadge.tsx';
import { MenuGroup, MenuRow, Pill, Text } from '../../../ui/index.ts';
import type { DraftStop } from '../draft/draft.ts';
import { PlacePicker, type PickedPlace } from '../PlacePicker.tsx';

interface StopAddressProps {
  stop: DraftStop;
  seq: number;
  onChange: (place: PickedPlace) => void;
}

export function StopAddress({ stop, seq, onChange }: StopAddressProps): ReactElement {
  const [picking, setPicking] = useState<'address' | 'pin' | null>(null);
  return (
    <>
      <MenuGroup>
        <MenuRow
          leading={<StopBadge seq={seq} />}
          title={stop.line}
          caption={
            stop.line.includes(stop.postalCode ?? '') ? undefined : `Singapore ${stop.postalCode}`
          }
          trailing={
            <Text variant="label" tone="red">
              Change
            </Text>
          }
          onPress={() => setPicking('address')}
        />
        <MenuRow
          icon={MapIcon}
          title={stop.approximate ? 'Confirm the pin' : 'Adjust the pin'}
          trailing={stop.approximate ? <Pill label="Approximate" tone="amber" /> : undefined}
          onPress={() => setPicking('pin')}
        />
      </MenuGroup>
      <PlacePicker
        visible={picking !== null}
        title={stopName(seq)}
        pinOf={picking === 'pin' ? stop : undefined}
        onPick={(place) => {
          setPicking(null);
          onChange(place);
        }}
        onClose={() => setPicking(null)}
      />
    </>
  );
}
