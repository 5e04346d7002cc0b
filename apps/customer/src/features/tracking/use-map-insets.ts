import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Insets } from '../../services/map/index.ts';
import { useIsWide } from '../../theme/index.ts';
import { FIRST_REST, heightAt } from './sheet-layout.ts';
import { TOP_BAR_HEIGHT } from './TopBar.tsx';

/** What the top bar and the sheet hide of the map, on a screen of this height. */
export function useMapInsets(height: number, rest = FIRST_REST): Insets {
  const top = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  // The camera stays put under a full sheet, which leaves it nothing to frame.
  const bottom = useIsWide() ? 0 : heightAt(Math.min(rest, FIRST_REST), height);
  return useMemo(() => ({ top, bottom }), [top, bottom]);
}
