import {
  api,
  DAY,
  dispatchApi,
  epochOf,
  formatTime,
  HOUR,
  MINUTE,
  phaseOf,
  sandboxApi,
  singaporeDate,
  type Order,
} from '@hantar/core';
import { refund, startTestDemo, STOPS, submitCard, TestDriver, trip } from '@hantar/testing';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { timers } from '../../platform/tables.ts';
import { pauseOrder } from '../../testing/orders.ts';

const { orchard, toaPayoh, serangoon, angMoKio, tampines } = STOPS;

let demo, customer, opening;

beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true, environment: { GST_NUMBER: 'M90000000X' } });
  customer = await demo.signUp();
});
afterAll(() => demo.close());
beforeEach(async () => {
  // Whatever earlier tests left searching is refunded before this one's books open.
  await demo.advance(2 * DAY);
  opening = await demo.call(sandboxApi.books);
});

const refusal = (code, field?) => expect.objectContaining({ code, ...(field && { field }) });
const fromNow = (ms) => new Date(demo.clock.now().getTime() + ms).toISOString();
const round = (changes = {}) =>
  customer.bookPaid({ stops: [orchard, toaPayoh, serangoon, angMoKio], ...changes });
const plus = (order, stop = tampines) => ({ stops: [...order.stops, stop] });
const only = (order, ...seqs) => ({ stops: seqs.map((seq) => order.stops[seq]) });
const edited = (order, seq, edits) => ({
  stops: order.stops.with(seq, { ...order.stops[seq], ...edits }),
});
const accept = ({ id }, quote) =>
  customer.call(api.orders.change, { params: { id }, body: { quoteId: quote.id } });
const start = ({ id }, method = 'card') =>
  customer.call(api.payments.create, { body: { orderId: id, method } });
const settle = ({ id }) =>
  demo.call(sandboxApi.settlePayment, { params: { id }, body: { outcome: 'succeeded' } });
const withdraw = async ({ id }) => {
  const quoteId = (await customer.order(id)).changes.at(-1).id;
  return customer.call(api.orders.withdrawChange, { params: { id }, body: { quoteId } });
};
const linksOf = async ({ id }) =>
  (await customer.call(api.tracking.links, { params: { id } })).items;
const pageAt = async ({ url }) => (await fetch(url)).text();
const fates = ({ changes }: Order) => changes.map(({ status }) => status);
const receiptsOf = async ({ id }) =>
  (await customer.call(api.payments.receipts, { params: { id } })).items;
const news = async () => (await customer.call(api.notifications.list, { query: {} })).items;

/** What the gateways have taken during this test, less what they have given back. */
async function netPaid() {
  const { chargedCents, refundedCents } = await demo.call(sandboxApi.books);
  return chargedCents - opening.chargedCents - (refundedCents - opening.refundedCents);
}

function withSettings(changes) {
  const { config } = demo.server.services;
  const before = { ...config };
  Object.assign(config, changes);
  onTestFinished(() => void Object.assign(config, before));
}

