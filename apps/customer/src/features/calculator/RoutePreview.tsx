import type { PlannedRoute } from '@hantar/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RouteMap } from '../../components/RouteMap.tsx';
import { radius } from '../../theme/index.ts';
import { Text } from '../../ui/index.ts';
import { ApproximateNote } from '../booking/ApproximateNote.tsx';
import type { PickedPlace } from '../booking/PlacePicker.tsx';

interface RoutePreviewProps {
  /** In the order entered. */
  places: PickedPlace[];
  route: PlannedRoute | undefined;
}

export function RoutePreview({ places, route }: RoutePreviewProps): ReactElement {
  const stops = route?.order.flatMap((index) => places[index] ?? []) ?? places;
  return (
    <>
      <RouteMap stops={stops} legs={route?.legs} style={styles.map} testID="calculator-map" />
      <ApproximateNote />
      {places.some((place) => place.approximate) && (
        <Text variant="small">
          A pin here is a guess. You confirm it when booking, and moving it can change the price.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: radius.map } });
