import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { setNetwork } from '../../testing/network.js';
import { continueAfterSignIn, defineErrand } from '../services/after-sign-in.ts';
import { beginSession, expireSession, useSession } from '../services/session.ts';
import { App } from './App.tsx';

async function startOffline() {
  render(<App />);
  act(() => setNetwork(false));
  await screen.findAllByRole('heading');
}

beforeEach(() => AsyncStorage.clear());

test('a start without a network stays signed in, until the token is refused', async () => {
  beginSession('aisha', 'secret');
  await startOffline();
  expect(await screen.findByTestId('tab-orders')).toBeOnTheScreen();
  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();

  await act(async () => expireSession('secret'));
  expect(screen.queryByTestId('tab-orders', { includeHiddenElements: true })).toBeNull();
});

test('signing in continues to where the visitor was going, even after a restart', async () => {
  const prepare = jest.fn((note) => [note, useSession.getState().userId]);
  continueAfterSignIn('/orders', defineErrand('note', z.string(), prepare)('Gate B'));
  await startOffline();

  await act(async () => beginSession('aisha', 'secret'));
  expect(await screen.findByTestId('tab-orders')).toBeSelected();
  expect(prepare).toHaveReturnedWith(['Gate B', 'aisha']);
});

test('a message written without a network waits to send', async () => {
  await startOffline();
  continueAfterSignIn('/chat/support');
  await act(async () => beginSession('aisha', 'secret'));

  fireEvent.changeText(await screen.findByLabelText('Message'), 'Gate B');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(await screen.findByText('Gate B')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});
