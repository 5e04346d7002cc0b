import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { setNetwork } from '../../testing/network.js';
import { continueAfterSignIn, defineErrand } from '../services/session/after-sign-in.ts';
import { reportCrash } from '../services/crash/index.ts';
import { beginSession, expireSession, useSession } from '../services/session/session.ts';
import { App } from './App.tsx';

let mockCrash: Error | undefined;
jest.mock('../services/crash/index.ts', () => ({
  startCrashReports: () => () => undefined,
  reportCrash: jest.fn(),
}));
jest.mock('../features/profile/addresses/AddressesScreen.tsx', () => {
  const actual = jest.requireActual('../features/profile/addresses/AddressesScreen.tsx');
  return {
    AddressesScreen(props) {
      if (mockCrash) throw mockCrash;
      return <actual.AddressesScreen {...props} />;
    },
  };
});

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

test('a screen that crashes is reported, and can be left or tried again', async () => {
  const press = async (label) => fireEvent.press(await screen.findByText(label));
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  mockCrash = new Error('Broken screen');
  await startOffline();
  await act(async () => beginSession('aisha', 'secret'));
  fireEvent.press(await screen.findByTestId('tab-profile'));

  await press('Addresses');
  await press('Go back');
  expect(reportCrash).toHaveBeenCalledWith(mockCrash, expect.anything());
  await press('Addresses');
  mockCrash = undefined;
  await press('Try again');
  expect(await screen.findByText('Add an address')).toBeOnTheScreen();
  logged.mockRestore();
});
