import type { ViewStyle } from 'react-native';
import { sizes } from '../theme/index.ts';

/** Fills a phone's width, and centres on a wide screen. */
export const column = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
} as const satisfies ViewStyle;
