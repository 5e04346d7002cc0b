import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useTheme } from '../theme/index.ts';
import { Text } from './Text.tsx';

const LARGEST = 9;

/** A number on the corner of a control, whose own label must speak it. Zero shows nothing. */
export function Count({
  value,
  tone,
}: {
  value: number;
  tone: 'red' | 'neutral';
}): ReactElement | null {
  const styles = useStyles();
  const { fill, onFill } = useTheme().colors[tone];
  if (value === 0) return null;
  return (
    <View aria-hidden style={[styles.count, { backgroundColor: fill }]}>
      <Text variant="tab" color={onFill} align="center" allowFontScaling={false}>
        {value > LARGEST ? `${LARGEST}+` : value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  count: {
    position: 'absolute',
    top: -space.xxs,
    right: -space.xxs,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
}));
