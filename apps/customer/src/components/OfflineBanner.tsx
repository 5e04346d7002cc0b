import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useOnline } from '../services/server/connection.ts';
import { space } from '../theme/index.ts';
import { Banner } from '../ui/index.ts';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  note?: string;
  /** In place of a page's margins. */
  style?: ViewStyle;
}

/** Shows only on the screen in front, so that a screen reader announces it once. */
export function OfflineBanner({
  note = 'This may be out of date.',
  style = styles.frame,
}: OfflineBannerProps): ReactElement | null {
  const online = useOnline();
  const focused = useIsFocused();
  if (online || !focused) return null;
  return (
    <View style={style}>
      <Banner
        kind="warning"
        icon={WifiOff}
        message={`You are offline. ${note}`}
        testID="offline-banner"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
