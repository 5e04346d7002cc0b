import { stopName, type Stop } from '@hantar/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../theme/index.ts';
import { Text } from '../ui/index.ts';
import { stopLook } from './stop-look.ts';

const SIZE = 28;

interface StopBadgeProps {
  /** The place in driving order; 0 is the pickup. */
  seq: number;
  status?: Stop['status'];
}

/** A stop's disc in a list, matching its marker on the map. */
export function StopBadge({ seq, status }: StopBadgeProps): ReactElement {
  const { tone, text } = stopLook(seq, status);
  const { fill, onFill } = useTheme().colors[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={stopName(seq)}
      style={[styles.disc, { backgroundColor: fill }]}
    >
      <Text variant="smallStrong" color={onFill} allowFontScaling={false} selectable={false}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
