import { mkdirSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { isIPv6 } from 'node:net';
import { join } from 'node:path';
import cors from '@fastify/cors';
import {
  isRefusal,
  Refusal,
  type Endpoint,
  type GatewayName,
  type ParsedInputOf,
  type ReplyOf,
} from '@hantar/core';
import { isSameSecret, newToken } from '@hantar/server';
import Fastify, { type FastifyRequest } from 'fastify';
import type { StandInContext } from '../stand-in.ts';
import type { Faults } from './faults.ts';
import { Journal } from './journal.ts';
import { Webhooks } from './webhooks.ts';

/** Kept across restarts, so that the server's settings and an open sheet stay good. */
interface Account {
  key: string;
  webhookSecret: string;
  port: number;
}

type Handler<E extends Endpoint> = (input: ParsedInputOf<E>) => ReplyOf<E>;

function answer<E extends Endpoint>(
  endpoint: E,
  handler: Handler<E>,
  request: FastifyRequest,
): unknown {
  const input = {
    params: endpoint.params?.parse(request.params),
    query: endpoint.query?.parse(request.query),
    body: endpoint.body?.parse(request.body),
  };
  // Parsing the reply strips whatever else the books hold.
  return endpoint.reply.parse(handler(input as ParsedInputOf<E>));
}

/** What the processor and the bank both are: an HTTP service with books, a key and webhooks. */
export class GatewayService {
  readonly name: GatewayName;
  readonly webhooks: Webhooks;
  readonly faults: Faults;
  readonly context: StandInContext;
  readonly app = Fastify({ forceCloseConnections: true });
  /** Known once it is listening. */
  url = '';
  readonly #journals: { close(): void }[] = [];
  readonly #payerPaths = new Set<string | undefined>();
  readonly #accounts: Journal<Account>;
  readonly #account: Account;

  constructor(name: GatewayName, context: StandInContext, faults: Faults) {
    this.name = name;
    this.context = context;
    this.faults = faults;
    this.#accounts = this.openJournal('account');
    this.#account = this.#accounts.get(name) ?? {
      key: newToken(),
      webhookSecret: newToken(),
      port: 0,
    };
    this.webhooks = new Webhooks(this.#account.webhookSecret, context.clock, faults);
    void this.app.register(cors);
    this.app.setErrorHandler((error, _, reply) => {
      const refusal = isRefusal(error)
        ? error
        : new Refusal('invalid', 'The request is not valid.');
      return reply.status(refusal.status).send(refusal.toJSON());
    });
  }

  openJournal<T>(title: string): Journal<T> {
    const folder = join(this.context.dataDir, this.name);
    mkdirSync(folder, { recursive: true });
    const journal = new Journal<T>(join(folder, `${title}.jsonl`));
    this.#journals.push(journal);
    return journal;
  }

  /** A call from the payer's device. */
  handlePayer<E extends Endpoint>(endpoint: E, handler: Handler<E>): void {
    this.#payerPaths.add(endpoint.path);
    this.app.post(endpoint.path, async (request) => answer(endpoint, handler, request));
  }

  /** Answers a payer's call that arrived on another port. False for any other request. */
  takePayerCall(request: IncomingMessage, response: ServerResponse): boolean {
    if (!this.#payerPaths.has(request.url)) return false;
    this.app.routing(request, response);
    return true;
  }

  /** A call from the server, which needs the key and can be made to go wrong. */
  handle<E extends Endpoint>(endpoint: E, handler: Handler<E>): void {
    this.app.route({
      method: endpoint.method,
      url: endpoint.path,
      handler: async (request, reply) => {
        if (!isSameSecret(request.headers.authorization ?? '', `Bearer ${this.#account.key}`)) {
          throw new Refusal('bad_key', `This call needs the ${this.name}’s key.`);
        }
        if (this.faults.strikes('refusedCall')) throw new Refusal('rate_limited', 'Slow down.');
        const result = answer(endpoint, handler, request);
        if (this.faults.strikes('lostReply')) request.socket.destroy();
        return this.faults.strikes('timeout') ? reply.hijack() : result;
      },
    });
  }

  /** Listens where the server does, so that a phone can reach both. Gives the server's settings. */
  async listen(): Promise<Record<string, string>> {
    const { host } = this.context.config;
    const { key, webhookSecret, port: lastPort } = this.#account;
    const address = await this.app
      .listen({ host, port: lastPort })
      .catch(() => this.app.listen({ host, port: 0 }));
    const port = Number(new URL(address).port);
    if (port !== lastPort) this.#accounts.set(this.name, { key, webhookSecret, port });

    const hostname = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
    this.url = `http://${isIPv6(hostname) ? `[${hostname}]` : hostname}:${port}`;
    const prefix = this.name.toUpperCase();
    return {
      [`${prefix}_URL`]: this.url,
      [`${prefix}_KEY`]: key,
      [`${prefix}_WEBHOOK_SECRET`]: webhookSecret,
    };
  }

  async close(): Promise<void> {
    await this.app.close();
    for (const journal of this.#journals) journal.close();
  }
}
