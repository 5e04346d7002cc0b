import { isRoundTrip, type LatLng } from '@hantar/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/index.ts';
import { Row, Text } from '../ui/index.ts';

/** "From → to", or "From ⇄ to and back". Long addresses take a line each, so neither is hidden. */
export function TripLine({
  stops,
}: {
  stops: readonly (LatLng & { line: string })[];
}): ReactElement {
  return (
    <Row wrap gap="none" style={styles.line}>
      <Text variant="caption" numberOfLines={1}>
        {`${stops[0]?.line} `}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {isRoundTrip(stops) ? `⇄ ${stops.at(-2)?.line} and back` : `→ ${stops.at(-1)?.line}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1, columnGap: space.xs } });
