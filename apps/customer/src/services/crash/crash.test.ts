import { waitFor } from '@testing-library/react-native';
import { beginSession, endSession } from '../session/session.ts';
import { reportCrash, startCrashReports } from './index.ts';

const USER_ID = '0b7f6c1e-5d0a-4c52-9a53-0d6c3f1c7a11';
const PRIVATE = ['Aisha', 'Kingfisher', 'secret-token', 'aisha@example.com', '81234567'];
const SEARCH_URL = 'http://127.0.0.1/places?q=Kingfisher&token=secret-token';

let mockIsLoaded = false;
jest.mock('@sentry/react-native', () => {
  mockIsLoaded = true;
  return jest.requireActual('@sentry/react-native');
});

/** All that the real SDK hands to the network, which goes no further. */
const envelopes: string[] = [];
beforeAll(() => {
  // Loading the SDK starts a timer that it never stops, which would keep Jest from exiting.
  const { setInterval } = global;
  global.setInterval = (...args) => setInterval(...args).unref();
  global.fetch = async (_url, { body }) => {
    envelopes.push(typeof body === 'string' ? body : Buffer.from(body).toString());
    return { status: 200, headers: new Map() };
  };
});

async function eventFor(crash: () => void) {
  const count = envelopes.length;
  crash();
  await waitFor(() => expect(envelopes.length).toBeGreaterThan(count));
  return JSON.parse(envelopes.at(-1).split('\n').at(-1));
}

test('without a DSN, Sentry is not even loaded', async () => {
  const stop = startCrashReports();
  reportCrash(new Error('Unreported'));
  await new Promise(setImmediate);
  stop();
  expect(mockIsLoaded).toBe(false);
});

test('a report says what failed, where and for which user id, and nothing else of the user', async () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://key@127.0.0.1:9/1';
  // In development, the SDK would ask Metro to name the frames.
  jest.replaceProperty(global, '__DEV__', false);
  const stop = startCrashReports();
  beginSession(USER_ID, 'secret-token');
  await eventFor(() => reportCrash(new Error('First')));

  const sentry = require('@sentry/react-native');
  sentry.addBreadcrumb({ category: 'xhr', data: { url: SEARCH_URL } });
  sentry.setUser({ id: USER_ID, email: 'aisha@example.com' });
  sentry.setContext('device', { name: 'Aisha’s phone', model: 'Pixel 9' });
  sentry.setExtra('contact', '81234567');
  sentry.addEventProcessor((event) => ({ ...event, request: { url: SEARCH_URL } }));

  const error = Object.assign(
    new TypeError(`No stop for Aisha\n    at Kingfisher (${SEARCH_URL}:1:1)`, {
      cause: new Error('Calling 81234567'),
    }),
    { config: { headers: { Authorization: 'Bearer secret-token' } } },
  );
  const event = await eventFor(() => reportCrash(error));
  expect(event.user).toEqual({ id: USER_ID });
  expect(event.contexts.device).toEqual({ model: 'Pixel 9' });
  const { stacktrace } = event.exception.values.find(({ type }) => type === 'TypeError');
  expect(stacktrace.frames[0]).toMatchObject({
    filename: expect.stringMatching(/bundle$/),
    lineno: expect.any(Number),
  });

  await eventFor(() => reportCrash({ Kingfisher: 'Aisha' }));
  endSession();
  expect((await eventFor(() => reportCrash('Aisha at Kingfisher'))).user?.id).toBeUndefined();
  stop();
  expect(PRIVATE.filter((text) => envelopes.join().includes(text))).toEqual([]);
});
