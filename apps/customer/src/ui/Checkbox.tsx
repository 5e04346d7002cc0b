import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { iconSize, makeStyles, radius, sizes, space, useTheme } from '../theme/index.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function Checkbox({ label, value, onChange, ...rest }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      {...rest}
      role="checkbox"
      aria-checked={value}
      feedback="light"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon icon={Check} size={iconSize.inline} color={colors.neutral.onFill} />}
      </View>
      <Text>{label}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.thumbnail,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.fieldBorder,
    borderRadius: 6,
  },
  checked: { borderColor: colors.neutral.fill, backgroundColor: colors.neutral.fill },
}));
