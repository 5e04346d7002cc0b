/** The Payment screen against a real server, with a sheet that each test plays. */
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, epochOf, sandboxApi, SECOND, urlOf } from '@hantar/core';
import { startDemoProcess } from '@hantar/testing/server-process';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { setNetwork } from '../../../testing/network.js';
import { signIn } from '../../services/data/account.ts';
import { queryClient } from '../../services/data/cache.ts';
import { call } from '../../services/server/api.ts';
import { noteServerTime } from '../../services/server/clock.ts';
import { useSession } from '../../services/session/session.ts';
import { startServices } from '../../services/start/start.ts';
import { PaymentScreen } from './PaymentScreen.tsx';

const mockSheet = { wallets: [], present: jest.fn(), element: null };
jest.mock('../../services/payments/index.ts', () => ({ usePaymentSheet: () => mockSheet }));

const Stack = createNativeStackNavigator();
const Blank = () => null;
const contact = { contactName: 'Contact', contactPhone: '8123 4501' };
const stops = [
  { line: 'ION Orchard', lat: 1.304, lng: 103.8318, ...contact },
  { line: 'Toa Payoh Central', lat: 1.3327, lng: 103.8474, ...contact },
];
const dataDir = mkdtempSync(join(tmpdir(), 'hantar-'));
let demo;
let stopServices;

beforeAll(async () => {
  demo = await startDemoProcess(dataDir);
  process.env.EXPO_PUBLIC_API_URL = demo.url;
  stopServices = startServices();
  await waitFor(() => expect(useSession.getState().restored).toBe(true));
}, 180_000);

afterAll(async () => {
  stopServices();
  demo.stop();
  await demo.ended;
  rmSync(dataDir, { recursive: true });
});

async function openPayment(wallets) {
  Object.assign(mockSheet, { wallets, present: jest.fn() });
  const account = { name: 'Test', email: `${randomUUID()}@example.com`, password: randomUUID() };
  signIn(await call(api.auth.signUp, { body: account }));
  const quote = await call(api.quotes.create, { body: { type: 'now', vehicle: 'car', stops } });
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="Payment"
            component={PaymentScreen}
            initialParams={{ quoteId: quote.id }}
          />
          <Stack.Screen name="Tabs" component={Blank} />
          <Stack.Screen name="Tracking" component={Blank} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await screen.findByRole('button', { name: /^Pay /, disabled: false });
}

async function payWith(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await act(async () => fireEvent.press(screen.getByTestId('pay')));
}

const theOrder = async () => (await call(api.orders.list, { query: {} })).items[0];
const theAttempt = async () =>
  (await call(api.payments.check, { params: await theOrder() })).attempt;

/** The processor or the bank decides, whether or not the app is online. */
function settle(payment, outcome) {
  return axios.post(demo.url + urlOf(sandboxApi.settlePayment, { params: payment }), { outcome });
}

function sheetWill(outcome, ending) {
  mockSheet.present.mockImplementationOnce(async () => {
    if (outcome) await settle(await theAttempt(), outcome);
    return ending;
  });
}

async function expectPaidBy(method) {
  await screen.findByText('Booking confirmed');
  screen.unmount();
  expect(await theOrder()).toMatchObject({ status: 'searching', payment: { method }, refunds: [] });
}

test('a device with no wallet is offered none', async () => {
  await openPayment([]);
  expect(screen.queryByRole('radio', { name: /Apple|Google/ })).toBeNull();
});

describe.each([
  ['Apple Pay', 'apple_pay'],
  ['Google Pay', 'google_pay'],
])('%s', (name, wallet) => {
  test('is the only wallet offered, and can be dismissed, declined and then paid', async () => {
    await openPayment([wallet]);
    expect(screen.getByRole('radio', { name: /Apple|Google/ })).toHaveTextContent(name);

    sheetWill(null, 'dismissed');
    await payWith(name);
    await waitFor(() => expect(mockSheet.present).toHaveBeenCalled());
    await screen.findByRole('button', { name: /^Pay /, busy: false });
    expect(screen.queryByRole('alert')).toBeNull();

    sheetWill('failed', 'finished');
    await payWith(name);
    await screen.findByText(/^Your bank declined/);

    sheetWill('succeeded', 'finished');
    await payWith(name);
    await expectPaidBy(wallet);
    expect(mockSheet.present).toHaveBeenLastCalledWith({
      source: { kind: 'wallet', wallet },
      amountCents: (await theOrder()).totalCents,
      session: expect.objectContaining({ secret: expect.any(String) }),
    });
  });

  test('is confirmed when its sheet was dismissed after the money had gone', async () => {
    await openPayment([wallet]);
    sheetWill('succeeded', 'dismissed');
    await payWith(name);
    await expectPaidBy(wallet);
  });
});

test('a confirmation that outlasts its sheet is checked until the server knows', async () => {
  await openPayment([]);
  sheetWill(null, 'finished');
  await payWith('Credit or debit card');
  await screen.findByText('Checking payment');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const attempt = await act(theAttempt);
  expect(screen.getByText('Checking payment')).toBeOnTheScreen();

  await act(() => settle(attempt, 'succeeded'));
  await expectPaidBy('card');
});

test('a deadline that passes offline leaves the payment unknown until the server answers', async () => {
  await openPayment([]);
  await payWith('PayNow');
  await screen.findByText(/^Waiting for payment/);
  const [order, attempt] = await act(() => Promise.all([theOrder(), theAttempt()]));

  await act(async () => {
    setNetwork(false);
    await settle(attempt, 'succeeded');
    noteServerTime(epochOf(order.payBy) + SECOND);
  });
  expect(screen.getByText('Checking payment')).toBeOnTheScreen();

  act(() => setNetwork(true));
  await expectPaidBy('paynow');
});
