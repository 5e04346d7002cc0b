import { api } from '@hantar/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useApi } from '../../../services/data/queries.ts';
import { MenuGroup, LinkRow } from '../../../ui/index.ts';
import type { PickedPlace } from '../picked-place.ts';
import { addressCaption, placeOf } from '../saved-address.ts';

interface SavedAddressesProps {
  /** Lists the favourites, or else the rest. */
  starred: boolean;
  onChoose: (place: PickedPlace) => void;
}

export function SavedAddresses({ starred, onChoose }: SavedAddressesProps): ReactElement | null {
  const all = useApi(api.addresses.list).data?.items ?? [];
  const addresses = all.filter(({ isFavourite }) => isFavourite === starred);
  if (addresses.length === 0) return null;
  return (
    <MenuGroup title={starred ? 'Favourites' : 'Other saved addresses'}>
      {addresses.map((address) => (
        <LinkRow
          key={address.id}
          icon={starred ? Star : Bookmark}
          title={address.label}
          caption={addressCaption(address)}
          onPress={() => onChoose(placeOf(address))}
        />
      ))}
    </MenuGroup>
  );
}
