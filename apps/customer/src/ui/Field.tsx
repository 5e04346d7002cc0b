import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../theme/index.ts';
import { BareInput, type BareInputProps } from './BareInput.tsx';
import { FieldFrame, type FieldText } from './FieldFrame.tsx';
import { RoundButton } from './RoundButton.tsx';
import { Text } from './Text.tsx';

export interface FieldProps extends FieldText, Omit<BareInputProps, 'secureTextEntry'> {
  /** Hides the text, with a button to reveal it. */
  secure?: boolean;
  /** Fixed text before the entry, such as "+65". */
  prefix?: string;
  /** Fixed text after the entry, such as "km". */
  suffix?: string;
}

export function Field({
  label,
  hint,
  error,
  secure,
  prefix,
  suffix,
  onFocus,
  onBlur,
  style,
  ...input
}: FieldProps): ReactElement {
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      messageId={messageId}
      focused={focused}
      muted={input.readOnly}
    >
      {prefix ? (
        <Text variant="input" tone="secondary" style={styles.prefix}>
          {prefix}
        </Text>
      ) : null}
      <BareInput
        {...(secure && { autoCapitalize: 'none', autoCorrect: false })}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        accessibilityHint={error ?? hint}
        {...input}
        secureTextEntry={secure && !revealed}
        style={[input.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {suffix ? (
        <Text variant="input" tone="secondary" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {secure && (
        <RoundButton
          variant="plain"
          icon={revealed ? EyeOff : Eye}
          label={revealed ? 'Hide password' : 'Show password'}
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: sizes.control * 2, textAlignVertical: 'top' },
  prefix: { flexShrink: 0, marginLeft: space.md, marginRight: -space.xs },
  suffix: { flexShrink: 0, marginRight: space.md },
});
