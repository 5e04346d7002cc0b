import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD = { screenX: 0, screenY: 531, width: 390, height: 313 };

/** Gives the window's size to every view that waits to be measured, as maps and forms do. */
export async function layOut() {
  const event = { nativeEvent: { layout: WINDOW }, persist: () => undefined };
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => views.forEach(({ props }) => props.onLayout(event)));
}

export async function setKeyboard(isOpen) {
  await act(async () => {
    for (const tense of ['Will', 'Did']) {
      const name = `keyboard${tense}${isOpen ? 'Show' : 'Hide'}`;
      DeviceEventEmitter.emit(name, { endCoordinates: KEYBOARD });
    }
  });
}

/** How many of the views around an element make room for the open keyboard. One is right. */
export function timesLifted({ parent }) {
  if (!parent) return 0;
  const room = parent.type === 'View' && StyleSheet.flatten(parent.props.style)?.paddingBottom;
  return Number(room === KEYBOARD.height) + timesLifted(parent);
}
