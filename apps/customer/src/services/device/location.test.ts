import * as Location from 'expo-location';
import { currentLocation } from './location.ts';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { GRANTED: 'granted' },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const fixWithin = (accuracy) => async () => ({
  coords: { latitude: 1.3, longitude: 103.8, accuracy },
});

function locate({ enabled = true, permission = {}, fix = fixWithin(10) }) {
  Location.hasServicesEnabledAsync.mockResolvedValue(enabled);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
    ...permission,
  });
  Location.getCurrentPositionAsync.mockImplementation(fix);
  return currentLocation();
}

afterEach(() => jest.useRealTimers());

test('a precise fix is found', async () => {
  const point = { lat: 1.3, lng: 103.8 };
  expect(await locate({})).toEqual({ outcome: 'found', point, coarse: false });
});

test.each([
  { permission: { ios: { accuracy: 'reduced' } } },
  { permission: { android: { accuracy: 'coarse' } } },
  { fix: fixWithin(900) },
])('a rough fix is marked coarse: %p', async (device) => {
  expect(await locate(device)).toMatchObject({ outcome: 'found', coarse: true });
});

test.each([
  ['denied', { permission: { status: 'denied', canAskAgain: true } }],
  ['blocked', { permission: { status: 'denied', canAskAgain: false } }],
  ['services_off', { enabled: false }],
  ['unavailable', { fix: () => Promise.reject(new Error('No provider')) }],
])('the outcome can be %s', async (outcome, device) => {
  expect(await locate(device)).toEqual({ outcome });
});

test('a fix that never comes times out', async () => {
  jest.useFakeTimers();
  const result = locate({ fix: () => new Promise(() => undefined) });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await result).toEqual({ outcome: 'timeout' });
});
