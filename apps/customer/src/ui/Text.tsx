import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  growthLimitOf,
  typography,
  useEnlarged,
  useTheme,
  type TextVariant,
} from '../theme/index.ts';
import { inkColor, type Ink } from './ink.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Captions, small print and overlines are secondary unless told otherwise. */
  tone?: Ink;
  /** A theme colour, for text on a fill or a tint. */
  color?: string;
  /** Marks a heading for screen readers. `true` is level 2; a screen's title is level 1. */
  heading?: boolean | 1 | 2 | 3;
  /** Digits of equal width, for figures that change or line up. */
  tabular?: boolean;
  align?: 'left' | 'center' | 'right';
  maxFontSizeMultiplier?: number;
}

const QUIET_VARIANTS: readonly TextVariant[] = ['caption', 'small', 'overline'];
const variants = StyleSheet.create(typography);

export function Text({
  variant = 'body',
  tone,
  color,
  heading,
  tabular,
  align,
  maxFontSizeMultiplier = growthLimitOf(variant),
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const ink = tone ?? (QUIET_VARIANTS.includes(variant) ? 'secondary' : 'neutral');
  const look = useEnlarged(
    [
      styles.text,
      variants[variant],
      { color: color ?? inkColor(colors, ink), textAlign: align },
      tabular && styles.tabular,
      style,
    ],
    rest.allowFontScaling === false ? 1 : maxFontSizeMultiplier,
  );
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading === true ? 2 : heading })}
      {...rest}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={look}
    />
  );
}

const styles = StyleSheet.create({
  // Text wraps rather than pushing its neighbours, or a long word, off the screen.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
