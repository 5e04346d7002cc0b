import { api, encodeLine, metresBetween } from '@hantar/core';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, useColorScheme } from 'react-native';
import GoogleMap, { Marker } from 'react-native-maps';
import { createStore } from 'zustand/vanilla';
import { queryClient, setCached } from '../services/data/cache.ts';
import { googleEngine } from '../services/map/google/engine.tsx';
import { lightColors } from '../theme/index.ts';
import { PinMap } from './PinMap.tsx';
import { TripMap } from './TripMap.tsx';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: {} },
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));
jest.mock('../ui/use-reduced-motion.ts', () => ({ useReducedMotion: () => true }));

const ORCHARD = { lat: 1.304, lng: 103.832, line: 'ION Orchard' };
const TOA_PAYOH = { lat: 1.334, lng: 103.849, line: 'HDB Hub' };
const NEX = { lat: 1.351, lng: 103.872, line: 'NEX' };
const STOPS = [ORCHARD, TOA_PAYOH, NEX];
const LEGS = [{ line: encodeLine([ORCHARD, TOA_PAYOH]) }, { line: encodeLine([TOA_PAYOH, NEX]) }];
const MIDWAY = { lat: 1.319, lng: 103.8405 };

function setGoogleKey(present) {
  Constants.expoConfig.extra = { googleMaps: { ios: present, android: present } };
}

const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
const tellMap = (...event) => fireEvent(screen.getByTestId('google-map'), ...event);
const nativeMap = () => screen.UNSAFE_getByType(GoogleMap).instance;
const at = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Moves the map by hand, through these points and zooms. */
async function gesture(...frames) {
  const regions = frames.map(([point, zoom]) => ({ ...at(point), longitudeDelta: 2 ** -zoom }));
  tellMap('regionChangeStart', regions[0], { isGesture: true });
  regions.forEach((region) => tellMap('regionChange', region));
  const [point, zoom] = frames.at(-1);
  nativeMap().camera = { center: at(point), zoom };
  await act(async () => tellMap('regionChangeComplete', regions.at(-1)));
}

function show(map) {
  render(map, { wrapper });
  const layout = { width: 390, height: 600 };
  fireEvent(screen.getByTestId(/^(route|pin)-map$/), 'layout', { nativeEvent: { layout } });
}

function showTracking() {
  const driver = createStore(() => null);
  const stops = [{ ...ORCHARD, status: 'done' }, TOA_PAYOH, NEX];
  show(<TripMap variant="tracking" interactive stops={stops} legs={LEGS} driver={driver} />);
  const updatedAt = new Date().toISOString();
  return (point) => act(() => driver.setState({ ...point, heading: 30, updatedAt }, true));
}

const metresTo = ({ latitude, longitude }, point) =>
  metresBetween({ lat: latitude, lng: longitude }, point);

beforeAll(() => onlineManager.setOnline(false));
afterEach(() => {
  queryClient.clear();
  jest.restoreAllMocks();
});

describe('without a Google key', () => {
  beforeEach(() => setGoogleKey(false));

  test('Google’s map is never mounted, and the stops show with no tiles', () => {
    const stops = [{ ...ORCHARD, status: 'done' }, { ...TOA_PAYOH, status: 'failed' }, NEX];
    show(<TripMap stops={stops} legs={LEGS} />);

    expect(screen.queryByTestId('google-map')).toBeNull();
    expect(screen.getByLabelText('Pickup, ION Orchard, picked up')).toHaveTextContent('P');
    expect(screen.getByLabelText('Drop-off 1, HDB Hub, failed')).toHaveTextContent('1!');
    expect(screen.getByLabelText('Drop-off 2, NEX')).toHaveTextContent('2');
  });

  test('the pack’s credits are shown', () => {
    setCached(api.meta.get, {}, { map: { id: 'a', kind: 'full', credits: ['© One', '© Two'] } });
    show(<TripMap stops={STOPS} />);
    expect(screen.getByText('© One · © Two')).toBeOnTheScreen();
  });

  test('24 drops in one street share a marker, led by the next one', () => {
    const drops = Array.from({ length: 24 }, (_, index) => ({
      lat: NEX.lat + index * 0.00002,
      lng: NEX.lng,
      status: index < 4 ? 'done' : 'pending',
    }));
    show(<TripMap stops={[ORCHARD, ...drops]} />);

    expect(screen.getAllByTestId(/^stop-marker/)).toHaveLength(2);
    expect(screen.getByLabelText(/^Drop-off 5;.*Drop-off 24;/)).toHaveTextContent('24 stops');
  });

  test('dragging the map east moves the pin west, and zooming leaves it', () => {
    const onChange = jest.fn();
    show(<PinMap point={NEX} onChange={onChange} />);
    fireEvent.press(screen.getByLabelText('Zoom in'));
    expect(onChange).not.toHaveBeenCalled();

    const touch = (handler, pageX) =>
      act(() =>
        screen.getByTestId('sketch-map').props[handler]({ nativeEvent: { pageX, pageY: 0 } }),
      );
    touch('onResponderGrant', 100);
    touch('onResponderMove', 160);
    touch('onResponderRelease', 160);

    expect(onChange).toHaveBeenCalledTimes(1);
    const [point] = onChange.mock.lastCall;
    expect(point.lng).toBeLessThan(NEX.lng);
    expect(point.lat).toBeCloseTo(NEX.lat, 6);
  });
});

