import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  growthLimitOf,
  makeStyles,
  radius,
  sizes,
  space,
  typography,
  useEnlarged,
  useTheme,
} from '../theme/index.ts';
import { useEcho } from './use-echo.ts';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Themed text entry with no box of its own. Whatever wraps it must show the focus. */
export function BareInput({ style, ...rest }: BareInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const limit = growthLimitOf('input');
  const look = useEnlarged([styles.input, style], limit);
  const entry = useEcho(rest);
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={limit}
      {...rest}
      {...entry}
      style={look}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: space.md,
    color: colors.text,
    borderRadius: radius.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
