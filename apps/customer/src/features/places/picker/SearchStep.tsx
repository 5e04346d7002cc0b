import { api, type LatLng } from '@hantar/core';
import { keepPreviousData } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../../components/Page.tsx';
import { QueryState } from '../../../components/QueryState.tsx';
import { useApi } from '../../../services/data/queries.ts';
import { space } from '../../../theme/index.ts';
import { Button, EmptyState, MenuGroup, SearchField } from '../../../ui/index.ts';
import type { PickedPlace } from '../picked-place.ts';
import { PlaceRow } from '../PlaceRow.tsx';
import { Shortcuts } from './Shortcuts.tsx';
import { useSettled } from '../../../components/use-settled.ts';

interface SearchStepProps {
  title: string;
  text: string;
  onChangeText: (text: string) => void;
  onChoose: (place: PickedPlace) => void;
  onDropPin: (near?: LatLng) => void;
  onClose: () => void;
}

const SHORTEST_QUERY = 2;
const TYPING_PAUSE_MS = 200;

export function SearchStep({
  title,
  text,
  onChangeText,
  onChoose,
  onDropPin,
  onClose,
}: SearchStepProps): ReactElement {
  const typed = text.trim();
  const q = useSettled(typed, TYPING_PAUSE_MS);
  const isSearching = Math.min(q.length, typed.length) >= SHORTEST_QUERY;
  const results = useApi(api.places.search, isSearching ? { query: { q } } : null, {
    placeholderData: keepPreviousData,
  });

  function chooseFirst(): void {
    const first = results.data?.items[0];
    if (first && isSearching && q === typed && !results.isPlaceholderData) onChoose(first);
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
            onSubmitEditing={chooseFirst}
          />
        </View>
      }
    >
      {isSearching ? (
        <>
          <QueryState
            query={results}
            empty={
              <EmptyState
                icon={SearchX}
                title="No such place"
                message="Try the six-digit postal code, or put a pin on the map."
              />
            }
          >
            {({ items }) => (
              <MenuGroup>
                {items.map((place, rank) => (
                  <PlaceRow key={rank} place={place} onPress={() => onChoose(place)} />
                ))}
              </MenuGroup>
            )}
          </QueryState>
          <Button
            variant="outline"
            icon={MapIcon}
            label="Choose on the map"
            onPress={() => onDropPin()}
          />
        </>
      ) : (
        <Shortcuts onChoose={onChoose} onDropPin={onDropPin} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
