import type { Address } from '@hantar/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { MenuGroup, LinkRow } from '../../../ui/index.ts';
import type { PickedPlace } from '../picked-place.ts';
import { addressCaption, placeOf } from '../saved-address.ts';

interface SavedAddressesProps {
  title: string;
  addresses: Address[];
  onChoose: (place: PickedPlace) => void;
}

export function SavedAddresses({
  title,
  addresses,
  onChoose,
}: SavedAddressesProps): ReactElement | null {
  if (addresses.length === 0) return null;
  return (
    <MenuGroup title={title}>
      {addresses.map((address) => (
        <LinkRow
          key={address.id}
          icon={address.isFavourite ? Star : Bookmark}
          title={address.label}
          caption={addressCaption(address)}
          onPress={() => onChoose(placeOf(address))}
        />
      ))}
    </MenuGroup>
  );
}
