import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, OnDarkContext, space } from '../theme/index.ts';
import { ToastHost } from './ToastHost.tsx';
import { useAnimatedNumber } from './use-animated-number.ts';

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  /** Called by Escape, Android's Back and a press on the scrim. */
  onClose: () => void;
  children: ReactNode;
}

/** The modal layer under a Sheet or a Dialog. It is open for as long as it is mounted. */
export function Overlay({ label, position, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const shade = useAnimatedNumber(1, 0);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, { justifyContent: position, paddingTop: top + space.xxl }]}
      >
        <OnDarkContext value={false}>{children}</OnDarkContext>
        {/* The scrim follows the content, so that focus starts in the content. */}
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.scrim, { opacity: shade }]}
        >
          <Pressable tabIndex={-1} onPress={onClose} style={styles.layer} />
        </Animated.View>
        <ToastHost />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: { flex: 1 },
  scrim: { zIndex: -1, backgroundColor: colors.scrim },
}));
