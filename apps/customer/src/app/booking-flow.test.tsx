import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { api } from '@hantar/core';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { call } from '../services/api.ts';
import { endSession } from '../services/session.ts';
import { App } from './App.tsx';

const PATIENCE = { timeout: 60_000 };
const dataDir = mkdtempSync(join(tmpdir(), 'hantar-'));
let demo;

beforeAll(async () => {
  demo = spawn(process.execPath, ['--import=tsx', 'apps/stand-ins/src/main.ts'], {
    cwd: join(__dirname, '../../../..'),
    env: { PORT: '0', DATA_DIR: dataDir, STAND_INS: 'manual' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const line of createInterface(demo.stdout)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    process.env.EXPO_PUBLIC_API_URL = url;
    break;
  }
}, 180_000);

afterAll(async () => {
  endSession();
  demo.kill('SIGKILL');
  await once(demo, 'exit');
  rmSync(dataDir, { recursive: true });
});

/** Presses the topmost enabled button of that name, once there is one. */
async function press(name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false }, PATIENCE);
  fireEvent.press(buttons.at(-1));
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
}, 300_000);
