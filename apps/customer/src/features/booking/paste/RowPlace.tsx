import type { Place } from '@hantar/core';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { MenuGroup, LinkRow, Stack, Text } from '../../../ui/index.ts';
import { PlaceChoice } from '../../places/PlaceChoice.tsx';
import { PlaceRow } from '../../places/PlaceRow.tsx';
import { PlacePicker } from '../../places/PlacePicker.tsx';
import { withPlace, type ReviewRow } from './review.ts';
import { RowNumber } from './RowNumber.tsx';
import { changeRow } from './store.ts';

const SHOWN_CANDIDATES = 3;

interface RowPlaceProps {
  row: ReviewRow;
  fault: string | undefined;
}

/** Lets the customer settle a row's address, from the likely places or by search. */
export function RowPlace({ row, fault }: RowPlaceProps): ReactElement {
  const [searching, setSearching] = useState(false);
  const candidates = row.candidates.slice(0, SHOWN_CANDIDATES);

  function choose(place: Place): void {
    setSearching(false);
    changeRow(row.id, (current) => withPlace(current, place));
  }

  if (row.place) {
    const place = { ...row.place, unit: row.unit, approximate: row.place.partial === true };
    return (
      <PlaceChoice
        title={`Row ${row.number}`}
        place={place}
        leading={<RowNumber number={row.number} />}
        onChange={choose}
      />
    );
  }
  return (
    <Stack gap="sm">
      {fault ? (
        <Text variant="caption" tone="red">
          {fault}
        </Text>
      ) : null}
      <MenuGroup>
        {candidates.map((place, rank) => (
          <PlaceRow key={rank} place={place} onPress={() => choose(place)} />
        ))}
        <LinkRow icon={Search} title="Search for the address" onPress={() => setSearching(true)} />
      </MenuGroup>
      <PlacePicker
        visible={searching}
        title={`Row ${row.number}`}
        query={row.address ?? undefined}
        onPick={choose}
        onClose={() => setSearching(false)}
      />
    </Stack>
  );
}
