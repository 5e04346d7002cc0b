import { randomUUID } from 'node:crypto';
import {
  api,
  DAY,
  isRefusal,
  SUPPORT_THREAD,
  type Attempt,
  type Order,
  type PaymentMethod,
} from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import { scanCode, submitCard } from '@hantar/server/testing';
import type { TestCustomer } from '../customer.ts';
import { TestDriver } from '../driver.ts';
import { STOPS, trip, type QuoteRequest } from '../trips.ts';
import type { Acknowledged } from './acknowledged.ts';
import { persist } from './persist.ts';

/** Whom a journey is made by, and where it notes what the server acknowledges. */
export interface Traveller {
  customer: TestCustomer;
  fleet: { url: string; driverKey: string };
  acknowledged: Acknowledged;
}

async function payAttempt({ sheet, qr }: Attempt, number?: string): Promise<void> {
  if (sheet) await persist(() => submitCard(sheet, number));
  const bankUrl = qr?.testBankUrl;
  if (bankUrl) await persist(() => scanCode(bankUrl, qr.payload));
}

/** On a socket of its own each time, since the last may have died with the server. */
async function say({ customer, acknowledged }: Traveller, threadId: string): Promise<void> {
  const clientId = randomUUID();
  const message = await persist(async () => {
    const socket = await customer.connect();
    return socket.say(threadId, 'Hello', clientId).finally(() => socket.raw.terminate());
  });
  acknowledged.message(message);
}

async function deliver(traveller: Traveller, order: Order): Promise<void> {
  const { id, vehicle } = order;
  const { customer, fleet, acknowledged } = traveller;
  const driver = new TestDriver(fleet, vehicle);
  const clientId = randomUUID();
  const job = await persist(() => driver.take(id)).catch((error: unknown) => {
    // Late money for a change has made it another job, perhaps for another vehicle.
    const isOvertaken = isRefusal(error, 'job_gone') || isRefusal(error, 'invalid');
    if (!isOvertaken || !isChangeAwaited(order)) throw error;
  });
  if (!job) return;
  await say(traveller, id);
  acknowledged.message(await persist(() => driver.say(id, 'On my way', clientId)));
  // Money for a change may land at any moment up to the pickup, which fixes the route.
  const { revision, stops } = await persist(() => driver.finish(id, 0));
  driver.revision = revision;
  for (const { seq } of stops.slice(1)) await persist(() => driver.deliver(id, seq));
  acknowledged.order(await persist(() => customer.order(id)));
}

function isChangeAwaited({ changes }: Order): boolean {
  return changes.at(-1)?.status === 'pending';
}

/** Another vehicle, or a drop-off more or fewer. Each may be dearer or cheaper. */
function secondThoughts({ vehicle, stops }: Order, isOfVehicle: boolean): Partial<QuoteRequest> {
  if (isOfVehicle) return { vehicle: vehicle === 'van' ? 'motorcycle' : 'van' };
  return {
    stops:
      stops.length > 2
        ? stops.toSpliced(1, 1)
        : [...stops.slice(0, 1), STOPS.toaPayoh, ...stops.slice(1)],
  };
}

/** One impatient customer's order. `random` decides every choice that is not a race. */
export async function takeJourney(traveller: Traveller, random: () => number): Promise<void> {
  const { customer, acknowledged } = traveller;
  const { call } = customer;
  const happens = (chance: number): boolean => random() < chance;

  /** Taps once or twice, and sometimes loses the reply and taps again. */
  async function tap<T>(send: () => Promise<T>): Promise<T> {
    const [isDouble, isLost] = [happens(0.3), happens(0.15)];
    const [reply] = await Promise.all([persist(send), isDouble && persist(send)]);
    return isLost ? persist(send) : reply;
  }

  // A scheduled order keeps its money to the end of the run. The rest are delivered, or find no driver.
  const body = trip({
    vehicle: happens(0.5) ? 'motorcycle' : 'van',
    stops: [STOPS.orchard, happens(0.5) ? STOPS.serangoon : STOPS.tampines],
    ...(happens(0.4) && {
      type: 'scheduled',
      scheduledAt: new Date(Date.now() + 7 * DAY).toISOString(),
    }),
  });
  const quote = await persist(() => call(api.quotes.create, { body }));
  const booked = await tap(() => call(api.orders.create, { body: { quoteId: quote.id } }));
  acknowledged.order(booked);
  const { id } = booked;

  async function start(method: PaymentMethod): Promise<Attempt> {
    const attempt = await tap(() => call(api.payments.create, { body: { orderId: id, method } }));
    acknowledged.payment(attempt);
    return attempt;
  }

  /** Pays what is owed, or walks away, and gives the order as it then stands. */
  async function checkOut(cancelChance: number): Promise<Order> {
    if (happens(0.2)) await payAttempt(await start('card'), TEST_CARDS.declined);
    // A sheet left open on another device, whose button is pressed at the worst moment.
    const stale = happens(0.15) ? await start('google_pay') : undefined;
    if (happens(0.95)) {
      const method = happens(0.3) ? 'paynow' : 'card';
      const [attempt] = await Promise.all([start(method), stale && payAttempt(stale)]);
      const cancels = happens(cancelChance);
      await Promise.all([
        payAttempt(attempt),
        cancels && tap(() => call(api.orders.cancel, { params: { id } })),
      ]);
      if (happens(0.5)) await persist(() => call(api.payments.check, { params: { id } }));
    }
    return persist(() => customer.order(id));
  }

  async function change(standing: Order): Promise<Order> {
    const wanted = secondThoughts(standing, happens(0.5));
    const { id: quoteId } = await persist(() => customer.quoteChange(standing, wanted));
    const asked = await tap(() => call(api.orders.change, { params: { id }, body: { quoteId } }));
    acknowledged.order(asked);
    return isChangeAwaited(asked) ? checkOut(0.2) : asked;
  }

  if (happens(0.3)) await say(traveller, SUPPORT_THREAD);
  let order = await checkOut(0.25);
  while (order.status === 'searching' && !isChangeAwaited(order) && happens(0.55)) {
    order = await change(order);
  }
  acknowledged.order(order);
  if (order.status === 'searching' && order.type === 'now' && happens(0.7)) {
    await deliver(traveller, order);
  }
}
