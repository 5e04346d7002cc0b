import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, shadows, sizes, space, useTheme } from '../theme/index.ts';
import { Count } from './Count.tsx';
import { Icon, type IconComponent } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface RoundButtonProps {
  icon: IconComponent;
  /** The spoken name. It should mention the badge, as in "Notifications, 2 unread". */
  label: string;
  onPress: () => void;
  /** `floating` sits over a map. */
  variant?: 'soft' | 'floating' | 'primary' | 'plain';
  /** `true` shows a dot, and a number above zero shows a count. */
  badge?: boolean | number;
  disabled?: boolean;
  testID?: string;
}

export function RoundButton({
  icon,
  label,
  variant = 'soft',
  badge,
  ...rest
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, styles[variant]]}>
      <Icon icon={icon} color={variant === 'primary' ? colors.red.onFill : colors.text} />
      {badge === true && <View style={styles.dot} />}
      {typeof badge === 'number' && (
        <Count value={badge} tone={variant === 'primary' ? 'neutral' : 'red'} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  soft: { backgroundColor: colors.neutral.tint },
  floating: { backgroundColor: colors.raised, boxShadow: shadows.floating },
  primary: { backgroundColor: colors.red.fill },
  plain: {},
  dot: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.red.fill,
  },
}));