describe('the price of a change', () => {
  test('a dearer one waits for its difference, by any method, however often it is asked for', async () => {
    const order = await round();
    const quote = await customer.quoteChange(order, plus(order));
    const { totalCents } = await customer.call(api.quotes.create, { body: trip(plus(order)) });
    expect(quote).toMatchObject({ totalCents, differenceCents: totalCents - order.totalCents });

    const [asked] = await Promise.all([accept(order, quote), accept(order, quote)]);
    expect(asked).toMatchObject({ totalCents: order.totalCents, stops: order.stops, revision: 1 });
    await customer.pay(order, 'paynow');

    const changed = await accept(order, quote);
    expect(changed).toMatchObject({ totalCents, revision: 2, changes: [{ status: 'applied' }] });
    expect(changed.payments.map(({ method }) => method)).toEqual(['card', 'paynow']);
    expect(await netPaid()).toBe(totalCents);
  });

  test('a cheaper one applies at once, and refunds the newest payment first', async () => {
    const order = await round();
    const longer = await customer.changePaid(order, plus(order));
    const shorter = await customer.change(longer, only(longer, 0, 1));

    const [first, second] = longer.payments;
    expect(shorter.refunds).toMatchObject([
      { paymentId: second.id, amountCents: second.amountCents, reason: 'change' },
      { paymentId: first.id, amountCents: order.totalCents - shorter.totalCents },
    ]);
    expect(await netPaid()).toBe(shorter.totalCents);
  });

  test('one that leaves the route, vehicle and kind alone is free, though the rates have risen', async () => {
    const order = await round({ type: 'scheduled', scheduledAt: fromNow(HOUR), optimise: true });
    withSettings({ rateCard: { ...demo.server.services.config.rateCard, extraStopCents: 900 } });
    const scheduledAt = fromNow(5 * HOUR);
    const wanted = { ...edited(order, 2, { unit: '#05-12' }), scheduledAt, optimise: true };

    expect(await customer.change(order, wanted)).toMatchObject({
      price: order.price,
      optimised: true,
      scheduledAt,
      matchingStartsAt: fromNow(4.5 * HOUR),
      stops: [{}, {}, { unit: '#05-12' }, {}],
    });
    await demo.advance(4 * HOUR);
    expect((await customer.order(order.id)).status).toBe('searching');
  });

  test('a difference below 50¢ is waived', async () => {
    const order = await customer.bookPaid();
    withSettings({ rateCard: { ...demo.server.services.config.rateCard, scheduledSlotCents: 49 } });
    const changed = await customer.change(order, { type: 'scheduled', scheduledAt: fromNow(HOUR) });
    expect(changed).toMatchObject({
      type: 'scheduled',
      totalCents: order.totalCents,
      price: { waivedCents: 49 },
    });
  });

  test('the voucher stays whole with the order, from a total of 0 and back to it', async () => {
    const { id: voucherId } = await demo.giveVoucher(customer, 1000);
    const order = await customer.bookPaid({ voucherId });
    const van = await customer.changePaid(order, { vehicle: 'van' });
    expect(van).toMatchObject({ voucherId, totalCents: van.priceCents - 1000 });
    expect(await customer.change(van, { vehicle: 'motorcycle' })).toMatchObject({ totalCents: 0 });
    expect(await netPaid()).toBe(0);
    const { items } = await customer.call(api.vouchers.list, { query: {} });
    expect(items).toMatchObject([{ id: voucherId, status: 'used' }]);
  });

  test('cancelling gives back every payment, and lapses a change that waits', async () => {
    const order = await round();
    const longer = await customer.changePaid(order, plus(order));
    const { sheet } = await start(await customer.change(longer, { vehicle: 'van' }));
    const preview = await customer.call(api.payments.refundPreview, { params: order });
    const cancelled = await customer.call(api.orders.cancel, { params: order });

    expect([preview.amountCents, fates(cancelled)]).toEqual([
      longer.totalCents,
      ['applied', 'lapsed'],
    ]);
    expect(await netPaid()).toBe(0);
    expect(await submitCard(sheet)).toEqual({ status: 'cancelled' });
  });

  test('points and support’s refund follow the net amount', async () => {
    const order = await round({ vehicle: 'lorry' });
    const van = await customer.change(order, { vehicle: 'van' });
    const { totalCents } = await customer.changePaid(van, plus(van));
    await demo.drive(order.id, 'completed');
    expect((await customer.order(order.id)).pointsEarned).toBe(Math.floor(totalCents / 100));
    await refund(demo, order);
    expect([await netPaid(), (await customer.order(order.id)).pointsEarned]).toEqual([0, 0]);
  });
});

