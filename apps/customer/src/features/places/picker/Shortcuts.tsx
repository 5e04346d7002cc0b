import { api, type Address, type LatLng } from '@hantar/core';
import { useMutation } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useRecentOrders } from '../../../services/data/orders.ts';
import { call } from '../../../services/server/api.ts';
import { messageOf } from '../../../services/server/failures.ts';
import { currentLocation, LOCATION_PROBLEMS } from '../../../services/device/location.ts';
import { Banner, MenuGroup, LinkRow } from '../../../ui/index.ts';
import { contactCaption } from '../../../components/captions.ts';
import { recentStops, type PickedPlace } from '../picked-place.ts';
import { SavedAddresses } from './SavedAddresses.tsx';

interface ShortcutsProps {
  saved: Address[];
  onChoose: (place: PickedPlace) => void;
  onDropPin: (near?: LatLng) => void;
}

type Whereabouts = { problem: string } | { near: LatLng } | { place: PickedPlace };

async function locate(): Promise<Whereabouts> {
  const location = await currentLocation();
  if (location.outcome !== 'found') return { problem: LOCATION_PROBLEMS[location.outcome] };
  if (location.coarse) return { near: location.point };
  return call(api.places.nearest, { query: location.point }).then(
    (place) => ({ place: { ...place, ...location.point, approximate: false } }),
    (error: unknown) => ({ problem: messageOf(error) }),
  );
}

/** What the picker offers before any typing. */
export function Shortcuts({ saved, onChoose, onDropPin }: ShortcutsProps): ReactElement {
  const recents = recentStops(useRecentOrders().data?.items ?? []);
  const here = useMutation({ mutationFn: locate });

  // A callback given to `mutate` is dropped if the customer has moved on to a search.
  function chooseHere(): void {
    here.mutate(undefined, {
      onSuccess(found) {
        if ('place' in found) onChoose(found.place);
        if ('near' in found) onDropPin(found.near);
      },
    });
  }

  return (
    <>
      <MenuGroup>
        <LinkRow
          icon={LocateFixed}
          title="Use my current location"
          caption={here.isPending ? 'Finding you…' : undefined}
          disabled={here.isPending}
          onPress={chooseHere}
        />
        <LinkRow icon={MapIcon} title="Choose on the map" onPress={() => onDropPin()} />
      </MenuGroup>
      {here.data && 'problem' in here.data && <Banner kind="warning" message={here.data.problem} />}
      <SavedAddresses
        title="Favourites"
        addresses={saved.filter(({ isFavourite }) => isFavourite)}
        onChoose={onChoose}
      />
      {recents.length > 0 && (
        <MenuGroup title="Recent stops">
          {recents.map((place, index) => (
            <LinkRow
              key={index}
              icon={History}
              title={place.line}
              caption={contactCaption(place)}
              onPress={() => onChoose(place)}
            />
          ))}
        </MenuGroup>
      )}
      <SavedAddresses
        title="Other saved addresses"
        addresses={saved.filter(({ isFavourite }) => !isFavourite)}
        onChoose={onChoose}
      />
    </>
  );
}
