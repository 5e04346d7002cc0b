import {
  api,
  sandboxApi,
  type Order,
  type PaymentMethod,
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

  connect(serverUrl = this.#serverUrl): Promise<TestSocket> {
    return TestSocket.open(serverUrl, this.token);
  }
}
