import type { TextInputProps, TextStyle } from 'react-native';

const GROWING = { fieldSizing: 'content' } as TextStyle;

/** Enter sends, unless it is with Shift or is choosing a character in an input method. */
export function composerKeys(send: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    style: GROWING,
    onKeyPress(event) {
      const press: unknown = event.nativeEvent;
      if (!(press instanceof KeyboardEvent)) return;
      if (press.key !== 'Enter' || press.shiftKey || press.isComposing) return;
      event.preventDefault();
      send();
    },
  };
}
