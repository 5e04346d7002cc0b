import type { Place } from '@hantar/core';
import type { ReactElement } from 'react';
import { Banner, MenuGroup } from '../../../ui/index.ts';
import { PlaceRow } from '../PlaceRow.tsx';

interface PlaceListProps {
  places: Place[];
  /** What the customer is asked to settle by choosing. */
  question?: string;
  onChoose: (place: Place) => void;
}

export function PlaceList({ places, question, onChoose }: PlaceListProps): ReactElement {
  return (
    <>
      {question ? <Banner kind="warning" message={question} /> : null}
      {places.length > 0 && (
        <MenuGroup>
          {places.map((place, rank) => (
            <PlaceRow key={rank} place={place} onPress={() => onChoose(place)} />
          ))}
        </MenuGroup>
      )}
    </>
  );
}
