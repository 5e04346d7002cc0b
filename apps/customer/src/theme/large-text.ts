import { StyleSheet, useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';
import { useBrowserFontScale } from './browser-font-scale';
import { typography, type TextVariant } from './typography.ts';

const MOST_GROWTH = 2;
const LARGEST_HEADING = 34;
/** The least width, in points at the usual text size, in which two texts fit side by side. */
const ROOMY_WIDTH = 290;

/** Small text may double. A heading is large already, so it grows less. */
export function growthLimitOf(variant: TextVariant): number {
  return Math.max(1, Math.min(MOST_GROWTH, LARGEST_HEADING / typography[variant].fontSize));
}

/** Enlarges a style's text in a browser, as a phone would by itself. */
export function useEnlarged(style: StyleProp<TextStyle>, limit: number): StyleProp<TextStyle> {
  const scale = Math.min(useBrowserFontScale(), limit);
  if (scale <= 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}

/** How much larger than usual the reader has asked text to be. */
export function useFontScale(): number {
  return Math.max(1, useWindowDimensions().fontScale * useBrowserFontScale());
}

/** Whether text is so large for the screen that what stands side by side should be stacked. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useFontScale() < ROOMY_WIDTH;
}
