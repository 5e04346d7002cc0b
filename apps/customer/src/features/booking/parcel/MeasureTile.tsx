import { MAX_MEASURE_LENGTH } from '@hantar/core';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { makeStyles, radius, sizes, space, typography } from '../../../theme/index.ts';
import { BareInput, Stack, Text } from '../../../ui/index.ts';

interface MeasureTileProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Its share of the row. */
  flex: number;
  focused: boolean;
  invalid: boolean;
}

/** A field with its label inside, low enough for the entries and all five prices to share a screen. */
export function MeasureTile({
  label,
  flex,
  focused,
  invalid,
  ...input
}: MeasureTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack
      gap="none"
      style={[styles.tile, { flex }, focused && styles.focused, invalid && styles.invalid]}
    >
      <Text variant="overline" aria-hidden style={styles.label}>
        {label}
      </Text>
      <BareInput
        aria-label={label}
        aria-invalid={invalid}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_MEASURE_LENGTH}
        {...input}
        style={[styles.input, Boolean(input.value) && styles.filled]}
      />
    </Stack>
  );
}

const LABEL_HEIGHT = space.sm + typography.overline.lineHeight;

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.card,
    outlineColor: colors.text,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
  invalid: { borderColor: colors.red.text, outlineColor: colors.red.text },
  label: { paddingTop: space.sm, paddingLeft: space.md },
  // The input reaches up under the label, so that a tap anywhere on the tile starts typing.
  input: {
    minHeight: sizes.row,
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: space.sm,
  },
  filled: { fontSize: typography.price.fontSize, fontWeight: typography.price.fontWeight },
}));
