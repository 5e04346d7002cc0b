import type { Place, PlannedRoute } from '@hantar/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TripMap } from '../../components/TripMap.tsx';
import { radius, shadows, space } from '../../theme/index.ts';
import { Pill, Stack, Text } from '../../ui/index.ts';
import { ApproximateNote } from './ApproximateNote.tsx';
import { tripCaption } from '../../components/captions.ts';

interface RoutePreviewProps {
  /** In the order entered, the pickup first. */
  places: readonly Place[];
  route: PlannedRoute | undefined;
}

const HEIGHT = 200;
/** Keeps the route from under the summary. */
const INSETS = { top: 24 };

function Preview({ places, route }: RoutePreviewProps): ReactElement {
  const stops = route?.order.flatMap((index) => places[index] ?? []) ?? places;
  return (
    <Stack gap="xs">
      <TripMap stops={stops} legs={route?.legs} insets={INSETS} style={styles.map} />
      {route && <Pill label={tripCaption(route)} style={styles.summary} />}
      {route && <ApproximateNote />}
      {places.some((place) => place.approximate) && (
        <Text variant="small">A pin here is a guess. Moving it can change the price.</Text>
      )}
    </Stack>
  );
}

function pinsOf({ places }: RoutePreviewProps): string {
  return places.map(({ line, lat, lng, approximate }) => [line, lat, lng, approximate]).join();
}

/** A route's map, with what is uncertain about it. It is left alone while only a contact changes. */
export const RoutePreview = memo(
  Preview,
  (before, after) => before.route === after.route && pinsOf(before) === pinsOf(after),
);

const styles = StyleSheet.create({
  map: { height: HEIGHT, borderRadius: radius.map },
  summary: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
