import rateLimit, { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import { MINUTE, Refusal } from '@hantar/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Config } from '../config.ts';

declare module 'fastify' {
  interface FastifyInstance {
    /** Whose each token is that has worked here lately. It decides limits, and never access. */
    tokenHolders: LRUCache<string, string>;
  }
}

const REQUESTS_PER_MINUTE = 1200;
/** An address may be an office's or a mobile carrier's, so it gets as much as this many accounts. */
const CROWD = 10;
const CALLERS_KEPT = 50_000;
/** A revoked token cannot spend its account's allowance for longer than this. */
const TOKEN_MEMORY = 15 * MINUTE;

/** One subscriber holds a whole IPv6 subnet, so it counts as one address. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** A route that a secret link opens has `:token` in its path. */
function linkToken({ params }: FastifyRequest): string | undefined {
  return (params as { token?: string } | undefined)?.token;
}

const tokenOf = (request: FastifyRequest): string => linkToken(request) ?? bearerToken(request);

const holderOf = (request: FastifyRequest): string | undefined =>
  request.server.tokenHolders.get(tokenOf(request));

/** Whom a request counts against: its account or link, or failing those its address. */
export function whoAsks(request: FastifyRequest): string {
  return holderOf(request) ?? addressOf(request);
}

/** A limit on one caller's requests, which each process counts for itself. */
export function callerLimit(perMinute: number, config: Config): RateLimitOptions {
  return {
    // Tokens not yet seen count apart, so that visitors cannot shut out a neighbour's first call.
    keyGenerator: (request) =>
      holderOf(request) ?? addressOf(request) + (tokenOf(request) && ' with a new token'),
    max: (request) =>
      Math.ceil(perMinute * config.rateLimitScale * (holderOf(request) ? 1 : CROWD)),
    timeWindow: MINUTE,
    cache: CALLERS_KEPT,
    errorResponseBuilder: (_, { after }) =>
      new Refusal('rate_limited', `Too many tries. Please try again in ${after}.`),
  };
}

/** Sets the limit on every route that has none of its own. */
export async function limitRequests(app: FastifyInstance, config: Config): Promise<void> {
  app.decorate(
    'tokenHolders',
    new LRUCache<string, string>({ max: CALLERS_KEPT, ttl: TOKEN_MEMORY }),
  );
  app.addHook('onResponse', (request, reply, done) => {
    const token = linkToken(request);
    if (token && reply.statusCode === 200) app.tokenHolders.set(token, token);
    done();
  });
  await app.register(rateLimit, callerLimit(REQUESTS_PER_MINUTE, config));
}
