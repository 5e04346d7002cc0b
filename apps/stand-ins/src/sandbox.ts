import { Refusal, type Endpoint, type ParsedInputOf, type ReplyOf } from '@hantar/core';
import type { Server } from '@hantar/server';
import type { FastifyReply, FastifyRequest } from 'fastify';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.\d+\.\d+\.\d+)$/;
const LOOPBACK_NAME = /^(localhost|\[::1\]|127\.\d+\.\d+\.\d+)$/;
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** Not through a proxy, nor from another site's page, nor by a name that was rebound to loopback. */
function isDirectLoopback({ socket, headers, hostname }: FastifyRequest): boolean {
  return (
    LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') &&
    LOOPBACK_NAME.test(hostname) &&
    !Object.keys(headers).some((name) => PROXY_HEADER.test(name)) &&
    (headers.origin === undefined || headers.origin === `http://${headers.host}`) &&
    headers['sec-fetch-site'] !== 'cross-site'
  );
}

/** The `/sandbox` routes: open to direct loopback callers only, and answered once all has settled. */
export class Sandbox {
  readonly #router: Server['router'];
  readonly #settle: () => Promise<void>;

  constructor(router: Server['router'], settle: () => Promise<void>) {
    this.#router = router;
    this.#settle = settle;
  }

  async #admit(request: FastifyRequest): Promise<void> {
    if (!isDirectLoopback(request)) {
      throw new Refusal('forbidden', 'The sandbox answers only direct callers on this machine.');
    }
    await this.#settle();
  }

  /** Adds a page for a person to read. */
  page(path: string, send: (request: FastifyRequest, reply: FastifyReply) => FastifyReply): void {
    this.#router.app.get(path, { schema: { hide: true } }, async (request, reply) => {
      await this.#admit(request);
      return send(request, reply);
    });
  }

  handle<E extends Endpoint>(
    endpoint: E,
    act: (input: ParsedInputOf<E>) => ReplyOf<E> | Promise<ReplyOf<E>>,
  ): void {
    this.#router.handle(endpoint, async (call) => {
      await this.#admit(call.request);
      const reply = await act(call);
      await this.#settle();
      return reply;
    });
  }
}
