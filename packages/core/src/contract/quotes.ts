import { z } from 'zod';
import { orderTypeSchema } from '../orders/schedule.ts';
import { stopDetailsSchema, stopFields, stopListOf } from '../orders/stops.ts';
import { priceSchema } from '../pricing/price.ts';
import { vehicleSchema } from '../pricing/vehicles.ts';
import { idParams, idSchema, instantSchema, type Endpoints } from './endpoint.ts';
import { legSchema } from './places.ts';

/** What a quote fixes, and its order then carries. */
export const termsSchema = z.object({
  type: orderTypeSchema,
  vehicle: vehicleSchema,
  scheduledAt: instantSchema.nullable(),
  voucherId: idSchema.nullable(),
  optimised: z.boolean(),
  distanceKm: z.number(),
  durationSeconds: z.int(),
  priceCents: z.int(),
  discountCents: z.int(),
  totalCents: z.int(),
  currency: z.literal('SGD'),
  price: priceSchema,
});
export type Terms = z.infer<typeof termsSchema>;

export const quoteSchema = termsSchema.extend({
  id: idSchema,
  /** In driving order. */
  stops: z.array(stopDetailsSchema),
  legs: z.array(legSchema),
  expiresAt: instantSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

export const quotesApi = {
  create: {
    method: 'POST',
    path: '/quotes',
    access: 'customer',
    summary: 'Fix a price for 10 minutes',
    body: z.object({
      type: orderTypeSchema,
      vehicle: vehicleSchema,
      stops: stopListOf(stopFields),
      optimise: z.boolean().default(false),
      scheduledAt: instantSchema.nullish(),
      voucherId: idSchema.nullish(),
    }),
    reply: quoteSchema,
  },
  get: {
    method: 'GET',
    path: '/quotes/:id',
    access: 'customer',
    summary: 'A quote',
    params: idParams,
    reply: quoteSchema,
  },
} as const satisfies Endpoints;