describe('an unpaid change', () => {
  test.each([
    ['after 15 minutes', () => demo.advance(15 * MINUTE)],
    [
      'when another replaces it',
      (order) => customer.change(order, plus(order, { ...tampines, note: 'B' })),
    ],
    ['at pickup', (order) => demo.drive(order.id, 'picked_up')],
  ])('lapses %s, and money for it goes back', async (_, lapse) => {
    const order = await round();
    await demo.drive(order.id, 'assigned');
    const code = await start(await customer.change(order, plus(order)), 'paynow');
    await lapse(order);
    await settle(code);

    const after = await customer.order(order.id);
    expect([fates(after)[0], after.stops.length, after.refunds]).toEqual(['lapsed', 4, []]);
    expect(await netPaid()).toBe(order.totalCents);
    expect(await news()).toContainEqual(
      expect.objectContaining({
        link: `/payments/${code.id}`,
        body: expect.stringContaining('lapsed'),
      }),
    );
  });

  test('can be withdrawn until it is paid, and money that crosses with that goes back', async () => {
    const order = await round();
    const code = await start(await customer.change(order, plus(order)), 'paynow');
    const { sheet } = await start(order);
    await Promise.all([withdraw(order), withdraw(order)]);
    await settle(code);
    expect(await submitCard(sheet)).toEqual({ status: 'cancelled' });
    expect(await netPaid()).toBe(order.totalCents);

    expect(fates(await customer.changePaid(order, plus(order)))).toEqual(['withdrawn', 'applied']);
    await expect(withdraw(order)).rejects.toEqual(refusal('wrong_status'));
  });

  test('of vehicle lapses when a driver is assigned, and is not then reported as paid', async () => {
    const order = await round();
    await customer.change(order, { vehicle: 'van' });
    await demo.drive(order.id, 'assigned');
    await expect(start(order)).rejects.toEqual(refusal('not_payable'));
    expect(await customer.call(api.payments.check, { params: order })).toEqual({ attempt: null });
    expect((await news())[0].title).toBe('Change not made');
  });
});

