/** The whole app against a real server, from booking to the alerts that follow. */
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, DAY, epochOf, HOUR, MINUTE, sandboxApi } from '@hantar/core';
import { startDemoProcess } from '@hantar/testing/server-process';
import { trip } from '@hantar/testing/trips';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setAppState } from '../../testing/app-state.js';
import { layOut } from '../../testing/keyboard.js';
import { resetNotifications, system, tapNotification } from '../../testing/notifications.js';
import { photos } from '../../testing/photos.js';
import { launch, press } from '../../testing/whole-app.js';
import { signIn, signOut } from '../services/data/account.ts';
import { getCached } from '../services/data/cache.ts';
import { call } from '../services/server/api.ts';
import { serverNow } from '../services/server/clock.ts';
import { endSession } from '../services/session/session.ts';

const dataDir = mkdtempSync(join(tmpdir(), 'hantar-'));
let demo;

jest.setTimeout(5 * MINUTE);

beforeAll(async () => {
  demo = await startDemoProcess(dataDir);
  process.env.EXPO_PUBLIC_API_URL = demo.url;
});

beforeEach(async () => {
  endSession();
  await AsyncStorage.clear();
  resetNotifications();
  setAppState('active');
});

afterAll(async () => {
  endSession();
  demo.stop();
  await demo.ended;
  rmSync(dataDir, { recursive: true });
});

/** Calls the server as another device or the driver would, while the app listens. */
const elsewhere = (...request) => act(() => call(...request));
const drive = ({ id }, status) =>
  elsewhere(sandboxApi.driveOrder, { params: { id }, body: { status } });
const inDays = (days) => new Date(serverNow() + days * DAY).toISOString();

async function signUp(details) {
  const account = { name: 'Test', email: `${randomUUID()}@example.com`, password: randomUUID() };
  signIn(await call(api.auth.signUp, { body: { ...account, ...details } }));
}

async function bookPaid(changes) {
  const quote = await call(api.quotes.create, { body: trip(changes) });
  const order = await call(api.orders.create, { body: { quoteId: quote.id } });
  const { id } = await call(api.payments.create, { body: { orderId: order.id, method: 'card' } });
  await call(sandboxApi.settlePayment, { params: { id }, body: { outcome: 'succeeded' } });
  return order;
}

/** Waits until the phone holds just these reminders: the time of each, by what it opens. */
async function expectReminders(times) {
  // The app's copy of the server's clock is out by the network's delay.
  const about = Object.entries(times).map(([link, at]) => [link, expect.closeTo(at, -5)]);
  await waitFor(() => {
    const held = [...system.scheduled.values()].map((it) => [
      it.content.data.link,
      it.trigger.date,
    ]);
    expect(Object.fromEntries(held)).toEqual(Object.fromEntries(about));
    expect(held).toHaveLength(about.length);
  });
}

test('a new customer signs up, books, pays by test card and follows the delivery', async () => {
  await launch();
  await press('Create an account');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Test Customer');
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

  await screen.findByRole('button', { name: 'Cancel order' });
  const { items } = await elsewhere(api.orders.list, { query: {} });
  expect(items).toMatchObject([{ status: 'searching', payment: { status: 'succeeded' } }]);
  const [order] = items;

  expect(system.prompts).toBe(0);
  await press('Turn on');
  expect(system).toMatchObject({ prompts: 1, status: 'granted' });
  expect(screen.queryByTestId('alerts-offer')).toBeNull();

  // The screen is measured first, and then the map that it holds.
  await layOut();
  await layOut();
  await drive(order, 'picked_up');
  await elsewhere(sandboxApi.moveDriver, { params: { id: order.id }, body: { share: 0.5 } });
  expect(await screen.findByTestId('driver-marker')).toBeOnTheScreen();
  await drive(order, 'completed');
  await waitFor(() => expect(screen.getByTestId('tracking-phase')).toHaveTextContent('Completed'));
});

