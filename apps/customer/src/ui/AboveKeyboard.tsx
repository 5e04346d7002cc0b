import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** A view from the top of the window, whose content ends where the keyboard begins. */
export function AboveKeyboard(props: Omit<ViewProps, 'onLayout'>): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