describe('what may change', () => {
  test('narrows as the order goes on', async () => {
    const unpaid = await customer.book();
    await expect(customer.change(unpaid, {})).rejects.toEqual(refusal('not_changeable'));

    const order = await round();
    const refuses = (changes, field?) =>
      expect(customer.change(order, changes)).rejects.toEqual(refusal('not_changeable', field));
    const driver = new TestDriver(demo);
    const early = await customer.quoteChange(order, edited(order, 0, tampines));
    await driver.take(order.id);
    await expect(accept(order, early)).rejects.toEqual(refusal('not_changeable', 'stops.0'));
    await refuses({ vehicle: 'car' }, 'vehicle');
    await refuses({ type: 'scheduled', scheduledAt: fromNow(HOUR) }, 'scheduledAt');

    await driver.finish(order.id, 0);
    await driver.arrive(order.id, 1);
    await refuses(plus(order));
    await refuses(only(order, 0, 1, 2));
    await refuses(only(order, 0, 1, 3, 2));
    await refuses(edited(order, 2, { line: 'Next door' }), 'stops.2');
    await refuses(edited(order, 1, { note: 'Too late' }), 'stops.1');
    await customer.change(order, edited(order, 2, { contactName: 'Her son', note: 'Ring twice' }));
    expect((await driver.deliver(order.id, 1)).stops[2].details.note).toBe('Ring twice');
    await driver.deliver(order.id, 2);
    await driver.deliver(order.id, 3);
    await refuses({});
  });

  test('two buyers at one place, whom optimising put side by side, may stay so, but not be joined', async () => {
    const order = await round({
      stops: [orchard, toaPayoh, tampines, { ...toaPayoh, contactName: 'Neighbour' }],
      optimise: true,
    });
    expect(order.stops.map(({ line }) => line)).toEqual(
      [orchard, toaPayoh, toaPayoh, tampines].map(({ line }) => line),
    );
    await expect(customer.change(order, edited(order, 3, toaPayoh))).rejects.toEqual(
      refusal('invalid', 'stops.3'),
    );
    await expect(customer.book(only(order, 0, 1, 2))).rejects.toEqual(
      refusal('invalid', 'stops.2'),
    );

    await demo.drive(order.id, 'picked_up');
    const changed = await customer.change(order, edited(order, 3, { note: 'Side gate' }));
    expect(changed).toMatchObject({ revision: 2, price: order.price });
  });

  test('what is being sent stays, and must fit, until the change says otherwise', async () => {
    const order = await round({
      vehicle: 'van',
      parcels: [{ name: 'Desk', count: 1, weightKg: 60 }],
    });
    const vehicle = 'motorcycle';
    await expect(customer.change(order, { vehicle })).rejects.toEqual(
      refusal('invalid', 'vehicle'),
    );
    expect(await customer.change(order, { vehicle, parcels: [] })).toMatchObject({
      vehicle,
      parcels: [],
    });
  });

  test('a slot that is near may stay, but not be chosen', async () => {
    const order = await round({ type: 'scheduled', scheduledAt: fromNow(31 * MINUTE) });
    await demo.advance(5 * MINUTE);
    await expect(customer.change(order, { scheduledAt: fromNow(29 * MINUTE) })).rejects.toEqual(
      refusal('bad_schedule'),
    );
    expect((await customer.change(order, only(order, 0, 1))).stops).toHaveLength(2);
  });

  test('a quote serves only the order and the revision that it was made for', async () => {
    const [order, other] = [await round(), await round()];
    const stale = await customer.quoteChange(order, only(order, 0, 1));
    await expect(accept(other, stale)).rejects.toEqual(refusal('invalid'));
    await expect(accept(order, { id: order.quoteId })).rejects.toEqual(refusal('invalid'));
    await expect(customer.call(api.orders.create, { body: { quoteId: stale.id } })).rejects.toEqual(
      refusal('invalid'),
    );
    await expect((await demo.signUp()).change(order, {})).rejects.toEqual(refusal('not_found'));
    await expect(customer.change(order, only(other, 0, 1))).rejects.toEqual(
      refusal('invalid', 'stops.1.id'),
    );
    await expect(customer.change(order, only(order, 0, 1, 2, 1))).rejects.toEqual(
      refusal('invalid', 'stops.3.id'),
    );

    await customer.change(order, edited(order, 3, { note: 'From a second device' }));
    await expect(accept(order, stale)).rejects.toEqual(refusal('quote_expired'));
  });

  test('without the fleet’s part, there are no PINs, and no changes once there is a driver', async () => {
    withSettings({ fleet: { pins: false, changesUnderWay: false } });
    expect((await demo.call(api.meta.get)).features).toMatchObject({
      pins: false,
      changesUnderWay: false,
    });
    const order = await round();
    await expect(customer.book(edited(order, 1, { needsPin: true }))).rejects.toEqual(
      refusal('invalid', 'stops.1.needsPin'),
    );
    await customer.change(order, plus(order));
    await demo.drive(order.id, 'assigned');
    expect(fates(await customer.order(order.id))).toEqual(['lapsed']);
    await expect(customer.change(order, only(order, 0, 1))).rejects.toEqual(
      refusal('not_changeable'),
    );
  });
});

describe('the times of a change', () => {
  test('start from where the driver is, and are those that its recipient then sees', async () => {
    const order = await round();
    const driver = new TestDriver(demo);
    await driver.take(order.id, tampines);
    await demo.advance(20 * MINUTE);
    await driver.report(order.id, orchard);
    const quote = await customer.quoteChange(order, only(order, 0, 2));
    expect(epochOf(quote.stops[0].arrivesAt)).toBeLessThan(epochOf(fromNow(MINUTE)));

    const [link] = await linksOf(await accept(order, quote));
    expect(await pageAt(link)).toContain(`about ${formatTime(quote.stops[1].arrivesAt)}`);
  });

  test('and of its order follow a late pickup, with no position to go by', async () => {
    const { id } = await round();
    await demo.drive(id, 'assigned');
    await demo.advance(HOUR);
    await demo.drive(id, 'picked_up');
    const order = await customer.order(id);
    const quote = await customer.quoteChange(order, edited(order, 3, { note: 'Ring' }));
    expect(epochOf(order.stops[1].arrivesAt)).toBeGreaterThan(epochOf(order.stops[0].finishedAt));
    expect(quote.stops[3].arrivesAt).toBe(order.stops[3].arrivesAt);
  });

  test('meet a new window, for which an optimised route is planned again', async () => {
    const scheduledAt = fromNow(HOUR);
    const stops = [orchard, toaPayoh, serangoon];
    const order = await round({ stops, type: 'scheduled', scheduledAt, optimise: true });
    const to = new Date(epochOf(order.stops[2].arrivesAt) - MINUTE).toISOString();
    const wanted = { ...edited(order, 2, { window: { to } }), optimise: true };
    expect((await customer.quoteChange(order, wanted)).stops[1]).toMatchObject({
      id: order.stops[2].id,
      isLate: false,
    });
  });
});

