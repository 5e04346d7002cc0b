import { Refusal } from '@hantar/core';
import type { FastifyInstance } from 'fastify';
import type { Bus } from '../bus.ts';

const OK = { status: 'ok' };

/**
 * `/health` says whether to send this process traffic, and `/health/live` only that it answers. The
 * bus tests its connection all the time, so a check costs no query.
 */
export function addHealthRoutes(app: FastifyInstance, bus: Bus, isClosing: () => boolean): void {
  const options = { config: { rateLimit: false as const } };
  app.get('/health/live', options, () => OK);
  app.get('/health', options, () => {
    if (isClosing()) throw new Refusal('unavailable', 'This server is stopping.');
    if (!bus.isListening()) throw new Refusal('unavailable', 'The database cannot be reached.');
    return OK;
  });
}
