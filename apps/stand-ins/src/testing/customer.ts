import { api, type Order, type Session, type User } from '@hantar/core';
import { createClient, type Call } from '../client.ts';
import { TestSocket } from './socket.ts';
import { trip, type QuoteRequest } from './trips.ts';

/** A signed-in customer, who acts through the real API. */
export class TestCustomer {
  readonly token: string;
  readonly user: User;
  readonly call: Call;
  readonly #serverUrl: string;

  constructor(serverUrl: string, { token, user }: Session) {
    this.token = token;
    this.user = user;
    this.call = createClient(serverUrl, token);
    this.#serverUrl = serverUrl;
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

  connect(): Promise<TestSocket> {
    return TestSocket.open(this.#serverUrl, this.token);
  }
}
