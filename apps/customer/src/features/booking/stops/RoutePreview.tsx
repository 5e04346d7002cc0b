import type { PlannedRoute } from '@hantar/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteMap } from '../../../components/RouteMap.tsx';
import { radius, space } from '../../../theme/index.ts';
import { Pill } from '../../../ui/index.ts';
import { tripCaption } from '../captions.ts';
import type { DraftStop } from '../draft/draft.ts';

interface RoutePreviewProps {
  /** In driving order, the pickup first. */
  stops: DraftStop[];
  route: PlannedRoute | undefined;
}

const HEIGHT = 190;
/** Keeps the route from under the summary. */
const INSETS = { top: 24 };

function Preview({ stops, route }: RoutePreviewProps): ReactElement {
  return (
    <View>
      <RouteMap stops={stops} legs={route?.legs} insets={INSETS} style={styles.map} />
      {route && <Pill testID="route-summary" label={tripCaption(route)} style={styles.summary} />}
    </View>
  );
}

function placesOf({ stops }: RoutePreviewProps): string {
  return stops.map(({ line, lat, lng }) => [line, lat, lng]).join();
}

/** The map is left alone while only a contact or a note changes. */
export const RoutePreview = memo(
  Preview,
  (before, after) => before.route === after.route && placesOf(before) === placesOf(after),
);

const styles = StyleSheet.create({
  map: { height: HEIGHT, borderRadius: radius.map },
  summary: { position: 'absolute', top: space.sm, left: space.sm },
});
