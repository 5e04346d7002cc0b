import type { ReactElement } from 'react';
import { iconSize, makeStyles, radius, sizes, space, useTheme } from '../theme/index.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Either value makes the chip a radio. Put those in a ChoiceGroup. */
  selected?: boolean;
  icon?: IconComponent;
  disabled?: boolean;
  testID?: string;
}

export function Chip({ label, selected, icon, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = selected ? colors.neutral.onFill : colors.text;
  return (
    <Touchable
      {...rest}
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
      feedback="selection"
      style={styles.target}
    >
      <Row gap="xs" justify="center" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={iconSize.inline} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.handle,
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.neutral.fill, backgroundColor: colors.neutral.fill },
}));
