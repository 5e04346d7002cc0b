/** The browser's tour of every screen and sheet, made with the phone's components. */
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE } from '@hantar/core';
import { startServerProcess } from '@hantar/testing/server-process';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
// eslint-disable-next-line import/no-relative-packages -- The root package has no name to import.
import { customersTour, visitorsTour } from '../../../../e2e/tour/visits.ts';
import { layOut, setKeyboard, timesLifted } from '../../testing/keyboard.js';
import { launch, press } from '../../testing/whole-app.js';
import { reportCrash } from '../services/crash/index.ts';
import { beginSession, endSession } from '../services/session/session.ts';
import { screenNames } from './screens.ts';

jest.mock('../services/crash/index.ts', () => ({
  startCrashReports: () => () => undefined,
  reportCrash: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { googleMaps: { ios: true, android: true } } } },
}));

const folder = mkdtempSync(join(tmpdir(), 'hantar-'));
const STORY_FILE = join(folder, 'story.json');
let server;
let told;

beforeAll(async () => {
  server = await startServerProcess(require.resolve('../../../../e2e/tour/serve.ts'), {
    STORY_FILE,
  });
  process.env.EXPO_PUBLIC_API_URL = server.url;
  told = JSON.parse(readFileSync(STORY_FILE));
}, 3 * MINUTE);

afterAll(async () => {
  server.stop('SIGTERM');
  await server.ended;
  rmSync(folder, { recursive: true });
});

/** As in the browser, a string may be any part of a name. */
const loosely = (text) =>
  typeof text === 'string' ? new RegExp(text.replace(/[^\w ]/g, '\\$&'), 'i') : text;

async function inspect({ path, fill = {}, press: controls = [], shows }) {
  if (path) await launch(path);
  for (const [label, text] of Object.entries(fill)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  for (const name of controls) await press(loosely(name), /^(button|tab|radio)$/);
  await waitFor(async () => {
    await layOut();
    // A field's label is hidden from screen readers, which get it from the field.
    const [found] = [
      ...screen.queryAllByText(loosely(shows)),
      ...screen.queryAllByLabelText(loosely(shows)),
    ];
    if (!found) throw new Error(`${shows} is not shown.`);
  });

  await layOut();
  await setKeyboard(true);
  for (const field of screen.queryAllByLabelText(/./).filter(({ type }) => type === 'TextInput')) {
    expect(timesLifted(field)).toBe(1);
  }
  await setKeyboard(false);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  expect(reportCrash).not.toHaveBeenCalled();
}

async function tour(visits) {
  await launch();
  for (const visit of visits) {
    await inspect(visit).catch((error) => {
      throw new Error(`${visit.name}: ${error.message}`, { cause: reportCrash.mock.lastCall?.[0] });
    });
  }
  screen.unmount();
}

test('the tour takes in every route', () => {
  const visits = [...customersTour(told.story), ...visitorsTour(told.story)];
  const toured = visits.map(({ name }) => name.split(' ')[0]);
  expect(screenNames.filter((name) => !toured.includes(name))).toEqual(['Tabs']);
});

test(
  'each of a customer’s screens shows its data, with its fields above the keyboard',
  async () => {
    beginSession(told.userId, told.token);
    await tour(customersTour(told.story));
  },
  10 * MINUTE,
);

test(
  'each of a visitor’s screens does too',
  async () => {
    endSession();
    await tour(visitorsTour(told.story));
  },
  5 * MINUTE,
);
