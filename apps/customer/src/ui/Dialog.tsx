import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, radius, shadows, sizes, space } from '../theme/index.ts';
import { Banner } from './Banner.tsx';
import { Button } from './Button.tsx';
import type { IconComponent } from './Icon.tsx';
import { IconBadge } from './IconBadge.tsx';
import { Overlay } from './Overlay.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconComponent;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** For an action that loses something. */
  danger?: boolean;
  /** While the action runs, the dialog cannot be dismissed. */
  busy?: boolean;
  confirmDisabled?: boolean;
  /** Why the action failed. */
  error?: string;
  children?: ReactNode;
}

/** Asks for a confirmation. `Alert.alert` cannot, as it does nothing in a browser. */
export function Dialog({
  visible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  danger,
  busy,
  confirmDisabled,
  error,
  children,
}: DialogProps): ReactElement | null {
  const styles = useStyles();
  if (!visible) return null;

  function dismiss(): void {
    if (!busy) onCancel();
  }

  return (
    <Overlay label={title} position="center" onClose={dismiss}>
      <View style={styles.panel}>
        {/* Focus starts on the text, so that a stray Enter confirms nothing. */}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {icon && <IconBadge icon={icon} tone={danger ? 'red' : 'neutral'} round />}
          <Stack gap="xs">
            <Text variant="section" heading>
              {title}
            </Text>
            {message ? <Text tone="strong">{message}</Text> : null}
          </Stack>
          {children}
          {error ? <Banner kind="error" message={error} /> : null}
          <Stack gap="sm" style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={danger ? 'danger' : 'primary'}
              busy={busy}
              disabled={confirmDisabled}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="outline" disabled={busy} onPress={onCancel} />
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    width: '90%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    marginBottom: space.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: shadows.raised,
  },
  scroller: { borderRadius: radius.sheet, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: space.md, padding: space.xxl },
  buttons: { marginTop: space.sm },
}));
