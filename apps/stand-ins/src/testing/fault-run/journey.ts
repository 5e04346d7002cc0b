import { setTimeout } from 'node:timers/promises';
import {
  api,
  DAY,
  isRefusal,
  payerApi,
  TEST_CARDS,
  type Attempt,
  type PaymentMethod,
} from '@hantar/core';
import { createClient, type Call } from '@hantar/server';
import { submitCard } from '../payer.ts';
import { STOPS, trip } from '../trips.ts';

const RETRY_AFTER = 100;
const MAX_TRIES = 3000;

/** Repeats a call until it is answered, through outages and restarts. */
export async function persist<T>(send: () => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await send();
    } catch (error) {
      const isFinal = isRefusal(error) && error.code !== 'unavailable';
      if (isFinal || tries === MAX_TRIES) throw error;
      await setTimeout(RETRY_AFTER);
    }
  }
}

async function payAttempt({ sheet, qr }: Attempt, number?: string): Promise<void> {
  if (sheet) await persist(() => submitCard(sheet, number));
  if (!qr?.testBankUrl) return;
  const bank = createClient(qr.testBankUrl);
  await persist(() => bank(payerApi.scanQr, { body: { payload: qr.payload } }));
}

/** One impatient customer's order. `random` decides every choice that is not a race. */
export async function takeJourney(call: Call, random: () => number): Promise<void> {
  const happens = (chance: number): boolean => random() < chance;

  /** Taps once or twice, and sometimes loses the reply and taps again. */
  async function tap<T>(send: () => Promise<T>): Promise<T> {
    const [isDouble, isLost] = [happens(0.3), happens(0.15)];
    const [reply] = await Promise.all([persist(send), isDouble && persist(send)]);
    return isLost ? persist(send) : reply;
  }

  // A scheduled order keeps its money to the end of the run. The rest find no driver.
  const body = trip({
    vehicle: happens(0.5) ? 'motorcycle' : 'van',
    stops: [STOPS.orchard, happens(0.5) ? STOPS.serangoon : STOPS.tampines],
    ...(happens(0.6) && {
      type: 'scheduled',
      scheduledAt: new Date(Date.now() + 7 * DAY).toISOString(),
    }),
  });
  const quote = await persist(() => call(api.quotes.create, { body }));
  const { id } = await tap(() => call(api.orders.create, { body: { quoteId: quote.id } }));
  const start = (method: PaymentMethod): Promise<Attempt> =>
    tap(() => call(api.payments.create, { body: { orderId: id, method } }));

  if (happens(0.2)) await payAttempt(await start('card'), TEST_CARDS.declined);
  // A sheet left open on another device, whose button is pressed at the worst moment.
  const stale = happens(0.15) ? await start('google_pay') : undefined;
  if (happens(0.05)) return;

  const method = happens(0.3) ? 'paynow' : 'card';
  const [attempt] = await Promise.all([start(method), stale && payAttempt(stale)]);
  const cancels = happens(0.25);
  await Promise.all([
    payAttempt(attempt),
    cancels && tap(() => call(api.orders.cancel, { params: { id } })),
  ]);
  if (happens(0.5)) await persist(() => call(api.payments.check, { params: { id } }));
}
