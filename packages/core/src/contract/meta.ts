import { z } from 'zod';
import { rateCardSchema } from '../pricing/rate-card.ts';
import type { Endpoints } from './endpoint.ts';
import { mapInfoSchema } from './places.ts';

export const metaSchema = z.object({
  /** The demo moves no real money, and the app says so. */
  mode: z.enum(['demo', 'production']),
  /** Where links that people share should lead. */
  publicUrl: z.string(),
  map: mapInfoSchema,
  rateCard: rateCardSchema,
});
export type Meta = z.infer<typeof metaSchema>;

/** Every reply carries the server's clock in this header, as epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const metaApi = {
  get: {
    method: 'GET',
    path: '/meta',
    access: 'public',
    summary: 'The mode, the map pack and the rate card',
    reply: metaSchema,
  },
} as const satisfies Endpoints;
