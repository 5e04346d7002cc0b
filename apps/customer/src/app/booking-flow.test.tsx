import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api } from '@hantar/core';
import { startDemoProcess } from '@hantar/testing/server-process';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { call } from '../services/server/api.ts';
import { endSession } from '../services/session/session.ts';
import { App } from './App.tsx';

const PATIENCE = { timeout: 60_000 };
const dataDir = mkdtempSync(join(tmpdir(), 'hantar-'));
let demo;

beforeAll(async () => {
  demo = await startDemoProcess(dataDir);
  process.env.EXPO_PUBLIC_API_URL = demo.url;
}, 180_000);

afterAll(async () => {
  endSession();
  demo.stop();
  await demo.ended;
  rmSync(dataDir, { recursive: true });
});

/** Presses the topmost enabled button of that name, once there is one. */
async function press(name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false }, PATIENCE);
  // A mutation starts a microtask after the press, which only the asynchronous `act` covers.
  await act(async () => fireEvent.press(buttons.at(-1)));
}

test('a new customer signs up, books, pays by test card and reaches Tracking', async () => {
  render(<App />);
  await press('Create an account');
  fireEvent.changeText(await screen.findByLabelText('Name', {}, PATIENCE), 'Test Customer');
  fireEvent.changeText(screen.getByLabelText('Email'), 'customer@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'parcels on the move');
  await press('Create account');

  await press(/Book now/);
  await press(/sample trip/i);
  await press('Choose a vehicle');
  await press('Get the quote');
  await press(/^Continue · /);
  await press(/^Pay /);
  await press('Succeeds');
  await press(/^Pay /);

  await waitFor(
    async () => {
      const { items } = await call(api.orders.list, { query: {} });
      expect(items).toMatchObject([{ status: 'searching', payment: { status: 'succeeded' } }]);
    },
    { ...PATIENCE, interval: 500 },
  );
  expect(await screen.findByRole('button', { name: /^Cancel/ }, PATIENCE)).toBeOnTheScreen();
  // Replies still on their way would otherwise land between the test and its clean-up.
  screen.unmount();
}, 300_000);
