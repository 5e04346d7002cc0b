import { Refusal } from '@hantar/core';
import type { FastifyInstance } from 'fastify';

const OK = { status: 'ok' };

/**
 * `/health` says whether to send this process traffic, and `/health/live` only that it answers. Neither
 * costs a query.
 */
export function addHealthRoutes(app: FastifyInstance, whyUnready: () => string | undefined): void {
  const options = { config: { rateLimit: false as const } };
  app.get('/health/live', options, () => OK);
  app.get('/health', options, () => {
    const reason = whyUnready();
    if (reason) throw new Refusal('unavailable', reason);
    return OK;
  });
}