describe('the stops of a changed order', () => {
  const { lat, lng, line } = tampines;
  test.each([
    ['stay when its recipient moves', { lat, lng, line }, true],
    ['stay together when its number is corrected', { contactPhone: '9123 4567' }, true],
    ['end when it goes to another person elsewhere', tampines, false],
  ])('have a link and PIN, which %s', async (_, edits, isKept) => {
    const order = await round({ stops: [orchard, { ...toaPayoh, needsPin: true }] });
    const [old] = await linksOf(order);
    const body = { stopId: old.stopId, contactPhone: toaPayoh.contactPhone };
    await customer.call(api.tracking.markShared, { params: order, body });
    const changed = await customer.changePaid(order, edited(order, 1, edits));

    const [link] = await linksOf(order);
    const pin = `<strong>${changed.stops[1].pin}<`;
    expect(link).toMatchObject({
      stopId: old.stopId,
      sharedWith: isKept ? [expect.anything()] : [],
    });
    expect(await pageAt(link)).toContain(pin);
    const page = await pageAt(old);
    expect([page.includes(pin), page.includes(changed.stops[1].line)]).toEqual([isKept, isKept]);
  });

  test('keep their ids, links and PINs, and a removed one’s link says why', async () => {
    const order = await round({
      stops: [orchard, { ...toaPayoh, needsPin: true }, serangoon, angMoKio],
    });
    const links = async () =>
      (await customer.call(api.tracking.links, { params: order })).items.map(({ url }) => url);
    const [first, removed, third] = await links();
    const changed = await customer.changePaid(order, only(order, 0, 3, 1));

    const identities = ({ stops }) => stops.map(({ id, line, pin }) => [id, line, pin]);
    expect(identities(changed)).toEqual(identities(only(order, 0, 3, 1)));
    expect(await links()).toEqual([third, first]);
    const page = await (await fetch(removed)).text();
    expect(page).toContain('The sender changed this delivery');
    expect(page).not.toMatch(/NEX|AMK|Toa Payoh/);
  });

  test('are news to the fleet, whose calls about one that moved or went are refused', async () => {
    const order = await round();
    const { id } = order;
    const driver = new TestDriver(demo);
    await driver.take(id);
    await driver.report(id, orchard);
    await customer.changePaid(order, only(order, 0, 1, 3));

    await driver.finish(id, 0);
    await driver.deliver(id, 1);
    for (const step of ['arrive', 'upload', 'finish', 'fail']) {
      await expect(driver[step](id, 2)).rejects.toEqual(refusal('job_changed'));
      await expect(driver[step](id, 3)).rejects.toEqual(refusal('job_changed'));
    }

    const items = [{ ...orchard, orderId: id, driverId: driver.driverId, heading: 0 }];
    const { changedJobs } = await driver.call(dispatchApi.reportPositions, { body: { items } });
    expect(changedJobs).toEqual([{ id, revision: 2 }]);
    driver.revision = 2;
    expect((await driver.deliver(id, 2)).status).toBe('completed');
  });

  test('are not given to a driver who said yes to an older offer', async () => {
    const order = await round();
    await customer.change(order, only(order, 0, 1));
    const driver = new TestDriver(demo);
    const body = {
      driverId: 'd-1',
      name: 'Ravi',
      plate: 'FBA 1 T',
      vehicle: 'motorcycle',
      revision: 1,
    };
    await expect(driver.call(dispatchApi.take, { params: order, body })).rejects.toEqual(
      refusal('job_gone'),
    );

    await driver.take(order.id);
    await driver.finish(order.id, 0);
    expect((await driver.deliver(order.id, 1)).status).toBe('completed');
  });
});

