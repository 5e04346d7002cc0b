import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  makeStyles,
  radius,
  shadows,
  sizes,
  space,
  useTheme,
  type Space,
  type Tone,
} from '../theme/index.ts';
import { Touchable } from './Touchable.tsx';

interface CardProps {
  variant?: 'plain' | 'inset' | 'dashed';
  /** Tints the whole card. */
  tone?: Tone;
  padding?: Space | 'none';
  gap?: Space | 'none';
  /** Makes the whole card one control, so it must hold no other. */
  onPress?: () => void;
  /** With `onPress`, either value makes the card a radio. Put those in a ChoiceGroup. */
  selected?: boolean;
  selectedTone?: 'neutral' | 'red';
  disabled?: boolean;
  /** The spoken name of a pressable card, where its text would not do. */
  label?: string;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({
  variant = 'plain',
  tone,
  padding = 'lg',
  gap = 'sm',
  onPress,
  selected,
  selectedTone = 'neutral',
  disabled,
  label,
  grow,
  style,
  ...rest
}: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const ring = colors[selectedTone].text;
  const look = [
    styles.card,
    styles[variant],
    { padding: padding === 'none' ? 0 : space[padding], gap: gap === 'none' ? 0 : space[gap] },
    tone && { backgroundColor: colors[tone].tint, borderColor: colors[tone].border },
    // A shadow thickens the border without moving the content.
    selected && { borderColor: ring, boxShadow: `inset 0 0 0 1px ${ring}` },
    grow && styles.grow,
    style,
  ];

  if (!onPress) return <View {...rest} style={look} />;
  return (
    <Touchable
      {...rest}
      {...(selected !== undefined && {
        role: 'radio',
        'aria-checked': selected,
        feedback: 'selection',
      })}
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.target, look]}
      pressedStyle={styles.pressed}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.card },
  plain: { boxShadow: shadows.card },
  inset: { backgroundColor: colors.inset },
  dashed: {
    borderStyle: 'dashed',
    borderColor: colors.red.text,
    backgroundColor: colors.orange.tint,
  },
  grow: { flex: 1, alignSelf: 'stretch' },
  target: { minHeight: sizes.target },
  pressed: { borderColor: colors.text, backgroundColor: colors.inset },
}));
