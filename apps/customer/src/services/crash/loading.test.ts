const mockSentry = { start: jest.fn(), identify: jest.fn(), report: jest.fn() };
let mockCanLoad;
jest.mock('./sentry.ts', () => {
  if (!mockCanLoad) throw new Error('The script did not load');
  return mockSentry;
});

const settled = () => new Promise(setImmediate);

async function startWith(watch: string) {
  const twin = jest.requireActual(watch);
  jest.doMock('./watch', () => twin);
  const crash = require('./index.ts');
  crash.startCrashReports();
  await settled();
  return crash;
}

beforeEach(() => {
  jest.resetModules();
  jest.clearAllMocks();
  mockCanLoad = true;
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://key@127.0.0.1:9/1';
});

test('a phone starts the reporter before any error', async () => {
  await startWith('./watch.ts');
  expect(mockSentry.start).toHaveBeenCalledTimes(1);
});

describe('a browser', () => {
  let listeners;
  beforeEach(() => {
    listeners = {};
    window.addEventListener = (type, listener) => (listeners[type] = listener);
  });

  test('loads the reporter at the first error, and reports all that came meanwhile', async () => {
    const { reportCrash } = await startWith('./watch.web.ts');
    listeners.error({ error: null });
    await settled();
    expect(mockSentry.start).not.toHaveBeenCalled();

    listeners.error({ error: 'thrown' });
    listeners.unhandledrejection({ reason: 'rejected' });
    reportCrash('caught');
    await settled();
    expect(mockSentry.start).toHaveBeenCalledTimes(1);
    expect(mockSentry.report.mock.calls).toEqual([
      ['thrown', false],
      ['rejected', false],
      ['caught', true],
    ]);
  });

  test('tries again at the next error if the reporter did not load', async () => {
    const { reportCrash } = await startWith('./watch.web.ts');
    mockCanLoad = false;
    reportCrash('offline');
    await settled();
    mockCanLoad = true;
    reportCrash('online');
    await settled();
    expect(mockSentry.report).toHaveBeenLastCalledWith('online', true);
  });
});
