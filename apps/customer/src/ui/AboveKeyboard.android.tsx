import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/**
 * An edge-to-edge window does not shrink for the keyboard. KeyboardAvoidingView waits to hear it
 * open, and so does nothing for a form that is reached while it is open already.
 */
export function AboveKeyboard({ style, ...view }: Omit<ViewProps, 'onLayout'>): ReactElement {
  const [height, setHeight] = useState(0);
  const keyboardTop = useSyncExternalStore(subscribe, () => Keyboard.metrics()?.screenY);
  return (
    <View
      {...view}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom: Math.max(0, height - (keyboardTop ?? height)) }]}
    />
  );
}
