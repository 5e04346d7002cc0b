export {
  darkColors,
  fixedColors,
  lightColors,
  type Colors,
  type MapColors,
  type Tone,
} from './colors.ts';
export { foilColors } from './foil.ts';
export { growthLimitOf, useEnlarged, useFontScale, useIsCramped } from './large-text.ts';
export { makeStyles } from './make-styles.ts';
export { iconSize, motion, opacity, radius, shadows, sizes, space, type Space } from './metrics.ts';
export { typography, type TextVariant } from './typography.ts';
export { useHasTwoPanes, useIsWide } from './use-is-wide.ts';
export { OnDarkContext, useTheme, type Theme } from './use-theme.ts';
