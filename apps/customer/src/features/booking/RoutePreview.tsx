import { inOrder, isRoundTrip, type Place, type PlannedRoute } from '@hantar/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts, tripCaption } from '../../components/captions.ts';
import { TripMap } from '../../components/TripMap.tsx';
import { radius, shadows, space } from '../../theme/index.ts';
import { Pill } from '../../ui/index.ts';

interface RoutePreviewProps {
  /** In the order entered, the pickup first. */
  places: readonly Place[];
  route: PlannedRoute | undefined;
  isLoading: boolean;
  /** Without one it fills a pane, where it can be panned and zoomed. */
  height?: number;
}

/** Keeps the route from under the summary. */
const INSETS = { top: 24 };

function Preview({ places, route, isLoading, height }: RoutePreviewProps): ReactElement {
  const summary = route
    ? joinParts(isRoundTrip(places) && 'Round trip', tripCaption(route))
    : isLoading && 'Finding the route…';
  return (
    <View style={height ? { height } : styles.fill}>
      <TripMap
        stops={inOrder(places, route?.order)}
        legs={route?.legs}
        insets={INSETS}
        interactive={!height}
        style={[styles.fill, Boolean(height) && styles.rounded]}
      />
      <View aria-live="polite" style={styles.summary}>
        {summary && <Pill testID="route-summary" label={summary} />}
      </View>
    </View>
  );
}

function lookOf({ places, isLoading, height }: RoutePreviewProps): string {
  return [isLoading, height, places.map(({ line, lat, lng }) => [line, lat, lng])].join();
}

/** A route's map, with its length and time. It is left alone while only a contact changes. */
export const RoutePreview = memo(
  Preview,
  (before, after) => before.route === after.route && lookOf(before) === lookOf(after),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rounded: { borderRadius: radius.map },
  summary: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
