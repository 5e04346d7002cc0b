import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

type Entry = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Holds what was typed for one render. In a Layer a field's `value` arrives one render late, and a
 * phone would meanwhile put the old text back and lose the cursor's place.
 */
export function useEcho({ value, onChangeText }: Entry): Entry {
  const [typed, setTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It must land with the Layer's update.
  useLayoutEffect(() => setTyped(undefined), [typed]);
  return {
    value: value === undefined ? undefined : (typed ?? value),
    onChangeText(text) {
      setTyped(text);
      onChangeText?.(text);
    },
  };
}
