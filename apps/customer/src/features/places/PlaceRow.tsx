import type { Place } from '@hantar/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Icon, LinkRow } from '../../ui/index.ts';
import { joinParts } from '../../components/captions.ts';

interface PlaceRowProps {
  place: Place;
  onPress: () => void;
}

export function PlaceRow({ place, onPress }: PlaceRowProps): ReactElement {
  const { line, detail = '', postalCode = '', unit, approximate } = place;
  const showsCode = !`${line} ${detail}`.includes(postalCode);
  return (
    <LinkRow
      testID="place-result"
      leading={<Icon icon={MapPin} tone="red" />}
      title={line}
      caption={joinParts(unit, detail, showsCode && postalCode, approximate && 'Approximate')}
      onPress={onPress}
    />
  );
}