describe('with a Google key', () => {
  beforeEach(() => setGoogleKey(true));

  test('a fix moves the marker and fades the road behind it', () => {
    const report = showTracking();
    expect(screen.getByTestId('google-map')).toHaveProp('provider', 'google');
    expect(screen.queryByTestId('driver-marker')).toBeNull();

    report(MIDWAY);
    const marker = screen.getByTestId('driver-marker');
    expect(marker).toHaveProp('rotation', 30);
    expect(metresTo(marker.props.coordinate, MIDWAY)).toBeLessThan(2);

    const ahead = screen
      .UNSAFE_getAllByType('Polyline')
      .filter(({ props }) => props.strokeColor === lightColors.map.route)
      .flatMap(({ props }) => props.coordinates);
    expect(Math.min(...ahead.map(({ latitude }) => latitude))).toBeCloseTo(MIDWAY.lat, 3);
  });

  test('the camera follows until the customer pans, and again after Recentre', () => {
    const setCamera = jest.spyOn(GoogleMap.prototype, 'setCamera');
    const report = showTracking();
    tellMap('mapReady');
    const wholeRoute = setCamera.mock.lastCall[0];
    report(MIDWAY);
    expect(setCamera.mock.lastCall[0].zoom).toBeGreaterThan(wholeRoute.zoom);

    fireEvent(screen.getByTestId('google-map'), 'regionChangeStart', {}, { isGesture: true });
    setCamera.mockClear();
    report(TOA_PAYOH);
    expect(setCamera).not.toHaveBeenCalled();

    fireEvent.press(screen.getByLabelText('Recentre the map'));
    expect(metresTo(setCamera.mock.lastCall[0].center, TOA_PAYOH)).toBeLessThan(10);
  });

  test('a move that comes before the map is ready is made once it is', () => {
    show(<PinMap />);
    screen.rerender(<PinMap point={NEX} />);
    tellMap('mapReady');
    expect(metresTo(nativeMap().camera.center, NEX)).toBeLessThan(1);
  });

  test.each([
    ['the ground', 'press'],
    ['a point of interest', 'poiClick'],
  ])('a tap on %s puts the pin there', (_what, event) => {
    const onChange = jest.fn();
    show(<PinMap onChange={onChange} />);
    tellMap(event, { nativeEvent: { coordinate: at(NEX) } });
    expect(onChange.mock.calls).toEqual([[{ lat: NEX.lat, lng: NEX.lng }]]);
  });

  test('a drag moves the pin, and the pinch that follows does not', async () => {
    const onChange = jest.fn();
    show(<PinMap point={NEX} onChange={onChange} />);
    tellMap('mapReady');
    expect(screen.getByTestId('google-map')).toHaveProp('scrollDuringRotateOrZoomEnabled', false);
    const underFingers = Platform.OS === 'ios' ? ORCHARD : TOA_PAYOH;
    await gesture([NEX, 14], [TOA_PAYOH, 14], [underFingers, 16]);

    expect(metresBetween(onChange.mock.lastCall[0], TOA_PAYOH)).toBeLessThan(1);
    expect(metresTo(nativeMap().camera.center, TOA_PAYOH)).toBeLessThan(1);
    expect(nativeMap().camera.zoom).toBe(16);
  });

  test('the map turns dark with the phone, and stays where it was put', async () => {
    show(<TripMap interactive stops={STOPS} />);
    tellMap('mapReady');
    await gesture([ORCHARD, 13], [NEX, 13]);
    useColorScheme.mockReturnValue('dark');
    screen.rerender(<TripMap interactive stops={STOPS} />);
    tellMap('mapReady');

    expect(nativeMap().scheme).toBe('dark');
    expect(metresTo(nativeMap().camera.center, NEX)).toBeLessThan(1);
    useColorScheme.mockReturnValue('light');
  });

  test('only a marker that is animated keeps being drawn', () => {
    jest.useFakeTimers();
    const redraw = jest.spyOn(Marker.prototype, 'redraw');
    function isDrawnAgain() {
      redraw.mockClear();
      act(() => jest.advanceTimersByTime(1000));
      if (Platform.OS === 'android') return redraw.mock.calls.length > 0;
      return screen.UNSAFE_getByType(Marker).props.tracksViewChanges;
    }
    render(<googleEngine.Marker at={NEX} animated />);
    expect(isDrawnAgain()).toBe(true);
    screen.rerender(<googleEngine.Marker at={NEX} />);
    expect(isDrawnAgain()).toBe(false);
    jest.useRealTimers();
  });
});
