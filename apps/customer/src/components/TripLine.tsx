import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/index.ts';
import { Row, Text } from '../ui/index.ts';

/** "From → to". Long addresses take a line each, so that the first never hides the last. */
export function TripLine({ stops }: { stops: readonly { line: string }[] }): ReactElement {
  return (
    <Row wrap gap="none" style={styles.line}>
      <Text variant="caption" numberOfLines={1}>
        {`${stops[0]?.line} `}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        → {stops.at(-1)?.line}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1, columnGap: space.xs } });
