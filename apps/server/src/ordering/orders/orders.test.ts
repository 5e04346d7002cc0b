import { api, DAY, MINUTE, type Order } from '@hantar/core';
import { startTestDemo, STOPS, trip, type TestDemo } from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterAll(() => demo.close());

const inFuture = (milliseconds: number) =>
  new Date(demo.clock.now().getTime() + milliseconds).toISOString();

describe('ordering', () => {
  it('books a quote at its price, with its stops in order', async () => {
    const customer = await demo.signUp();
    const stops = [STOPS.orchard, STOPS.toaPayoh, STOPS.serangoon];
    const quote = await customer.call(api.quotes.create, { body: trip({ stops }) });
    const order = await customer.call(api.orders.create, { body: { quoteId: quote.id } });

    expect(order).toMatchObject({ status: 'pending_payment', totalCents: quote.totalCents });
    expect(order.stops.map(({ kind, line, contactPhone }) => [kind, line, contactPhone])).toEqual([
      ['pickup', 'ION Orchard', '+6581234500'],
      ['drop', 'Toa Payoh Central', '+6581234501'],
      ['drop', 'NEX', '+6581234502'],
    ]);
    const { legs } = await customer.call(api.orders.route, { params: { id: order.id } });
    expect(legs).toEqual(quote.legs);
  });

  it('books one order however many times the button is tapped', async () => {
    const customer = await demo.signUp();
    const quote = await customer.call(api.quotes.create, { body: trip() });
    const taps = Array.from({ length: 5 }, () =>
      customer.call(api.orders.create, { body: { quoteId: quote.id } }),
    );
    expect(new Set((await Promise.all(taps)).map((order) => order.id)).size).toBe(1);
  });

  it('holds a quote for 10 minutes and no longer', async () => {
    const customer = await demo.signUp();
    const quote = () => customer.call(api.quotes.create, { body: trip() });
    const book = ({ id }: { id: string }) =>
      customer.call(api.orders.create, { body: { quoteId: id } });
    const [first, second] = [await quote(), await quote()];

    await demo.advance(10 * MINUTE);
    await expect(book(first)).resolves.toMatchObject({ status: 'pending_payment' });
    await demo.advance(1);
    await expect(book(second)).rejects.toMatchObject({ code: 'quote_expired' });
  });

  it('takes a slot from 30 minutes to 14 days ahead, inclusive', async () => {
    const customer = await demo.signUp();
    const book = (ahead: number) =>
      customer.book({ type: 'scheduled', scheduledAt: inFuture(ahead) });

    await expect(book(30 * MINUTE)).resolves.toMatchObject({ type: 'scheduled' });
    await expect(book(14 * DAY)).resolves.toMatchObject({ type: 'scheduled' });
    await expect(book(30 * MINUTE - 1)).rejects.toThrow('at least 30 minutes');
    await expect(book(14 * DAY + 1)).rejects.toThrow('at most 14 days');
  });

  it('refuses a slot that went bad between quoting and ordering', async () => {
    const customer = await demo.signUp();
    const body = trip({ type: 'scheduled', scheduledAt: inFuture(31 * MINUTE) });
    const quote = await customer.call(api.quotes.create, { body });
    await demo.advance(2 * MINUTE);
    await expect(
      customer.call(api.orders.create, { body: { quoteId: quote.id } }),
    ).rejects.toMatchObject({ code: 'bad_schedule' });
  });

  it('hides one customer’s quotes and orders from another', async () => {
    const [owner, stranger] = [await demo.signUp(), await demo.signUp()];
    const { id, quoteId } = await owner.book();
    for (const attempt of [
      () => stranger.call(api.orders.create, { body: { quoteId } }),
      () => stranger.call(api.orders.get, { params: { id } }),
      () => stranger.call(api.orders.route, { params: { id } }),
      () => stranger.call(api.orders.cancel, { params: { id } }),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ code: 'not_found' });
    }
  });
});

describe('cancelling', () => {
  it('records the move, notifies once and pushes the order', async () => {
    const customer = await demo.signUp();
    const socket = await customer.connect();
    const { id } = await customer.book();
    await customer.call(api.orders.cancel, { params: { id } });
    const order = await customer.call(api.orders.cancel, { params: { id } });

    expect(order.timeline.map(({ move }) => move)).toEqual(['cancel']);
    await socket.waitFor('order:status', (event) => event.order.status === 'cancelled');
    await socket.flush();
    expect(socket.received('notification')).toMatchObject([
      { notification: { title: 'Order cancelled', orderId: id } },
    ]);
  });
});

describe('listing', () => {
  it('pages newest first, and splits by tab', async () => {
    const customer = await demo.signUp();
    const [first, second, third] = [
      await customer.book(),
      await customer.book(),
      await customer.book(),
    ];
    await customer.call(api.orders.cancel, { params: { id: second.id } });
    const list = (query: object) => customer.call(api.orders.list, { query });
    const ids = ({ items }: { items: Order[] }) => items.map(({ id }) => id);

    const page = await list({ limit: 2 });
    expect(ids(page)).toEqual([third.id, second.id]);
    expect(await list({ cursor: page.nextCursor })).toMatchObject({
      items: [{ id: first.id }],
      nextCursor: null,
    });
    expect(ids(await list({ tab: 'active' }))).toEqual([third.id, first.id]);
    expect(ids(await list({ tab: 'past' }))).toEqual([second.id]);
  });
});
