import type { ReactElement, ReactNode } from 'react';
import { makeStyles, radius, sizes } from '../theme/index.ts';
import { Row } from './Row.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { useAnnouncement } from './use-announcement.ts';

export interface FieldText {
  label: string;
  hint?: string;
  /** Replaces the hint, and is announced. */
  error?: string;
}

interface FieldFrameProps extends FieldText {
  /** What the input names in `aria-describedby`. */
  messageId?: string;
  focused: boolean;
  muted?: boolean;
  children: ReactNode;
}

/** The label, box and message around any kind of input. */
export function FieldFrame({
  label,
  hint,
  error,
  messageId,
  focused,
  muted,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <Stack style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Row
        gap="none"
        style={[
          styles.box,
          muted && styles.muted,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </Row>
      {error ? (
        <Text id={messageId} variant="caption" tone="red" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text id={messageId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.card,
    outlineColor: colors.text,
  },
  muted: { backgroundColor: colors.soft, borderColor: colors.border },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
  invalid: { borderColor: colors.red.text, outlineColor: colors.red.text },
}));
