import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { makeStyles, radius, sizes, space } from '../theme/index.ts';
import { BareInput } from './BareInput.tsx';
import { Icon } from './Icon.tsx';
import { RoundButton } from './RoundButton.tsx';
import { Row } from './Row.tsx';

interface SearchFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** The spoken name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...rest }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  function clear(): void {
    rest.onChangeText('');
    input.current?.focus();
  }

  return (
    <Row gap="none" style={[styles.box, focused && styles.focused]}>
      <Icon icon={Search} tone="strong" />
      <BareInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...rest}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {rest.value !== '' && <RoundButton variant="plain" icon={X} label="Clear" onPress={clear} />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.soft,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2, outlineColor: colors.text },
}));
