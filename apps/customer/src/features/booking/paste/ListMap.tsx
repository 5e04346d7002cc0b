import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TripMap } from '../../../components/TripMap.tsx';
import type { ReviewRow } from './review.ts';

/** The rows that have a place, by their numbers, so that one on the wrong side of the island shows. */
export function ListMap({ rows }: { rows: ReviewRow[] }): ReactElement {
  const stops = rows.flatMap(({ place, number }) => (place ? { ...place, number } : []));
  return <TripMap interactive stops={stops} style={StyleSheet.absoluteFill} testID="list-map" />;
}
