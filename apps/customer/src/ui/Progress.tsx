import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../theme/index.ts';

interface ProgressProps {
  /** The spoken name. */
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function Progress({ label, value }: ProgressProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: radius.pill, backgroundColor: colors.track },
  bar: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.red.fill },
}));
