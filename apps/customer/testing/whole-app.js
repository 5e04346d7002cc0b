import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../src/app/App.tsx';

// A real server answers when it will, so React cannot expect every update to come inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Starts the app afresh, from a link if one is given. */
export async function launch(path) {
  if (!screen.isDetached) screen.unmount();
  Linking.getInitialURL.mockResolvedValue(path ? `hantar:/${path}` : null);
  render(<App />);
  await act(async () => undefined);
}

/** Presses the topmost enabled control of that name, once there is one. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  // A mutation starts a microtask after the press, which only the asynchronous `act` covers.
  await act(async () => fireEvent.press(controls.at(-1)));
}