test('each payment and refund has a receipt, which never changes', async () => {
  const billing = { companyName: 'Kueh & Co', reference: 'PO-77' };
  const { quoteId } = await customer.book();
  const order = await customer.pay(
    await customer.call(api.orders.create, { body: { quoteId, billing } }),
  );
  const [first] = await receiptsOf(order);
  expect(first).toMatchObject({
    billing,
    customerName: 'Test Customer',
    trip: { price: order.price },
  });

  await customer.call(api.me.update, { body: { name: 'Siti' } });
  await customer.call(api.orders.create, { body: { quoteId, billing: {} } });
  const van = await customer.changePaid(order, { vehicle: 'van' });
  const car = await customer.change(van, { vehicle: 'car' });

  const all = await receiptsOf(order);
  const backCents = van.totalCents - car.totalCents;
  expect(all).toMatchObject([
    first,
    {
      kind: 'payment',
      amountCents: van.totalCents - order.totalCents,
      customerName: 'Siti',
      billing,
    },
    { kind: 'refund', amountCents: -backCents, gst: { cents: -Math.round((backCents * 9) / 109) } },
  ]);
  expect(new Set(all.map(({ number }) => number)).size).toBe(3);
});

test('receipts, the month and its CSV agree with the gateways after each of many changes', async () => {
  const seller = await demo.signUp();
  const params = { month: singaporeDate(demo.clock.now()).slice(0, 7) };
  let order = await seller.bookPaid({
    vehicle: 'car',
    voucherId: (await demo.giveVoucher(seller, 1000)).id,
  });
  async function expectBooks(totalCents) {
    const { text } = await seller.call(api.bookkeeping.csv, { params });
    const rows = text.split('\r\n').slice(1);
    const cents = rows.reduce((sum, row) => sum + Math.round(row.split(',').at(-1) * 100), 0);
    const month = await seller.call(api.bookkeeping.statement, { params });
    expect([await netPaid(), month.totalCents, cents]).toEqual(Array(3).fill(totalCents));
  }
  for (const [vehicle, method] of [
    ['van', 'paynow'],
    ['lorry', 'google_pay'],
    ['mpv'],
    ['motorcycle'],
    ['van', 'card'],
  ]) {
    order = await seller.change(order, { vehicle });
    if (method) order = await seller.pay(order, method);
    await expectBooks(Math.max(0, order.priceCents - 1000));
  }
  await seller.call(api.orders.cancel, { params: order });
  await expectBooks(0);
  expect((await seller.call(api.vouchers.list, { query: {} })).items).toMatchObject([
    { status: 'active' },
  ]);
});

test('a paused order says so to its sender and its recipient, and promises no time', async () => {
  const order = await round();
  const [link] = await linksOf(order);
  await pauseOrder(demo.server.services, order.id);
  expect(phaseOf(await customer.order(order.id), demo.clock.now()).label).toBe('Paused');
  expect(await pageAt(link)).toContain('We are checking this delivery');
  expect(await pageAt(link)).not.toContain('about ');
});

test('an order keeps only the timers that can still matter', async () => {
  const { db } = demo.server.services;
  const kindsOf = async ({ id }) =>
    (await db.select().from(timers).where(eq(timers.key, id))).map(({ kind }) => kind).sort();
  const order = await round();
  expect([await kindsOf(order), await kindsOf(order.payment)]).toEqual([['search_end'], []]);
  await customer.change(order, plus(order));
  expect(await kindsOf(order)).toEqual(['change.deadline', 'search_end']);
  await demo.drive(order.id, 'picked_up');
  expect(await kindsOf(order)).toEqual([]);
});
