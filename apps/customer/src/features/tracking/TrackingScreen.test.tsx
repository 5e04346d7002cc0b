import { api, encodeLine, pointBetween } from '@hantar/core';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { queryClient, setCached } from '../../services/data/cache.ts';
import { noteDriverLocation, useDriverLocations } from '../../services/data/driver-locations.ts';
import { storeOrder } from '../../services/data/orders.ts';
import { hideToast, LayerHost, ToastHost } from '../../ui/index.ts';
import { TrackingScreen } from './TrackingScreen.tsx';

const Stack = createNativeStackNavigator();
const id = '0b0e7c52-6c4f-4a39-9a51-3d0f6f1f2a10';
const PICKUP = { lat: 1.304, lng: 103.832, line: 'ION Orchard', kind: 'pickup' };
const DROP = { lat: 1.334, lng: 103.849, line: 'HDB Hub', kind: 'drop' };
const ago = (seconds) => new Date(Date.now() - seconds * 1000).toISOString();

let version = 0;

function orderWith(status, move, ...stopStatuses) {
  return {
    id,
    reference: 'K7M4QX94',
    version: ++version,
    type: 'now',
    vehicle: 'car',
    status,
    totalCents: 1120,
    pointsEarned: 0,
    scheduledAt: null,
    matchingStartsAt: ago(60),
    payBy: ago(-600),
    endedAt: null,
    payment: null,
    payments: [],
    refunds: [],
    revision: 1,
    changes: [],
    parcels: [],
    driverId: 'd1',
    driver: { id: 'd1', name: 'Siti', plate: 'SKX 4821 T', vehicle: 'car' },
    timeline: [{ move, at: ago(10) }],
    stops: [PICKUP, DROP].map((stop, seq) => ({
      ...stop,
      id: String(seq),
      seq,
      contactName: 'Contact',
      contactPhone: '+6581234501',
      status: stopStatuses[seq] ?? 'pending',
      finishedAt: ['done', 'failed'].includes(stopStatuses[seq]) ? ago(30) : null,
    })),
  };
}

/** From the cache alone, and with no map: it is never given a size. */
async function show(order) {
  storeOrder(order);
  const legs = [{ line: encodeLine([PICKUP, DROP]), metres: 4000, seconds: 600 }];
  setCached(api.orders.route, { params: { id } }, { legs });
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen
            name="Tracking"
            component={TrackingScreen}
            initialParams={{ orderId: id }}
            options={{ headerShown: false }}
          />
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </QueryClientProvider>,
    { wrapper: LayerHost },
  );
  return screen.findByTestId('next-stop-eta');
}

function report(share, updatedAt, driverId = 'd1') {
  const point = pointBetween(PICKUP, DROP, share);
  act(() => noteDriverLocation({ ...point, orderId: id, driverId, heading: 0, updatedAt }));
}

beforeAll(() => onlineManager.setOnline(false));
beforeEach(() => {
  hideToast();
  queryClient.clear();
  useDriverLocations.setState({ locations: [] });
});

test.each([
  ['Not paid yet', 'pending_payment', 'pay'],
  ['Finding a driver', 'searching', 'pay'],
  ['Finding another driver', 'searching', 'drop_out'],
  ['Heading to the pickup', 'assigned', 'assign'],
  ['Your driver is here', 'assigned', 'assign', 'arrived'],
  ['Heading to drop-off 1', 'in_transit', 'depart', 'done'],
  ['At drop-off 1', 'in_transit', 'depart', 'done', 'arrived'],
  ['Delivered', 'completed', 'complete', 'done', 'done'],
  ['Order cancelled', 'cancelled', 'cancel'],
  ['No driver found', 'failed', 'find_no_driver'],
  ['Not delivered', 'failed', 'fail_every_drop', 'done', 'failed'],
  ['Delivery stopped', 'failed', 'lose_driver', 'done'],
])('the sheet says “%s”', async (title, ...state) => {
  expect(await show(orderWith(...state))).toHaveTextContent(title);
  expect(screen.getByText('HDB Hub')).toBeOnTheScreen();
});

test('the arrival time follows the present driver’s newest fix, and says when that is old', async () => {
  const headline = await show(orderWith('in_transit', 'depart', 'done'));
  report(0.9, ago(0), 'an earlier driver');
  expect(headline).toHaveTextContent('Heading to drop-off 1');

  report(0.1, ago(3600));
  expect(headline).toHaveTextContent(/^Drop-off 1 was due/);
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();

  report(0.5, ago(0));
  report(0.2, ago(5));
  expect(headline).toHaveTextContent('Drop-off 1 in 5 min');
  expect(screen.queryByText(/^Last updated/)).toBeNull();
});

test('the capsule gives the planned arrival until that has passed, and never the price', async () => {
  const planned = (seconds) => {
    const order = orderWith('searching', 'pay');
    return { ...order, stops: order.stops.map((stop) => ({ ...stop, arrivesAt: ago(seconds) })) };
  };
  await show(planned(-900));
  expect(screen.getByTestId('tracking-time')).toHaveTextContent(/^Pickup .*\d:\d\d [ap]m$/);
  expect(screen.queryByText('S$11.20')).toBeNull();
  act(() => storeOrder(planned(120)));
  expect(screen.queryByTestId('tracking-time')).toBeNull();
});

test('an order for now is searching, even by a clock that lags behind its payment', async () => {
  await show({ ...orderWith('searching', 'pay'), matchingStartsAt: ago(-9) });
  expect(screen.getByTestId('tracking-phase')).toHaveTextContent('Searching');
});

test('a silent driver is marked even when no position is known', async () => {
  await show({ ...orderWith('assigned'), timeline: [{ move: 'assign', at: ago(300) }] });
  expect(screen.getByTestId('tracking-time')).toHaveTextContent(/^Last updated/);
});

test('a stop that a stopped order never reached is not delivered', async () => {
  await show(orderWith('failed', 'lose_driver', 'done'));
  expect(screen.getByTestId('stop-progress-1')).toHaveTextContent(/Not delivered/);
});

test('a pickup closes the cancel dialog, and says why', async () => {
  await show(orderWith('assigned', 'assign'));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel order' }));
  expect(screen.getByText('Cancel this order?')).toBeOnTheScreen();
  act(() => storeOrder(orderWith('picked_up', 'pick_up', 'done')));
  expect(screen.queryByText('Cancel this order?')).toBeNull();
  expect(screen.getByText(/^The driver has just picked up/)).toBeOnTheScreen();
});
