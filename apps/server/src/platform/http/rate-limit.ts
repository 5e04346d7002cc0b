import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import { MINUTE, Refusal } from '@hantar/core';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config.ts';

/** One subscriber holds a whole IPv6 subnet, so it counts as one address. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** A limit on the requests from one address, which each process counts for itself. */
export function addressLimit(perMinute: number, config: Config): RateLimitOptions {
  return {
    max: Math.ceil(perMinute * config.rateLimitScale),
    timeWindow: MINUTE,
    errorResponseBuilder: (_, { after }) =>
      new Refusal('rate_limited', `Too many tries. Please try again in ${after}.`),
  };
}
