import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { fixedColors, makeStyles, OnDarkContext, radius, sizes, space } from '../theme/index.ts';
import { ListRow, type RowText } from './ListRow.tsx';
import { Touchable } from './Touchable.tsx';
import { useAnimatedNumber } from './use-animated-number.ts';

interface SwitchRowProps extends RowText {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Leaves out the box, for a row of a MenuGroup. */
  plain?: boolean;
  disabled?: boolean;
  testID?: string;
}

const THUMB = 20;
const TRAVEL = 16;

export function SwitchRow({
  value,
  onChange,
  plain,
  disabled,
  testID,
  ...text
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const translateX = useAnimatedNumber(value ? TRAVEL : 0);
  const filled = value && !plain;
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      feedback="light"
      onPress={() => onChange(!value)}
      disabled={disabled}
      testID={testID}
      style={[styles.row, !plain && styles.box, filled && styles.filled]}
    >
      <OnDarkContext value={filled}>
        <ListRow {...text} trailing={toggle} />
      </OnDarkContext>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  box: { borderWidth: 1, borderColor: colors.border },
  filled: { borderColor: colors.hero, backgroundColor: colors.hero },
  track: {
    padding: space.xxs,
    paddingRight: space.xxs + TRAVEL,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { backgroundColor: colors.red.fill },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.white,
  },
}));
