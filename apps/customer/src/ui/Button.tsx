import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  iconSize,
  makeStyles,
  radius,
  sizes,
  space,
  useTheme,
  type Colors,
} from '../theme/index.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

type Variant = 'primary' | 'outline' | 'soft' | 'danger' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  small?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  /** A fuller name, where several buttons show the same label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function labelColor(colors: Colors, variant: Variant): string {
  return {
    primary: colors.red.onFill,
    outline: colors.text,
    soft: colors.text,
    danger: colors.red.onTint,
    link: colors.red.text,
  }[variant];
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  small,
  grow,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = labelColor(useTheme().colors, variant);
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      feedback={variant === 'primary' ? 'medium' : undefined}
      style={[
        styles.button,
        small && styles.small,
        styles[variant],
        grow && styles.grow,
        busy && styles.busy,
        style,
      ]}
    >
      <Row gap="sm" justify="center" style={busy && styles.hidden}>
        {icon && (
          <Icon icon={icon} size={small ? iconSize.inline : iconSize.control} color={color} />
        )}
        <Text variant="control" color={color} align="center" tabular={/\d/.test(label)}>
          {label}
        </Text>
      </Row>
      {busy && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.spinner]}>
          <ActivityIndicator color={color} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  small: { minHeight: sizes.target, paddingHorizontal: space.lg },
  grow: { flex: 1, paddingHorizontal: space.sm },
  primary: { backgroundColor: colors.red.fill },
  outline: { borderWidth: 2, borderColor: colors.text },
  soft: { backgroundColor: colors.neutral.tint },
  danger: { backgroundColor: colors.red.tint },
  link: { minHeight: sizes.target, paddingHorizontal: 0, borderRadius: radius.thumbnail },
  busy: { opacity: 1 },
  hidden: { opacity: 0 },
  spinner: { justifyContent: 'center' },
}));
