import { codeIn, PHONE_CODE } from '@hantar/core';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles, radius, sizes } from '../../theme/index.ts';
import { BareInput } from '../../ui/BareInput.tsx';
import { Row, Stack, Text } from '../../ui/index.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';

interface CodeInputProps {
  value: string;
  onChange: (digits: string) => void;
  onSubmit: () => void;
  error?: string;
}

const PLACES = Array.from({ length: PHONE_CODE.digits }, (_, place) => place);

function digitsOf(text: string): string {
  return codeIn(text) ?? text.normalize('NFKC').replace(/\D/g, '').slice(0, PHONE_CODE.digits);
}

/** A box for each digit, drawn under one real input so that paste, autofill and screen readers work. */
export function CodeInput({ value, onChange, onSubmit, error }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const errorId = useId();
  const [focused, setFocused] = useState(false);
  const cursor = Math.min(value.length, PHONE_CODE.digits - 1);
  useAnnouncement(error);

  return (
    <Stack gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {PLACES.map((place) => (
            <View
              key={place}
              style={[
                styles.box,
                focused && place === cursor && styles.focused,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="title" tabular maxFontSizeMultiplier={1.5}>
                {value.charAt(place)}
              </Text>
            </View>
          ))}
        </Row>
        <BareInput
          aria-label={`${PHONE_CODE.digits}-digit code`}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          caretHidden
          submitBehavior="submit"
          value={value}
          selection={{ start: value.length }}
          onChangeText={(text) => onChange(digitsOf(text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? (
        <Text id={errorId} variant="caption" tone="red" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.card,
    outlineColor: colors.text,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
  invalid: { borderColor: colors.red.text, outlineColor: colors.red.text },
  // iOS ignores touches on a view that is any fainter.
  input: { color: 'transparent', opacity: 0.02 },
}));
