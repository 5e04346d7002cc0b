import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, OnDarkContext, radius, shadows, sizes, space } from '../theme/index.ts';
import { Button } from './Button.tsx';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';
import { addToastHost, hideToast, useToastStore } from './toast.ts';
import { useAnnouncement } from './use-announcement.ts';

const READING_MS = 3000;
const ACTING_MS = 8000;
/** Clears a tab bar, or a footer with its note. */
const LIFT = 108;

/** Mount it once, after the app's screens. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const id = useId();
  const toast = useToastStore((state) => (state.hosts.at(-1) === id ? state.toast : null));
  useAnnouncement(toast?.message);

  useEffect(() => addToastHost(id), [id]);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, toast.action ? ACTING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View aria-live="polite" style={[styles.host, { bottom: bottom + LIFT }]}>
      {toast && (
        <Row role="status" gap="lg" style={[styles.toast, !toast.action && styles.passive]}>
          <OnDarkContext value>
            <Text variant="bodyStrong" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && <Button variant="link" label={toast.action.label} onPress={act} />}
          </OnDarkContext>
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    zIndex: 2,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: sizes.dialog,
    paddingHorizontal: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: dark ? colors.heroArt : colors.hero,
    boxShadow: shadows.raised,
  },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: space.md },
}));
