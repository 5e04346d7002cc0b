import { useWindowDimensions } from 'react-native';
import { sizes } from './metrics.ts';

/** Whether the screen is wider than the column, as a desktop's, a tablet's or a turned phone's is. */
export function useIsWide(): boolean {
  return useWindowDimensions().width > sizes.column;
}

/** Whether there is room for a page's `aside` beside its column. */
export function useHasTwoPanes(): boolean {
  return useWindowDimensions().width >= sizes.pane + sizes.panel;
}
