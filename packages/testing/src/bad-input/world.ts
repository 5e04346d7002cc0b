import { randomInt, randomUUID } from 'node:crypto';
import { api, singaporeDate, supportChatApi, supportRewardsApi } from '@hantar/core';
import { drawProofPhoto } from '@hantar/stand-ins';
import type { TestCustomer } from '../customer.ts';
import { TestDriver } from '../driver.ts';
import { asSupport } from '../loyalty.ts';
import { TEST_PASSWORD, type TestDemo } from '../test-demo.ts';
import { STOPS, trip } from '../trips.ts';

/** A customer who has one of everything, so that generated calls get past the checks of ownership. */
export interface World {
  customer: TestCustomer;
  /** Real values for a field, by its name. A path's `:id` goes by the segment before it. */
  known(name: string): unknown[] | undefined;
}

export const newPhone = (): string => `8${randomInt(1_000_000, 8_000_000)}`;

export function signUpOnBirthday(demo: TestDemo): Promise<TestCustomer> {
  return demo.signUp({ birthday: `2000${singaporeDate(demo.clock.now()).slice(4)}` });
}

/** Gives the id of the shipment. */
export async function redeemGoods(demo: TestDemo, customer: TestCustomer): Promise<string> {
  await demo.givePoints(customer, 50_000);
  const params = { id: 'tote-bag' };
  await asSupport(demo)(supportRewardsApi.setStock, { params, body: { stock: 100 } });
  return (await customer.call(api.rewards.redeem, { params, body: { address: STOPS.orchard } })).id;
}

export async function buildWorld(demo: TestDemo): Promise<World> {
  const inviter = await demo.signUp();
  const customer = await signUpOnBirthday(demo);
  const { call, user } = customer;
  const driver = new TestDriver(demo);

  const quote = await call(api.quotes.create, { body: trip() });
  const unpaid = await customer.book();
  const attempt = await call(api.payments.create, {
    body: { orderId: unpaid.id, method: 'paynow' },
  });
  const searching = await customer.bookPaid();
  const taken = await customer.bookPaid();
  await driver.take(taken.id);
  const carried = await customer.bookPaid();
  await driver.take(carried.id);
  await driver.finish(carried.id, 0);
  const completed = await customer.bookPaid();
  await demo.drive(completed.id, 'completed');
  const links = await call(api.tracking.links, { params: { id: completed.id } });
  const cards = await call(api.scratchCards.list, { query: {} });
  const { celebration } = await call(api.celebrations.next);
  const { map } = await call(api.meta.get);

  const address = await call(api.addresses.create, { body: { ...STOPS.orchard, label: 'Shop' } });
  const message = await asSupport(demo)(supportChatApi.send, {
    params: { id: user.id },
    body: { clientId: randomUUID(), body: 'Hello' },
  });
  const notifications = await call(api.notifications.list, { query: {} });

  const list = `Mei, 8123 4567, ${STOPS.orchard.line}`;
  const orders = [unpaid, searching, taken, carried, completed].map(({ id }) => id);
  const fixed: Record<string, unknown[]> = {
    orders,
    orderId: orders,
    jobs: [searching.id, taken.id, carried.id],
    threads: ['support', taken.id],
    threadId: ['support', taken.id],
    messageId: [message.id],
    notifications: notifications.items.map(({ id }) => id),
    addresses: [address.id],
    quotes: [quote.id],
    quoteId: [quote.id],
    payments: [attempt.id, searching.paymentId],
    reference: [attempt.qr?.reference, searching.paymentId],
    customers: [user.id],
    cards: cards.items.map(({ id }) => id),
    celebrations: [celebration?.id],
    rewards: ['voucher-300', 'tote-bag'],
    shipments: [await redeemGoods(demo, customer)],
    token: links.items.map(({ url }) => url.split('/').at(-1)),
    rest: ['index.html', inviter.user.referralCode],
    pack: [map.id],
    zoom: [14],
    z: [9],
    x: [403],
    y: [254],
    seq: [0, 1],
    driverId: [driver.driverId],
    plate: ['FBA 1234 T'],
    vehicle: ['motorcycle'],
    image: [drawProofPhoto(1)],
    password: [TEST_PASSWORD],
    birthday: [user.birthday],
    month: [singaporeDate(demo.clock.now()).slice(0, 7)],
    referralCode: [inviter.user.referralCode],
    contactPhone: [STOPS.orchard.contactPhone],
    q: [STOPS.orchard.line],
    text: [list],
    file: [btoa(list)],
    distanceKm: [5],
    currency: ['SGD'],
    code: ['000000'],
  };
  const fresh: Record<string, () => unknown[]> = {
    email: () => [user.email, `${randomUUID()}@example.com`],
    phone: () => [newPhone()],
    lat: () => [1.33 + randomInt(3000) / 1e5],
    lng: () => [103.84 + randomInt(3000) / 1e5],
    now: () => [demo.clock.now().toISOString()],
  };
  return { customer, known: (name) => fresh[name]?.() ?? fixed[name] };
}