test('a PayNow code is saved to the photos, or says how to allow that', async () => {
  await signUp();
  const quote = await call(api.quotes.create, { body: trip() });
  await launch(`/pay?quoteId=${quote.id}`);
  await press(/PayNow/, 'radio');
  await press(/Show PayNow QR/);

  photos.willAllow = false;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  await press('Save QR');
  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  photos.willAllow = true;
  await press('Save QR');
  expect(await screen.findByText(/^Saved to your photos/)).toBeOnTheScreen();
  expect(photos.saved).toEqual([expect.stringMatching(/paynow-\w+\.png$/)]);
});

test('a celebration waits until the place picker has closed', async () => {
  await signUp();
  await signUp({ referralCode: (await call(api.me.get)).referralCode });
  const order = await bookPaid();
  await launch('/book');
  await press(/^Pickup/);
  await screen.findByLabelText('Search for an address');

  await drive(order, 'completed');
  await waitFor(() => expect(getCached(api.celebrations.next, {}).celebration).toBeTruthy());
  await elsewhere(api.me.get);
  expect(screen.queryByText('Your first delivery is done!')).toBeNull();
  await press('Close');
  expect(await screen.findByText('Your first delivery is done!')).toBeOnTheScreen();
});

test('reminders follow changes made on another device, and go at sign-out', async () => {
  await signUp({ birthday: `2000${inDays(100).slice(4, 10)}` });
  const { nextBonusOn } = await call(api.birthday.status);
  const birthday = { '/rewards/birthday': epochOf(`${nextBonusOn}T09:00+08:00`) };
  const order = await bookPaid({ type: 'scheduled', scheduledAt: inDays(2) });
  const { id, stops } = order;
  await launch('/profile');
  await press(/^Alerts/);
  await expectReminders({ ...birthday, [`/track/${id}`]: epochOf(order.scheduledAt) - HOUR });

  const later = trip({ orderId: id, stops, type: 'scheduled', scheduledAt: inDays(3) });
  const quote = await elsewhere(api.quotes.create, { body: later });
  await elsewhere(api.orders.change, { params: { id }, body: { quoteId: quote.id } });
  await expectReminders({ ...birthday, [`/track/${id}`]: epochOf(later.scheduledAt) - HOUR });

  await elsewhere(api.orders.cancel, { params: { id } });
  await expectReminders(birthday);
  await act(async () => signOut());
  await expectReminders({});
});

test('pickups beyond the first page of orders have reminders too', async () => {
  system.status = 'granted';
  await signUp();
  const slot = { type: 'scheduled', scheduledAt: inDays(2) };
  const orders = await Promise.all(Array.from({ length: 31 }, () => bookPaid(slot)));
  await launch();
  const at = epochOf(slot.scheduledAt) - HOUR;
  await expectReminders(Object.fromEntries(orders.map(({ id }) => [`/track/${id}`, at])));
});

test('news that comes in the background is an alert, whose tap starts the app on its order', async () => {
  system.status = 'granted';
  await signUp();
  const order = await bookPaid();
  await launch();
  await screen.findByLabelText('Notifications, 1 unread');

  act(() => setAppState('background'));
  expect(focusManager.isFocused()).toBe(false);
  await drive(order, 'assigned');
  await waitFor(() => expect(system.shown.size).toBe(1));
  const [alert] = system.shown.values();
  expect(alert.content.title).toBe('Driver on the way');

  screen.rerender(null);
  tapNotification(alert);
  setAppState('active');
  await launch();
  expect(await screen.findByTestId('tracking-phase')).toBeOnTheScreen();
  await waitFor(async () => expect(await call(api.notifications.unread)).toEqual({ count: 1 }));
});

test('with permission refused, nothing is raised and the list still fills', async () => {
  system.answer = 'denied';
  await signUp();
  const order = await bookPaid({ type: 'scheduled', scheduledAt: inDays(2) });
  await launch(`/track/${order.id}`);
  await press('Turn on');
  await press('Back');
  await screen.findByLabelText('Notifications, 1 unread');

  act(() => setAppState('background'));
  await act(() => bookPaid());
  expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
  expect(system).toMatchObject({ prompts: 1, shown: new Map(), scheduled: new Map() });
});
