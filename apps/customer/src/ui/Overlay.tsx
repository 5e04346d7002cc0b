import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../theme/index.ts';
import { AboveKeyboard } from './AboveKeyboard';
import { Cover } from './Cover.tsx';
import { useAnimatedNumber } from './use-animated-number.ts';

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  /** Called by Escape, Android's Back and a press on the scrim. */
  onClose: () => void;
  children: ReactNode;
}

/** The scrim under a Sheet or a Dialog. */
export function Overlay({ label, position, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const shade = useAnimatedNumber(1, 0);
  return (
    <Cover label={label} onBack={onClose}>
      <AboveKeyboard
        style={[styles.layer, { justifyContent: position, paddingTop: top + space.xxl }]}
      >
        {children}
        {/* The scrim follows the content, so that focus starts in the content. */}
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.scrim, { opacity: shade }]}
        >
          <Pressable tabIndex={-1} onPress={onClose} style={styles.layer} />
        </Animated.View>
      </AboveKeyboard>
    </Cover>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: { flex: 1 },
  scrim: { zIndex: -1, backgroundColor: colors.scrim },
}));
