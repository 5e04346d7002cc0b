import {
  api,
  sandboxApi,
  type Order,
  type PaymentMethod,
  type Quote,
  type Session,
  type User,
} from '@hantar/core';
import { createClient, type Call } from '@hantar/server';
import { TestSocket } from './socket.ts';
import { trip, type QuoteRequest } from './trips.ts';

/** A signed-in customer, who acts through the real API. */
export class TestCustomer {
  readonly token: string;
  readonly user: User;
  readonly call: Call;
  readonly #serverUrl: string;
  readonly #sandbox: Call;

  constructor(serverUrl: string, { token, user }: Session, sandboxUrl = serverUrl) {
    this.token = token;
    this.user = user;
    this.call = createClient(serverUrl, token);
    this.#serverUrl = serverUrl;
    this.#sandbox = createClient(sandboxUrl);
  }

  me(): Promise<User> {
    return this.call(api.me.get);
  }

  order(id: string): Promise<Order> {
    return this.call(api.orders.get, { params: { id } });
  }

  /** Quotes and orders a trip, which is then awaiting payment. */
  async book(changes?: Partial<QuoteRequest>): Promise<Order> {
    const quote = await this.call(api.quotes.create, { body: trip(changes) });
    return this.call(api.orders.create, { body: { quoteId: quote.id } });
  }

  /** Pays through the stand-in processor or bank, and gives the order as that leaves it. */
  async pay({ id: orderId }: Pick<Order, 'id'>, method: PaymentMethod = 'card'): Promise<Order> {
    const { id } = await this.call(api.payments.create, { body: { orderId, method } });
    await this.#sandbox(sandboxApi.settlePayment, {
      params: { id },
      body: { outcome: 'succeeded' },
    });
    return this.order(orderId);
  }

  /** Books a trip, and pays by card whatever its voucher leaves. */
  async bookPaid(changes?: Partial<QuoteRequest>): Promise<Order> {
    const order = await this.book(changes);
    return order.status === 'pending_payment' ? this.pay(order) : order;
  }

  /** Quotes an order as it stands, but for `changes`. */
  quoteChange(order: Order, changes: Partial<QuoteRequest>): Promise<Quote> {
    const { id: orderId, type, vehicle, scheduledAt, stops } = order;
    return this.call(api.quotes.create, {
      body: { orderId, type, vehicle, scheduledAt, stops, ...changes },
    });
  }

  /** Asks for a change, which if it is dearer then waits for `pay`. */
  async change(order: Order, changes: Partial<QuoteRequest>): Promise<Order> {
    const { id: quoteId } = await this.quoteChange(order, changes);
    return this.call(api.orders.change, { params: { id: order.id }, body: { quoteId } });
  }

  /** Changes an order, and pays by card whatever more it costs. */
  async changePaid(order: Order, changes: Partial<QuoteRequest>): Promise<Order> {
    const asked = await this.change(order, changes);
    return asked.changes.at(-1)?.status === 'pending' ? this.pay(asked) : asked;
  }

  connect(serverUrl = this.#serverUrl): Promise<TestSocket> {
    return TestSocket.open(serverUrl, this.token);
  }
}
