import {
  Refusal,
  refusalSchema,
  type Access,
  type Endpoint,
  type ParsedInputOf,
  type ReplyOf,
} from '@hantar/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Config } from '../config.ts';
import { isSameSecret } from '../secrets.ts';
import type { Authenticate, Caller } from '../sockets.ts';
import { Turns } from '../turns.ts';
import { tidyBody } from './bodies.ts';
import { bearerToken, callerLimit, whoAsks } from './rate-limit.ts';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
    /** Runs costly work in the turn of whoever is asking. */
    inTurn<T>(work: () => T | Promise<T>): Promise<T>;
  }
  interface FastifyContextConfig {
    /** Set on the contract's routes. */
    access?: Access;
  }
}

type Call<E extends Endpoint> = ParsedInputOf<E> & { request: FastifyRequest } & (E extends {
    access: 'customer';
  }
    ? Caller
    : unknown);

interface RouteOptions {
  /** A limit of its own for each account, in place of the general one. An address gets more. */
  perMinute?: number;
  /** The handler keeps the processor busy, so callers take turns at it. */
  isCostly?: boolean;
  bodyLimit?: number;
}

/** In bytes. A smaller reply arrives in one round trip as it is, so compressing gains it little. */
const COMPRESSED_FROM = 8 * 1024;

/** Turns the contract's endpoints into routes, each behind the check that its `access` names. */
export class Router {
  /** For what the contract cannot describe: pages, images and signed webhooks. */
  readonly app: FastifyInstance;
  readonly #config: Config;
  readonly #authenticate: Authenticate;

  constructor(
    app: FastifyInstance,
    config: Config,
    authenticate: Authenticate,
    turns = new Turns(config),
  ) {
    this.app = app.decorateRequest('caller', null);
    this.#config = config;
    this.#authenticate = authenticate;
    app.decorateRequest('inTurn', function (work) {
      return turns.take(whoAsks(this), work);
    });
  }

  /** Refuses a request that lacks the token or key for `access`. */
  async admit(request: FastifyRequest, access: Exclude<Access, 'public'>): Promise<void> {
    const token = bearerToken(request);
    if (access === 'customer') {
      request.caller = token ? await this.#authenticate(token) : null;
      if (!request.caller) {
        this.app.tokenHolders.delete(token);
        throw new Refusal('signed_out', 'Please sign in again.');
      }
      this.app.tokenHolders.set(token, request.caller.userId);
    } else if (!isSameSecret(token, this.#config.partnerKeys[access])) {
      throw new Refusal('bad_key', `This call needs the ${access} key.`);
    }
  }

  handle<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => ReplyOf<E> | Promise<ReplyOf<E>>,
    { perMinute, isCostly, bodyLimit }: RouteOptions = {},
  ): void {
    const { method, path, access, summary, params, query, body, reply } = endpoint;
    const isPartner = access === 'driver' || access === 'support';
    const ownLimit = perMinute === undefined ? undefined : callerLimit(perMinute, this.#config);

    this.app.route({
      method,
      url: path,
      bodyLimit,
      compress: { threshold: COMPRESSED_FROM },
      // A partner speaks for a whole fleet from one address.
      config: { access, rateLimit: isPartner ? false : ownLimit },
      schema: {
        summary,
        tags: [path.split('/')[1] ?? ''],
        security: access === 'public' ? [] : [{ [access]: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: reply, '4xx': refusalSchema },
      },
      preParsing: access === 'public' ? [] : async (request) => this.admit(request, access),
      preValidation: body ? tidyBody(body) : [],
      // The cast stands on Fastify having run the endpoint's own schemas over each part.
      handler: async (request) => {
        const { params, query, body, caller } = request;
        const call = { params, query, body, request, ...caller } as unknown as Call<E>;
        return isCostly ? request.inTurn(() => handler(call)) : handler(call);
      },
    });
  }
}
