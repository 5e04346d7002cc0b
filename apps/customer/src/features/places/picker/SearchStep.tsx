import { api, type LatLng } from '@hantar/core';
import { keepPreviousData } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../../components/Page.tsx';
import { QueryState } from '../../../components/QueryState.tsx';
import { useApi } from '../../../services/data/queries.ts';
import { space } from '../../../theme/index.ts';
import { LinkRow, MenuGroup, SearchField, Text } from '../../../ui/index.ts';
import type { PickedPlace } from '../picked-place.ts';
import { placeOf, savedMatching } from '../saved-address.ts';
import { PlaceList } from './PlaceList.tsx';
import { SavedAddresses } from './SavedAddresses.tsx';
import { Shortcuts } from './Shortcuts.tsx';
import { useSettled } from '../../../components/use-settled.ts';

interface SearchStepProps {
  title: string;
  text: string;
  onChangeText: (text: string) => void;
  onChoose: (place: PickedPlace) => void;
  /** Goes on with the text as typed, which the map need not know. */
  onKeepText: () => void;
  onDropPin: (near?: LatLng) => void;
  onClose: () => void;
}

const SHORTEST_QUERY = 2;
const MAX_SAVED_MATCHES = 4;
const TYPING_PAUSE_MS = 200;

export function SearchStep({
  title,
  text,
  onChangeText,
  onChoose,
  onKeepText,
  onDropPin,
  onClose,
}: SearchStepProps): ReactElement {
  const typed = text.trim();
  const q = useSettled(typed, TYPING_PAUSE_MS);
  const isSearching = Math.min(q.length, typed.length) >= SHORTEST_QUERY;
  const results = useApi(api.places.search, isSearching ? { query: { q } } : null, {
    placeholderData: keepPreviousData,
  });
  const saved = useApi(api.addresses.list).data?.items ?? [];
  const savedMatches = savedMatching(saved, typed).slice(0, MAX_SAVED_MATCHES);

  function submit(): void {
    const labelled = savedMatches.find(({ label }) => label.toLowerCase() === typed.toLowerCase());
    if (labelled) return onChoose(placeOf(labelled));
    if (!results.data || !isSearching || q !== typed || results.isPlaceholderData) return;
    const [first] = results.data.items;
    if (!first && savedMatches.length === 0) onKeepText();
    if (first && !first.doubt) onChoose(first);
  }

  return (
    <Page
      title={title}
      onClose={onClose}
      offlineNote="Searching needs a connection."
      gap="lg"
      header={
        <View style={styles.search}>
          <SearchField
            autoFocus
            label="Search for an address"
            placeholder="Address, place or postal code"
            value={text}
            onChangeText={onChangeText}
            blurOnSubmit={false}
            onSubmitEditing={submit}
          />
        </View>
      }
    >
      {isSearching ? (
        <>
          <SavedAddresses title="Saved" addresses={savedMatches} onChoose={onChoose} />
          <QueryState
            query={results}
            empty={
              <Text tone="secondary">
                The map has no place of that name. With its postal code, a driver can still find it.
              </Text>
            }
          >
            {({ items }) => (
              <PlaceList places={items} question={items[0]?.doubt} onChoose={onChoose} />
            )}
          </QueryState>
          <MenuGroup>
            <LinkRow
              icon={Pencil}
              title="Use what I typed"
              caption="With its postal code"
              onPress={onKeepText}
            />
            <LinkRow icon={MapIcon} title="Choose on the map" onPress={() => onDropPin()} />
          </MenuGroup>
        </>
      ) : (
        <Shortcuts saved={saved} onChoose={onChoose} onDropPin={onDropPin} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
