import type { TextInputProps } from 'react-native';

/** On a phone, Return starts a new line and the field grows by itself. */
export function composerKeys(_send: () => void): TextInputProps {
  return {};
}
