import type { RateLimitOptions } from '@fastify/rate-limit';
import { MINUTE, Refusal } from '@hantar/core';
import type { Config } from '../config.ts';

/** A limit on the requests from one address. */
export function addressLimit(perMinute: number, config: Config): RateLimitOptions {
  return {
    max: Math.ceil(perMinute * config.rateLimitScale),
    timeWindow: MINUTE,
    errorResponseBuilder: (_, { after }) =>
      new Refusal('rate_limited', `Too many tries. Please try again in ${after}.`),
  };
}
