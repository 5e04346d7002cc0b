import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, sizes, space, useTheme } from '../theme/index.ts';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface SegmentsProps<Value extends string> {
  /** The group's spoken name. */
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Set it when the segments switch between views. Otherwise they are a choice, read as radios. */
  tabs?: boolean;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  tabs,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            feedback="selection"
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, chosen && styles.chosen]}>
              <Text
                variant="bodyStrong"
                align="center"
                color={chosen ? colors.neutral.onFill : colors.textStrong}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.sheet,
    backgroundColor: colors.soft,
  },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: sizes.control,
    padding: space.xs,
    borderRadius: radius.pill,
  },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.neutral.fill },
}));
