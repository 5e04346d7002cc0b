import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Insets, Viewport } from '../../services/map/index.ts';
import { makeStyles } from '../../theme/index.ts';

interface MapBoxProps {
  insets?: Partial<Insets>;
  style?: StyleProp<ViewStyle>;
  testID: string;
  children(viewport: Viewport): ReactNode;
}

/** The space for a map. Its content waits for the size, which the first camera depends on. */
export function MapBox({ insets, style, testID, children }: MapBoxProps): ReactElement {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { top = 0, bottom = 0 } = insets ?? {};
  const viewport = useMemo(() => ({ width, height, top, bottom }), [width, height, top, bottom]);

  return (
    <View
      testID={testID}
      style={[styles.box, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // In a browser, a screen under another one measures nothing.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {width > 0 && children(viewport)}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { overflow: 'hidden', backgroundColor: colors.map.land },
}));
